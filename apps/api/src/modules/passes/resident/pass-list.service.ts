import { Injectable } from '@nestjs/common';
import type { Page } from '@serambi/contracts/common';
import type { PassListItem, PassListQuery, PassOverview, PassTab } from '@serambi/contracts/passes';
import { and, desc, eq, gt, gte, isNotNull, min, sql } from 'drizzle-orm';
import type { UnitMember } from '../../../common/access/actor';
import { Database } from '../../../common/database/database';
import { prepareList } from '../../../common/database/prepare-list';
import { buildPage, getCursorValues } from '../../../common/pagination/keyset';
import { Clock } from '../../../ports';
import { toPassFields } from '../pass-views';
import { passes } from '../passes.tables';
import { buildSearchFilter } from '../search-terms';
import { EligibleDoors } from './eligible-doors';
import { buildPassListQuery } from './pass-list-query';

const RECENT_PASS_COUNT = 100;
const RECENT_VISITOR_COUNT = 8;

@Injectable()
export class PassListService {
  private readonly listStatements;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly eligibleDoors: EligibleDoors,
  ) {
    const prepareTab = (tab?: PassTab) =>
      prepareList(
        database.pool,
        `select_${tab ?? 'all'}_passes`,
        buildPassListQuery(database.db, tab),
      );
    this.listStatements = {
      all: prepareTab(),
      active: prepareTab('active'),
      upcoming: prepareTab('upcoming'),
      expired: prepareTab('expired'),
    };
  }

  async listPasses(
    { unitId, unitJoinedAt }: UnitMember,
    { tab, q, cursor }: PassListQuery,
  ): Promise<Page<PassListItem>> {
    const now = this.clock.now();
    const statement = q
      ? buildPassListQuery(this.database.db, tab, buildSearchFilter(q))
      : this.listStatements[tab ?? 'all'];
    const rows = await statement.execute({
      unitId,
      unitJoinedAt,
      now,
      ...getCursorValues(cursor),
      ...(tab === 'upcoming' && !cursor && { cursorAt: '-infinity' }),
    });
    return buildPage(
      rows,
      ({ sortAt, id }) => ({ at: sortAt, id }),
      (row) => ({
        guestCount: row.guestCount,
        arrivedCount: row.arrivedCount,
        ...toPassFields(row, now),
      }),
    );
  }

  async getOverview(actor: UnitMember): Promise<PassOverview> {
    const now = this.clock.now();
    const [openItems, recentVisitors, doors] = await Promise.all([
      this.database.db
        .select({ startsAt: min(passes.startsAt) })
        .from(passes)
        .where(and(eq(passes.unitId, actor.unitId), gt(passes.closesAt, now)))
        .groupBy(sql`coalesce(${passes.groupId}, ${passes.id})`),
      this.listRecentVisitors(actor, now),
      this.eligibleDoors.listDoors(actor),
    ]);
    const upcomingCount = openItems.filter(({ startsAt }) => startsAt && startsAt > now).length;
    return { activeCount: openItems.length - upcomingCount, upcomingCount, recentVisitors, doors };
  }

  /** The resident's latest guests, each once, without those who already hold an open pass. */
  private async listRecentVisitors(
    actor: UnitMember,
    now: Date,
  ): Promise<PassOverview['recentVisitors']> {
    const rows = await this.database.db
      .select({
        visitorName: sql<string>`${passes.visitorName}`,
        plate: passes.plate,
        closesAt: passes.closesAt,
      })
      .from(passes)
      .where(
        and(
          eq(passes.unitId, actor.unitId),
          eq(passes.createdBy, actor.id),
          eq(passes.kind, 'guest'),
          gte(passes.createdAt, actor.unitJoinedAt ?? now),
          isNotNull(passes.visitorName),
        ),
      )
      .orderBy(desc(passes.createdAt))
      .limit(RECENT_PASS_COUNT);
    const getKey = (row: { visitorName: string }): string => row.visitorName.toLowerCase();
    const invitedKeys = new Set(rows.filter((row) => row.closesAt > now).map(getKey));
    const keys = rows.map(getKey);
    return rows
      .filter((row, index) => !invitedKeys.has(getKey(row)) && keys.indexOf(getKey(row)) === index)
      .slice(0, RECENT_VISITOR_COUNT);
  }
}
