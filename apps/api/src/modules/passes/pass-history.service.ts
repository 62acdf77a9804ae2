import { Injectable } from '@nestjs/common';
import type { Page, PageQuery } from '@serambi/contracts/common';
import type { PassAttempt } from '@serambi/contracts/passes';
import { and, desc, eq, gte } from 'drizzle-orm';
import { Database } from '../../common/database/database';
import {
  buildCursorFilter,
  buildPage,
  getCursorValues,
  PAGE_ROW_LIMIT,
} from '../../common/pagination/keyset';
import { Clock } from '../../ports';
import { accessEvents } from '../doors/access-events.tables';
import { buildSettledFilter } from '../doors/door-sql';
import { doors } from '../doors/doors.tables';

@Injectable()
export class PassHistoryService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** Lists attempts, newest first. The caller has checked that the reader can see the pass. */
  async listAttempts(
    passId: string,
    { cursor }: PageQuery,
    since?: Date | null,
  ): Promise<Page<PassAttempt>> {
    const { id, at, result, reason, visitId } = accessEvents;
    const rows = await this.database.db
      .select({ id, at, result, reason, visitId, doorName: doors.name })
      .from(accessEvents)
      .leftJoin(doors, eq(doors.id, accessEvents.doorId))
      .where(
        and(
          eq(accessEvents.passId, passId),
          since ? gte(at, since) : undefined,
          buildSettledFilter(this.clock.now()),
          buildCursorFilter(at, id, getCursorValues(cursor)),
        ),
      )
      .orderBy(desc(at), desc(id))
      .limit(PAGE_ROW_LIMIT);
    return buildPage(
      rows,
      (row) => row,
      (row) => ({ ...row, at: row.at.toISOString() }),
    );
  }
}
