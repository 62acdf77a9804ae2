import { randomUUID } from 'node:crypto';
import { CommentsService } from '@serambi/api/modules/community/comments/comments.service';
import { MarksService } from '@serambi/api/modules/community/contents/marks.service';
import { PollsService } from '@serambi/api/modules/community/polls/polls.service';
import { PostsService } from '@serambi/api/modules/community/posts/posts.service';
import { POSTS, type SamplePost } from './feed-posts';
import { MEMBER_NAMES, type SampleCommunity } from './sample-community';

const MAX_COMMENT_INTERVAL_HOURS = 1.5;

/** Returns the id of the accepted comment, if there is one. */
async function addComments(
  { application, actAs }: SampleCommunity,
  postId: string,
  post: SamplePost,
): Promise<string | null> {
  const intervalHours = Math.min(
    MAX_COMMENT_INTERVAL_HOURS,
    post.hoursAgo / (post.comments.length + 1),
  );
  let previousId: string | null = null;
  let acceptedId: string | null = null;
  for (const [index, [author, body, options]] of post.comments.entries()) {
    const id = randomUUID();
    await application
      .get(CommentsService)
      .createComment(actAs(author, post.hoursAgo - (index + 1) * intervalHours), postId, id, {
        body,
        newProvider: options?.newProvider,
        replyToId: options?.isReply ? previousId : null,
      });
    previousId = id;
    if (options?.isAccepted) acceptedId = id;
  }
  return acceptedId;
}

/** The test logins come last, so that they can still react and vote. */
async function addReactionsAndVotes(
  { application, actAs }: SampleCommunity,
  postId: string,
  post: SamplePost,
): Promise<void> {
  const { block } = actAs(post.author, post.hoursAgo);
  const readers = MEMBER_NAMES.filter((name) => name !== post.author)
    .map((name) => actAs(name, post.hoursAgo))
    .filter((reader) => post.audience !== 'block' || reader.block === block)
    .reverse();
  const optionIndexes = post.voteCounts?.flatMap((count, index) =>
    Array<number>(count).fill(index),
  );
  for (const [index, reader] of readers.entries()) {
    const optionIndex = optionIndexes?.[index];
    if (index < post.reactionCount)
      await application.get(MarksService).addMark(reader, 'reaction', 'post', postId);
    if (optionIndex !== undefined)
      await application.get(PollsService).castVote(reader, postId, { optionIndex });
  }
}

export async function loadFeed(community: SampleCommunity): Promise<void> {
  const posts = community.application.get(PostsService);
  for (const post of POSTS) {
    const author = community.actAs(post.author, post.hoursAgo);
    const photoIds = await community.uploadPictures(author, post.pictures);
    const { id } = await posts.createPost(author, randomUUID(), { ...post, photoIds });
    await addReactionsAndVotes(community, id, post);
    const acceptedCommentId = await addComments(community, id, post);
    if (acceptedCommentId || post.isResolved)
      await posts.resolvePost(author, id, { isResolved: true, acceptedCommentId });
  }
}
