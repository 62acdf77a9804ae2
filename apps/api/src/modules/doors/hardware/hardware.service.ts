import { Injectable } from '@nestjs/common';
import type { Page } from '@serambi/contracts/common';
import type {
  HardwareDevice,
  HardwareInput,
  HardwareKind,
  HardwareRegistration,
  HardwareUpdate,
} from '@serambi/contracts/doors';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { StaffActor } from '../../../common/access/actor';
import { generateToken } from '../../../common/access/tokens';
import { AuditLog } from '../../../common/audit/audit-log';
import { Database, type Transaction } from '../../../common/database/database';
import { createFieldError, requireFound } from '../../../common/errors/problem-error';
import { EventBus } from '../../../common/events/event-bus';
import { getRoom } from '../../../common/sockets/rooms';
import { SocketServer } from '../../../common/sockets/socket-server';
import { Config } from '../../../config';
import { Clock } from '../../../ports';
import { AgentGateway } from '../agents/agent.gateway';
import { doors, hardwareDevices } from '../doors.tables';
import { lockDoors } from '../management/lock-doors';
import { publishDoorsUpdated } from '../publish-doors-updated';
import { buildDeviceFilter, getDevice, selectDevices } from './hardware-queries';

/** Locks and checks a device's doors, and returns the value of its `doorId` column. */
async function lockDeviceDoors(
  tx: Transaction,
  estateId: string,
  kind: HardwareKind,
  doorIds: string[],
): Promise<string | undefined> {
  const isAgent = kind === 'door_agent';
  if (!isAgent && doorIds.length > 1) throw createFieldError('doorIds', 'too_big', 1);
  const rows = await lockDoors(tx, estateId, doorIds);
  if (rows.length !== new Set(doorIds).size) throw createFieldError('doorIds', 'invalid');
  return isAgent ? undefined : doorIds[0];
}

async function replaceAgentDoors(
  tx: Transaction,
  agentId: string,
  doorIds: string[],
): Promise<void> {
  await tx.update(doors).set({ controllerId: null }).where(eq(doors.controllerId, agentId));
  await tx.update(doors).set({ controllerId: agentId }).where(inArray(doors.id, doorIds));
}

@Injectable()
export class HardwareService {
  constructor(
    private readonly database: Database,
    private readonly config: Config,
    private readonly clock: Clock,
    private readonly auditLog: AuditLog,
    private readonly eventBus: EventBus,
    private readonly socketServer: SocketServer,
    private readonly agentGateway: AgentGateway,
  ) {}

  async listDevices({ estateId }: StaffActor): Promise<Page<HardwareDevice>> {
    return { items: await selectDevices(this.database.db, estateId), nextCursor: null };
  }

  /** Only the token's hash is stored, so a repeated request gives the same device a new token. */
  registerDevice(
    actor: StaffActor,
    id: string,
    { kind, name, doorIds }: HardwareInput,
  ): Promise<HardwareRegistration> {
    const { estateId } = actor;
    const { token, tokenHash } = generateToken('hardware');
    return this.database.runTransaction(async (tx) => {
      const doorId = await lockDeviceDoors(tx, estateId, kind, doorIds);
      await tx
        .insert(hardwareDevices)
        .values({ id, estateId, kind, name, doorId, tokenHash, createdAt: this.clock.now() })
        .onConflictDoUpdate({ target: hardwareDevices.id, set: { tokenHash } });
      if (kind === 'door_agent') await replaceAgentDoors(tx, id, doorIds);
      await this.recordChange(tx, actor, 'Registered', { id, name });
      return { ...(await getDevice(tx, estateId, id)), token, serverUrl: this.config.publicUrl };
    });
  }

  updateDevice(
    actor: StaffActor,
    id: string,
    { name, doorIds }: HardwareUpdate,
  ): Promise<HardwareDevice> {
    const { estateId } = actor;
    return this.database.runTransaction(async (tx) => {
      const { kind } = await getDevice(tx, estateId, id);
      const doorId = await lockDeviceDoors(tx, estateId, kind, doorIds);
      await tx.update(hardwareDevices).set({ name, doorId }).where(eq(hardwareDevices.id, id));
      if (kind === 'door_agent') await replaceAgentDoors(tx, id, doorIds);
      await this.recordChange(tx, actor, 'Edited', { id, name });
      return getDevice(tx, estateId, id);
    });
  }

  revokeDevice(actor: StaffActor, id: string): Promise<void> {
    return this.database.runTransaction(async (tx) => {
      const [device] = await this.revokeDevices(tx, actor, eq(hardwareDevices.id, id));
      requireFound(device, 'Hardware device');
    });
  }

  /** Revokes the estate's devices that match `condition`, and closes their sockets. */
  async revokeDevices(
    tx: Transaction,
    actor: StaffActor,
    condition: SQL,
  ): Promise<{ id: string }[]> {
    const devices = await tx
      .update(hardwareDevices)
      .set({ revokedAt: this.clock.now() })
      .where(and(buildDeviceFilter(actor.estateId), condition))
      .returning({ id: hardwareDevices.id, name: hardwareDevices.name });
    for (const device of devices) {
      await replaceAgentDoors(tx, device.id, []);
      await this.eventBus.dispatch(tx, 'hardware.revoked', { hardwareId: device.id });
      await this.recordChange(tx, actor, 'Revoked', device);
      tx.afterCommit(() => {
        this.agentGateway.disconnectAgent(device.id);
        this.socketServer.disconnectRooms([getRoom('hardware', device.id)]);
      });
    }
    return devices;
  }

  private async recordChange(
    tx: Transaction,
    actor: StaffActor,
    verb: 'Registered' | 'Edited' | 'Revoked',
    device: { id: string; name: string },
  ): Promise<void> {
    await this.auditLog.recordAction(tx, actor, {
      action: `hardware.${verb.toLowerCase()}`,
      description: `${verb} the device ${device.name}`,
      targetId: device.id,
    });
    tx.afterCommit(() => publishDoorsUpdated(this.socketServer, actor.estateId));
  }
}
