import { Injectable } from '@nestjs/common';
import { eq, inArray } from 'drizzle-orm';
import type { Transaction } from '../../common/database/database';
import type { PushText } from '../../common/events/domain-events';
import { EventBus } from '../../common/events/event-bus';
import { getRoom } from '../../common/sockets/rooms';
import { SocketServer } from '../../common/sockets/socket-server';
import { units } from '../estates/estates.tables';
import { residents } from './residents.tables';

const DECISION_TEXTS = {
  approved: {
    en: { title: 'Welcome home', body: 'Management has approved your registration.' },
    zh: { title: '欢迎回家', body: '管理处已批准您的注册。' },
    ms: { title: 'Selamat pulang', body: 'Pihak pengurusan telah meluluskan pendaftaran anda.' },
  },
  rejected: {
    en: { title: 'Registration not approved', body: 'Open Serambi to see why and apply again.' },
    zh: { title: '注册未获批准', body: '请打开 Serambi 查看原因并重新申请。' },
    ms: {
      title: 'Pendaftaran tidak diluluskan',
      body: 'Buka Serambi untuk melihat sebabnya dan memohon semula.',
    },
  },
} satisfies Record<string, PushText>;

@Injectable()
export class ResidentNotifier {
  constructor(
    private readonly eventBus: EventBus,
    private readonly socketServer: SocketServer,
  ) {}

  /** Sends each resident their status, then closes their sockets, whose rooms depend on it. */
  async publishStatuses(tx: Transaction, estateId: string, residentIds: string[]): Promise<void> {
    const rows = await tx
      .select({ resident: residents, accessStatus: units.accessStatus })
      .from(residents)
      .innerJoin(units, eq(units.id, residents.unitId))
      .where(inArray(residents.id, residentIds));
    tx.afterCommit(() => {
      for (const { resident, accessStatus } of rows) {
        const { id: residentId, status } = resident;
        const rooms = [getRoom('resident', residentId)];
        this.socketServer.publishEvent(rooms, 'resident.status', {
          residentId,
          status,
          rejectReason: status === 'rejected' ? resident.rejectReason : null,
          unitAccessStatus: status === 'approved' ? accessStatus : 'pending',
        });
        this.socketServer.disconnectRooms(rooms);
      }
    });
    this.publishListChange(tx, estateId);
  }

  publishListChange(tx: Transaction, estateId: string): void {
    tx.afterCommit(() =>
      this.socketServer.publishEvent([getRoom('manager', estateId)], 'residents.changed', {
        estateId,
      }),
    );
  }

  pushDecision(
    tx: Transaction,
    residentIds: string[],
    decision: keyof typeof DECISION_TEXTS,
  ): Promise<void> {
    return this.eventBus.dispatch(tx, 'push.requested', {
      recipients: { residentIds },
      category: 'account',
      text: DECISION_TEXTS[decision],
      path: '/',
    });
  }
}
