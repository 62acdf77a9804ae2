import type { ProviderSummary } from '@serambi/contracts/community';
import { radii } from '@serambi/design-tokens';
import {
  Card,
  Column,
  IconCircle,
  PressableScale,
  Row,
  Text,
  useIsNarrowLayout,
  useTheme,
} from '@serambi/ui-mobile';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PROVIDER_ICONS } from './provider-categories';

interface ProviderProps {
  provider: ProviderSummary;
}

function ProviderHeading({
  provider,
  hasCategory,
}: ProviderProps & { hasCategory?: boolean }): ReactElement {
  const { t } = useTranslation('recommendations');
  const isNarrow = useIsNarrowLayout();
  return (
    <Row gap="md">
      {!isNarrow && (
        <IconCircle {...PROVIDER_ICONS[provider.category]} size={hasCategory ? 52 : 42} />
      )}
      <Column flex={1}>
        {hasCategory && (
          <Text variant="overline" color="textSecondary">
            {t(`categories.${provider.category}`)}
          </Text>
        )}
        <Text variant="bodyStrong" numberOfLines={2}>
          {provider.name}
        </Text>
        <Text variant="secondary" color={hasCategory ? 'success' : 'textSecondary'}>
          {t('households', { count: provider.householdCount })}
        </Text>
      </Column>
    </Row>
  );
}

/** A directory entry, with its latest note. */
export function ProviderCard({ provider }: ProviderProps): ReactElement {
  const { t } = useTranslation('recommendations');
  return (
    <Card gap="md" onPress={() => router.navigate(`/community/providers/${provider.id}`)}>
      <ProviderHeading hasCategory provider={provider} />
      {provider.latestNote ? (
        <Text variant="secondary" color="textSecondary" numberOfLines={2}>
          {t('quote', { note: provider.latestNote })}
        </Text>
      ) : null}
    </Card>
  );
}

/** The provider that a comment names, inside the card of the comment or of its post. */
export function ProviderAttachment({ provider }: ProviderProps): ReactElement {
  const { colors } = useTheme();
  return (
    <PressableScale
      onPress={() => router.navigate(`/community/providers/${provider.id}`)}
      style={{ padding: 10, borderRadius: radii.input, backgroundColor: colors.background }}
    >
      <ProviderHeading provider={provider} />
    </PressableScale>
  );
}
