import type { CommunityLink, ContentKind, Recommendation } from '@serambi/contracts/community';
import { sql } from 'drizzle-orm';
import { canPost, type Viewer } from '../access/viewer';
import { buildUnblockedFilter, CURRENT_VIEWER } from '../access/visibility';
import { type MemberFields, memberColumns, toMember } from '../members/member-views';
import { bookmarks, type ContentRow, contents, reactions } from './contents.tables';

export const EXCERPT_LENGTH = 120;

const LINK_TYPES: Record<ContentKind, CommunityLink['type']> = {
  post: 'post',
  comment: 'post',
  listing: 'listing',
  recommendation: 'provider',
  message: 'conversation',
};

/** Returns the screen that shows `content`. */
export function getContentLink(content: Pick<ContentRow, 'kind' | 'containerId'>): CommunityLink {
  return { type: LINK_TYPES[content.kind], id: content.containerId };
}

/** For a statement that joins `contents` to its author in `members`. */
export const contentColumns = {
  id: contents.id,
  body: contents.body,
  createdAt: contents.createdAt,
  isEdited: contents.isEdited,
  moderation: contents.moderation,
  author: memberColumns,
};

/** A recommendation has the fields that every kind shares, and no others. */
export type ContentView = Recommendation;

type ContentFields = Pick<ContentRow, Exclude<keyof typeof contentColumns, 'author'>> & {
  author: MemberFields;
};

/** The title, or else the start of the text. */
export const contentExcerpt = sql<string>`
  coalesce(nullif(${contents.title}, ''), left(${contents.body}, ${EXCERPT_LENGTH}))`;

export const firstPhotoId = sql<string | null>`${contents.photos} -> 0 ->> 'id'`;

export const reactionSummary = sql<[reactionCount: number, hasReacted: boolean]>`(
  select json_build_array(count(*), coalesce(bool_or(${reactions.memberId} = ${CURRENT_VIEWER.memberId}), false))
  from ${reactions}
  where ${reactions.contentId} = ${contents.id}
    and ${buildUnblockedFilter(CURRENT_VIEWER, reactions.memberId)})`;

export const isBookmarked = sql<boolean>`${contents.id} in (
  select ${bookmarks.contentId} from ${bookmarks}
  where ${bookmarks.memberId} = ${CURRENT_VIEWER.memberId})`;

export function toContentFields(row: ContentFields, viewer: Viewer): ContentView {
  const author = toMember(row.author, viewer);
  return {
    id: row.id,
    author,
    body: row.body,
    createdAt: row.createdAt.toISOString(),
    isEdited: row.isEdited,
    moderation: row.moderation,
    canEdit: author.isMe && row.moderation?.status !== 'removed' && canPost(viewer),
  };
}
