import { setTimeout } from 'node:timers/promises';
import { Injectable } from '@nestjs/common';
import {
  ACK_GRACE_MS,
  ACK_TIMEOUT_OUTCOME,
  type AccessOutcome,
  OPEN_REQUEST_LIFETIME_MS,
} from '@serambi/contracts/doors';
import { and, eq, getTableColumns, isNotNull } from 'drizzle-orm';
import { Database, defineStatement, type Transaction } from '../../common/database/database';
import { bindValues, getOnlyRow, getViolatedConstraint } from '../../common/database/query-helpers';
import { getRoom } from '../../common/sockets/rooms';
import { SocketServer } from '../../common/sockets/socket-server';
import { Clock } from '../../ports';
import { accessEvents } from './access-events.tables';

/** The latest possible acknowledgement, and time to store its result. */
const PENDING_DURATION_MS = OPEN_REQUEST_LIFETIME_MS + ACK_GRACE_MS + 1000;
const REPLAY_POLL_INTERVAL_MS = 50;

type AccessEventValues = typeof accessEvents.$inferInsert;
type StoredOutcome = Pick<AccessEventValues, 'result' | 'reason' | 'pendingUntil'>;

export type AccessAttempt = Omit<AccessEventValues, keyof StoredOutcome> & { id: string };
type AttemptReference = Pick<AccessAttempt, 'id' | 'estateId' | 'unitId'>;

/** In the table's order. */
export const EVENT_COLUMN_NAMES = Object.keys(
  getTableColumns(accessEvents),
) as (keyof AccessEventValues)[];
export const NULL_EVENT_VALUES = Object.fromEntries(EVENT_COLUMN_NAMES.map((name) => [name, null]));
const placeholders = bindValues(EVENT_COLUMN_NAMES);

/** The outcome columns of an attempt made at `at`, whose command is about to be sent. */
export function getPendingOutcome(at: Date): Required<StoredOutcome> {
  return { ...ACK_TIMEOUT_OUTCOME, pendingUntil: new Date(at.getTime() + PENDING_DURATION_MS) };
}

const getInsertStatement = defineStatement((executor) =>
  executor.insert(accessEvents).values(placeholders).prepare('insert_access_event'),
);

const getSettleStatement = defineStatement((executor) =>
  executor
    .update(accessEvents)
    .set({ result: placeholders.result, reason: placeholders.reason, pendingUntil: null })
    .where(and(eq(accessEvents.id, placeholders.id), isNotNull(accessEvents.pendingUntil)))
    .prepare('settle_access_event'),
);

@Injectable()
export class AccessEventsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly socketServer: SocketServer,
  ) {}

  /** Returns the outcome of `runAttempt`, or of an earlier attempt that has stored `attemptId`. */
  async runOnce(
    attemptId: string,
    runAttempt: () => Promise<AccessOutcome>,
  ): Promise<AccessOutcome> {
    try {
      return await runAttempt();
    } catch (error) {
      if (getViolatedConstraint(error) !== 'access_events_pkey') throw error;
      return this.waitForStoredOutcome(attemptId);
    }
  }

  /** Returns the result of an earlier attempt with this id, once its door command has ended. */
  async waitForStoredOutcome(attemptId: string): Promise<AccessOutcome> {
    const deadlineMs = performance.now() + OPEN_REQUEST_LIFETIME_MS;
    for (;;) {
      const { result, reason, pendingUntil } = getOnlyRow(
        await this.database.db.select().from(accessEvents).where(eq(accessEvents.id, attemptId)),
      );
      const isPending = pendingUntil && pendingUntil > this.clock.now();
      if (!isPending || performance.now() > deadlineMs)
        return { result, reason: reason ?? undefined };
      await setTimeout(REPLAY_POLL_INTERVAL_MS);
    }
  }

  /** Stores an attempt with its final outcome, or with `getPendingOutcome` before a command. */
  async recordAttempt(
    attempt: AccessAttempt,
    outcome: StoredOutcome,
    tx?: Transaction,
  ): Promise<void> {
    const statement = getInsertStatement(tx ?? this.database.db);
    await statement.execute({ ...NULL_EVENT_VALUES, ...attempt, ...outcome });
    if (!outcome.pendingUntil) this.publishAttempt(attempt, tx);
  }

  /** Replaces a pending outcome with that of the command. Returns false if it was final already. */
  async settleAttempt(
    attempt: AttemptReference,
    outcome: AccessOutcome,
    tx?: Transaction,
  ): Promise<boolean> {
    const statement = getSettleStatement(tx ?? this.database.db);
    const { rowCount } = await statement.execute({ id: attempt.id, reason: null, ...outcome });
    // Also when it was final: a retry can follow a write that committed but lost its response.
    this.publishAttempt(attempt, tx);
    return rowCount === 1;
  }

  /** Announces a final outcome. The methods above call it themselves. */
  publishAttempt({ id, estateId, unitId }: AttemptReference, tx?: Transaction): void {
    const rooms = [getRoom('manager', estateId), ...(unitId ? [getRoom('unit', unitId)] : [])];
    const publishEvent = (): void =>
      this.socketServer.publishEvent(rooms, 'access.recorded', { eventId: id });
    if (tx) tx.afterCommit(publishEvent);
    else publishEvent();
  }
}
