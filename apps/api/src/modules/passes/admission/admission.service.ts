import { Injectable } from '@nestjs/common';
import { type AccessOutcome, isRequestExpired, type OpenRequest } from '@serambi/contracts/doors';
import {
  type AdmissionDecision,
  type AdmissionRequest,
  addOpening,
  decideAdmission,
  parsePassCode,
  type ScanRequest,
} from '@serambi/contracts/passes';
import { eq } from 'drizzle-orm';
import type { HardwareActor, StaffActor } from '../../../common/access/actor';
import { AuditLog } from '../../../common/audit/audit-log';
import { Database, type Transaction } from '../../../common/database/database';
import { getOnlyRow } from '../../../common/database/query-helpers';
import { deriveId } from '../../../common/http/parameters';
import { RateLimiterFactory } from '../../../common/rate-limits/rate-limiter-factory';
import { Clock } from '../../../ports';
import { type AccessAttempt, AccessEventsService } from '../../doors/access-events.service';
import { accessEvents } from '../../doors/access-events.tables';
import { DoorCommands } from '../../doors/agents/door-commands';
import { PassCredentials } from '../pass-credentials';
import { PassPublisher } from '../pass-publisher';
import { toPassValidity } from '../pass-views';
import {
  type AdmissionPass,
  type AdmissionState,
  AdmissionStore,
  type PassReference,
} from './admission-store';
import { OpeningSettler } from './opening-settler';
import { isFixableRefusal, PassNotifier } from './pass-notifier';

const SCAN_RATE_LIMIT = { name: 'scans', limit: 1200, windowSeconds: 60, store: 'memory' } as const;

interface Admission extends OpenRequest {
  actor: HardwareActor | StaffActor;
  reference: PassReference;
  attempt: Omit<AccessAttempt, 'at'>;
}

function toAdmissionRequest(
  admission: Admission,
  state: AdmissionState,
  now: Date,
): AdmissionRequest {
  const { pass, door } = state;
  const validity = pass && toPassValidity(pass, now);
  return {
    pass: validity && {
      ...validity,
      visits: validity.usedEntries > 0 ? pass.visits : [],
      doorReads: pass.doorReads,
      isCreatorApproved: state.creatorStatus === 'approved',
      isUnitActive: state.unitAccessStatus === 'active',
    },
    door: door && {
      ...door,
      isAllowed: !!state.isDoorEligible && !!pass?.doorIds.includes(door.id),
    },
    isRequestExpired: isRequestExpired(admission, now),
    isFeatureEnabled: admission.actor.enabledFeatures.includes('passes'),
    now,
  };
}

/** Runs `decideAdmission` against the database, the door and the resident's notifications. */
@Injectable()
export class AdmissionService {
  private readonly scanLimiter;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly store: AdmissionStore,
    private readonly credentials: PassCredentials,
    private readonly events: AccessEventsService,
    private readonly commands: DoorCommands,
    private readonly settler: OpeningSettler,
    private readonly notifier: PassNotifier,
    private readonly publisher: PassPublisher,
    private readonly auditLog: AuditLog,
    rateLimiterFactory: RateLimiterFactory,
  ) {
    this.scanLimiter = rateLimiterFactory.createLimiter(SCAN_RATE_LIMIT);
  }

  async admitByScan(
    actor: HardwareActor,
    { scanId, code, expiresAt }: ScanRequest,
  ): Promise<AccessOutcome> {
    await this.scanLimiter.consume(actor.id);
    return this.runAdmission({
      actor,
      expiresAt,
      reference: { codeHash: this.credentials.hashCode(parsePassCode(code) ?? '') },
      attempt: {
        id: deriveId(actor.id, scanId.toLowerCase()),
        estateId: actor.estateId,
        doorId: getOnlyRow(actor.doorIds),
        hardwareDeviceId: actor.id,
        method: 'pass',
      },
    });
  }

  admitByGuard(actor: StaffActor, passId: string, attemptId: string): Promise<AccessOutcome> {
    return this.runAdmission({
      actor,
      reference: { passId },
      attempt: { id: attemptId, estateId: actor.estateId, staffId: actor.id, method: 'pass' },
    });
  }

  private runAdmission(admission: Admission): Promise<AccessOutcome> {
    return this.events.runOnce(admission.attempt.id, async () => {
      // Each retry follows a successful write, so the requests all make progress.
      let outcome: AccessOutcome | null = null;
      while (!outcome) outcome = await this.tryAdmission(admission);
      return outcome;
    });
  }

  /** Returns null when the pass changed after it was read. */
  private async tryAdmission(admission: Admission): Promise<AccessOutcome | null> {
    const state = await this.store.loadState(
      admission.attempt,
      admission.reference,
      this.clock.now(),
    );
    if (state.isReplay) return this.events.waitForStoredOutcome(admission.attempt.id);
    const { pass, door } = state;
    if (pass && state.hasAbandonedOpening) {
      await this.settler.settleAbandonedOpenings(eq(accessEvents.passId, pass.id));
      return null;
    }
    const request = toAdmissionRequest(admission, state, this.clock.now());
    const attempt = {
      ...admission.attempt,
      unitId: pass?.unitId ?? null,
      passId: pass?.id ?? null,
      at: request.now,
    };
    const decision = decideAdmission(request);
    if (decision.type === 'deny') return this.denyAttempt(attempt, state, decision);
    if (!pass || !request.pass) throw new Error('decideAdmission admitted an unknown pass');

    const visitId = decision.type === 'start_visit' ? attempt.id : decision.visitId;
    const opening = { ...attempt, passId: pass.id, visitId };
    const occurrenceStartsAt = pass.schedule && new Date(request.pass.startsAt);
    const usage = addOpening(request.pass, visitId, door?.id ?? null, request.now);
    const saveOpening = (tx?: Transaction): Promise<boolean> =>
      this.store.saveOpening(opening, { version: pass.version, occurrenceStartsAt }, usage, tx);

    if (!door) {
      return this.database.runTransaction(async (tx) =>
        (await saveOpening(tx)) ? this.recordGuardAdmission(tx, admission, pass, attempt) : null,
      );
    }
    if (!(await saveOpening())) return null;
    const outcome = await this.commands.sendCommand(attempt.id, door, admission);
    await this.settler.settleOpening(pass, { ...opening, doorId: door.id }, outcome);
    return outcome;
  }

  private async denyAttempt(
    attempt: AccessAttempt,
    { pass }: AdmissionState,
    { reason, isRepeatedRead }: AdmissionDecision & { type: 'deny' },
  ): Promise<AccessOutcome> {
    const outcome: AccessOutcome = { result: 'denied', reason };
    if (pass && !isRepeatedRead && isFixableRefusal(reason)) {
      await this.database.runTransaction(async (tx) => {
        await this.notifier.notifyRefusal(tx, pass, reason, attempt.at);
        await this.events.recordAttempt(attempt, outcome, tx);
      });
    } else {
      await this.events.recordAttempt(attempt, outcome);
    }
    if (isRepeatedRead) await this.store.saveRepeatedRead(attempt);
    if (pass) this.publisher.publishUpdate(pass);
    return outcome;
  }

  /** A guard's Admit waits for no hardware, so its entry, push and audit row commit together. */
  private async recordGuardAdmission(
    tx: Transaction,
    { actor }: Admission,
    pass: AdmissionPass,
    attempt: AccessAttempt,
  ): Promise<AccessOutcome> {
    await this.notifier.notifyVisit(tx, pass);
    if (actor.kind === 'guard') {
      await this.auditLog.recordAction(tx, actor, {
        action: 'pass.admitted',
        description: 'Admitted a visitor with a pass',
        targetId: pass.id,
      });
    }
    this.events.publishAttempt(attempt, tx);
    this.publisher.publishUpdate(pass, tx);
    return { result: 'ok' };
  }
}
