import { joinDetails } from '@serambi/contracts/common';
import {
  type CreateSavedSearchInput,
  formatPrice,
  type ListingCategory,
  type ListingSummary,
  listingCategorySchema,
} from '@serambi/contracts/community';
import type { ChipOption } from '@serambi/ui-mobile';
import { useTranslation } from 'react-i18next';

interface ListingText {
  /** `S$280`, `Free` or `Looking for`. */
  getPriceLabel(listing: ListingSummary): string;
  getStatusLabel(listing: ListingSummary): string;
  /** `Furniture · Up to S$300`, or an empty string without criteria. */
  describeCriteria(criteria: Omit<CreateSavedSearchInput, 'query'>): string;
}

export function useListingText(): ListingText {
  const { t } = useTranslation('market');

  function describePriceRange({
    minPriceCents,
    maxPriceCents,
  }: CreateSavedSearchInput): string | null {
    const [min, max] = [minPriceCents, maxPriceCents].map((cents) =>
      typeof cents === 'number' ? formatPrice(cents) : null,
    );
    if (min && max) return t('filters.priceRange', { min, max });
    if (min) return t('filters.priceFrom', { min });
    return max ? t('filters.priceUpTo', { max }) : null;
  }

  return {
    getPriceLabel({ type, priceCents }) {
      if (type === 'request') return t('types.request');
      return type === 'sale' && priceCents ? formatPrice(priceCents) : t('types.giveaway');
    },
    getStatusLabel: ({ type, status }) =>
      status === 'sold' ? t(`soldStatuses.${type}`) : t(`statuses.${status}`),
    describeCriteria: ({ type, category, ...priceRange }) =>
      joinDetails(
        type && t(`types.${type}`),
        category && t(`categories.${category}`),
        describePriceRange(priceRange),
      ),
  };
}

export function useListingCategoryOptions(): ChipOption<ListingCategory>[] {
  const { t } = useTranslation('market');
  return listingCategorySchema.options.map((value) => ({ value, label: t(`categories.${value}`) }));
}
