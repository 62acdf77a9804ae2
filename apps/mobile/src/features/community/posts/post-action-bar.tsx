import type { Post } from '@serambi/contracts/community';
import { spacing } from '@serambi/design-tokens';
import { IconButton, Row } from '@serambi/ui-mobile';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useApi } from '../../../common/session/session-context';
import { BookmarkButton } from '../content/bookmark-button';
import { ContentAction, ReactionButton } from '../content/content-action';
import { useContentMenu } from '../content/use-content-menu';
import { buildIdParams } from '../queries';
import { usePostActions } from './use-post-actions';

interface PostActionBarProps {
  post: Post;
  onOpenComments(): void;
  onHidden?(): void;
}

export function PostActionBar({
  post,
  onOpenComments,
  onHidden,
}: PostActionBarProps): ReactElement {
  const { t } = useTranslation('community');
  const { http } = useApi();
  const { setReaction, setBookmark, setResolution } = usePostActions(post.id);
  const openContentMenu = useContentMenu();
  const resolveLabel = t(post.type === 'question' ? 'post.markAnswered' : 'post.markResolved');

  function openOptions(): void {
    openContentMenu({
      kind: 'post',
      item: post,
      extraActions: [
        post.canResolve && {
          icon: post.isResolved ? 'refresh-outline' : 'checkmark-circle-outline',
          label: post.isResolved ? t('post.reopen') : resolveLabel,
          onPress: () => setResolution({ isResolved: !post.isResolved }),
        },
      ],
      editItem: () => router.navigate(`/community/posts/${post.id}/edit`),
      deleteItem: () => http.DELETE('/community/posts/{id}', buildIdParams(post.id)),
      onHidden,
    });
  }

  return (
    <Row justify="flex-end" style={styles.bar}>
      {!post.moderation && (
        <>
          <Row wrap flex={1} style={styles.actions}>
            <ReactionButton item={post} onChange={setReaction} />
            <ContentAction
              icon="chatbubble-outline"
              label={
                post.commentCount > 0
                  ? t('comments.count', { count: post.commentCount })
                  : t('comments.reply')
              }
              onPress={onOpenComments}
            />
          </Row>
          <BookmarkButton
            isBookmarked={post.isBookmarked}
            color="textSecondary"
            onChange={setBookmark}
          />
        </>
      )}
      <IconButton
        icon="ellipsis-horizontal"
        color="textSecondary"
        accessibilityLabel={t('content.options.post')}
        onPress={openOptions}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { marginVertical: -10, marginRight: -10 },
  actions: { columnGap: spacing.md },
});
