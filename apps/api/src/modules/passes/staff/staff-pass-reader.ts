import { Injectable } from '@nestjs/common';
import { decideAdmission, type StaffPass } from '@serambi/contracts/passes';
import { and, eq, inArray, or, type SQL } from 'drizzle-orm';
import type { StaffActor } from '../../../common/access/actor';
import { Database } from '../../../common/database/database';
import { requireFound } from '../../../common/errors/problem-error';
import { Clock } from '../../../ports';
import { units } from '../../estates/estates.tables';
import { buildUnitSearchFilter, isUnambiguousUnitNumber } from '../../estates/unit-queries';
import { residents } from '../../residents/residents.tables';
import { passFieldColumns, toPassFields } from '../pass-views';
import { passes, passGroups } from '../passes.tables';
import { buildSearchFilter } from '../search-terms';

interface PassRange {
  orderBy: SQL[];
  limit: number;
}

/** Reads an estate's passes as its staff see them: with no credentials or contact details. */
@Injectable()
export class StaffPassReader {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async listPasses(
    actor: StaffActor,
    filter: SQL | undefined,
    range?: PassRange,
  ): Promise<StaffPass[]> {
    const query = this.database.db
      .select({
        ...passFieldColumns,
        createdAt: passes.createdAt,
        unit: { block: units.block, number: units.number },
        unitAccessStatus: units.accessStatus,
        groupTitle: passGroups.title,
        creatorName: residents.name,
        creatorStatus: residents.status,
      })
      .from(passes)
      .innerJoin(units, eq(units.id, passes.unitId))
      .innerJoin(residents, eq(residents.id, passes.createdBy))
      .leftJoin(passGroups, eq(passGroups.id, passes.groupId))
      .where(and(eq(passes.estateId, actor.estateId), filter));
    const rows = await (range ? query.orderBy(...range.orderBy).limit(range.limit) : query);
    const now = this.clock.now();
    return rows.map((row) => {
      const fields = toPassFields(row, now);
      const decision = decideAdmission({
        pass: {
          ...fields,
          visits: [],
          doorReads: {},
          isCreatorApproved: row.creatorStatus === 'approved',
          isUnitActive: row.unitAccessStatus === 'active',
        },
        door: null,
        isRequestExpired: false,
        isFeatureEnabled: actor.enabledFeatures.includes('passes'),
        now,
      });
      return {
        ...fields,
        unit: row.unit,
        groupTitle: row.groupTitle,
        creatorName: row.creatorName,
        createdAt: row.createdAt.toISOString(),
        denialReason: decision.type === 'deny' ? decision.reason : null,
      };
    });
  }

  async getPass(actor: StaffActor, passId: string): Promise<StaffPass> {
    const [pass] = await this.listPasses(actor, eq(passes.id, passId));
    return requireFound(pass, 'Pass');
  }

  /** Matches a visitor's name, a party's title, a plate or a unit. */
  async buildQueryFilter({ estateId }: StaffActor, query: string): Promise<SQL | undefined> {
    // Known ids let the planner combine two indexes of passes, which a join or a subquery would not.
    const matchingUnits = await this.database.db
      .select({ id: units.id })
      .from(units)
      .where(and(eq(units.estateId, estateId), buildUnitSearchFilter(query, { canBePlate: true })));
    return or(
      isUnambiguousUnitNumber(query) ? undefined : buildSearchFilter(query),
      inArray(
        passes.unitId,
        matchingUnits.map((unit) => unit.id),
      ),
    );
  }
}
