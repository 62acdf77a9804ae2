import { joinDetails } from '@serambi/contracts/common';
import { formatPrice, type Listing, type ListingSummary } from '@serambi/contracts/community';
import { radii } from '@serambi/design-tokens';
import {
  Banner,
  Button,
  Card,
  Column,
  Skeleton,
  SkeletonList,
  StackScreen,
  Text,
} from '@serambi/ui-mobile';
import { useQueryClient } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createRefreshHandler } from '../../../common/queries/paged-list-props';
import { useTimeFormatter } from '../../../common/time/use-time-formatter';
import { LinkedText } from '../../community/content/linked-text';
import { ItemScreen } from '../../community/item-screen';
import { AuthorLine } from '../../community/members/author-line';
import { ModerationBanner } from '../../community/moderation/moderation-banner';
import { RestrictionBanner } from '../../community/moderation/restriction-banner';
import { PhotoCarousel } from '../../community/photos/photo-carousel';
import { findCachedItem } from '../../community/posts/post-cache';
import { useStartConversation } from '../../messages/use-start-conversation';
import { useListing } from '../use-listing';
import { EnquiryList } from './enquiry-list';
import { ListingHeaderActions } from './listing-header-actions';
import { ListingHeading, ListingPreview } from './listing-preview';
import { SellerBar } from './seller-bar';

function MessageSellerButton({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation('market');
  const { startConversation, isPending } = useStartConversation();
  return (
    <Button
      icon="chatbubble-ellipses-outline"
      label={t(`detail.message.${listing.type}`)}
      isLoading={isPending}
      onPress={() => startConversation({ targetType: 'listing', targetId: listing.id })}
    />
  );
}

function ListingDetail({
  listing,
  onRefresh,
}: {
  listing: Listing;
  onRefresh(): unknown;
}): ReactElement {
  const { t } = useTranslation('market');
  const { formatDate } = useTimeFormatter();
  const { type, status, priceCents, condition, author, moderation } = listing;
  const isOnMarket = !moderation && (status === 'available' || status === 'reserved');
  const isReservedForViewer =
    !author.isMe && status === 'reserved' && listing.buyerConversationId !== null;
  const hasSellerActions = listing.canMarkSold || listing.canUndoSold;

  return (
    <StackScreen
      title={t('detail.title')}
      onRefresh={onRefresh}
      actions={<ListingHeaderActions listing={listing} />}
      footer={
        hasSellerActions ? (
          <SellerBar listing={listing} />
        ) : (
          listing.canMessage && <MessageSellerButton listing={listing} />
        )
      }
    >
      <RestrictionBanner />
      <ModerationBanner notice={moderation} />
      {listing.photos.length > 0 && <PhotoCarousel photos={listing.photos} />}
      <Column gap="xs" testID="listing-summary">
        <ListingHeading listing={listing} />
        <Text color="textSecondary">
          {joinDetails(
            t(`categories.${listing.category}`),
            condition && t('detail.condition', { condition: t(`conditions.${condition}`) }),
            type === 'request' &&
              priceCents !== null &&
              t('detail.budget', { price: formatPrice(priceCents) }),
          )}
        </Text>
      </Column>
      {isReservedForViewer && <Banner tone="success" message={t('detail.reservedForYou')} />}
      {author.isMe && !moderation && <EnquiryList listing={listing} />}
      <Card gap="md">
        <AuthorLine item={listing} />
        <LinkedText text={listing.body} />
      </Card>
      {isOnMarket && (
        <Text variant="secondary" color="textSecondary" align="center">
          {author.isMe
            ? t('seller.expiresOn', { date: formatDate(listing.expiresAt) })
            : t('paymentNotice')}
        </Text>
      )}
    </StackScreen>
  );
}

function ListingSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={304} radius={radii.card} />
      <Skeleton width="35%" height={32} />
      <Skeleton width="70%" height={20} />
      <SkeletonList rowCount={1} />
    </>
  );
}

export function ListingScreen(): ReactElement {
  const { t } = useTranslation('market');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useListing(id);
  const summary = findCachedItem<ListingSummary>(useQueryClient(), '/community/listings', id);
  return (
    <ItemScreen
      title={t('detail.title')}
      query={query}
      preview={summary && <ListingPreview listing={summary} />}
      skeleton={summary ? <SkeletonList rowCount={1} /> : <ListingSkeleton />}
    >
      {(listing) => (
        <ListingDetail listing={listing} onRefresh={createRefreshHandler(query.refetch)} />
      )}
    </ItemScreen>
  );
}
