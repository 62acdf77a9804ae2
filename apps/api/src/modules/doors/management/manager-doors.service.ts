import { Injectable } from '@nestjs/common';
import type { Page } from '@serambi/contracts/common';
import {
  type DoorInput,
  type DoorUpdate,
  MAX_DOORS_PER_ESTATE,
  type ManagedDoor,
} from '@serambi/contracts/doors';
import { and, eq, isNull } from 'drizzle-orm';
import type { StaffActor } from '../../../common/access/actor';
import { AuditLog } from '../../../common/audit/audit-log';
import { mapConstraintErrors } from '../../../common/database/constraint-errors';
import { Database, type Transaction } from '../../../common/database/database';
import { createFieldError, ProblemError, requireFound } from '../../../common/errors/problem-error';
import { SocketServer } from '../../../common/sockets/socket-server';
import { Clock } from '../../../ports';
import { doorColumns } from '../door-sql';
import { agentConnections, doorGrants, doors, hardwareDevices } from '../doors.tables';
import { HardwareService } from '../hardware/hardware.service';
import { publishDoorsUpdated } from '../publish-doors-updated';
import { grantSummary } from './grant-summary';
import { lockDoor } from './lock-doors';

@Injectable()
export class ManagerDoorsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly auditLog: AuditLog,
    private readonly socketServer: SocketServer,
    private readonly hardware: HardwareService,
  ) {}

  async listDoors({ estateId }: StaffActor, doorId?: string): Promise<Page<ManagedDoor>> {
    const rows = await this.database.db
      .select({
        ...doorColumns,
        isMarkedOffline: doors.isMarkedOffline,
        grants: grantSummary,
        agent: { id: hardwareDevices.id, name: hardwareDevices.name },
        lastSeenAt: agentConnections.lastSeenAt,
      })
      .from(doors)
      .leftJoin(hardwareDevices, eq(hardwareDevices.id, doors.controllerId))
      .leftJoin(agentConnections, eq(agentConnections.agentId, doors.controllerId))
      .where(
        and(
          eq(doors.estateId, estateId),
          isNull(doors.removedAt),
          doorId ? eq(doors.id, doorId) : undefined,
        ),
      )
      .orderBy(doors.createdAt, doors.id);
    const items = rows.map(({ agent, lastSeenAt, ...door }) => ({
      ...door,
      agent: agent && { ...agent, lastSeenAt: lastSeenAt?.toISOString() ?? null },
    }));
    return { items, nextCursor: null };
  }

  async createDoor(actor: StaffActor, id: string, input: DoorInput): Promise<ManagedDoor> {
    const { estateId } = actor;
    await this.runChange(actor, async (tx) => {
      const { rowCount } = await tx
        .insert(doors)
        .values({ ...input, id, estateId, createdAt: this.clock.now() })
        .onConflictDoNothing({ target: doors.id });
      if (rowCount === 0) return;
      const limit = MAX_DOORS_PER_ESTATE;
      if (
        (await tx.$count(doors, and(eq(doors.estateId, estateId), isNull(doors.removedAt)))) > limit
      ) {
        throw new ProblemError('door_limit_reached', `An estate has at most ${limit} doors`, {
          limit,
        });
      }
      await this.auditLog.recordAction(tx, actor, {
        action: 'door.created',
        description: `Added the door ${input.name}`,
        targetId: id,
      });
    });
    return this.getDoor(actor, id);
  }

  async updateDoor(actor: StaffActor, id: string, update: DoorUpdate): Promise<ManagedDoor> {
    await this.runChange(actor, async (tx) => {
      const door = await lockDoor(tx, actor.estateId, id);
      const { name, isMarkedOffline } = { ...door, ...update };
      await tx
        .update(doors)
        .set({ ...update, name })
        .where(eq(doors.id, id));
      const description =
        isMarkedOffline === door.isMarkedOffline
          ? `Edited the door ${name}`
          : `Marked ${name} ${isMarkedOffline ? 'offline' : 'online'}`;
      await this.auditLog.recordAction(tx, actor, {
        action: 'door.updated',
        description,
        targetId: id,
      });
    });
    return this.getDoor(actor, id);
  }

  removeDoor(actor: StaffActor, id: string): Promise<void> {
    return this.runChange(actor, async (tx) => {
      const { name } = await lockDoor(tx, actor.estateId, id);
      await tx
        .update(doors)
        .set({ removedAt: this.clock.now(), controllerId: null })
        .where(eq(doors.id, id));
      await tx.delete(doorGrants).where(eq(doorGrants.doorId, id));
      await this.hardware.revokeDevices(tx, actor, eq(hardwareDevices.doorId, id));
      await this.auditLog.recordAction(tx, actor, {
        action: 'door.removed',
        description: `Removed the door ${name}`,
        targetId: id,
      });
    });
  }

  private async getDoor(actor: StaffActor, id: string): Promise<ManagedDoor> {
    return requireFound((await this.listDoors(actor, id)).items[0], 'Door');
  }

  private async runChange(
    { estateId }: StaffActor,
    applyChange: (tx: Transaction) => Promise<void>,
  ): Promise<void> {
    await this.database
      .runTransaction(applyChange)
      .catch(mapConstraintErrors({ doors_name_key: createFieldError('name', 'door_name_taken') }));
    publishDoorsUpdated(this.socketServer, estateId);
  }
}
