import type { Post } from '@serambi/contracts/community';
import { Badge, Card, PressableScale, Text, useIsNarrowLayout } from '@serambi/ui-mobile';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { goBack } from '../../../common/go-back';
import { ProviderAttachment } from '../../recommendations/provider-card';
import { LinkedText } from '../content/linked-text';
import { AuthorLine } from '../members/author-line';
import { ModerationBanner } from '../moderation/moderation-banner';
import { PhotoGrid } from '../photos/photo-grid';
import { PollResults } from './poll-results';
import { PostActionBar } from './post-action-bar';
import { PostBadge } from './post-badge';
import { usePostActions } from './use-post-actions';

interface PostCardProps {
  post: Post;
  /** Given on the post's own screen, where the card shows the whole text. */
  onReply?(): void;
}

export function PostCard({ post, onReply }: PostCardProps): ReactElement {
  const { t } = useTranslation('community');
  const { castVote } = usePostActions(post.id);
  const isNarrow = useIsNarrowLayout();
  const badge = <PostBadge post={post} />;
  const isExpanded = onReply !== undefined;
  const openPost = (): void => router.navigate(`/community/posts/${post.id}`);

  return (
    <Card testID="post-card" gap="md">
      {isNarrow && badge}
      <AuthorLine item={post} trailing={!isNarrow && badge} />
      <ModerationBanner notice={post.moderation} />
      {isExpanded ? (
        <LinkedText text={post.body} />
      ) : (
        <PressableScale onPress={openPost} style={styles.body}>
          <Text numberOfLines={5}>{post.body}</Text>
        </PressableScale>
      )}
      <PhotoGrid photos={post.photos} />
      {post.poll && <PollResults poll={post.poll} onVote={castVote} />}
      {post.provider && !isExpanded && <ProviderAttachment provider={post.provider} />}
      {post.audience === 'block' && <Badge icon="business-outline" label={t('post.blockOnly')} />}
      <PostActionBar
        post={post}
        onOpenComments={onReply ?? openPost}
        onHidden={isExpanded ? goBack : undefined}
      />
    </Card>
  );
}

// The padding extends one line of text to the minimum touch target.
const styles = StyleSheet.create({ body: { marginVertical: -11, paddingVertical: 11 } });
