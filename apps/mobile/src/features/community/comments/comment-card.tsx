import type { Comment, Post } from '@serambi/contracts/community';
import { radii, spacing } from '@serambi/design-tokens';
import { Badge, Card, createStyles, Row } from '@serambi/ui-mobile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProviderAttachment } from '../../recommendations/provider-card';
import { ContentAction, ReactionButton } from '../content/content-action';
import { LinkedText } from '../content/linked-text';
import { CompactAuthorLine } from '../members/author-line';
import { useMemberText } from '../members/use-member-text';
import { ModerationBanner } from '../moderation/moderation-banner';
import { PhotoGrid } from '../photos/photo-grid';
import { useCommentActions } from './use-comment-actions';

interface CommentCardProps {
  post: Post;
  comment: Comment;
  onReply(comment: Comment): void;
}

export function CommentCard({ post, comment, onReply }: CommentCardProps): ReactElement {
  const { t } = useTranslation('community');
  const styles = useStyles();
  const { getMemberName } = useMemberText();
  const { setReaction, acceptAnswer, openOptions } = useCommentActions(post, comment);
  const canAccept = post.canResolve && post.type === 'question' && !comment.isAccepted;

  return (
    <View testID="comment" style={comment.replyToId !== null && styles.reply}>
      <Card gap="sm" style={[styles.card, comment.isAccepted && styles.accepted]}>
        {comment.isAccepted && (
          <Badge tone="success" icon="checkmark-circle" label={t('comments.accepted')} />
        )}
        <CompactAuthorLine
          item={comment}
          optionsLabel={t('content.options.comment')}
          onOpenOptions={openOptions}
        />
        <ModerationBanner notice={comment.moderation} />
        <LinkedText text={comment.body} />
        {comment.photo && (
          <View style={styles.photo}>
            <PhotoGrid photos={[comment.photo]} />
          </View>
        )}
        {comment.provider && <ProviderAttachment provider={comment.provider} />}
        {!comment.moderation && (
          <Row wrap style={styles.actions}>
            <ReactionButton item={comment} onChange={setReaction} />
            {post.canComment && (
              <ContentAction
                icon="arrow-undo-outline"
                label={t('comments.reply')}
                accessibilityLabel={t('comments.replyTo', { name: getMemberName(comment.author) })}
                onPress={() => onReply(comment)}
              />
            )}
            {canAccept && (
              <ContentAction
                icon="checkmark-circle-outline"
                color="success"
                label={t('comments.accept')}
                onPress={acceptAnswer}
              />
            )}
          </Row>
        )}
      </Card>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  reply: {
    marginLeft: spacing.md,
    paddingLeft: spacing.md,
    borderLeftWidth: 2,
    borderLeftColor: colors.border,
  },
  card: { paddingVertical: spacing.md, borderRadius: radii.button },
  accepted: { borderColor: colors.success },
  photo: { maxWidth: 220 },
  actions: { columnGap: spacing.lg, marginVertical: -spacing.sm },
}));
