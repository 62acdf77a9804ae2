import { Injectable } from '@nestjs/common';
import type { Page, PageQuery } from '@serambi/contracts/common';
import type {
  PassAttempt,
  PassListQuery,
  StaffPass,
  StaffPassDetail,
} from '@serambi/contracts/passes';
import { and, desc, eq, inArray, type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import type { StaffActor } from '../../../common/access/actor';
import { Database } from '../../../common/database/database';
import {
  buildCursorFilter,
  buildPage,
  getCursorValues,
  PAGE_ROW_COUNT,
} from '../../../common/pagination/keyset';
import { Clock } from '../../../ports';
import { doors } from '../../doors/doors.tables';
import { PassHistoryService } from '../pass-history.service';
import { buildTabFilter } from '../pass-tabs';
import { passes } from '../passes.tables';
import { StaffPassReader } from './staff-pass-reader';

const RECENT_PASS_COUNT = 1000;
const NEWEST_FIRST = [desc(passes.createdAt), desc(passes.id)];

@Injectable()
export class ManagerPassesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly reader: StaffPassReader,
    private readonly history: PassHistoryService,
  ) {}

  async listPasses(actor: StaffActor, { tab, q, cursor }: PassListQuery): Promise<Page<StaffPass>> {
    const cursorFilter = buildCursorFilter(passes.createdAt, passes.id, getCursorValues(cursor));
    const tabFilter = buildTabFilter(passes, tab, this.clock.now());
    const filter = q
      ? inArray(
          passes.id,
          await this.searchPassIds(
            and(eq(passes.estateId, actor.estateId), cursorFilter),
            and(tabFilter, await this.reader.buildQueryFilter(actor, q)),
          ),
        )
      : and(tabFilter, cursorFilter);
    const range = { orderBy: NEWEST_FIRST, limit: PAGE_ROW_COUNT };
    return buildPage(
      await this.reader.listPasses(actor, filter, range),
      ({ createdAt, id }) => ({ at: new Date(createdAt), id }),
      (pass) => pass,
    );
  }

  async getPass(actor: StaffActor, passId: string): Promise<StaffPassDetail> {
    const pass = await this.reader.getPass(actor, passId);
    const passDoors = await this.database.db
      .select({ name: doors.name })
      .from(passes)
      .innerJoin(doors, sql`${doors.id} = any(${passes.doorIds})`)
      .where(eq(passes.id, passId))
      .orderBy(doors.createdAt, doors.id);
    return { ...pass, doorNames: passDoors.map((door) => door.name) };
  }

  async listHistory(
    actor: StaffActor,
    passId: string,
    query: PageQuery,
  ): Promise<Page<PassAttempt>> {
    await this.reader.getPass(actor, passId);
    return this.history.listAttempts(passId, query);
  }

  /**
   * A common term fills its page from the newest passes, and a rare one uses the search index.
   * Left to choose, the planner can read the estate's whole history for a term that matches nothing.
   */
  private async searchPassIds(scope: SQL | undefined, match: SQL | undefined): Promise<string[]> {
    const { db } = this.database;
    const { id, createdAt, startsAt, closesAt, unitId, searchTerms } = passes;
    const selectCandidates = () =>
      db.select({ id, createdAt, startsAt, closesAt, unitId, searchTerms }).from(passes);
    const selectPage = async (candidates: SQLWrapper): Promise<string[]> => {
      // The common table takes the name of passes, so that `match` and the order apply to it.
      const { rows } = await db.execute<{ id: string }>(sql`
        with ${passes} as materialized ${candidates}
        select ${id} from ${passes} where ${match}
        order by ${sql.join(NEWEST_FIRST, sql`, `)} limit ${PAGE_ROW_COUNT}`);
      return rows.map((row) => row.id);
    };
    const recentIds = await selectPage(
      selectCandidates()
        .where(scope)
        .orderBy(...NEWEST_FIRST)
        .limit(RECENT_PASS_COUNT),
    );
    if (recentIds.length === PAGE_ROW_COUNT) return recentIds;
    return selectPage(selectCandidates().where(and(scope, match)));
  }
}
