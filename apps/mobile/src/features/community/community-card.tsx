import { joinDetails } from '@serambi/contracts/common';
import type { Post } from '@serambi/contracts/community';
import { ListGroup, ListRow } from '@serambi/ui-mobile';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTimeFormatter } from '../../common/time/use-time-formatter';
import { CommunityRow } from './community-row';
import { MemberAvatar } from './members/member-avatar';
import { useMemberText } from './members/use-member-text';
import { useCommunitySummary } from './queries';

function LatestPostRow({ post }: { post: Post }): ReactElement {
  const { getMemberName } = useMemberText();
  const { formatElapsed } = useTimeFormatter();
  return (
    <ListRow
      leading={<MemberAvatar member={post.author} />}
      title={post.body}
      subtitle={joinDetails(getMemberName(post.author), formatElapsed(post.createdAt))}
      numberOfLines={2}
      hasChevron={false}
      onPress={() => router.navigate(`/community/posts/${post.id}`)}
    />
  );
}

export function CommunityCard(): ReactElement {
  const latestPost = useCommunitySummary().data?.latestPost;
  return (
    <ListGroup>
      <CommunityRow />
      {latestPost && <LatestPostRow post={latestPost} />}
    </ListGroup>
  );
}
