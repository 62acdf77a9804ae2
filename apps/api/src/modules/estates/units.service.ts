import { Injectable } from '@nestjs/common';
import { formatUnitLabel, type ManagedUnit, type UnitInput } from '@serambi/contracts/estates';
import { eq, sql } from 'drizzle-orm';
import type { StaffActor } from '../../common/access/actor';
import { AuditLog } from '../../common/audit/audit-log';
import { mapConstraintErrors } from '../../common/database/constraint-errors';
import { Database, type Transaction } from '../../common/database/database';
import { getViolatedConstraint } from '../../common/database/query-helpers';
import { createFieldError, ProblemError } from '../../common/errors/problem-error';
import { Clock } from '../../ports';
import { ResidentNotifier } from '../residents/resident-notifier';
import { listHouseholdMembers } from '../residents/resident-views';
import { units } from './estates.tables';
import { UnitSearchService } from './unit-search.service';

const throwAddressError = mapConstraintErrors({
  units_address_key: createFieldError('number', 'unit_exists'),
});

interface UnitChange {
  values: Partial<typeof units.$inferInsert>;
  action: `unit.${string}`;
  describeChange(unitLabel: string): string;
}

@Injectable()
export class UnitsService {
  constructor(
    private readonly database: Database,
    private readonly auditLog: AuditLog,
    private readonly clock: Clock,
    private readonly notifier: ResidentNotifier,
    private readonly search: UnitSearchService,
  ) {}

  async createUnit(actor: StaffActor, id: string, input: UnitInput): Promise<ManagedUnit> {
    await this.database.runTransaction(async (tx) => {
      const { rowCount } = await tx
        .insert(units)
        .values({ ...input, id, estateId: actor.estateId, createdAt: this.clock.now() })
        .onConflictDoNothing({ target: units.id })
        .catch(throwAddressError);
      if (rowCount === 0) return;
      const description = `Added ${formatUnitLabel(input)}`;
      await this.auditLog.recordAction(tx, actor, {
        action: 'unit.created',
        description,
        targetId: id,
      });
    });
    return this.search.getUnit(actor, id);
  }

  /** Adds the addresses that the estate lacks, in one statement whatever their number. */
  async insertMissingUnits(
    tx: Transaction,
    estateId: string,
    addresses: UnitInput[],
  ): Promise<void> {
    await tx.execute(sql`
      insert into ${units} (estate_id, block, number, created_at)
      select ${estateId}, block, number, ${this.clock.now()}
      from json_to_recordset(${JSON.stringify(addresses)}) as address(block text, number text)
      order by block, number
      on conflict do nothing`);
  }

  updateUnit(actor: StaffActor, id: string, values: UnitInput): Promise<ManagedUnit> {
    return this.applyChange(actor, id, {
      values,
      action: 'unit.updated',
      describeChange: (label) => `Changed ${label} to ${formatUnitLabel(values)}`,
    });
  }

  suspendUnit(actor: StaffActor, id: string, suspensionReason: string): Promise<ManagedUnit> {
    return this.applyChange(actor, id, {
      values: { accessStatus: 'suspended', suspensionReason },
      action: 'unit.suspended',
      describeChange: (label) => `Suspended ${label}`,
    });
  }

  restoreUnit(actor: StaffActor, id: string): Promise<ManagedUnit> {
    return this.applyChange(actor, id, {
      values: { accessStatus: 'active', suspensionReason: null },
      action: 'unit.restored',
      describeChange: (label) => `Restored ${label}`,
    });
  }

  /** Foreign keys refuse a unit that has residents or history. */
  async deleteUnit(actor: StaffActor, id: string): Promise<void> {
    const description = `Deleted ${formatUnitLabel(await this.search.getUnit(actor, id))}`;
    try {
      await this.database.runTransaction(async (tx) => {
        await tx.delete(units).where(eq(units.id, id));
        await this.auditLog.recordAction(tx, actor, {
          action: 'unit.deleted',
          description,
          targetId: id,
        });
      });
    } catch (error) {
      if (!getViolatedConstraint(error)) throw error;
      throw new ProblemError('unit_in_use', `Unit ${id} has residents or history`);
    }
  }

  private async applyChange(
    actor: StaffActor,
    id: string,
    { values, action, describeChange }: UnitChange,
  ): Promise<ManagedUnit> {
    const description = describeChange(formatUnitLabel(await this.search.getUnit(actor, id)));
    await this.database.runTransaction(async (tx) => {
      await tx.update(units).set(values).where(eq(units.id, id)).catch(throwAddressError);
      await this.auditLog.recordAction(tx, actor, { action, description, targetId: id });
      const residentIds = (await listHouseholdMembers(tx, [id])).map((member) => member.id);
      await this.notifier.publishStatuses(tx, actor.estateId, residentIds);
    });
    return this.search.getUnit(actor, id);
  }
}
