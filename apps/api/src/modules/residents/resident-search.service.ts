import { Injectable } from '@nestjs/common';
import type {
  ManagedResident,
  ManagedResidentPage,
  ResidentQuery,
} from '@serambi/contracts/residents';
import { and, count, eq, inArray, isNull, type SQL, sql } from 'drizzle-orm';
import type { StaffActor } from '../../common/access/actor';
import { Database } from '../../common/database/database';
import { requireFound } from '../../common/errors/problem-error';
import { buildPage, PAGE_ROW_LIMIT } from '../../common/pagination/keyset';
import { buildSortKeyFilter } from '../../common/pagination/sort-key-filter';
import { units } from '../estates/estates.tables';
import { unitColumns } from '../estates/unit-queries';
import { buildPersonSearchFilter } from './person-search-filter';
import { listHouseholdMembers, toResidentFields } from './resident-views';
import { type ResidentRow, residents } from './residents.tables';

const OLDEST_FIRST = [sql`${residents.createdAt}`, sql`${residents.id}`];
const BY_NAME = [sql`lower(${residents.name})`, sql`${residents.id}`];

function buildEstateFilter({ estateId }: StaffActor): SQL | undefined {
  return and(eq(residents.estateId, estateId), isNull(residents.closedAt));
}

@Injectable()
export class ResidentSearchService {
  constructor(private readonly database: Database) {}

  async listResidents(
    actor: StaffActor,
    { status, unitId, q, cursor }: ResidentQuery,
  ): Promise<ManagedResidentPage> {
    const isMatch = and(
      buildEstateFilter(actor),
      unitId ? eq(residents.unitId, unitId) : undefined,
      q ? buildPersonSearchFilter(q, residents) : undefined,
    );
    const sortKeys = status === 'pending' ? OLDEST_FIRST : BY_NAME;
    const isAfterCursor = buildSortKeyFilter(residents, sortKeys, {
      cursor,
      estateId: actor.estateId,
    });
    const [rows, counts] = await Promise.all([
      this.selectResidents(
        and(isMatch, status && eq(residents.status, status), isAfterCursor),
        sortKeys,
      ),
      this.countByStatus(isMatch),
    ]);
    const page = buildPage(
      rows,
      ({ id, createdAt }) => ({ id, at: new Date(createdAt) }),
      (row) => row,
    );
    return { ...page, counts };
  }

  async getResident(actor: StaffActor, id: string): Promise<ManagedResident> {
    const [resident] = await this.selectResidents(
      and(buildEstateFilter(actor), eq(residents.id, id)),
      [],
    );
    return requireFound(resident, 'Resident');
  }

  private async selectResidents(
    condition: SQL | undefined,
    sortKeys: SQL[],
  ): Promise<ManagedResident[]> {
    const { db } = this.database;
    const rows = await db
      .select({ resident: residents, unit: unitColumns })
      .from(residents)
      .innerJoin(units, eq(units.id, residents.unitId))
      .where(condition)
      .orderBy(...sortKeys)
      .limit(PAGE_ROW_LIMIT);
    const unitIds = rows.map((row) => row.unit.id);
    const [members, applicants] = await Promise.all([
      listHouseholdMembers(db, unitIds),
      this.listApplicants(unitIds),
    ]);
    return rows.map(({ resident, unit }) => ({
      ...toResidentFields(resident, unit),
      legacyAccountId: resident.legacyAccountId,
      endedAt: resident.endedAt?.toISOString() ?? null,
      household: members.filter(({ id, unitId }) => unitId === unit.id && id !== resident.id),
      otherApplicantNames: applicants
        .filter(({ id, unitId }) => unitId === unit.id && id !== resident.id)
        .map(({ name }) => name),
    }));
  }

  private listApplicants(
    unitIds: string[],
  ): Promise<Pick<ResidentRow, 'id' | 'unitId' | 'name'>[]> {
    const { id, unitId, name, status, closedAt } = residents;
    return this.database.db
      .select({ id, unitId, name })
      .from(residents)
      .where(and(inArray(unitId, unitIds), eq(status, 'pending'), isNull(closedAt)))
      .orderBy(...OLDEST_FIRST);
  }

  private async countByStatus(condition: SQL | undefined): Promise<ManagedResidentPage['counts']> {
    const rows = await this.database.db
      .select({ status: residents.status, rowCount: count() })
      .from(residents)
      .innerJoin(units, eq(units.id, residents.unitId))
      .where(condition)
      .groupBy(residents.status);
    const counts = { pending: 0, approved: 0, rejected: 0, removed: 0 };
    for (const { status, rowCount } of rows) counts[status] = rowCount;
    return counts;
  }
}
