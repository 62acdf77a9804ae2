import { getFileUrl } from '@serambi/contracts/files';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../../../common/database/database';
import { bookmarks, contents, reactions } from '../contents/contents.tables';
import { listings } from '../listings/listings.tables';
import { reports } from '../moderation/moderation.tables';
import { posts } from '../posts/posts.tables';
import { savedSearches } from '../search/search.tables';
import { type MemberRow, memberBlocks, members } from './members.tables';

/** Returns what one member wrote and chose. It has none of their neighbours' text. */
export async function exportMemberData(
  tx: Transaction,
  member: MemberRow,
): Promise<Record<string, unknown>> {
  const { id, displayName, isBlockVisible, pushSettings, joinedAt, restrictedUntil } = member;
  const items = await tx
    .select({
      id: contents.id,
      kind: contents.kind,
      title: contents.title,
      body: contents.body,
      photos: contents.photos,
      pollOptions: posts.pollOptions,
      priceCents: listings.priceCents,
      moderation: contents.moderation,
      createdAt: contents.createdAt,
    })
    .from(contents)
    .leftJoin(posts, eq(posts.id, contents.id))
    .leftJoin(listings, eq(listings.id, contents.id))
    .where(eq(contents.authorId, id))
    .orderBy(contents.sequence);
  const selectMarks = (table: typeof reactions) =>
    tx.select({ itemId: table.contentId }).from(table).where(eq(table.memberId, id));
  return {
    profile: { displayName, isBlockVisible, pushSettings, joinedAt, restrictedUntil },
    items: items.map((item) => ({
      ...item,
      photos: item.photos.map((photo) => getFileUrl(photo.id)),
    })),
    reactions: await selectMarks(reactions),
    bookmarks: await selectMarks(bookmarks),
    savedSearches: await tx
      .select({
        query: savedSearches.query,
        type: savedSearches.type,
        category: savedSearches.category,
      })
      .from(savedSearches)
      .where(eq(savedSearches.memberId, id)),
    blockedMembers: await tx
      .select({ displayName: members.displayName, blockedAt: memberBlocks.createdAt })
      .from(memberBlocks)
      .innerJoin(members, eq(members.id, memberBlocks.blockedId))
      .where(eq(memberBlocks.blockerId, id)),
    reports: await tx
      .select({ reason: reports.reason, note: reports.note, createdAt: reports.createdAt })
      .from(reports)
      .where(eq(reports.reporterId, id)),
  };
}
