import { Injectable } from '@nestjs/common';
import { and, desc, eq, inArray, isNull, lt } from 'drizzle-orm';
import { getLogCutoff } from '../../common/audit/log-retention';
import { Database } from '../../common/database/database';
import { EventBus } from '../../common/events/event-bus';
import { JobQueue } from '../../common/jobs/job-queue';
import { Clock } from '../../ports';
import { hardwareDevices } from '../doors/doors.tables';
import { buildResidencyFilter } from '../residents/residency-filter';
import { CallTransitions } from './call-transitions';
import { calls } from './calls.tables';

/** Ends the call of a revoked phone or panel, and exports, anonymises and expires call records. */
@Injectable()
export class CallLifecycle {
  constructor(
    { db }: Database,
    clock: Clock,
    transitions: CallTransitions,
    eventBus: EventBus,
    jobQueue: JobQueue,
  ) {
    eventBus.subscribe('devices.revoked', (tx, { deviceIds }) =>
      transitions.endCalls(tx, [inArray(calls.deviceId, deviceIds)]),
    );
    eventBus.subscribe('hardware.revoked', (tx, { hardwareId }) =>
      transitions.endCalls(tx, [eq(calls.panelId, hardwareId)]),
    );
    eventBus.subscribe('resident.deactivated', (tx, { residentId }) =>
      transitions.endCalls(tx, [eq(calls.residentId, residentId)]),
    );

    eventBus.subscribe('resident.exporting', async (tx, { residentId, addSection }) => {
      const { startedAt, endedAt, outcome } = calls;
      const rows = await tx
        .select({ startedAt, endedAt, panel: hardwareDevices.name, outcome })
        .from(calls)
        .innerJoin(hardwareDevices, eq(hardwareDevices.id, calls.panelId))
        .where(eq(calls.residentId, residentId))
        .orderBy(desc(startedAt));
      addSection('answeredCalls', rows);
    });

    eventBus.subscribe('resident.purging', async (tx, { residentId }) => {
      await tx
        .update(calls)
        .set({ residentId: null, deviceId: null })
        .where(eq(calls.residentId, residentId));
      await tx
        .update(calls)
        .set({ declinedDeviceIds: [] })
        .where(buildResidencyFilter(residentId, { unitId: calls.unitId, at: calls.startedAt }));
    });

    // A call that still holds a snapshot waits for the job that releases the file.
    jobQueue.scheduleJob('calls:delete-old', '25 19 * * *', async () => {
      const cutoff = getLogCutoff(clock.now());
      await db.delete(calls).where(and(lt(calls.startedAt, cutoff), isNull(calls.snapshotId)));
    });
  }
}
