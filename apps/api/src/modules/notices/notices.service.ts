import { Injectable } from '@nestjs/common';
import { DAY_MS, type PageQuery } from '@serambi/contracts/common';
import type { Notice, NoticePage } from '@serambi/contracts/notices';
import { and, desc, eq, isNull, type Placeholder, type SQL, sql } from 'drizzle-orm';
import type { ResidentActor } from '../../common/access/actor';
import { Database } from '../../common/database/database';
import { prepareList } from '../../common/database/prepare-list';
import { requireFound } from '../../common/errors/problem-error';
import { EventBus } from '../../common/events/event-bus';
import {
  buildCursorFilter,
  buildPage,
  cursorPlaceholders,
  getCursorValues,
  PAGE_ROW_LIMIT,
} from '../../common/pagination/keyset';
import { getRoom } from '../../common/sockets/rooms';
import { SocketServer } from '../../common/sockets/socket-server';
import { contentColumns, getNoticePosition, serializeTimes } from './notice-content';
import { notices, readMarks } from './notices.tables';

/** A new resident's badge counts the week before their approval, not the estate's archive. */
const UNREAD_WINDOW_BEFORE_JOINING_MS = 7 * DAY_MS;

const isUnread = sql<boolean>`(notices.posted_at >= ${sql.placeholder('unreadSince')} and not exists (
  select from ${readMarks} mark
  where mark.resident_id = ${sql.placeholder('residentId')} and mark.notice_id = notices.id))`;

function buildPublishedFilter(estateId: string | Placeholder): SQL | undefined {
  return and(eq(notices.estateId, estateId), isNull(notices.withdrawnAt));
}

function prepareStatements({ db, pool }: Database) {
  const isPublished = buildPublishedFilter(sql.placeholder('estateId'));
  const columns = { ...contentColumns, isRead: sql<boolean>`not ${isUnread}` };
  const unreadCount = sql<number>`(select count(*)::int from ${notices} where ${isPublished} and ${isUnread})`;
  return {
    selectPage: prepareList(
      pool,
      'select_notice_page',
      db
        .select({ ...columns, unreadCount })
        .from(notices)
        .where(
          and(isPublished, buildCursorFilter(notices.postedAt, notices.id, cursorPlaceholders)),
        )
        .orderBy(desc(notices.postedAt), desc(notices.id))
        .limit(PAGE_ROW_LIMIT),
    ),
    selectNotice: db
      .select(columns)
      .from(notices)
      .where(and(isPublished, eq(notices.id, sql.placeholder('noticeId'))))
      .prepare('select_notice'),
  };
}

function getReaderValues({ id, estateId, unitJoinedAt }: ResidentActor): Record<string, unknown> {
  const unreadSince = new Date(Number(unitJoinedAt) - UNREAD_WINDOW_BEFORE_JOINING_MS);
  return { residentId: id, estateId, unreadSince };
}

/** Notices as a resident reads them. */
@Injectable()
export class NoticesService {
  private readonly statements: ReturnType<typeof prepareStatements>;

  constructor(
    private readonly database: Database,
    private readonly socketServer: SocketServer,
    eventBus: EventBus,
  ) {
    this.statements = prepareStatements(database);
    eventBus.subscribe('resident.exporting', async (tx, { residentId, addSection }) => {
      const readNotices = await tx
        .select({ title: notices.title, postedAt: notices.postedAt })
        .from(readMarks)
        .innerJoin(notices, eq(notices.id, readMarks.noticeId))
        .where(eq(readMarks.residentId, residentId));
      addSection('noticesRead', readNotices);
    });
  }

  async listNotices(actor: ResidentActor, { cursor }: PageQuery): Promise<NoticePage> {
    const rows = await this.statements.selectPage.execute({
      ...getReaderValues(actor),
      ...getCursorValues(cursor),
    });
    return {
      ...buildPage(rows, getNoticePosition, serializeTimes),
      unreadCount: rows[0]?.unreadCount ?? 0,
    };
  }

  async findNotice(actor: ResidentActor, noticeId: string): Promise<Notice | undefined> {
    const [row] = await this.statements.selectNotice.execute({
      ...getReaderValues(actor),
      noticeId,
    });
    return row && serializeTimes(row);
  }

  async getNotice(actor: ResidentActor, noticeId: string): Promise<Notice> {
    return requireFound(await this.findNotice(actor, noticeId), 'Notice');
  }

  /** Marks one notice, or without `noticeId` every notice, as read. */
  async markRead(actor: ResidentActor, noticeId?: string): Promise<void> {
    if (noticeId) await this.getNotice(actor, noticeId);
    const { db } = this.database;
    const marks = db
      .select({
        residentId: sql<string>`${actor.id}::uuid`.as('resident_id'),
        noticeId: notices.id,
      })
      .from(notices)
      .where(
        and(buildPublishedFilter(actor.estateId), noticeId ? eq(notices.id, noticeId) : undefined),
      );
    const { rowCount } = await db.insert(readMarks).select(marks).onConflictDoNothing();
    if (rowCount)
      this.socketServer.publishEvent([getRoom('resident', actor.id)], 'notices.changed', {});
  }
}
