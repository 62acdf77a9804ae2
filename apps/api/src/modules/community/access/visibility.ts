import { type AnyColumn, type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { contents } from '../contents/contents.tables';
import { memberBlocks, members } from '../members/members.tables';
import { reports } from '../moderation/moderation.tables';

export type ViewerTerms = Record<
  'isMember' | 'memberId' | 'estateId' | 'block' | 'blockedIds' | 'reportedIds',
  SQLWrapper
>;

/** `contents`, or an alias of it. */
type ContentColumns = Record<keyof typeof contents.$inferSelect, AnyColumn>;

/** The Viewer that a statement is executed with: `statement.execute(viewer)`. */
export const CURRENT_VIEWER = {
  isMember: sql`true`,
  memberId: sql.placeholder('memberId'),
  estateId: sql.placeholder('estateId'),
  block: sql.placeholder('block'),
  blockedIds: sql.placeholder('blockedIds'),
  reportedIds: sql.placeholder('reportedIds'),
} satisfies ViewerTerms;

/** Each row of `members` in a statement, for selecting who can see an item. */
export const EACH_MEMBER = {
  isMember: sql`${members.status} = 'active'`,
  memberId: members.id,
  estateId: members.estateId,
  block: members.block,
  blockedIds: sql`array(
    select ${memberBlocks.blockedId} from ${memberBlocks} where ${memberBlocks.blockerId} = ${members.id}
    union all
    select ${memberBlocks.blockerId} from ${memberBlocks} where ${memberBlocks.blockedId} = ${members.id})`,
  reportedIds: sql`array(
    select ${reports.caseId} from ${reports} where ${reports.reporterId} = ${members.id})`,
} satisfies ViewerTerms;

const parentPost = alias(contents, 'parent_post');

/** The blocking part of the visibility filter, for members, reactions and conversations. */
export function buildUnblockedFilter(viewer: ViewerTerms, memberId: SQLWrapper): SQL {
  return sql`${memberId} <> all(${viewer.blockedIds})`;
}

/**
 * The one definition of what a member can see. A comment also needs its post to be visible; a
 * statement that selects no comments, or has already checked their post, sets `checkPost: false`.
 */
export function buildVisibilityFilter(
  viewer: ViewerTerms,
  { content = contents, checkPost = true }: { content?: ContentColumns; checkPost?: boolean } = {},
): SQL {
  const isItemVisible = sql`(${viewer.isMember} and ${content.estateId} = ${viewer.estateId} and (
    ${content.authorId} = ${viewer.memberId} or (
      ${content.moderation} is null
      and (${content.audienceBlock} is null or ${content.audienceBlock} = ${viewer.block})
      and (${content.recipientId} is null or ${content.recipientId} = ${viewer.memberId})
      and ${buildUnblockedFilter(viewer, content.authorId)}
      and ${content.id} <> all(${viewer.reportedIds}))))`;
  if (!checkPost) return isItemVisible;
  const isPostVisible = buildVisibilityFilter(viewer, { content: parentPost, checkPost: false });
  return sql`(${isItemVisible} and (${content.kind} <> 'comment' or (
    select ${isPostVisible} from ${contents} ${parentPost}
    where ${parentPost.id} = ${content.containerId})))`;
}

/** Selects the visible items of one kind, given that the post of any comment is visible. */
export function buildVisibleKindFilter(
  kind: typeof contents.$inferSelect.kind,
  content: ContentColumns = contents,
): SQL {
  // A literal kind lets a prepared statement use the partial indexes.
  return sql`(${sql`${content.kind} = ${kind}`.inlineParams()}
    and ${buildVisibilityFilter(CURRENT_VIEWER, { content, checkPost: false })})`;
}
