import { Injectable } from '@nestjs/common';
import type { Device, UpdateDeviceInput } from '@serambi/contracts/auth';
import type { Page, PageQuery } from '@serambi/contracts/common';
import { and, desc, eq, isNull, ne, type SQL } from 'drizzle-orm';
import type { ResidentActor, StaffActor } from '../../common/access/actor';
import { Database, type Transaction } from '../../common/database/database';
import { EventBus } from '../../common/events/event-bus';
import {
  buildCursorFilter,
  buildPage,
  getCursorValues,
  PAGE_ROW_LIMIT,
} from '../../common/pagination/keyset';
import { getRoom } from '../../common/sockets/rooms';
import { SocketServer } from '../../common/sockets/socket-server';
import { Clock } from '../../ports';
import { devices } from './auth.tables';

export function buildOtherDevicesFilter(actor: ResidentActor): [SQL, SQL] {
  return [eq(devices.residentId, actor.id), ne(devices.id, actor.deviceId)];
}

@Injectable()
export class DevicesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly eventBus: EventBus,
    private readonly socketServer: SocketServer,
  ) {
    eventBus.subscribe('resident.replaced', (tx, { previousId, residentId }) =>
      tx.update(devices).set({ residentId }).where(eq(devices.residentId, previousId)),
    );
    // A resident who moved out stays signed in, to apply again or request deletion.
    eventBus.subscribe('resident.deactivated', async (tx, { residentId, cause }) => {
      if (cause === 'deletion') await this.revokeDevices(tx, [eq(devices.residentId, residentId)]);
    });
    eventBus.subscribe('resident.exporting', async (tx, { residentId, addSection }) => {
      const { platform, name, biometricEnabled, createdAt, lastSeenAt, revokedAt } = devices;
      const rows = await tx
        .select({ platform, name, biometricEnabled, createdAt, lastSeenAt, revokedAt })
        .from(devices)
        .where(eq(devices.residentId, residentId));
      addSection('devices', rows);
    });
  }

  async listDevices(actor: ResidentActor, { cursor }: PageQuery): Promise<Page<Device>> {
    const rows = await this.database.db
      .select()
      .from(devices)
      .where(
        and(
          eq(devices.residentId, actor.id),
          isNull(devices.revokedAt),
          buildCursorFilter(devices.createdAt, devices.id, getCursorValues(cursor)),
        ),
      )
      .orderBy(desc(devices.createdAt), desc(devices.id))
      .limit(PAGE_ROW_LIMIT);
    return buildPage(
      rows,
      ({ createdAt, id }) => ({ at: createdAt, id }),
      ({ id, platform, name, biometricEnabled, lastSeenAt }) => ({
        id,
        platform,
        name,
        biometricEnabled,
        lastSeenAt: lastSeenAt.toISOString(),
        isCurrent: id === actor.deviceId,
      }),
    );
  }

  async updateCurrentDevice(actor: ResidentActor, input: UpdateDeviceInput): Promise<void> {
    await this.database.db.update(devices).set(input).where(eq(devices.id, actor.deviceId));
  }

  revokeCurrentDevice(actor: ResidentActor | StaffActor): Promise<void> {
    return this.database.runTransaction((tx) =>
      this.revokeDevices(tx, [eq(devices.id, actor.deviceId)]),
    );
  }

  revokeOtherDevices(actor: ResidentActor): Promise<void> {
    return this.database.runTransaction((tx) =>
      this.revokeDevices(tx, buildOtherDevicesFilter(actor)),
    );
  }

  /** Revokes the devices that match every one of `conditions`, and closes their sockets. */
  async revokeDevices(tx: Transaction, conditions: [SQL, ...SQL[]]): Promise<void> {
    const rows = await tx
      .update(devices)
      .set({ revokedAt: this.clock.now() })
      .where(and(...conditions, isNull(devices.revokedAt)))
      .returning({ id: devices.id });
    const deviceIds = rows.map((row) => row.id);
    if (deviceIds.length === 0) return;
    await this.eventBus.dispatch(tx, 'devices.revoked', { deviceIds });
    tx.afterCommit(() =>
      this.socketServer.disconnectRooms(deviceIds.map((id) => getRoom('device', id))),
    );
  }
}
