import { Injectable } from '@nestjs/common';
import { RING_DURATION_MS, TALK_DURATION_MS } from '@serambi/contracts/calls';
import { addMilliseconds } from 'date-fns';
import { and, arrayContains, eq, isNull, lte, ne, not, type SQL, sql } from 'drizzle-orm';
import type { ResidentActor } from '../../common/access/actor';
import { Database, type Transaction } from '../../common/database/database';
import { type Job, JobQueue } from '../../common/jobs/job-queue';
import { Clock } from '../../ports';
import { CallAnnouncer } from './call-announcer';
import { buildActiveFilter, type CallRecord, getCall, listUnitDeviceIds } from './call-queries';
import { calls } from './calls.tables';

/** How long a call lasts after the door has opened: to give directions, or to see who enters. */
const AFTER_OPENING_DURATIONS_MS = { withAudio: 20_000, withoutAudio: 6000 };
const EXPIRY_JOB_PRIORITY = -1;

type NewCall = Pick<CallRecord, 'id' | 'estateId' | 'unitId' | 'panelId' | 'doorId'>;

/** Every change of a call's state. Each is a conditional write, so processes can race safely. */
@Injectable()
export class CallTransitions {
  private readonly expiryJob: Job<{ callId: string; expiresAt: string }>;

  constructor(
    private readonly clock: Clock,
    private readonly announcer: CallAnnouncer,
    database: Database,
    jobQueue: JobQueue,
  ) {
    const endCalls = (...conditions: [SQL, ...SQL[]]): Promise<void> =>
      database.runTransaction((tx) => this.endCalls(tx, conditions));
    this.expiryJob = jobQueue.defineJob(
      'calls:expire',
      ({ callId, expiresAt }) =>
        endCalls(eq(calls.id, callId), lte(calls.expiresAt, new Date(expiresAt))),
      { workerPool: 'calls' },
    );
    // Covers an expiry job that a killed process still has locked.
    jobQueue.scheduleJob('calls:end-overdue', '* * * * *', () =>
      endCalls(lte(calls.expiresAt, clock.now())),
    );
  }

  /** Replaces the panel's call. A unit that has a call in progress gets a missed entry instead. */
  async startCall(tx: Transaction, values: NewCall): Promise<CallRecord> {
    const startedAt = this.clock.now();
    const isReplaced = and(eq(calls.panelId, values.panelId), ne(calls.id, values.id));
    const isOverdue = and(eq(calls.unitId, values.unitId), lte(calls.expiresAt, startedAt));
    await this.endCalls(tx, [sql`(${isReplaced} or ${isOverdue})`]);

    const insertCall = async (state: Partial<typeof calls.$inferInsert>): Promise<boolean> => {
      const expiresAt = addMilliseconds(startedAt, RING_DURATION_MS);
      const { rowCount } = await tx
        .insert(calls)
        .values({ ...values, outcome: 'ringing', startedAt, expiresAt, ...state })
        .onConflictDoNothing();
      return rowCount === 1;
    };
    const isNew =
      (await insertCall({})) ||
      (await insertCall({ outcome: 'missed', wasBusy: true, endedAt: startedAt }));

    const call = await getCall(tx, values.id);
    if (isNew && call.wasBusy) await this.announcer.announceEnd(tx, call);
    else if (isNew) {
      await this.scheduleExpiry(tx, call);
      await this.announcer.announceRing(tx, call);
    }
    return call;
  }

  /** Gives a ringing call to `actor`'s device. The returned call names the device that has it. */
  async claimCall(
    tx: Transaction,
    { id: residentId, deviceId }: ResidentActor,
    callId: string,
    { hasAudio }: Pick<CallRecord, 'hasAudio'>,
  ): Promise<CallRecord> {
    const now = this.clock.now();
    const updateCall = async (condition: SQL, changes: Partial<CallRecord>): Promise<boolean> => {
      const { rowCount } = await tx
        .update(calls)
        .set(changes)
        .where(and(eq(calls.id, callId), buildActiveFilter(now), condition));
      return rowCount === 1;
    };
    const isClaimed = await updateCall(eq(calls.outcome, 'ringing'), {
      outcome: 'answered',
      residentId,
      deviceId,
      hasAudio,
      expiresAt: addMilliseconds(now, TALK_DURATION_MS),
    });
    const isAudioAdded =
      !isClaimed && hasAudio && (await updateCall(eq(calls.deviceId, deviceId), { hasAudio }));

    const call = await getCall(tx, callId);
    if (isAudioAdded) this.announcer.announceUpdate(tx, call);
    if (isClaimed) {
      await this.scheduleExpiry(tx, call);
      await this.announcer.announceClaim(tx, call);
    }
    return call;
  }

  /**
   * A call that every device has declined stays in progress until its deadline, because an earlier
   * end would show the visitor that the unit is occupied.
   */
  async declineCall(
    tx: Transaction,
    { unitId, deviceId }: ResidentActor,
    callId: string,
  ): Promise<void> {
    const now = this.clock.now();
    const { declinedDeviceIds } = calls;
    const isRinging = and(
      eq(calls.id, callId),
      eq(calls.outcome, 'ringing'),
      buildActiveFilter(now),
    );
    await tx
      .update(calls)
      .set({ declinedDeviceIds: sql`array_append(${declinedDeviceIds}, ${deviceId})` })
      .where(and(isRinging, not(arrayContains(declinedDeviceIds, [deviceId]))));
    const deviceIds = [deviceId, ...(await listUnitDeviceIds(tx, unitId, now))];
    const { rowCount } = await tx
      .update(calls)
      .set({ outcome: 'declined' })
      .where(and(isRinging, arrayContains(declinedDeviceIds, deviceIds)));
    if (rowCount) await this.announcer.announceDecline(tx, await getCall(tx, callId));
  }

  /** The call can have been answered or ended while the door's acknowledgement was awaited. */
  async recordOpening(tx: Transaction, id: string): Promise<void> {
    const { hasAudio } = await getCall(tx, id);
    const durationMs = AFTER_OPENING_DURATIONS_MS[hasAudio ? 'withAudio' : 'withoutAudio'];
    const deadline = addMilliseconds(this.clock.now(), durationMs).toISOString();
    await tx
      .update(calls)
      .set({ outcome: 'door_opened', expiresAt: sql`least(${calls.expiresAt}, ${deadline})` })
      .where(eq(calls.id, id));
    const call = await getCall(tx, id);
    if (!call.endedAt) await this.scheduleExpiry(tx, call);
    this.announcer.announceUpdate(tx, call);
  }

  /** Ends the matching calls. One that was still ringing is missed. */
  async endCalls(tx: Transaction, conditions: [SQL, ...SQL[]]): Promise<void> {
    const rows = await tx
      .update(calls)
      .set({
        endedAt: sql`least(${calls.expiresAt}, ${this.clock.now().toISOString()})`,
        outcome: sql`coalesce(nullif(${calls.outcome}, 'ringing'), 'missed')`,
      })
      .where(and(isNull(calls.endedAt), ...conditions))
      .returning({ id: calls.id });
    for (const { id } of rows) await this.announcer.announceEnd(tx, await getCall(tx, id));
  }

  private scheduleExpiry(tx: Transaction, { id, expiresAt }: CallRecord): Promise<void> {
    return this.expiryJob.enqueue(
      tx,
      { callId: id, expiresAt: expiresAt.toISOString() },
      { runAt: expiresAt, jobKey: `calls:expire:${id}`, priority: EXPIRY_JOB_PRIORITY },
    );
  }
}
