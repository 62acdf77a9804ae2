import { isDeepStrictEqual } from 'node:util';
import { Injectable } from '@nestjs/common';
import { type ContentKind, findHeldTerm } from '@serambi/contracts/community';
import { eq, inArray, type SQL } from 'drizzle-orm';
import { Database, type Transaction } from '../../../common/database/database';
import { getOnlyRow } from '../../../common/database/query-helpers';
import { ProblemError } from '../../../common/errors/problem-error';
import { assertCanPost, type Viewer } from '../access/viewer';
import { lockActiveMembership } from '../members/member-lookup';
import { CasesService } from '../moderation/cases.service';
import { ContentStatusService } from '../moderation/content-status.service';
import { CommunityBroadcaster } from '../notifications/community-broadcaster';
import { Notifier } from '../notifications/notifier';
import { QuotasService } from '../quotas/quotas.service';
import { buildSearchVector } from '../search/tokenizer';
import { lockOwnContent } from './content-lookup';
import { ContentPhotos } from './content-photos';
import { type ContentRow, contents } from './contents.tables';

interface ContentDraft {
  title?: string;
  body?: string;
  photoIds?: string[];
  /** Text stored in another table that is also filtered and searched, such as a poll's options. */
  extraTexts?: string[];
}

type NewContent = ContentDraft &
  Pick<ContentRow, 'id' | 'kind'> &
  Partial<Pick<ContentRow, 'containerId' | 'audienceBlock' | 'recipientId' | 'messageType'>>;

/** Private messages are neither held nor indexed. */
function buildTextValues(
  kind: ContentKind,
  { title = '', body = '', extraTexts = [] }: ContentDraft,
): Pick<ContentRow, 'title' | 'body' | 'heldTerm'> & {
  searchVector?: SQL;
} {
  if (kind === 'message') return { title, body, heldTerm: null };
  const text = [title, body, ...extraTexts].join(' . ');
  const heldTerm = findHeldTerm(text, { isListing: kind === 'listing' });
  return { title, body, heldTerm, searchVector: buildSearchVector(text) };
}

/** Creates, edits and deletes every kind of item, with the limits and side effects they share. */
@Injectable()
export class ContentsService {
  constructor(
    private readonly database: Database,
    private readonly photos: ContentPhotos,
    private readonly quotas: QuotasService,
    private readonly cases: CasesService,
    private readonly contentStatus: ContentStatusService,
    private readonly broadcaster: CommunityBroadcaster,
    private readonly notifier: Notifier,
  ) {}

  /** Does nothing when `id` exists, as on a retry. `saveDetails` writes the kind's own table. */
  async createContent(
    tx: Transaction,
    viewer: Viewer,
    { ignoresRestriction, ...newContent }: NewContent & { ignoresRestriction?: boolean },
    saveDetails: (content: ContentRow) => Promise<unknown>,
  ): Promise<void> {
    await lockActiveMembership(tx, viewer);
    const textValues = buildTextValues(newContent.kind, newContent);
    const [content] = await tx
      .insert(contents)
      .values({
        ...newContent,
        ...textValues,
        containerId: newContent.containerId ?? newContent.id,
        estateId: viewer.estateId,
        authorId: viewer.memberId,
        moderation: textValues.heldTerm && { status: 'held', ...textValues.heldTerm },
        createdAt: viewer.now,
      })
      .onConflictDoNothing()
      .returning();
    if (!content) return;
    if (!ignoresRestriction) assertCanPost(viewer);
    await this.quotas.consumeDailyLimit(tx, viewer.memberId, content.kind);
    await saveDetails(content);
    if (newContent.photoIds?.length)
      await this.photos.replacePhotos(tx, viewer, content, newContent.photoIds);
    await this.cases.reportHeldTerm(tx, content);
    await this.broadcaster.publishNewContent(tx, content);
    await this.notifier.notifyOfContent(tx, content);
  }

  /** Call with a locked item, after updating its own table. An omitted field keeps its value. */
  async editContent(
    tx: Transaction,
    viewer: Viewer,
    content: ContentRow,
    draft: ContentDraft & { hasChangedDetails?: boolean },
  ): Promise<void> {
    assertCanPost(viewer);
    if (content.moderation?.status === 'removed') {
      throw new ProblemError('forbidden', `A removed ${content.kind} cannot be edited`);
    }
    const currentPhotoIds = content.photos.map(({ id }) => id);
    const { title = content.title, body = content.body, photoIds = currentPhotoIds } = draft;
    const isUnchanged = isDeepStrictEqual(
      [title, body, photoIds],
      [content.title, content.body, currentPhotoIds],
    );
    if (isUnchanged && !draft.hasChangedDetails) return;

    await this.photos.replacePhotos(tx, viewer, content, photoIds);
    const editedContent = getOnlyRow(
      await tx
        .update(contents)
        .set({
          ...buildTextValues(content.kind, { ...draft, title, body }),
          isEdited: true,
          isKept: false,
        })
        .where(eq(contents.id, content.id))
        .returning(),
    );
    await this.broadcaster.publishContentChange(tx, editedContent);
    await this.cases.withdrawHeldTerm(tx, content.id);
    await this.cases.reportHeldTerm(tx, editedContent);
    await this.contentStatus.refreshStatus(tx, editedContent);
    this.broadcaster.publishQueueChange(tx, viewer.estateId);
  }

  deleteOwnContent(viewer: Viewer, kind: ContentKind, id: string): Promise<void> {
    return this.database.runTransaction(async (tx) => {
      await this.broadcaster.publishContentChange(tx, await lockOwnContent(tx, viewer, kind, id));
      await this.deleteContents(tx, eq(contents.id, id));
    });
  }

  /** Deletes the items that `filter` selects, with their comments and photos. */
  async deleteContents(tx: Transaction, filter: SQL): Promise<void> {
    const rows = await tx
      .delete(contents)
      .where(filter)
      .returning({ id: contents.id, kind: contents.kind, heldTerm: contents.heldTerm });
    await this.photos.detachPhotos(
      tx,
      rows.map(({ id }) => id),
    );
    for (const { id, heldTerm } of rows) {
      if (heldTerm) await this.cases.withdrawHeldTerm(tx, id);
    }
    const postIds = rows.filter(({ kind }) => kind === 'post').map(({ id }) => id);
    if (postIds.length > 0) await this.deleteContents(tx, inArray(contents.containerId, postIds));
  }
}
