import { Injectable } from '@nestjs/common';
import { and, eq, isNotNull } from 'drizzle-orm';
import { Database, type Transaction } from '../../../common/database/database';
import { type FileOwnerType, FilesService } from '../../files/files.service';
import type { Viewer } from '../access/viewer';
import { ViewerLookup } from '../access/viewer-lookup';
import { moderationCases } from '../moderation/moderation.tables';
import { isContentVisible } from './content-lookup';
import { type ContentRow, contents } from './contents.tables';

/** A photo is readable by those who can see its item, and by managers while its case is open. */
@Injectable()
export class ContentPhotos {
  private readonly ownerType: FileOwnerType;

  constructor({ db }: Database, files: FilesService, viewerLookup: ViewerLookup) {
    this.ownerType = files.defineOwnerType('community_content', async (reader, contentId) => {
      if (reader.kind === 'manager') {
        const isOpen = and(eq(moderationCases.id, contentId), isNotNull(moderationCases.openedAt));
        return (await db.$count(moderationCases, isOpen)) > 0;
      }
      const viewer = await viewerLookup.findViewer(reader);
      return viewer !== null && isContentVisible(db, viewer, contentId);
    });
  }

  async replacePhotos(
    tx: Transaction,
    viewer: Viewer,
    content: ContentRow,
    photoIds: string[],
  ): Promise<void> {
    const files = await this.ownerType.attachFiles(tx, {
      ownerId: content.id,
      fileIds: photoIds,
      uploaderId: viewer.residentId,
      fieldPath: content.kind === 'post' || content.kind === 'listing' ? 'photoIds' : 'photoId',
    });
    const photos = files.map(({ id, width, height }) => ({ id, width, height }));
    await tx.update(contents).set({ photos }).where(eq(contents.id, content.id));
  }

  async removeAuthorPhotos(tx: Transaction, authorId: string): Promise<void> {
    const rows = await tx
      .update(contents)
      .set({ photos: [] })
      .where(eq(contents.authorId, authorId))
      .returning({ id: contents.id });
    await this.detachPhotos(
      tx,
      rows.map(({ id }) => id),
    );
  }

  detachPhotos(tx: Transaction, contentIds: string[]): Promise<void> {
    return this.ownerType.detachFiles(tx, contentIds);
  }
}
