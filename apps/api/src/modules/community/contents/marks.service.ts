import { Injectable } from '@nestjs/common';
import type { ContentKind } from '@serambi/contracts/community';
import { and, eq } from 'drizzle-orm';
import { Database } from '../../../common/database/database';
import type { Viewer } from '../access/viewer';
import { lockVisibleContent } from './content-lookup';
import { bookmarks, reactions } from './contents.tables';

const MARK_TABLES = { reaction: reactions, bookmark: bookmarks };

type MarkType = keyof typeof MARK_TABLES;

/** A member's reactions and bookmarks. Adding or removing one twice changes nothing. */
@Injectable()
export class MarksService {
  constructor(private readonly database: Database) {}

  addMark(viewer: Viewer, markType: MarkType, kind: ContentKind, contentId: string): Promise<void> {
    return this.database.runTransaction(async (tx) => {
      await lockVisibleContent(tx, viewer, kind, contentId);
      await tx
        .insert(MARK_TABLES[markType])
        .values({ contentId, memberId: viewer.memberId })
        .onConflictDoNothing();
    });
  }

  removeMark(
    viewer: Viewer,
    markType: MarkType,
    kind: ContentKind,
    contentId: string,
  ): Promise<void> {
    const table = MARK_TABLES[markType];
    return this.database.runTransaction(async (tx) => {
      await lockVisibleContent(tx, viewer, kind, contentId);
      await tx
        .delete(table)
        .where(and(eq(table.contentId, contentId), eq(table.memberId, viewer.memberId)));
    });
  }
}
