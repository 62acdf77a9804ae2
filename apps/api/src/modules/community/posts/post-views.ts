import type { Post, PostType, ProviderSummary } from '@serambi/contracts/community';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Executor } from '../../../common/database/database';
import { toPhoto } from '../../files/file-views';
import { canPost, type Viewer } from '../access/viewer';
import { buildVisibleKindFilter } from '../access/visibility';
import { comments } from '../comments/comments.tables';
import {
  type ContentView,
  contentColumns,
  isBookmarked,
  reactionSummary,
  toContentFields,
} from '../contents/content-views';
import { contents } from '../contents/contents.tables';
import { NEWEST_FIRST } from '../contents/pagination';
import { members } from '../members/members.tables';
import { pollState, toPoll } from '../polls/poll-views';
import { buildProviderSummary } from '../providers/provider-sql';
import { posts } from './posts.tables';

export const RESOLVABLE_TYPES: PostType[] = ['question', 'lost', 'found'];

const comment = alias(contents, 'comment');
const isCommentVisible = buildVisibleKindFilter('comment', comment);

const answerProviderId = sql`(
  select ${comments.providerId} from ${comments}
  join ${contents} ${comment} on ${comment.id} = ${comments.id}
  where ${comments.postId} = ${posts.id} and ${comments.providerId} is not null and ${isCommentVisible}
  order by ${comments.isAccepted} desc, ${comment.sequence} limit 1)`;

const postColumns = {
  ...contentColumns,
  type: posts.type,
  isResolved: posts.isResolved,
  audienceBlock: contents.audienceBlock,
  photos: contents.photos,
  reactionSummary,
  isBookmarked,
  commentCount: sql<number>`(
    select count(*)::int from ${contents} ${comment}
    where ${comment.containerId} = ${posts.id} and ${isCommentVisible})`,
  pollState,
  provider: sql<ProviderSummary | null>`
    case when ${posts.type} = 'question' then ${buildProviderSummary(answerProviderId)} end`,
};

export const selectPosts = (db: Executor, filter: SQL | undefined) =>
  db
    .select(postColumns)
    .from(contents)
    .innerJoin(posts, eq(posts.id, contents.id))
    .innerJoin(members, eq(members.id, contents.authorId))
    .where(and(buildVisibleKindFilter('post'), filter))
    .orderBy(...NEWEST_FIRST);

export type PostFields = Awaited<ReturnType<typeof selectPosts>>[number];

export function toPost(row: PostFields, viewer: Viewer): Post {
  const [reactionCount, hasReacted] = row.reactionSummary;
  const postFields: Omit<Post, keyof ContentView> = {
    type: row.type,
    audience: row.audienceBlock === null ? 'estate' : 'block',
    photos: row.photos.map(toPhoto),
    reactionCount,
    hasReacted,
    commentCount: row.commentCount,
    isBookmarked: row.isBookmarked,
    isResolved: row.isResolved,
    canResolve: row.author.id === viewer.memberId && RESOLVABLE_TYPES.includes(row.type),
    canComment: row.moderation === null && canPost(viewer),
    poll: row.pollState && toPoll(row.pollState, viewer),
    provider: row.provider,
  };
  // A spread is several times slower in V8, which shows in the time of a feed page.
  return Object.assign(toContentFields(row, viewer), postFields);
}
