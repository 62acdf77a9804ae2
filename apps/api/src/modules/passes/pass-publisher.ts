import { Injectable } from '@nestjs/common';
import type { Transaction } from '../../common/database/database';
import { getRoom, getStaffRooms } from '../../common/sockets/rooms';
import { SocketServer } from '../../common/sockets/socket-server';
import type { PassRow } from './passes.tables';

/** `id` is null when several passes of the unit changed. */
type ChangedPass = Pick<PassRow, 'estateId' | 'unitId' | 'groupId'> & { id: string | null };

@Injectable()
export class PassPublisher {
  constructor(private readonly socketServer: SocketServer) {}

  /** Tells the unit and the estate's staff to refetch, after `tx` commits if there is one. */
  publishUpdate({ id, estateId, unitId, groupId }: ChangedPass, tx?: Transaction): void {
    const rooms = [getRoom('unit', unitId), ...getStaffRooms(estateId)];
    const publishEvent = (): void =>
      this.socketServer.publishEvent(rooms, 'pass.updated', { passId: id, groupId });
    if (tx) tx.afterCommit(publishEvent);
    else publishEvent();
  }
}
