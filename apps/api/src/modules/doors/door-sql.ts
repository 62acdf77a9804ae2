import { HEARTBEAT_INTERVAL_MS } from '@serambi/contracts/doors';
import { eq, isNull, lte, or, type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import { accessEvents } from './access-events.tables';
import { agentConnections, doorGrants, doors, hardwareDevices } from './doors.tables';

/** An agent that has missed three heartbeats is absent. */
export const AGENT_TIMEOUT_MS = 3 * HEARTBEAT_INTERVAL_MS;

export const isAgentConnected = sql<boolean>`coalesce(${agentConnections.reportedAt} >
  now() - interval '${sql.raw(String(AGENT_TIMEOUT_MS))} milliseconds', false)`;

// Drizzle omits table names in a single-table select list unless the columns are in a nested SQL.
const hasConnectedAgent = sql`exists (select from ${agentConnections}
  where ${agentConnections.agentId} = ${doors.controllerId} and ${isAgentConnected})`;

/** An expression over `doors`. */
export const isDoorOnline = sql<boolean>`(not ${doors.isMarkedOffline} and ${hasConnectedAgent})`;

/** An expression over `hardwareDevices`. */
export const hardwareDoorIds = sql<string[]>`array(${sql`select ${doors.id} from ${doors}
  where ${or(eq(doors.controllerId, hardwareDevices.id), eq(doors.id, hardwareDevices.doorId))}
  order by ${doors.createdAt}, ${doors.id}`})`;

export const doorColumns = {
  id: doors.id,
  name: doors.name,
  kind: doors.kind,
  isOnline: isDoorOnline,
  isPerimeter: doors.isPerimeter,
  isVisitorAccessible: doors.isVisitorAccessible,
};

/** The columns that DoorCommands needs of a door. */
export const commandTargetColumns = {
  id: doors.id,
  controllerId: doors.controllerId,
  isMarkedOffline: doors.isMarkedOffline,
};

/** An expression over `doors`: an estate, block or unit grant covers the unit. */
export function buildGrantFilter(
  unit: Record<'unitId' | 'block', SQLWrapper | string>,
): SQL<boolean> {
  return sql<boolean>`exists (${sql`select from ${doorGrants}
    where ${doorGrants.doorId} = ${doors.id} and (${doorGrants.unitId} = ${unit.unitId}
      or (${doorGrants.unitId} is null and coalesce(${doorGrants.block} = ${unit.block}, true)))`})`;
}

/** Selects the access events whose result is final at `now`. */
export function buildSettledFilter(now: SQLWrapper | Date): SQL {
  return sql`(${isNull(accessEvents.pendingUntil)} or ${lte(accessEvents.pendingUntil, now)})`;
}
