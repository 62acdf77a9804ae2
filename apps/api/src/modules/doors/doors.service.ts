import { Injectable } from '@nestjs/common';
import type { Page } from '@serambi/contracts/common';
import {
  type AccessOutcome,
  type DeniedReason,
  type Door,
  isRequestExpired,
  type OpenRequest,
} from '@serambi/contracts/doors';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { getStatusDenial } from '../../common/access/access-rule';
import type { ResidentActor, UnitMember, WidgetActor } from '../../common/access/actor';
import { Database } from '../../common/database/database';
import { retryWrite } from '../../common/database/retry-write';
import { ProblemError, requireFound } from '../../common/errors/problem-error';
import { RateLimiterFactory } from '../../common/rate-limits/rate-limiter-factory';
import { Clock } from '../../ports';
import {
  type AccessAttempt,
  AccessEventsService,
  getPendingOutcome,
} from './access-events.service';
import { type CommandTarget, DoorCommands } from './agents/door-commands';
import { buildGrantFilter, commandTargetColumns, doorColumns } from './door-sql';
import { doors } from './doors.tables';

const OPEN_RATE_LIMIT = {
  name: 'door-opens',
  limit: 120,
  windowSeconds: 60,
  store: 'memory',
} as const;

const isEstateDoor = and(eq(doors.estateId, sql.placeholder('estateId')), isNull(doors.removedAt));
const isGranted = buildGrantFilter({
  unitId: sql.placeholder('unitId'),
  block: sql.placeholder('block'),
});

@Injectable()
export class DoorsService {
  private readonly selectGrantedDoors;
  private readonly selectDoor;
  private readonly openLimiter;

  constructor(
    { db }: Database,
    private readonly clock: Clock,
    private readonly accessEvents: AccessEventsService,
    private readonly commands: DoorCommands,
    rateLimiterFactory: RateLimiterFactory,
  ) {
    this.openLimiter = rateLimiterFactory.createLimiter(OPEN_RATE_LIMIT);
    this.selectGrantedDoors = db
      .select(doorColumns)
      .from(doors)
      .where(and(isEstateDoor, isGranted))
      .orderBy(doors.createdAt, doors.id)
      .prepare('select_granted_doors');
    this.selectDoor = db
      .select({ ...commandTargetColumns, isGranted })
      .from(doors)
      .where(and(isEstateDoor, eq(doors.id, sql.placeholder('doorId'))))
      .prepare('select_door_to_open');
  }

  async listDoors({ estateId, unitId, block }: UnitMember): Promise<Page<Door>> {
    return {
      items: await this.selectGrantedDoors.execute({ estateId, unitId, block }),
      nextCursor: null,
    };
  }

  openDoor(
    actor: ResidentActor | WidgetActor,
    doorId: string,
    request: OpenRequest,
    attemptId: string,
  ): Promise<AccessOutcome> {
    return this.accessEvents.runOnce(attemptId, async () => {
      const method = actor.kind === 'widget' ? 'widget' : 'app';
      const { attempt, door } = await this.prepareAttempt(actor, doorId, { id: attemptId, method });
      const isAllowed =
        door.isGranted && (actor.kind !== 'widget' || actor.doorIds.includes(door.id));
      return isAllowed
        ? this.runAttempt(attempt, door, request)
        : this.denyAttempt(attempt, 'door_not_allowed');
    });
  }

  /** Checks status and feature instead of the access guard, because a refusal writes an event too. */
  async prepareAttempt(
    member: UnitMember,
    doorId: string,
    origin: Pick<AccessAttempt, 'id' | 'method' | 'callId'>,
  ): Promise<{ attempt: AccessAttempt; door: CommandTarget & { isGranted: boolean } }> {
    const { id: residentId, estateId, unitId, block } = member;
    await this.openLimiter.consume(residentId);
    const [row] = await this.selectDoor.execute({ estateId, unitId, block, doorId });
    const door = requireFound(row, 'Door');
    const at = this.clock.now();
    const attempt = { ...origin, estateId, unitId, doorId, residentId, at };

    const feature = origin.method === 'call' ? 'intercom' : 'access';
    const statusDenial =
      getStatusDenial(member) ??
      (member.enabledFeatures.includes(feature) ? null : 'feature_disabled');
    if (statusDenial) {
      await this.denyAttempt(attempt, statusDenial);
      throw new ProblemError(
        statusDenial,
        `Opening requires an approved resident, an active unit and the ${feature} feature`,
      );
    }
    return { attempt, door };
  }

  /** Records an authorized attempt, sends its command once, and stores the outcome. */
  async runAttempt(
    attempt: AccessAttempt,
    door: CommandTarget,
    request: OpenRequest,
  ): Promise<AccessOutcome> {
    if (isRequestExpired(request, attempt.at)) return this.denyAttempt(attempt, 'request_expired');
    await this.accessEvents.recordAttempt(attempt, getPendingOutcome(attempt.at));
    const outcome = await this.commands.sendCommand(attempt.id, door, request);
    await retryWrite(() => this.accessEvents.settleAttempt(attempt, outcome));
    return outcome;
  }

  async denyAttempt(attempt: AccessAttempt, reason: DeniedReason): Promise<AccessOutcome> {
    const outcome: AccessOutcome = { result: 'denied', reason };
    await this.accessEvents.recordAttempt(attempt, outcome);
    return outcome;
  }
}
