import { Injectable } from '@nestjs/common';
import type { Page, PageQuery } from '@serambi/contracts/common';
import type { Comment } from '@serambi/contracts/community';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { Database, type Executor } from '../../../common/database/database';
import { ProblemError, requireFound } from '../../../common/errors/problem-error';
import { PAGE_ROW_LIMIT } from '../../../common/pagination/keyset';
import { toPhoto } from '../../files/file-views';
import type { Viewer } from '../access/viewer';
import {
  buildVisibilityFilter,
  buildVisibleKindFilter,
  CURRENT_VIEWER,
} from '../access/visibility';
import { isContentVisible } from '../contents/content-lookup';
import { contentColumns, reactionSummary, toContentFields } from '../contents/content-views';
import { contents } from '../contents/contents.tables';
import { buildIntegerPage, decodeIntegerCursor } from '../contents/pagination';
import { members } from '../members/members.tables';
import { buildProviderSummary } from '../providers/provider-sql';
import { comments } from './comments.tables';

const threadStart = alias(contents, 'thread_start');

function selectComments(db: Executor, viewer: Viewer, filter: SQL | undefined) {
  return db
    .select({
      ...contentColumns,
      photos: contents.photos,
      sequence: contents.sequence,
      threadSequence: comments.threadSequence,
      postId: comments.postId,
      isAccepted: comments.isAccepted,
      replyToId: threadStart.id,
      provider: buildProviderSummary(comments.providerId),
      reactionSummary,
    })
    .from(comments)
    .innerJoin(contents, eq(contents.id, comments.id))
    .innerJoin(members, eq(members.id, contents.authorId))
    .leftJoin(
      threadStart,
      and(eq(threadStart.id, comments.replyToId), buildVisibleKindFilter('comment', threadStart)),
    )
    .where(and(filter, buildVisibilityFilter(CURRENT_VIEWER)))
    .orderBy(comments.threadSequence, contents.sequence)
    .limit(PAGE_ROW_LIMIT)
    .execute(viewer);
}

function toComment(
  row: Awaited<ReturnType<typeof selectComments>>[number],
  viewer: Viewer,
): Comment {
  const [reactionCount, hasReacted] = row.reactionSummary;
  return {
    ...toContentFields(row, viewer),
    postId: row.postId,
    replyToId: row.replyToId,
    photo: row.photos.map(toPhoto)[0] ?? null,
    provider: row.provider,
    reactionCount,
    hasReacted,
    isAccepted: row.isAccepted,
  };
}

@Injectable()
export class CommentReader {
  constructor(private readonly database: Database) {}

  async listComments(
    viewer: Viewer,
    postId: string,
    { cursor }: PageQuery,
  ): Promise<Page<Comment>> {
    const { db } = this.database;
    const position = decodeIntegerCursor(cursor, 2) ?? [0, 0];
    if (!(await isContentVisible(db, viewer, postId)))
      throw new ProblemError('not_found', 'Post not found');
    const isAfterPosition = sql`(${comments.threadSequence}, ${contents.sequence}) > ${position}`;
    const rows = await selectComments(
      db,
      viewer,
      and(eq(comments.postId, postId), isAfterPosition),
    );
    return buildIntegerPage(
      rows,
      (row) => [row.threadSequence, row.sequence],
      (row) => toComment(row, viewer),
    );
  }

  async getComment(viewer: Viewer, id: string): Promise<Comment> {
    const [row] = await selectComments(this.database.db, viewer, eq(comments.id, id));
    return toComment(requireFound(row, 'Comment'), viewer);
  }

  async findAcceptedComment(viewer: Viewer, postId: string): Promise<Comment | null> {
    const isAnswer = and(eq(comments.postId, postId), comments.isAccepted);
    const [row] = await selectComments(this.database.db, viewer, isAnswer);
    return row ? toComment(row, viewer) : null;
  }
}
