import { Injectable } from '@nestjs/common';
import type { DoorGrants, DoorGrantsInput } from '@serambi/contracts/doors';
import { and, eq, inArray } from 'drizzle-orm';
import type { StaffActor } from '../../../common/access/actor';
import { AuditLog } from '../../../common/audit/audit-log';
import { Database, type Executor, type Transaction } from '../../../common/database/database';
import { createFieldError, requireFound } from '../../../common/errors/problem-error';
import { SocketServer } from '../../../common/sockets/socket-server';
import { units } from '../../estates/estates.tables';
import { doorGrants, doors } from '../doors.tables';
import { publishDoorsUpdated } from '../publish-doors-updated';
import { grantSummary } from './grant-summary';
import { lockDoor, lockDoors } from './lock-doors';

async function listGrantableBlocks(executor: Executor, estateId: string): Promise<string[]> {
  const rows = await executor
    .select({ block: doorGrants.block })
    .from(doorGrants)
    .where(eq(doorGrants.estateId, estateId))
    .union(executor.select({ block: units.block }).from(units).where(eq(units.estateId, estateId)));
  return rows
    .flatMap(({ block }) => block ?? [])
    .sort(new Intl.Collator('en', { numeric: true }).compare);
}

async function assertScopesExist(
  tx: Transaction,
  estateId: string,
  { blocks, unitIds }: DoorGrantsInput,
): Promise<void> {
  const knownBlocks = await listGrantableBlocks(tx, estateId);
  if (!blocks.every((block) => knownBlocks.includes(block))) {
    throw createFieldError('blocks', 'invalid');
  }
  const unitCount = await tx.$count(
    units,
    and(eq(units.estateId, estateId), inArray(units.id, unitIds)),
  );
  if (unitCount !== new Set(unitIds).size) throw createFieldError('unitIds', 'invalid');
}

@Injectable()
export class DoorGrantsService {
  constructor(
    private readonly database: Database,
    private readonly auditLog: AuditLog,
    private readonly socketServer: SocketServer,
  ) {}

  async getGrants({ estateId }: StaffActor, doorId: string): Promise<DoorGrants> {
    const { db } = this.database;
    const [door] = await db
      .select({ grantSummary })
      .from(doors)
      .where(and(eq(doors.estateId, estateId), eq(doors.id, doorId)));
    return {
      ...requireFound(door, 'Door').grantSummary,
      estateBlocks: await listGrantableBlocks(db, estateId),
      units: await db
        .select({ id: units.id, block: units.block, number: units.number })
        .from(doorGrants)
        .innerJoin(units, eq(units.id, doorGrants.unitId))
        .where(eq(doorGrants.doorId, doorId))
        .orderBy(units.block, units.number),
    };
  }

  replaceGrants(actor: StaffActor, doorId: string, input: DoorGrantsInput): Promise<void> {
    const { estateId } = actor;
    return this.database.runTransaction(async (tx) => {
      const door = await lockDoor(tx, estateId, doorId);
      await assertScopesExist(tx, estateId, input);
      const scopes = [
        ...(input.isEstateWide ? [{}] : []),
        ...input.blocks.map((block) => ({ block })),
        ...input.unitIds.map((unitId) => ({ unitId })),
      ];
      await tx.delete(doorGrants).where(eq(doorGrants.doorId, doorId));
      await this.insertGrants(
        tx,
        estateId,
        scopes.map((scope) => ({ ...scope, estateId, doorId })),
      );
      await this.auditLog.recordAction(tx, actor, {
        action: 'door.grants_changed',
        description: `Changed who can open ${door.name}`,
        targetId: doorId,
      });
    });
  }

  /** Adds unit grants, and skips doors that were removed. */
  async grantDoorsToUnit(
    tx: Transaction,
    { estateId, unitId }: { estateId: string; unitId: string },
    doorIds: string[],
  ): Promise<void> {
    const rows = await lockDoors(tx, estateId, doorIds);
    await this.insertGrants(
      tx,
      estateId,
      rows.map((door) => ({ estateId, unitId, doorId: door.id })),
    );
  }

  private async insertGrants(
    tx: Transaction,
    estateId: string,
    grants: (typeof doorGrants.$inferInsert)[],
  ): Promise<void> {
    if (grants.length > 0) await tx.insert(doorGrants).values(grants).onConflictDoNothing();
    tx.afterCommit(() => publishDoorsUpdated(this.socketServer, estateId));
  }
}
