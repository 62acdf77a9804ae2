import type { Listing } from '@serambi/contracts/community';
import { IconButton } from '@serambi/ui-mobile';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '../../../common/go-back';
import { useApi } from '../../../common/session/session-context';
import { BookmarkButton } from '../../community/content/bookmark-button';
import { useContentMenu } from '../../community/content/use-content-menu';
import { useOptimisticToggle } from '../../community/content/use-optimistic-toggle';
import { buildIdParams } from '../../community/queries';

export function ListingHeaderActions({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation('community');
  const { http } = useApi();
  const queryClient = useQueryClient();
  const sendToggle = useOptimisticToggle();
  const openContentMenu = useContentMenu();
  const params = buildIdParams(listing.id);

  function setBookmark(value: boolean): void {
    sendToggle({
      value,
      showValue: (isBookmarked) =>
        queryClient.setQueryData<Listing>(
          ['get', '/community/listings/{id}', params],
          (cached) => cached && { ...cached, isBookmarked },
        ),
      path: '/community/listings/{id}/bookmark',
      id: listing.id,
      stalePaths: ['/community/listings'],
    });
  }

  function openOptions(): void {
    openContentMenu({
      kind: 'listing',
      item: listing,
      editItem: () => router.navigate(`/community/listings/${listing.id}/edit`),
      deleteItem: () => http.DELETE('/community/listings/{id}', params),
      onHidden: goBack,
    });
  }

  return (
    <>
      {!listing.author.isMe && (
        <BookmarkButton isBookmarked={listing.isBookmarked} onChange={setBookmark} />
      )}
      <IconButton
        icon="ellipsis-horizontal"
        accessibilityLabel={t('content.options.listing')}
        onPress={openOptions}
      />
    </>
  );
}
