import { joinDetails } from '@serambi/contracts/common';
import type { Listing } from '@serambi/contracts/community';
import {
  CountBadge,
  ListGroup,
  ListRow,
  Section,
  Text,
  useIsNarrowLayout,
} from '@serambi/ui-mobile';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTimeFormatter } from '../../../common/time/use-time-formatter';
import { MemberAvatar } from '../../community/members/member-avatar';
import { useMemberText } from '../../community/members/use-member-text';
import { ListingStatusBadge } from '../listing-status-badge';
import { useListingText } from '../use-listing-text';

/** The seller's conversations about a listing, in the order in which they started. */
export function EnquiryList({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation('market');
  const { getMemberName } = useMemberText();
  const isNarrow = useIsNarrowLayout();
  const { getStatusLabel } = useListingText();
  const { formatElapsed } = useTimeFormatter();
  return (
    <Section title={t('seller.enquiries')}>
      {listing.enquiries.length === 0 ? (
        <Text color="textSecondary">{t('seller.noEnquiries')}</Text>
      ) : (
        <ListGroup>
          {listing.enquiries.map(
            (
              { conversationId, member, startedAt, lastMessageBody, unreadCount, isBuyer },
              index,
            ) => (
              <ListRow
                key={conversationId}
                leading={<MemberAvatar member={member} />}
                title={`${index + 1}. ${getMemberName(member)}`}
                subtitle={joinDetails(
                  isBuyer && isNarrow && getStatusLabel(listing),
                  formatElapsed(startedAt),
                  lastMessageBody,
                )}
                numberOfLines={1}
                hasChevron={!isBuyer && unreadCount === 0}
                trailing={
                  <>
                    {isBuyer && !isNarrow && <ListingStatusBadge listing={listing} />}
                    <CountBadge count={unreadCount} />
                  </>
                }
                onPress={() => router.navigate(`/community/conversations/${conversationId}`)}
              />
            ),
          )}
        </ListGroup>
      )}
    </Section>
  );
}
