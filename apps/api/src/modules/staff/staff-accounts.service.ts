import { Injectable } from '@nestjs/common';
import type {
  CreateStaffAccountInput,
  StaffAccount,
  UpdateStaffAccountInput,
} from '@serambi/contracts/auth';
import type { Page } from '@serambi/contracts/common';
import { and, eq, isNull } from 'drizzle-orm';
import type { StaffActor } from '../../common/access/actor';
import { AuditLog } from '../../common/audit/audit-log';
import { mapConstraintErrors } from '../../common/database/constraint-errors';
import { Database, type Executor, type Transaction } from '../../common/database/database';
import { createFieldError, ProblemError, requireFound } from '../../common/errors/problem-error';
import { Clock } from '../../ports';
import { devices } from '../auth/auth.tables';
import { DevicesService } from '../auth/devices.service';
import { estates } from '../estates/estates.tables';
import { buildManagerFilter, staffAccounts } from './staff.tables';
import { StaffMailer } from './staff-mailer';

async function selectAccounts(
  executor: Executor,
  actor: StaffActor,
  id?: string,
): Promise<StaffAccount[]> {
  const rows = await executor
    .select()
    .from(staffAccounts)
    .where(
      and(
        eq(staffAccounts.estateId, actor.estateId),
        isNull(staffAccounts.removedAt),
        id ? eq(staffAccounts.id, id) : undefined,
      ),
    )
    .orderBy(staffAccounts.role, staffAccounts.name, staffAccounts.id);
  return rows.map((row) => ({
    ...row,
    lastSignedInAt: row.lastSignedInAt?.toISOString() ?? null,
    isCurrent: row.id === actor.id,
  }));
}

async function getAccount(tx: Transaction, actor: StaffActor, id: string): Promise<StaffAccount> {
  return requireFound((await selectAccounts(tx, actor, id))[0], 'Staff account');
}

@Injectable()
export class StaffAccountsService {
  constructor(
    private readonly database: Database,
    private readonly auditLog: AuditLog,
    private readonly clock: Clock,
    private readonly devices: DevicesService,
    private readonly mailer: StaffMailer,
  ) {}

  async listAccounts(actor: StaffActor): Promise<Page<StaffAccount>> {
    return { items: await selectAccounts(this.database.db, actor), nextCursor: null };
  }

  createAccount(
    actor: StaffActor,
    id: string,
    input: CreateStaffAccountInput,
  ): Promise<StaffAccount> {
    return this.database.runTransaction(async (tx) => {
      const { rowCount } = await tx
        .insert(staffAccounts)
        .values({ ...input, id, estateId: actor.estateId, createdAt: this.clock.now() })
        .onConflictDoNothing({ target: staffAccounts.id })
        .catch(
          mapConstraintErrors({
            staff_accounts_email_key: createFieldError('email', 'email_taken'),
          }),
        );
      if (rowCount === 1) {
        const description = `Added ${input.name} as a ${input.role}`;
        await this.auditLog.recordAction(tx, actor, {
          action: 'staff.created',
          description,
          targetId: id,
        });
        await this.mailer.mailStaffMember(tx, id, {
          subject: 'Your Serambi account is ready',
          text: `You have been added as a ${input.role}. Sign in with this email address and we will send you a code.`,
          path: '/',
        });
      }
      return getAccount(tx, actor, id);
    });
  }

  updateAccount(
    actor: StaffActor,
    id: string,
    input: UpdateStaffAccountInput,
  ): Promise<StaffAccount> {
    return this.changeAccount(actor, id, async (tx, previous) => {
      const account = { ...previous, ...input };
      const { name, role } = account;
      if (name === previous.name && role === previous.role) return account;
      await tx.update(staffAccounts).set({ name, role }).where(eq(staffAccounts.id, id));
      if (role !== previous.role) await this.devices.revokeDevices(tx, [eq(devices.staffId, id)]);
      const description = `Changed ${previous.name} (${previous.role}) to ${name} (${role})`;
      await this.auditLog.recordAction(tx, actor, {
        action: 'staff.updated',
        description,
        targetId: id,
      });
      return account;
    });
  }

  removeAccount(actor: StaffActor, id: string): Promise<void> {
    return this.changeAccount(actor, id, async (tx, { name, role }) => {
      await tx
        .update(staffAccounts)
        .set({ removedAt: this.clock.now() })
        .where(eq(staffAccounts.id, id));
      await this.devices.revokeDevices(tx, [eq(devices.staffId, id)]);
      const description = `Removed ${name} (${role})`;
      await this.auditLog.recordAction(tx, actor, {
        action: 'staff.removed',
        description,
        targetId: id,
      });
    });
  }

  /** Runs one change at a time in an estate, and rolls back one that leaves it no manager. */
  private changeAccount<Result>(
    actor: StaffActor,
    id: string,
    applyChange: (tx: Transaction, account: StaffAccount) => Promise<Result>,
  ): Promise<Result> {
    return this.database.runTransaction(async (tx) => {
      await tx
        .select({ id: estates.id })
        .from(estates)
        .where(eq(estates.id, actor.estateId))
        .for('no key update');
      const result = await applyChange(tx, await getAccount(tx, actor, id));
      if ((await tx.$count(staffAccounts, buildManagerFilter(actor.estateId))) === 0) {
        throw new ProblemError('last_manager', 'An estate must keep at least 1 manager');
      }
      return result;
    });
  }
}
