import { type Conversation, getCommunityPath, type Listing } from '@serambi/contracts/community';
import { spacing } from '@serambi/design-tokens';
import { Banner, Button, Card, Column, ListRow, Row, Text } from '@serambi/ui-mobile';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSellerActions } from '../../market/detail/use-seller-actions';
import { ListingRow } from '../../market/listing-row';

/** The seller's next step with this buyer. */
function SellerShortcut({
  listing,
  conversationId,
}: {
  listing: Listing;
  conversationId: string;
}): ReactElement | null {
  const { t } = useTranslation('market');
  const { reserveListing, markSold, undoSold, isPending } = useSellerActions(listing.id);
  const isBuyer = listing.buyerConversationId === conversationId;
  const renderButton = (label: string, onPress: () => void): ReactElement => (
    <Button
      variant="tinted"
      size="small"
      label={label}
      isDisabled={isPending}
      onPress={onPress}
      style={styles.shortcut}
    />
  );

  if (listing.canMarkSold && (isBuyer || listing.type === 'request')) {
    return renderButton(t(`seller.markSold.${listing.type}`), () => markSold(conversationId));
  }
  if (listing.canReserve)
    return renderButton(t('seller.reserve'), () => reserveListing(conversationId));
  return listing.canUndoSold && isBuyer ? renderButton(t('seller.undo'), undoSold) : null;
}

/** What the conversation is about: a listing with its live status, or a post. */
export function SubjectCard({
  conversation: { id, listing, subject },
}: {
  conversation: Conversation;
}): ReactElement {
  const { t } = useTranslation(['messages', 'market']);
  if (listing) {
    return (
      <>
        <Card testID="conversation-subject" style={styles.card}>
          <Row wrap style={styles.row}>
            <Column style={styles.listing}>
              <ListingRow listing={listing} hasChevron={!listing.author.isMe} />
            </Column>
            <SellerShortcut listing={listing} conversationId={id} />
          </Row>
        </Card>
        <Text variant="secondary" color="textSecondary" align="center" style={styles.notice}>
          {t('market:paymentNotice')}
        </Text>
      </>
    );
  }
  if (!subject) return <Banner tone="neutral" message={t('conversation.subjectGone')} />;
  return (
    <Card testID="conversation-subject" style={styles.card}>
      <ListRow
        icon="chatbubbles-outline"
        title={subject.title}
        subtitle={t('conversation.aboutPost')}
        numberOfLines={1}
        onPress={() => router.navigate(getCommunityPath(subject))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, paddingHorizontal: spacing.md },
  row: { columnGap: spacing.sm },
  listing: { flexGrow: 100, flexBasis: 190 },
  shortcut: { flexGrow: 1, marginVertical: spacing.sm },
  notice: { fontSize: 12 },
});
