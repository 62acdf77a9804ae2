import { sql } from 'drizzle-orm';
import { accessEvents } from '../../doors/access-events.tables';
import { buildSettledFilter } from '../../doors/door-sql';
import { doors } from '../../doors/doors.tables';
import { buildHouseholdFilter } from '../../passes/pass-policy';
import { passes } from '../../passes/passes.tables';
import { type ActivitySource, buildJsonObject, selectResident } from '../activity-source';

const { method, result, reason } = accessEvents;
const isSettled = buildSettledFilter(sql.placeholder('now'));

const doorObject = buildJsonObject({ id: doors.id, name: doors.name, kind: doors.kind });
const door = sql`(select ${doorObject} from ${doors} where ${doors.id} = ${accessEvents.doorId})`;

const passObject = buildJsonObject({
  id: passes.id,
  kind: passes.kind,
  visitorName: passes.visitorName,
});
// A previous household's pass can still be scanned, and a former resident can still tap a door.
const pass = sql`(select ${passObject} from ${passes} where ${passes.id} = ${accessEvents.passId}
  and ${buildHouseholdFilter(passes, sql.placeholder('unitJoinedAt'))})`;
const resident = sql`case when ${reason} is distinct from 'resident_not_approved'
  then ${selectResident(accessEvents.residentId)} end`;

export const doorSource: ActivitySource<'door'> = {
  type: 'door',
  table: accessEvents,
  timeColumn: accessEvents.at,
  filter: sql`${method} <> 'pass' and ${isSettled}`,
  fields: { method, result, reason, door, resident },
};

export const passSource: ActivitySource<'pass'> = {
  type: 'pass',
  table: accessEvents,
  timeColumn: accessEvents.at,
  // A reader repeats a code that stays in view, which only the manager's log needs to show.
  filter: sql`${method} = 'pass' and ${reason} is distinct from 'duplicate_scan' and ${isSettled}`,
  fields: { method, result, reason, door, pass },
};
