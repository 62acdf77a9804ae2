import { Injectable } from '@nestjs/common';
import { MINUTE_MS } from '@serambi/contracts/common';
import { and, eq, inArray, isNull, lte, ne, not, sql } from 'drizzle-orm';
import { Database, type Transaction } from '../../common/database/database';
import { JobQueue } from '../../common/jobs/job-queue';
import { Clock } from '../../ports';
import { isAgentConnected } from '../doors/door-sql';
import { agentConnections, doors } from '../doors/doors.tables';
import { StaffMailer } from '../staff/staff-mailer';
import { doorAlerts } from './dashboard.tables';

const ALERT_DELAY_MINUTES = 5;

/** Mails an estate's managers once for each outage of its doors. */
@Injectable()
export class DoorAlertsService {
  constructor(
    private readonly clock: Clock,
    private readonly staffMailer: StaffMailer,
    database: Database,
    jobQueue: JobQueue,
  ) {
    jobQueue.scheduleJob('dashboard:send-door-alerts', '* * * * *', () =>
      database.runTransaction((tx) => this.sendAlerts(tx)),
    );
  }

  private async sendAlerts(tx: Transaction): Promise<void> {
    const doorIds = await this.claimNewOutages(tx);
    if (doorIds.length === 0) return;
    const outages = await tx
      .select({
        estateId: doors.estateId,
        doorNames: sql<string[]>`array_agg(${doors.name} order by ${doors.name})`,
      })
      .from(doors)
      .where(inArray(doors.id, doorIds))
      .groupBy(doors.estateId);
    for (const { estateId, doorNames } of outages) {
      await this.staffMailer.mailManagers(tx, estateId, {
        subject: `${doorNames.length === 1 ? `${doorNames[0]} is` : `${doorNames.length} doors are`} unreachable`,
        text: [
          `For ${ALERT_DELAY_MINUTES} minutes, Serambi has not been able to reach:`,
          doorNames.map((name) => `- ${name}`).join('\n'),
          'The app and visitor passes will not work there until the door agent reconnects. Check its power and its internet connection.',
        ].join('\n\n'),
        path: '/manager/doors',
      });
    }
  }

  /**
   * Returns the ids of the doors whose outage has not been reported. A door that a manager marked
   * offline, or whose agent has never connected, has no outage.
   */
  private async claimNewOutages(tx: Transaction): Promise<string[]> {
    const threshold = new Date(this.clock.now().getTime() - ALERT_DELAY_MINUTES * MINUTE_MS);
    const outages = tx
      .select({ doorId: doors.id, unreachableSince: agentConnections.lastSeenAt })
      .from(doors)
      .innerJoin(agentConnections, eq(agentConnections.agentId, doors.controllerId))
      .where(
        and(
          isNull(doors.removedAt),
          not(doors.isMarkedOffline),
          not(isAgentConnected),
          lte(agentConnections.lastSeenAt, threshold),
        ),
      );
    const unreachableSince = sql`excluded.unreachable_since`;
    const claims = await tx
      .insert(doorAlerts)
      .select(outages)
      .onConflictDoUpdate({
        target: doorAlerts.doorId,
        set: { unreachableSince },
        setWhere: ne(doorAlerts.unreachableSince, unreachableSince),
      })
      .returning({ doorId: doorAlerts.doorId });
    return claims.map(({ doorId }) => doorId);
  }
}
