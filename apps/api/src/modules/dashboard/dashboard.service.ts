import { Injectable } from '@nestjs/common';
import type { Attention, Dashboard, SetupProgress } from '@serambi/contracts/dashboard';
import { and, eq, isNotNull, isNull, not, type SQL, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { StaffActor } from '../../common/access/actor';
import { Database } from '../../common/database/database';
import { getOnlyRow } from '../../common/database/query-helpers';
import { Clock } from '../../ports';
import { moderationCases } from '../community/moderation/moderation.tables';
import { isDoorOnline } from '../doors/door-sql';
import { agentConnections, doorGrants, doors } from '../doors/doors.tables';
import { estates, units } from '../estates/estates.tables';
import { deletionRequests } from '../privacy/privacy.tables';
import { residents } from '../residents/residents.tables';
import { selectDailyCounts } from './daily-counts';

type EstateTable = PgTable & { estateId: PgColumn };

@Injectable()
export class DashboardService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async getDashboard({ estateId }: StaffActor): Promise<Dashboard> {
    return {
      setup: await this.getSetupProgress(estateId),
      days: await selectDailyCounts(this.database.db, estateId, this.clock.now()),
    };
  }

  async getAttention({ estateId, enabledFeatures }: StaffActor): Promise<Attention> {
    const { db } = this.database;
    const countRows = (table: EstateTable, ...filters: SQL[]): Promise<number> =>
      db.$count(table, and(eq(table.estateId, estateId), ...filters));
    return {
      pendingResidentCount: await countRows(
        residents,
        eq(residents.status, 'pending'),
        isNull(residents.closedAt),
      ),
      offlineDoors: await db
        .select({ id: doors.id, name: doors.name })
        .from(doors)
        .where(and(eq(doors.estateId, estateId), isNull(doors.removedAt), not(isDoorOnline)))
        .orderBy(doors.name),
      openReportCount: enabledFeatures.includes('community')
        ? await countRows(moderationCases, isNotNull(moderationCases.openedAt))
        : 0,
      openDeletionRequestCount: await countRows(
        deletionRequests,
        isNull(deletionRequests.completedAt),
      ),
    };
  }

  private async getSetupProgress(estateId: string): Promise<SetupProgress> {
    const buildExists = (table: EstateTable, ...filters: SQL[]): SQL<boolean> =>
      sql`exists (select from ${table} where ${and(eq(table.estateId, estateId), ...filters)})`;
    const isInUse = isNull(doors.removedAt);
    const hasSeenAgent = sql`${doors.controllerId} in (select ${agentConnections.agentId} from ${agentConnections})`;
    const rows = await this.database.db
      .select({
        hasUnits: buildExists(units),
        hasDoors: buildExists(doors, isInUse),
        hasConnectedAgent: buildExists(doors, isInUse, hasSeenAgent),
        hasGrants: buildExists(doorGrants),
        hasDataProtectionContact: sql<boolean>`${estates.contacts} @> '[{"kind": "data_protection"}]'`,
        hasResidents: buildExists(residents, isNotNull(residents.unitJoinedAt)),
      })
      .from(estates)
      .where(eq(estates.id, estateId));
    return getOnlyRow(rows);
  }
}
