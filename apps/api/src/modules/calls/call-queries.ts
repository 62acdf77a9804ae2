import { and, eq, getTableColumns, gt, isNull, type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import type { Executor } from '../../common/database/database';
import { getOnlyRow } from '../../common/database/query-helpers';
import { devices } from '../auth/auth.tables';
import { doors, hardwareDevices } from '../doors/doors.tables';
import { units } from '../estates/estates.tables';
import { residents } from '../residents/residents.tables';
import { calls } from './calls.tables';

const callColumns = {
  ...getTableColumns(calls),
  panelName: hardwareDevices.name,
  doorName: doors.name,
  unit: { block: units.block, number: units.number, accessStatus: units.accessStatus },
};

const buildCallQuery = (executor: Executor, conditions: SQL[]) =>
  executor
    .select(callColumns)
    .from(calls)
    .innerJoin(hardwareDevices, eq(hardwareDevices.id, calls.panelId))
    .innerJoin(doors, eq(doors.id, calls.doorId))
    .innerJoin(units, eq(units.id, calls.unitId))
    .where(and(...conditions));

export type CallRecord = Awaited<ReturnType<typeof buildCallQuery>>[number];

export async function findCall(
  executor: Executor,
  ...conditions: [SQL, ...SQL[]]
): Promise<CallRecord | undefined> {
  const [call] = await buildCallQuery(executor, conditions);
  return call;
}

export async function getCall(executor: Executor, callId: string): Promise<CallRecord> {
  return getOnlyRow(await buildCallQuery(executor, [eq(calls.id, callId)]));
}

/** The job that ends a call can run late, so its deadline is checked too. */
export function buildActiveFilter(now: SQLWrapper | Date): SQL {
  return sql`(${isNull(calls.endedAt)} and ${gt(calls.expiresAt, now)})`;
}

/** An expression over `devices` joined to `residents`. */
export const isCallableDevice = sql`(${isNull(devices.revokedAt)} and ${residents.status} = 'approved')`;

export async function listUnitDeviceIds(
  executor: Executor,
  unitId: string,
  now: Date,
): Promise<string[]> {
  const rows = await executor
    .select({ id: devices.id })
    .from(devices)
    .innerJoin(residents, eq(residents.id, devices.residentId))
    .where(and(eq(residents.unitId, unitId), isCallableDevice, gt(devices.refreshExpiresAt, now)));
  return rows.map(({ id }) => id);
}
