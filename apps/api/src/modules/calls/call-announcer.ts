import { Injectable } from '@nestjs/common';
import type { Transaction } from '../../common/database/database';
import { EventBus } from '../../common/events/event-bus';
import { getRoom } from '../../common/sockets/rooms';
import { SocketServer } from '../../common/sockets/socket-server';
import { Config } from '../../config';
import { Clock } from '../../ports';
import { createCallPush } from './call-pushes';
import { type CallRecord, listUnitDeviceIds } from './call-queries';
import { toIncomingCall, toPanelCall } from './call-views';

/** Sends the socket events and pushes that follow each change of a call. */
@Injectable()
export class CallAnnouncer {
  constructor(
    private readonly socketServer: SocketServer,
    private readonly eventBus: EventBus,
    private readonly config: Config,
    private readonly clock: Clock,
  ) {}

  async announceRing(tx: Transaction, call: CallRecord): Promise<void> {
    if (call.unit.accessStatus !== 'active') return;
    await this.requestPush(tx, call);
    const payload = toIncomingCall(call, null, this.config);
    tx.afterCommit(() =>
      this.socketServer.publishEvent([getRoom('unit', call.unitId)], 'call.ringing', payload),
    );
  }

  async announceClaim(tx: Transaction, call: CallRecord): Promise<void> {
    await this.requestPush(tx, call);
    const otherRooms = (await listUnitDeviceIds(tx, call.unitId, this.clock.now()))
      .filter((deviceId) => deviceId !== call.deviceId)
      .map((deviceId) => getRoom('device', deviceId));
    tx.afterCommit(() =>
      this.socketServer.publishEvent(otherRooms, 'call.answered_elsewhere', { callId: call.id }),
    );
    this.announceUpdate(tx, call);
  }

  /** The panel is not told. */
  async announceDecline(tx: Transaction, call: CallRecord): Promise<void> {
    await this.requestPush(tx, call);
    tx.afterCommit(() => this.publishEnded(call));
  }

  async announceEnd(tx: Transaction, call: CallRecord): Promise<void> {
    // A claim or a decline has already replaced the ring's push.
    if (call.outcome === 'missed') await this.requestPush(tx, call);
    this.announceUpdate(tx, call);
  }

  announceUpdate(tx: Transaction, call: CallRecord): void {
    const { deviceId } = call;
    tx.afterCommit(() => {
      const panelRooms = [getRoom('hardware', call.panelId)];
      this.socketServer.publishEvent(panelRooms, 'panel.call.updated', toPanelCall(call));
      if (call.endedAt) this.publishEnded(call);
      else if (deviceId) {
        const payload = toIncomingCall(call, deviceId, this.config);
        this.socketServer.publishEvent([getRoom('device', deviceId)], 'call.updated', payload);
      }
    });
  }

  private publishEnded({ id: callId, estateId, unitId, outcome }: CallRecord): void {
    const rooms = [getRoom('unit', unitId), getRoom('manager', estateId)];
    this.socketServer.publishEvent(rooms, 'call.ended', { callId, outcome });
  }

  private async requestPush(tx: Transaction, call: CallRecord): Promise<void> {
    if (call.unit.accessStatus !== 'active') return;
    await this.eventBus.dispatch(tx, 'push.requested', createCallPush(call));
  }
}
