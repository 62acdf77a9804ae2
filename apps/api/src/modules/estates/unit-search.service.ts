import { Injectable } from '@nestjs/common';
import type { ManagedUnit, ManagedUnitPage, UnitQuery } from '@serambi/contracts/estates';
import { and, count, eq, type SQL, sql } from 'drizzle-orm';
import type { StaffActor } from '../../common/access/actor';
import { Database } from '../../common/database/database';
import { getOnlyRow } from '../../common/database/query-helpers';
import { requireFound } from '../../common/errors/problem-error';
import { buildPage, PAGE_ROW_LIMIT } from '../../common/pagination/keyset';
import { buildSortKeyFilter } from '../../common/pagination/sort-key-filter';
import { residents } from '../residents/residents.tables';
import { units } from './estates.tables';
import { buildUnitSearchFilter, compareBlocks, unitColumns } from './unit-queries';

const BY_ADDRESS = [
  sql`coalesce(substring(${units.block} from '^[0-9]+')::numeric, 'infinity')`,
  sql`${units.block}`,
  sql`left(${units.number}, 2)`,
  sql`substring(${units.number} from '-([0-9]+)')::int`,
  sql`${units.number}`,
  sql`${units.id}`,
];

const fromHousehold = sql`from ${residents} where ${residents.unitId} = ${units.id} and ${residents.status} = 'approved'`;

const managedUnitColumns = {
  ...unitColumns,
  createdAt: units.createdAt,
  residentNames: sql<string[]>`array(${sql`select ${residents.name} ${fromHousehold}
    order by ${residents.role}, ${residents.name}`})`,
};

function countWhere(condition: SQL): SQL<number> {
  return sql`count(*) filter (where ${condition})`.mapWith(Number);
}

@Injectable()
export class UnitSearchService {
  constructor(private readonly database: Database) {}

  async listUnits(
    { estateId }: StaffActor,
    { q, block, status, cursor }: UnitQuery,
  ): Promise<ManagedUnitPage> {
    const rows = await this.database.db
      .select(managedUnitColumns)
      .from(units)
      .where(
        and(
          eq(units.estateId, estateId),
          q ? buildUnitSearchFilter(q) : undefined,
          block ? eq(units.block, block) : undefined,
          status && eq(units.accessStatus, status),
          buildSortKeyFilter(units, BY_ADDRESS, { cursor, estateId }),
        ),
      )
      .orderBy(...BY_ADDRESS)
      .limit(PAGE_ROW_LIMIT);
    const page = buildPage(
      rows,
      ({ id, createdAt }) => ({ id, at: createdAt }),
      (row) => row,
    );
    return { ...page, ...(await this.summarizeUnits(estateId)) };
  }

  async getUnit({ estateId }: StaffActor, id: string): Promise<ManagedUnit> {
    const [unit] = await this.database.db
      .select(managedUnitColumns)
      .from(units)
      .where(and(eq(units.estateId, estateId), eq(units.id, id)));
    return requireFound(unit, 'Unit');
  }

  private async summarizeUnits(
    estateId: string,
  ): Promise<Pick<ManagedUnitPage, 'blocks' | 'counts'>> {
    const { blocks, ...counts } = getOnlyRow(
      await this.database.db
        .select({
          blocks: sql<string[]>`coalesce(array_agg(distinct ${units.block}), '{}')`,
          total: count(),
          occupied: countWhere(sql`exists (select ${fromHousehold})`),
          suspended: countWhere(eq(units.accessStatus, 'suspended')),
        })
        .from(units)
        .where(eq(units.estateId, estateId)),
    );
    return { blocks: blocks.sort(compareBlocks), counts };
  }
}
