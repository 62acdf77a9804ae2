import { Injectable } from '@nestjs/common';
import type { Page, PageQuery } from '@serambi/contracts/common';
import type { CreateGuardLogInput, GuardLog, GuardLogType } from '@serambi/contracts/guard-logs';
import { subHours } from 'date-fns';
import { and, desc, eq, gt, type SQL } from 'drizzle-orm';
import type { StaffActor } from '../../common/access/actor';
import { AuditLog } from '../../common/audit/audit-log';
import { Database } from '../../common/database/database';
import { getOnlyRow } from '../../common/database/query-helpers';
import type { PushText } from '../../common/events/domain-events';
import { EventBus } from '../../common/events/event-bus';
import {
  buildCursorFilter,
  buildPage,
  getCursorValues,
  PAGE_ROW_LIMIT,
} from '../../common/pagination/keyset';
import { getRoom, getStaffRooms } from '../../common/sockets/rooms';
import { SocketServer } from '../../common/sockets/socket-server';
import { Clock } from '../../ports';
import { units } from '../estates/estates.tables';
import { resolveUnitId } from '../estates/unit-queries';
import { staffAccounts } from '../staff/staff.tables';
import { guardLogs } from './guard-logs.tables';

/** Long enough to cover the previous shift. */
const RECENT_LOG_HOURS = 24;

const PUSH_TEXTS: Record<GuardLogType, PushText> = {
  visitor: {
    en: { title: 'You have a visitor', body: 'Security logged a visitor for your unit.' },
    zh: { title: '您有访客', body: '保安已为您的单位登记了一位访客。' },
    ms: { title: 'Anda ada pelawat', body: 'Pengawal telah merekodkan pelawat untuk unit anda.' },
  },
  delivery: {
    en: { title: 'You have a delivery', body: 'Security logged a delivery for your unit.' },
    zh: { title: '您有物品送达', body: '保安已为您的单位登记了一次送货。' },
    ms: {
      title: 'Anda ada penghantaran',
      body: 'Pengawal telah merekodkan penghantaran untuk unit anda.',
    },
  },
};

@Injectable()
export class GuardLogsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly eventBus: EventBus,
    private readonly auditLog: AuditLog,
    private readonly socketServer: SocketServer,
  ) {}

  async listRecentLogs({ estateId }: StaffActor, { cursor }: PageQuery): Promise<Page<GuardLog>> {
    const logs = await this.listLogs(
      and(
        eq(guardLogs.estateId, estateId),
        gt(guardLogs.at, subHours(this.clock.now(), RECENT_LOG_HOURS)),
        buildCursorFilter(guardLogs.at, guardLogs.id, getCursorValues(cursor)),
      ),
    );
    return buildPage(
      logs,
      ({ at, id }) => ({ at: new Date(at), id }),
      (log) => log,
    );
  }

  async createLog(
    actor: StaffActor,
    id: string,
    { type, note, ...address }: CreateGuardLogInput,
  ): Promise<GuardLog> {
    const { estateId } = actor;
    const unitId = await resolveUnitId(this.database.db, { ...address, estateId });
    await this.database.runTransaction(async (tx) => {
      const { rowCount } = await tx
        .insert(guardLogs)
        .values({ id, estateId, unitId, staffId: actor.id, type, note, at: this.clock.now() })
        .onConflictDoNothing();
      if (rowCount === 0) return;
      await this.auditLog.recordAction(tx, actor, {
        action: 'guardlog.created',
        description: `Logged a ${type}`,
        targetId: id,
      });
      await this.eventBus.dispatch(tx, 'push.requested', {
        recipients: { unitId },
        category: 'visitorsDeliveries',
        text: PUSH_TEXTS[type],
        path: '/activity',
      });
      const rooms = [getRoom('unit', unitId), ...getStaffRooms(estateId)];
      tx.afterCommit(() => this.socketServer.publishEvent(rooms, 'guardlog.created', { id, type }));
    });
    return getOnlyRow(await this.listLogs(eq(guardLogs.id, id)));
  }

  private async listLogs(filter: SQL | undefined): Promise<GuardLog[]> {
    const { id, type, note, at } = guardLogs;
    const rows = await this.database.db
      .select({
        id,
        type,
        note,
        at,
        unit: { block: units.block, number: units.number },
        guardName: staffAccounts.name,
      })
      .from(guardLogs)
      .innerJoin(units, eq(units.id, guardLogs.unitId))
      .innerJoin(staffAccounts, eq(staffAccounts.id, guardLogs.staffId))
      .where(filter)
      .orderBy(desc(at), desc(id))
      .limit(PAGE_ROW_LIMIT);
    return rows.map((row) => ({ ...row, at: row.at.toISOString() }));
  }
}
