import { Injectable } from '@nestjs/common';
import type { CurrentCall, IncomingCall } from '@serambi/contracts/calls';
import { type AccessOutcome, isRequestExpired, type OpenRequest } from '@serambi/contracts/doors';
import { eq, ne } from 'drizzle-orm';
import type { ResidentActor } from '../../common/access/actor';
import { Database } from '../../common/database/database';
import { retryWrite } from '../../common/database/retry-write';
import { ProblemError, requireFound } from '../../common/errors/problem-error';
import { Config } from '../../config';
import { Clock } from '../../ports';
import { AccessEventsService } from '../doors/access-events.service';
import { DoorsService } from '../doors/doors.service';
import { buildActiveFilter, type CallRecord, findCall } from './call-queries';
import { CallTransitions } from './call-transitions';
import { toIncomingCall } from './call-views';
import { calls } from './calls.tables';

/** What a resident's phone does with a call to its unit. */
@Injectable()
export class CallsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly config: Config,
    private readonly transitions: CallTransitions,
    private readonly doors: DoorsService,
    private readonly accessEvents: AccessEventsService,
  ) {}

  async getCurrentCall({ unitId, deviceId }: ResidentActor): Promise<CurrentCall> {
    const call = await findCall(
      this.database.db,
      eq(calls.unitId, unitId),
      buildActiveFilter(this.clock.now()),
      ne(calls.outcome, 'declined'),
    );
    const isSilenced = call?.deviceId !== deviceId && call?.declinedDeviceIds.includes(deviceId);
    return { call: call && !isSilenced ? toIncomingCall(call, deviceId, this.config) : null };
  }

  async answerCall(actor: ResidentActor, callId: string): Promise<IncomingCall> {
    await this.getUnitCall(actor, callId);
    const call = await this.claimCall(actor, callId, { hasAudio: true });
    return toIncomingCall(call, actor.deviceId, this.config);
  }

  /** Silences this device. It has no effect on a call that is no longer ringing. */
  async declineCall(actor: ResidentActor, callId: string): Promise<void> {
    await this.getUnitCall(actor, callId);
    await this.database.runTransaction((tx) => this.transitions.declineCall(tx, actor, callId));
  }

  /** Only the device that claimed a call can end it. */
  async endCall(actor: ResidentActor, callId: string): Promise<void> {
    await this.getUnitCall(actor, callId);
    await this.database.runTransaction((tx) =>
      this.transitions.endCalls(tx, [eq(calls.id, callId), eq(calls.deviceId, actor.deviceId)]),
    );
  }

  openDoor(
    actor: ResidentActor,
    callId: string,
    request: OpenRequest,
    attemptId: string,
  ): Promise<AccessOutcome> {
    return this.accessEvents.runOnce(attemptId, () =>
      this.runOpenAttempt(actor, callId, request, attemptId),
    );
  }

  /** Claims the call and opens its door. A denied attempt leaves the other devices ringing. */
  private async runOpenAttempt(
    actor: ResidentActor,
    callId: string,
    request: OpenRequest,
    attemptId: string,
  ): Promise<AccessOutcome> {
    const { doorId } = await this.getUnitCall(actor, callId);
    const origin = { id: attemptId, method: 'call', callId } as const;
    const { attempt, door } = await this.doors.prepareAttempt(actor, doorId, origin);
    const denyAsLate = (): Promise<AccessOutcome> =>
      this.doors.denyAttempt(attempt, 'request_expired');
    if (!door.isGranted) return this.doors.denyAttempt(attempt, 'door_not_allowed');
    if (isRequestExpired(request, attempt.at)) return denyAsLate();
    try {
      await this.claimCall(actor, callId, { hasAudio: false });
    } catch (error) {
      if (error instanceof ProblemError) await denyAsLate();
      throw error;
    }

    const outcome = await this.doors.runAttempt(attempt, door, request);
    if (outcome.result === 'ok') {
      await retryWrite(() =>
        this.database.runTransaction((tx) => this.transitions.recordOpening(tx, callId)),
      );
    }
    return outcome;
  }

  /** Like the rest of a unit's history, a call from before the resident joined is not found. */
  private async getUnitCall(actor: ResidentActor, callId: string): Promise<CallRecord> {
    const call = await findCall(
      this.database.db,
      eq(calls.id, callId),
      eq(calls.unitId, actor.unitId),
    );
    const isHidden = call?.endedAt && actor.unitJoinedAt && call.endedAt < actor.unitJoinedAt;
    return requireFound(isHidden ? null : call, 'Call');
  }

  private async claimCall(
    actor: ResidentActor,
    callId: string,
    options: Pick<CallRecord, 'hasAudio'>,
  ): Promise<CallRecord> {
    const call = await this.database.runTransaction((tx) =>
      this.transitions.claimCall(tx, actor, callId, options),
    );
    if (call.deviceId && call.deviceId !== actor.deviceId) {
      throw new ProblemError('call_answered_elsewhere', `Another device claimed call ${callId}`);
    }
    if (!call.deviceId || call.endedAt || call.expiresAt <= this.clock.now()) {
      throw new ProblemError('call_ended', `Call ${callId} has ended`);
    }
    return call;
  }
}
