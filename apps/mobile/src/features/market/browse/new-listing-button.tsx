import type { ListingType } from '@serambi/contracts/community';
import { FloatingButton } from '@serambi/ui-mobile';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCanPost } from '../../community/membership/membership-context';

export function NewListingButton({ type = 'sale' }: { type?: ListingType }): ReactElement | null {
  const { t } = useTranslation('market');
  const canPost = useCanPost();
  if (!canPost) return null;
  return (
    <FloatingButton
      label={t(`create.${type}`)}
      onPress={() => router.navigate(`/community/listings/new?type=${type}`)}
    />
  );
}
