import { Injectable } from '@nestjs/common';
import type { ActivityItem, ActivityQuery, ActivityType } from '@serambi/contracts/activity';
import type { Page } from '@serambi/contracts/common';
import { eq, sql } from 'drizzle-orm';
import type { ResidentActor } from '../../common/access/actor';
import { Database } from '../../common/database/database';
import { requireFound } from '../../common/errors/problem-error';
import {
  buildCursorFilter,
  buildPage,
  cursorPlaceholders,
  getCursorValues,
} from '../../common/pagination/keyset';
import { Clock } from '../../ports';
import { type ActivitySelector, prepareActivityQuery } from './activity-query';

@Injectable()
export class ActivityService {
  private readonly pageSelectors = new Map<ActivityType | 'all', ActivitySelector>();
  private readonly selectItem: ActivitySelector;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {
    this.selectItem = prepareActivityQuery(database.db, 'select_activity_item', ({ table }) =>
      eq(table.id, sql.placeholder('id')),
    );
  }

  async listActivity(
    { unitId, unitJoinedAt }: ResidentActor,
    { type, cursor }: ActivityQuery,
  ): Promise<Page<ActivityItem>> {
    const selectPage = this.getPageSelector(type ?? 'all');
    return buildPage(
      await selectPage({ unitId, unitJoinedAt, now: this.clock.now(), ...getCursorValues(cursor) }),
      ({ id, at }) => ({ id, at: new Date(at) }),
      (item) => item,
    );
  }

  async getActivityItem(
    { unitId, unitJoinedAt }: ResidentActor,
    id: string,
  ): Promise<ActivityItem> {
    const [item] = await this.selectItem({ id, unitId, unitJoinedAt, now: this.clock.now() });
    return requireFound(item, 'Activity item');
  }

  private getPageSelector(type: ActivityType | 'all'): ActivitySelector {
    const selector =
      this.pageSelectors.get(type) ??
      prepareActivityQuery(this.database.db, `select_${type}_activity`, (source) =>
        type === 'all' || type === source.type
          ? buildCursorFilter(source.timeColumn, source.table.id, cursorPlaceholders)
          : sql`false`,
      );
    this.pageSelectors.set(type, selector);
    return selector;
  }
}
