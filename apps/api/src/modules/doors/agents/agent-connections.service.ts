import { Injectable } from '@nestjs/common';
import type { UptimeReport } from '@serambi/contracts/doors';
import { and, eq, isNotNull, isNull, not, type SQL, sql } from 'drizzle-orm';
import type { HardwareActor } from '../../../common/access/actor';
import { Database } from '../../../common/database/database';
import { JobQueue } from '../../../common/jobs/job-queue';
import { SocketServer } from '../../../common/sockets/socket-server';
import { Clock } from '../../../ports';
import { isAgentConnected } from '../door-sql';
import { agentConnections, hardwareDevices } from '../doors.tables';
import { publishDoorsUpdated } from '../publish-doors-updated';

const isOpenConnection = and(
  eq(hardwareDevices.id, agentConnections.agentId),
  isNotNull(agentConnections.reportedAt),
);

/** The stored state of agents' connections, which gives doors their online status. */
@Injectable()
export class AgentConnectionsService {
  private readonly selectUptime;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly socketServer: SocketServer,
    jobQueue: JobQueue,
  ) {
    this.selectUptime = database.db
      .select({
        socketId: agentConnections.socketId,
        bootId: agentConnections.bootId,
        uptimeMs: sql`${agentConnections.uptimeMs} +
          1000 * extract(epoch from now() - ${agentConnections.reportedAt})`.mapWith(Number),
      })
      .from(agentConnections)
      .where(and(eq(agentConnections.agentId, sql.placeholder('agentId')), isAgentConnected))
      .prepare('select_agent_uptime');
    // A process that died closed none of its connections, so no client was told.
    jobQueue.scheduleJob('doors:close-stale-connections', '* * * * *', () =>
      this.closeMatchingConnections(not(isAgentConnected)),
    );
  }

  /** Returns a connected agent's last reported uptime plus the time since that report. */
  async findUptime(agentId: string): Promise<(UptimeReport & { socketId: string }) | undefined> {
    return (await this.selectUptime.execute({ agentId }))[0];
  }

  async openConnection(
    agent: HardwareActor,
    socketId: string,
    report: UptimeReport,
  ): Promise<void> {
    const values = { ...this.getReportValues(report), socketId };
    await this.database.db
      .insert(agentConnections)
      .values({ ...values, agentId: agent.id })
      .onConflictDoUpdate({ target: agentConnections.agentId, set: values });
    publishDoorsUpdated(this.socketServer, agent.estateId);
  }

  /** Returns false when the connection was replaced or closed, or its agent was revoked. */
  async recordHeartbeat(socketId: string, report: UptimeReport): Promise<boolean> {
    const { rowCount } = await this.database.db
      .update(agentConnections)
      .set(this.getReportValues(report))
      .from(hardwareDevices)
      .where(
        and(
          isOpenConnection,
          eq(agentConnections.socketId, socketId),
          isNull(hardwareDevices.revokedAt),
        ),
      );
    return rowCount === 1;
  }

  /** Has no effect when a newer connection has replaced `socketId`. */
  closeConnection(socketId: string): Promise<void> {
    return this.closeMatchingConnections(eq(agentConnections.socketId, socketId));
  }

  private async closeMatchingConnections(condition: SQL): Promise<void> {
    const rows = await this.database.db
      .update(agentConnections)
      .set({ reportedAt: null })
      .from(hardwareDevices)
      .where(and(isOpenConnection, condition))
      .returning({ estateId: hardwareDevices.estateId });
    for (const { estateId } of rows) publishDoorsUpdated(this.socketServer, estateId);
  }

  private getReportValues(
    report: UptimeReport,
  ): UptimeReport & { reportedAt: SQL; lastSeenAt: Date } {
    return { ...report, reportedAt: sql`now()`, lastSeenAt: this.clock.now() };
  }
}
