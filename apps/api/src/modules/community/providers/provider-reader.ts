import { Injectable } from '@nestjs/common';
import type { Page } from '@serambi/contracts/common';
import type { Provider, ProviderQuery, ProviderSummary } from '@serambi/contracts/community';
import { and, desc, eq, inArray, type SQL, sql } from 'drizzle-orm';
import { Database, type Executor } from '../../../common/database/database';
import { requireFound } from '../../../common/errors/problem-error';
import { PAGE_ROW_LIMIT } from '../../../common/pagination/keyset';
import type { Viewer } from '../access/viewer';
import { buildVisibleKindFilter } from '../access/visibility';
import { contentColumns, toContentFields } from '../contents/content-views';
import { contents } from '../contents/contents.tables';
import { buildIntegerPage, decodeIntegerCursor } from '../contents/pagination';
import { members } from '../members/members.tables';
import { buildNote, buildProviderSelect } from './provider-sql';
import { providers, recommendations } from './providers.tables';

function selectProviders(executor: Executor, filter: SQL) {
  return executor
    .select({ summary: sql<ProviderSummary>`summary`, lastSequence: sql<number>`last_sequence` })
    .from(sql`(${buildProviderSelect(filter)}) provider`)
    .orderBy(sql`household_count desc, last_sequence desc`)
    .limit(PAGE_ROW_LIMIT);
}

@Injectable()
export class ProviderReader {
  constructor(private readonly database: Database) {}

  /** The most recommended first. */
  async listProviders(
    viewer: Viewer,
    { category, cursor }: ProviderQuery,
  ): Promise<Page<ProviderSummary>> {
    const position = decodeIntegerCursor(cursor, 2);
    const isInEstate = eq(providers.estateId, viewer.estateId);
    const filter = category
      ? sql`${isInEstate} and ${eq(providers.category, category)}`
      : isInEstate;
    const rows = await selectProviders(this.database.db, filter)
      .where(position ? sql`(household_count, last_sequence) < ${position}` : undefined)
      .execute(viewer);
    return buildIntegerPage(
      rows,
      (row) => [row.summary.householdCount, row.lastSequence],
      (row) => row.summary,
    );
  }

  async findSummaries(
    viewer: Viewer,
    ids: string[],
    executor = this.database.db,
  ): Promise<ProviderSummary[]> {
    if (ids.length === 0) return [];
    const rows = await selectProviders(executor, inArray(providers.id, ids)).execute(viewer);
    return rows.map((row) => row.summary);
  }

  async getProvider(viewer: Viewer, id: string): Promise<Provider> {
    const summary = requireFound((await this.findSummaries(viewer, [id]))[0], 'Provider');
    const rows = await this.database.db
      .select({ ...contentColumns, body: buildNote(contents.body) })
      .from(contents)
      .innerJoin(recommendations, eq(recommendations.id, contents.id))
      .innerJoin(members, eq(members.id, contents.authorId))
      .where(and(eq(contents.containerId, id), buildVisibleKindFilter('recommendation')))
      .orderBy(desc(contents.sequence))
      .execute(viewer);
    return { ...summary, recommendations: rows.map((row) => toContentFields(row, viewer)) };
  }
}
