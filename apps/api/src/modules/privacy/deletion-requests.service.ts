import { Injectable } from '@nestjs/common';
import type { Page } from '@serambi/contracts/common';
import type { DeletionRequest, DeletionRequestQuery } from '@serambi/contracts/privacy';
import { addDays } from 'date-fns';
import { and, desc, eq, isNotNull, isNull } from 'drizzle-orm';
import type { ResidentActor, StaffActor } from '../../common/access/actor';
import { Database } from '../../common/database/database';
import { ProblemError } from '../../common/errors/problem-error';
import {
  buildCursorFilter,
  buildPage,
  getCursorValues,
  PAGE_ROW_LIMIT,
} from '../../common/pagination/keyset';
import { Clock } from '../../ports';
import { units } from '../estates/estates.tables';
import { ResidenciesService } from '../residents/residencies.service';
import { residents } from '../residents/residents.tables';
import { deletionRequests } from './privacy.tables';
import { PURGE_DELAY_DAYS } from './resident-purge';

const STATUS_FILTERS = {
  open: isNull(deletionRequests.completedAt),
  done: isNotNull(deletionRequests.completedAt),
};

@Injectable()
export class DeletionRequestsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly residencies: ResidenciesService,
  ) {}

  requestDeletion({ id: residentId, estateId }: ResidentActor): Promise<void> {
    return this.database.runTransaction(async (tx) => {
      const resident = await this.residencies.lockResident(tx, [eq(residents.id, residentId)]);
      if (!resident)
        throw new ProblemError('conflict', `Resident ${residentId} was closed by another request`);
      // An earlier residency can still have Community posts on show.
      const accountRows = await tx
        .select()
        .from(residents)
        .where(eq(residents.accountId, resident.accountId));
      for (const row of accountRows) {
        await this.residencies.endResidency(tx, row, 'deletion', { closesRow: true });
      }
      await tx
        .insert(deletionRequests)
        .values({ estateId, residentId, requestedAt: this.clock.now() });
    });
  }

  async listRequests(
    actor: StaffActor,
    { status, cursor }: DeletionRequestQuery,
  ): Promise<Page<DeletionRequest>> {
    const { id, requestedAt, completedAt } = deletionRequests;
    const rows = await this.database.db
      .select({
        id,
        requestedAt,
        completedAt,
        name: residents.name,
        unit: { block: units.block, number: units.number },
      })
      .from(deletionRequests)
      .leftJoin(residents, eq(residents.id, deletionRequests.residentId))
      .leftJoin(units, eq(units.id, residents.unitId))
      .where(
        and(
          eq(deletionRequests.estateId, actor.estateId),
          status && STATUS_FILTERS[status],
          buildCursorFilter(requestedAt, id, getCursorValues(cursor)),
        ),
      )
      .orderBy(desc(requestedAt), desc(id))
      .limit(PAGE_ROW_LIMIT);
    return buildPage(
      rows,
      (row) => ({ id: row.id, at: row.requestedAt }),
      (row) => ({
        id: row.id,
        status: row.completedAt ? 'done' : 'open',
        resident: row.name !== null && row.unit ? { name: row.name, ...row.unit } : null,
        requestedAt: row.requestedAt.toISOString(),
        purgesAt: addDays(row.requestedAt, PURGE_DELAY_DAYS).toISOString(),
        completedAt: row.completedAt?.toISOString() ?? null,
      }),
    );
  }
}
