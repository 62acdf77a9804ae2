import { Injectable } from '@nestjs/common';
import type { PassOverview } from '@serambi/contracts/passes';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { UnitMember } from '../../../common/access/actor';
import { Database } from '../../../common/database/database';
import { createBatchLookup } from '../../../common/database/query-helpers';
import { createFieldError } from '../../../common/errors/problem-error';
import { buildGrantFilter } from '../../doors/door-sql';
import { doors } from '../../doors/doors.tables';
import { units } from '../../estates/estates.tables';

/** The doors that a unit can put on a pass: granted to it, and open to visitors. */
@Injectable()
export class EligibleDoors {
  private readonly findUnitDoors;

  constructor({ db }: Database) {
    const selectDoors = db
      .select({
        unitId: units.id,
        doors: sql<PassOverview['doors']>`json_agg(
          json_build_object('id', ${doors.id}, 'name', ${doors.name})
          order by ${doors.isPerimeter} desc, ${doors.createdAt}, ${doors.id})`,
      })
      .from(units)
      .innerJoin(doors, eq(doors.estateId, units.estateId))
      .where(
        and(
          sql`${units.id} = any(${sql.placeholder('unitIds')})`,
          isNull(doors.removedAt),
          sql`${doors.isVisitorAccessible}`,
          buildGrantFilter({ unitId: units.id, block: units.block }),
        ),
      )
      .groupBy(units.id)
      .prepare('select_eligible_doors');
    this.findUnitDoors = createBatchLookup(
      (unitIds) => selectDoors.execute({ unitIds }),
      (row) => row.unitId,
    );
  }

  async listDoors({ unitId }: UnitMember): Promise<PassOverview['doors']> {
    return (await this.findUnitDoors(unitId))?.doors ?? [];
  }

  /** Returns `doorIds` without repeats. It can be empty only when no door is eligible. */
  async validateDoorIds(actor: UnitMember, doorIds: string[]): Promise<string[]> {
    const eligibleIds = new Set((await this.listDoors(actor)).map((door) => door.id));
    if (doorIds.some((id) => !eligibleIds.has(id)))
      throw createFieldError('doorIds', 'door_not_allowed');
    if (doorIds.length === 0 && eligibleIds.size > 0)
      throw createFieldError('doorIds', 'door_required');
    return [...new Set(doorIds)];
  }
}
