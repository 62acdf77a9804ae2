import type { HardwareDevice } from '@serambi/contracts/doors';
import { and, eq, isNull, type SQL } from 'drizzle-orm';
import type { Executor } from '../../../common/database/database';
import { requireFound } from '../../../common/errors/problem-error';
import { hardwareDoorIds, isAgentConnected } from '../door-sql';
import { agentConnections, hardwareDevices } from '../doors.tables';

export function buildDeviceFilter(estateId: string): SQL | undefined {
  return and(eq(hardwareDevices.estateId, estateId), isNull(hardwareDevices.revokedAt));
}

export async function selectDevices(
  executor: Executor,
  estateId: string,
  condition?: SQL,
): Promise<HardwareDevice[]> {
  const { id, kind, name, createdAt } = hardwareDevices;
  const rows = await executor
    .select({
      id,
      kind,
      name,
      createdAt,
      doorIds: hardwareDoorIds,
      isConnected: isAgentConnected,
      lastSeenAt: agentConnections.lastSeenAt,
    })
    .from(hardwareDevices)
    .leftJoin(agentConnections, eq(agentConnections.agentId, id))
    .where(and(buildDeviceFilter(estateId), condition))
    .orderBy(kind, name, id);
  return rows.map((row) => ({
    ...row,
    isConnected: row.kind === 'door_agent' ? row.isConnected : null,
    lastSeenAt: row.lastSeenAt?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
  }));
}

export async function getDevice(
  executor: Executor,
  estateId: string,
  id: string,
): Promise<HardwareDevice> {
  const [device] = await selectDevices(executor, estateId, eq(hardwareDevices.id, id));
  return requireFound(device, 'Hardware device');
}
