import { sql } from 'drizzle-orm';
import { calls } from '../../calls/calls.tables';
import { hardwareDevices } from '../../doors/doors.tables';
import { type ActivitySource, selectResident } from '../activity-source';

export const callSource: ActivitySource<'call'> = {
  type: 'call',
  table: calls,
  timeColumn: calls.startedAt,
  filter: sql`${calls.outcome} <> 'ringing'`,
  fields: {
    outcome: calls.outcome,
    panelName: sql`(select ${hardwareDevices.name} from ${hardwareDevices}
      where ${hardwareDevices.id} = ${calls.panelId})`,
    resident: selectResident(calls.residentId),
    snapshotId: calls.snapshotId,
  },
};
