import { Injectable } from '@nestjs/common';
import type { Page } from '@serambi/contracts/common';
import {
  LEGACY_AUTO_APPROVAL_DAYS,
  type LegacyAccount,
  type LegacyAccountQuery,
} from '@serambi/contracts/imports';
import { subDays } from 'date-fns';
import { and, eq, isNull, or, type SQL, sql } from 'drizzle-orm';
import type { StaffActor } from '../../common/access/actor';
import { Database } from '../../common/database/database';
import { buildPage, PAGE_ROW_LIMIT } from '../../common/pagination/keyset';
import { buildSortKeyFilter } from '../../common/pagination/sort-key-filter';
import { Clock } from '../../ports';
import { doors } from '../doors/doors.tables';
import { units } from '../estates/estates.tables';
import { buildPersonSearchFilter } from '../residents/person-search-filter';
import { residents } from '../residents/residents.tables';
import { legacyAccounts } from './imports.tables';

const { id, legacyId, role, importedAt, usedAt } = legacyAccounts;
const SORT_KEYS = [legacyId, id];

const personColumns = {
  name: sql<string | null>`coalesce(${legacyAccounts.name}, ${residents.name})`,
  mobile: sql<string | null>`coalesce(${legacyAccounts.mobile}, ${residents.mobile})`,
};

const doorNames = sql<string[]>`array(select ${doors.name} from ${doors}
  where ${doors.id} = any(${legacyAccounts.doorIds}) and ${doors.removedAt} is null order by 1)`;

const isRegistered = sql`exists (select from ${residents}
  where ${residents.mobile} = ${legacyAccounts.mobile}
    and ${residents.estateId} = ${legacyAccounts.estateId} and ${residents.closedAt} is null)`;

export function buildLegacyStatusSql(now: Date): SQL<LegacyAccount['status']> {
  return sql`case
    when ${legacyAccounts.residentId} is not null then 'linked'
    when ${usedAt} is not null then 'closed'
    when ${importedAt} < ${subDays(now, LEGACY_AUTO_APPROVAL_DAYS)} then 'stale'
    else 'unlinked' end`;
}

@Injectable()
export class LegacyAccountsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async listAccounts(
    { estateId }: StaffActor,
    { q, status, cursor }: LegacyAccountQuery,
  ): Promise<Page<LegacyAccount>> {
    const statusSql = sql<LegacyAccount['status']>`case when ${isRegistered} then 'registered'
      else ${buildLegacyStatusSql(this.clock.now())} end`;
    const rows = await this.database.db
      .select({
        ...personColumns,
        id,
        legacyId,
        role,
        importedAt,
        usedAt,
        doorNames,
        status: statusSql,
        block: units.block,
        number: units.number,
      })
      .from(legacyAccounts)
      .innerJoin(units, eq(units.id, legacyAccounts.unitId))
      .leftJoin(
        residents,
        and(eq(residents.id, legacyAccounts.residentId), isNull(residents.closedAt)),
      )
      .where(
        and(
          eq(legacyAccounts.estateId, estateId),
          status && eq(statusSql, status),
          q ? or(eq(legacyId, q), buildPersonSearchFilter(q, personColumns)) : undefined,
          buildSortKeyFilter(legacyAccounts, SORT_KEYS, { cursor, estateId }),
        ),
      )
      .orderBy(...SORT_KEYS)
      .limit(PAGE_ROW_LIMIT);
    return buildPage(
      rows,
      (row) => ({ id: row.id, at: row.importedAt }),
      (row) => ({
        ...row,
        importedAt: row.importedAt.toISOString(),
        usedAt: row.usedAt?.toISOString() ?? null,
      }),
    );
  }
}
