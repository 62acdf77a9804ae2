import { type ProviderCategory, providerCategorySchema } from '@serambi/contracts/community';
import type { ChipOption, IconName, Tone } from '@serambi/ui-mobile';
import { useTranslation } from 'react-i18next';

export const PROVIDER_ICONS: Record<ProviderCategory, { icon: IconName; tone: Tone }> = {
  aircon: { icon: 'snow-outline', tone: 'success' },
  plumbing: { icon: 'water-outline', tone: 'info' },
  electrical: { icon: 'flash-outline', tone: 'warning' },
  handyman: { icon: 'hammer-outline', tone: 'warning' },
  cleaning: { icon: 'sparkles-outline', tone: 'info' },
  renovation: { icon: 'construct-outline', tone: 'accent' },
  moving: { icon: 'cube-outline', tone: 'warning' },
  pest_control: { icon: 'bug-outline', tone: 'success' },
  tuition: { icon: 'school-outline', tone: 'accent' },
  health: { icon: 'medkit-outline', tone: 'success' },
  pets: { icon: 'paw-outline', tone: 'warning' },
  food: { icon: 'restaurant-outline', tone: 'accent' },
  other: { icon: 'storefront-outline', tone: 'neutral' },
};

export function useProviderCategoryOptions(): ChipOption<ProviderCategory>[] {
  const { t } = useTranslation('recommendations');
  return providerCategorySchema.options.map((value) => ({
    value,
    label: t(`categories.${value}`),
    icon: PROVIDER_ICONS[value].icon,
  }));
}
