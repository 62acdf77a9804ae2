import type { Comment, PostDetail } from '@serambi/contracts/community';
import { spacing } from '@serambi/design-tokens';
import { Button, PagedList, Section, SkeletonList, StackScreen, Text } from '@serambi/ui-mobile';
import type { FlashListRef } from '@shopify/flash-list';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createRefreshHandler, getPagedListProps } from '../../../common/queries/paged-list-props';
import { QueryState } from '../../../common/queries/query-state';
import { useInvalidatePaths } from '../../../common/queries/use-invalidate-paths';
import { useApi } from '../../../common/session/session-context';
import { CommentBar } from '../comments/comment-bar';
import { CommentCard } from '../comments/comment-card';
import { useCommentComposer } from '../comments/use-comment-composer';
import { NOTIFICATION_PATHS, POST_PATHS } from '../invalidations';
import { ItemScreen } from '../item-screen';
import { RestrictionBanner } from '../moderation/restriction-banner';
import { buildIdParams, persistedContentList, useCommunitySummary } from '../queries';
import { useCanMarkRead } from '../use-can-mark-read';
import { PostCard } from './post-card';
import { usePost } from './post-queries';
import { usePostActions } from './use-post-actions';

/** Marks the inbox's updates about a post as read while its screen is in view. */
function useReadPostNotifications(postId: string): void {
  const invalidatePaths = useInvalidatePaths();
  const unreadCount = useCommunitySummary().data?.unreadNotificationCount ?? 0;
  const canMarkRead = useCanMarkRead();
  const { mutate } = useApi().useMutation('post', '/community/notifications/read', {
    onSuccess: () => invalidatePaths(...NOTIFICATION_PATHS),
  });
  useEffect(() => {
    if (canMarkRead && unreadCount > 0) mutate({ body: { postId } });
  }, [canMarkRead, unreadCount, postId, mutate]);
}

function PostThread({ post }: { post: PostDetail }): ReactElement {
  const { t } = useTranslation('community');
  const invalidatePaths = useInvalidatePaths();
  const { setResolution } = usePostActions(post.id);
  const query = useApi().useInfiniteQuery(
    'get',
    '/community/posts/{id}/comments',
    buildIdParams(post.id),
    persistedContentList,
  );
  const listProps = getPagedListProps(query);
  const listRef = useRef<FlashListRef<Comment>>(null);
  const [sentCommentId, setSentCommentId] = useState<string | null>(null);
  const composer = useCommentComposer(post.id, setSentCommentId);
  const sentIndex = listProps.items.findIndex(({ id }) => id === sentCommentId);
  const isOpenLostItem =
    post.canResolve && !post.isResolved && !post.moderation && post.type !== 'question';
  useReadPostNotifications(post.id);

  useEffect(() => {
    if (sentIndex < 0) return;
    void listRef.current?.scrollToIndex({ index: sentIndex, viewPosition: 0.5, animated: true });
    setSentCommentId(null);
  }, [sentIndex]);

  // A new comment can be on a page that is not loaded yet.
  const { fetchNextPage } = query;
  const isSentCommentAhead =
    sentCommentId !== null &&
    sentIndex < 0 &&
    query.hasNextPage &&
    query.fetchStatus === 'idle' &&
    !query.isError;
  useEffect(() => {
    if (isSentCommentAhead) void fetchNextPage({ cancelRefetch: false });
  }, [isSentCommentAhead, fetchNextPage]);

  const renderComment = (comment: Comment): ReactElement => (
    <CommentCard post={post} comment={comment} onReply={composer.startReply} />
  );

  return (
    <StackScreen
      title={t(`post.types.${post.type}`)}
      isScrollable={false}
      footer={post.canComment && <CommentBar post={post} composer={composer} />}
    >
      <PagedList
        {...listProps}
        ref={listRef}
        getKey={({ id }) => id}
        renderItem={renderComment}
        onRefresh={createRefreshHandler(() => invalidatePaths(...POST_PATHS))}
        header={
          <>
            <RestrictionBanner />
            <PostCard post={post} onReply={() => composer.startReply(null)} />
            {isOpenLostItem && (
              <Button
                variant="tinted"
                icon="checkmark-circle-outline"
                label={t('post.markResolved')}
                onPress={() => setResolution({ isResolved: true })}
              />
            )}
            {post.acceptedComment &&
              post.acceptedComment.id !== listProps.items[0]?.id &&
              renderComment({ ...post.acceptedComment, replyToId: null })}
            {post.commentCount > 0 && <Section title={t('comments.title')} />}
          </>
        }
        empty={
          !post.moderation && (
            <QueryState query={query} skeleton={<SkeletonList rowCount={2} />}>
              <Text color="textSecondary" align="center" style={{ paddingVertical: spacing.xxl }}>
                {t('comments.empty')}
              </Text>
            </QueryState>
          )
        }
      />
    </StackScreen>
  );
}

export function PostScreen(): ReactElement {
  const { t } = useTranslation('community');
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ItemScreen title={t('post.title')} query={usePost(id)}>
      {(post) => <PostThread post={post} />}
    </ItemScreen>
  );
}
