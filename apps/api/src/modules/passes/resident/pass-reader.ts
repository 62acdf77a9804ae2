import { Injectable } from '@nestjs/common';
import { hasPassEnded, isPassEditable, type Pass } from '@serambi/contracts/passes';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { UnitMember } from '../../../common/access/actor';
import { Database } from '../../../common/database/database';
import { requireFound } from '../../../common/errors/problem-error';
import { Clock } from '../../../ports';
import { residents } from '../../residents/residents.tables';
import { PassCredentials, type SharedCredentials } from '../pass-credentials';
import { buildHouseholdFilter, canManagePass } from '../pass-policy';
import { passFieldColumns, toPassFields } from '../pass-views';
import { type PassRow, passes } from '../passes.tables';

const storedColumns = {
  ...passFieldColumns,
  doorIds: passes.doorIds,
  groupId: passes.groupId,
  sharedAt: passes.sharedAt,
  createdBy: passes.createdBy,
  createdAt: passes.createdAt,
  encryptedCredentials: passes.encryptedCredentials,
};

export const residentPassColumns = {
  ...storedColumns,
  creatorName: sql<string>`(${sql`select ${residents.name} from ${residents} where ${residents.id} = ${passes.createdBy}`})`,
};

type ResidentPassRow = Pick<PassRow, keyof typeof storedColumns> & { creatorName: string };

/** Reads passes with their credentials, as a member of their unit sees them. */
@Injectable()
export class PassReader {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly credentials: PassCredentials,
  ) {}

  buildVisibilityFilter({ unitId, unitJoinedAt }: UnitMember): SQL | undefined {
    return and(eq(passes.unitId, unitId), buildHouseholdFilter(passes, unitJoinedAt));
  }

  async listPasses(actor: UnitMember, filter: SQL): Promise<Pass[]> {
    const rows = await this.database.db
      .select(residentPassColumns)
      .from(passes)
      .where(and(filter, this.buildVisibilityFilter(actor)))
      .orderBy(passes.guestIndex);
    return rows.map((row) => this.toPass(actor, row));
  }

  async getPass(actor: UnitMember, passId: string): Promise<Pass> {
    const [pass] = await this.listPasses(actor, eq(passes.id, passId));
    return requireFound(pass, 'Pass');
  }

  toPass(
    actor: UnitMember,
    row: ResidentPassRow,
    sharedCredentials: SharedCredentials = this.credentials.decryptCredentials(row),
  ): Pass {
    const now = this.clock.now();
    const fields = toPassFields(row, now);
    const canManage = canManagePass(actor, row);
    return {
      ...fields,
      ...sharedCredentials,
      doorIds: row.doorIds,
      groupId: row.groupId,
      sharedAt: row.sharedAt?.toISOString() ?? null,
      creatorName: row.creatorName,
      createdAt: row.createdAt.toISOString(),
      canEdit: canManage && actor.unitAccessStatus === 'active' && isPassEditable(fields, now),
      canRevoke: canManage && !hasPassEnded(fields, now),
    };
  }
}
