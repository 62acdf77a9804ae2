import type { Enquiry, Listing, ListingSummary } from '@serambi/contracts/community';
import { getFileUrl } from '@serambi/contracts/files';
import { and, eq, getTableName, type SQL } from 'drizzle-orm';
import type { Executor } from '../../../common/database/database';
import { buildLiteralLimit } from '../../../common/database/plan-caching';
import { toPhoto } from '../../files/file-views';
import { canPost, type Viewer } from '../access/viewer';
import { buildVisibleKindFilter } from '../access/visibility';
import {
  contentColumns,
  firstPhotoId,
  isBookmarked,
  toContentFields,
} from '../contents/content-views';
import { contents } from '../contents/contents.tables';
import { NEWEST_FIRST } from '../contents/pagination';
import { visibleBlock } from '../members/member-views';
import { members } from '../members/members.tables';
import { getAllowedActions, getExpiryTime, getListingStatus } from './listing-status';
import { listings } from './listings.tables';

const summaryColumns = {
  id: contents.id,
  title: contents.title,
  createdAt: contents.createdAt,
  moderation: contents.moderation,
  photoId: firstPhotoId,
  type: listings.type,
  category: listings.category,
  priceCents: listings.priceCents,
  status: listings.status,
  block: visibleBlock,
};

/**
 * Each item's row of `listings`, under that table's name. With a plain join the planner
 * underestimates the matches, and sorts the whole market for one page.
 */
const selectDetails = (db: Executor) =>
  db
    .select()
    .from(listings)
    .where(eq(listings.id, contents.id))
    .limit(buildLiteralLimit(1))
    .as(getTableName(listings));

export const selectListingSummaries = (db: Executor, filter: SQL | undefined) =>
  db
    .select(summaryColumns)
    .from(contents)
    .crossJoinLateral(selectDetails(db))
    .innerJoin(members, eq(members.id, contents.authorId))
    .where(and(buildVisibleKindFilter('listing'), filter))
    .orderBy(...NEWEST_FIRST);

export const selectListing = (db: Executor, id: string) =>
  db
    .select({
      ...summaryColumns,
      ...contentColumns,
      photos: contents.photos,
      condition: listings.condition,
      buyerConversationId: listings.buyerConversationId,
      isBookmarked,
    })
    .from(contents)
    .innerJoin(listings, eq(listings.id, contents.id))
    .innerJoin(members, eq(members.id, contents.authorId))
    .where(and(buildVisibleKindFilter('listing'), eq(contents.id, id)));

export type ListingSummaryFields = Awaited<ReturnType<typeof selectListingSummaries>>[number];

export function toListingSummary(row: ListingSummaryFields, viewer: Viewer): ListingSummary {
  return {
    id: row.id,
    type: row.type,
    title: row.title,
    category: row.category,
    priceCents: row.priceCents,
    status: getListingStatus(row, viewer.now),
    thumbnailUrl: row.photoId && getFileUrl(row.photoId, 'thumbnail'),
    block: row.block,
    listedAt: row.createdAt.toISOString(),
    moderation: row.moderation,
  };
}

/** `conversations` are the viewer's own about this listing, as its seller or as a buyer. */
export function toListing(
  row: Awaited<ReturnType<typeof selectListing>>[number],
  conversations: Omit<Enquiry, 'isBuyer'>[],
  viewer: Viewer,
): Listing {
  const summary = toListingSummary(row, viewer);
  const content = toContentFields(row, viewer);
  const isSeller = content.author.isMe;
  const enquiries = conversations.map((conversation) => ({
    ...conversation,
    isBuyer: conversation.conversationId === row.buyerConversationId,
  }));
  const actions = isSeller && !row.moderation ? getAllowedActions(row, viewer.now) : null;
  const isOnMarket = summary.status === 'available' || summary.status === 'reserved';
  return {
    ...summary,
    ...content,
    condition: row.condition,
    photos: row.photos.map(toPhoto),
    expiresAt: getExpiryTime(row).toISOString(),
    isBookmarked: row.isBookmarked,
    buyerConversationId: enquiries.find((enquiry) => enquiry.isBuyer)?.conversationId ?? null,
    enquiries: isSeller ? enquiries : [],
    canMessage: !isSeller && (enquiries.length > 0 || (isOnMarket && canPost(viewer))),
    canReserve: (actions?.reserve ?? false) && canPost(viewer),
    canRelease: actions?.release ?? false,
    canMarkSold: actions?.markSold ?? false,
    canUndoSold: (actions?.undoSold ?? false) && canPost(viewer),
    canRenew: (actions?.renew ?? false) && canPost(viewer),
  };
}
