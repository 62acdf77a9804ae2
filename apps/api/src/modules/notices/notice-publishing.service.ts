import { Injectable } from '@nestjs/common';
import type { Page, PageQuery } from '@serambi/contracts/common';
import { type ManagedNotice, type NoticeInput, summarizeNotice } from '@serambi/contracts/notices';
import { and, desc, eq, inArray, type SQL } from 'drizzle-orm';
import type { StaffActor } from '../../common/access/actor';
import { AuditLog } from '../../common/audit/audit-log';
import { Database, type Transaction } from '../../common/database/database';
import { ProblemError, requireFound } from '../../common/errors/problem-error';
import type { PushText } from '../../common/events/domain-events';
import { EventBus } from '../../common/events/event-bus';
import {
  buildCursorFilter,
  buildPage,
  getCursorValues,
  PAGE_ROW_LIMIT,
} from '../../common/pagination/keyset';
import { getRoom, type Room } from '../../common/sockets/rooms';
import { SocketServer } from '../../common/sockets/socket-server';
import { Clock } from '../../ports';
import { toAttachment } from '../files/file-views';
import { type FileOwnerType, FilesService } from '../files/files.service';
import { residents } from '../residents/residents.tables';
import { staffAccounts } from '../staff/staff.tables';
import { contentColumns, getNoticePosition, serializeTimes } from './notice-content';
import { NoticesService } from './notices.service';
import { type NoticeRow, notices, readMarks } from './notices.tables';

const PUSH_TEXT: PushText = {
  en: { title: 'New notice', body: 'Management has posted a notice.' },
  zh: { title: '新通告', body: '管理处发布了一则通告。' },
  ms: { title: 'Notis baharu', body: 'Pihak pengurusan telah menyiarkan notis.' },
};

function getAudienceRooms(estateId: string): Room[] {
  return [getRoom('estate', estateId), getRoom('manager', estateId)];
}

/** Notices as a manager writes them. */
@Injectable()
export class NoticePublishingService {
  private readonly attachments: FileOwnerType;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly auditLog: AuditLog,
    private readonly eventBus: EventBus,
    private readonly socketServer: SocketServer,
    files: FilesService,
    residentNotices: NoticesService,
  ) {
    this.attachments = files.defineOwnerType('notice', async (reader, noticeId) => {
      if (!reader.enabledFeatures.includes('notices')) return false;
      if (reader.kind !== 'resident') return reader.kind === 'manager';
      return reader.status === 'approved' && !!(await residentNotices.findNotice(reader, noticeId));
    });
  }

  listNotices(manager: StaffActor, { cursor }: PageQuery): Promise<Page<ManagedNotice>> {
    return this.selectPage(
      manager,
      buildCursorFilter(notices.postedAt, notices.id, getCursorValues(cursor)),
    );
  }

  async getNotice(manager: StaffActor, id: string): Promise<ManagedNotice> {
    return requireFound((await this.selectPage(manager, eq(notices.id, id))).items[0], 'Notice');
  }

  async postNotice(manager: StaffActor, id: string, input: NoticeInput): Promise<ManagedNotice> {
    const { estateId } = manager;
    await this.database.runTransaction(async (tx) => {
      const { title, body } = input;
      const { rowCount } = await tx
        .insert(notices)
        .values({
          id,
          estateId,
          authorId: manager.id,
          title,
          body,
          summary: '',
          attachments: [],
          postedAt: this.clock.now(),
        })
        .onConflictDoNothing();
      if (!rowCount) return;
      await this.saveContent(tx, manager, id, input);
      await this.auditLog.recordAction(tx, manager, {
        action: 'notice.posted',
        description: `Posted the notice “${title}”`,
        targetId: id,
      });
      await this.eventBus.dispatch(tx, 'push.requested', {
        recipients: { estateId },
        category: 'notices',
        text: PUSH_TEXT,
        path: `/notices/${id}`,
      });
      tx.afterCommit(() =>
        this.socketServer.publishEvent(getAudienceRooms(estateId), 'notice.posted', {
          noticeId: id,
        }),
      );
    });
    return this.getNotice(manager, id);
  }

  editNotice(manager: StaffActor, id: string, input: NoticeInput): Promise<ManagedNotice> {
    return this.changeNotice(manager, id, async (tx, notice) => {
      if (notice.withdrawnAt)
        throw new ProblemError('notice_withdrawn', `Notice ${id} is withdrawn`);
      await this.saveContent(tx, manager, id, input, this.clock.now());
      await this.auditLog.recordAction(tx, manager, {
        action: 'notice.edited',
        description: `Edited the notice “${input.title}”`,
        targetId: id,
      });
    });
  }

  withdrawNotice(manager: StaffActor, id: string): Promise<ManagedNotice> {
    return this.changeNotice(manager, id, async (tx, notice) => {
      if (notice.withdrawnAt) return;
      await tx.update(notices).set({ withdrawnAt: this.clock.now() }).where(eq(notices.id, id));
      await this.auditLog.recordAction(tx, manager, {
        action: 'notice.withdrawn',
        description: `Withdrew the notice “${notice.title}”`,
        targetId: id,
      });
    });
  }

  private async changeNotice(
    manager: StaffActor,
    id: string,
    applyChange: (tx: Transaction, notice: NoticeRow) => Promise<void>,
  ): Promise<ManagedNotice> {
    await this.database.runTransaction(async (tx) => {
      const [notice] = await tx
        .select()
        .from(notices)
        .where(and(eq(notices.id, id), eq(notices.estateId, manager.estateId)))
        .for('no key update');
      await applyChange(tx, requireFound(notice, 'Notice'));
    });
    this.socketServer.publishEvent(getAudienceRooms(manager.estateId), 'notices.changed', {});
    return this.getNotice(manager, id);
  }

  private async saveContent(
    tx: Transaction,
    manager: StaffActor,
    id: string,
    { title, body, attachmentIds }: NoticeInput,
    editedAt?: Date,
  ): Promise<void> {
    const files = await this.attachments.attachFiles(tx, {
      ownerId: id,
      fileIds: attachmentIds,
      uploaderId: manager.id,
      fieldPath: 'attachmentIds',
    });
    await tx
      .update(notices)
      .set({
        title,
        body,
        summary: summarizeNotice(body),
        attachments: files.map(toAttachment),
        editedAt,
      })
      .where(eq(notices.id, id));
  }

  private async selectPage({ estateId }: StaffActor, filter: SQL): Promise<Page<ManagedNotice>> {
    const { db } = this.database;
    const isRecipient = and(eq(residents.estateId, estateId), eq(residents.status, 'approved'));
    const recipientIds = db.select({ id: residents.id }).from(residents).where(isRecipient);
    const rows = await db
      .select({
        ...contentColumns,
        withdrawnAt: notices.withdrawnAt,
        authorName: staffAccounts.name,
        residentCount: db.$count(residents, isRecipient),
        readCount: db.$count(
          readMarks,
          and(eq(readMarks.noticeId, notices.id), inArray(readMarks.residentId, recipientIds)),
        ),
      })
      .from(notices)
      .innerJoin(staffAccounts, eq(staffAccounts.id, notices.authorId))
      .where(and(eq(notices.estateId, estateId), filter))
      .orderBy(desc(notices.postedAt), desc(notices.id))
      .limit(PAGE_ROW_LIMIT);
    return buildPage(rows, getNoticePosition, (row) => ({
      ...serializeTimes(row),
      withdrawnAt: row.withdrawnAt?.toISOString() ?? null,
    }));
  }
}
