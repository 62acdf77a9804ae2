import type { NotificationType } from '@serambi/contracts/community';
import { and, eq, inArray, isNull, lt, ne, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Transaction } from '../../../common/database/database';
import { buildVisibilityFilter, EACH_MEMBER } from '../access/visibility';
import { comments } from '../comments/comments.tables';
import { type ContentRow, contents } from '../contents/contents.tables';
import { buildListingCriteriaFilter } from '../listings/listing-criteria';
import { listings } from '../listings/listings.tables';
import { members } from '../members/members.tables';
import { savedSearches } from '../search/search.tables';

interface Recipient {
  recipientId: string;
  type: NotificationType;
}

const isReader = and(ne(members.id, contents.authorId), buildVisibilityFilter(EACH_MEMBER));

const related = alias(contents, 'related');
const sibling = alias(comments, 'sibling');

/** The post's author, and the authors of the earlier comments in the thread. */
export function selectCommentRecipients(
  tx: Transaction,
  comment: ContentRow,
): Promise<Recipient[]> {
  const postAuthorIds = tx
    .select({ id: related.authorId })
    .from(related)
    .where(eq(related.id, comment.containerId));
  const threadAuthorIds = tx
    .select({ id: related.authorId })
    .from(comments)
    .innerJoin(
      sibling,
      and(eq(sibling.postId, comments.postId), eq(sibling.threadSequence, comments.threadSequence)),
    )
    .innerJoin(related, eq(related.id, sibling.id))
    .where(and(eq(comments.id, comment.id), lt(related.sequence, comment.sequence)));
  const isInThread = inArray(members.id, threadAuthorIds);
  return tx
    .select({
      recipientId: members.id,
      type: sql<NotificationType>`case when ${isInThread} then 'reply' else 'comment' end`,
    })
    .from(contents)
    .innerJoin(members, or(isInThread, inArray(members.id, postAuthorIds)))
    .where(and(eq(contents.id, comment.id), isReader));
}

export function selectSavedSearchRecipients(
  tx: Transaction,
  listing: ContentRow,
): Promise<Recipient[]> {
  const matchesText = or(
    isNull(savedSearches.textQuery),
    sql`${contents.searchVector} @@ ${savedSearches.textQuery}::tsquery`,
  );
  return tx
    .selectDistinct({ recipientId: members.id, type: sql<NotificationType>`'saved_search_match'` })
    .from(contents)
    .innerJoin(listings, eq(listings.id, contents.id))
    .innerJoin(savedSearches, and(matchesText, buildListingCriteriaFilter(savedSearches)))
    .innerJoin(members, eq(members.id, savedSearches.memberId))
    .where(and(eq(contents.id, listing.id), eq(listings.status, 'available'), isReader));
}
