import { Injectable } from '@nestjs/common';
import { notificationPrefsSchema, type PushCategory } from '@serambi/contracts/notifications';
import { addHours } from 'date-fns';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import { defineStatement, type Executor, type Transaction } from '../../common/database/database';
import type { Statement } from '../../common/database/prepare-list';
import type { PushRequest } from '../../common/events/domain-events';
import { EventBus } from '../../common/events/event-bus';
import { type Job, JobQueue } from '../../common/jobs/job-queue';
import { Clock } from '../../ports';
import { residents } from '../residents/residents.tables';
import { notificationPrefs, pushTokens } from './notifications.tables';
import { PushDelivery, type PushJob } from './push-delivery';

const DEFAULT_LIFETIME_HOURS = 24;
/** A notice queues a push for every device, so mail and scheduled jobs go first. */
const NON_URGENT_JOB_PRIORITY = 1;
const mutableCategorySchema = notificationPrefsSchema.keyof();

const isApproved = eq(residents.status, 'approved');

/** Each placeholder has the name of its field in `PushRequest['recipients']`. */
const RECIPIENT_FILTERS = {
  residents: sql`${residents.id} = any(${sql.placeholder('residentIds')})`,
  unit: and(isApproved, eq(residents.unitId, sql.placeholder('unitId'))),
  estate: and(isApproved, eq(residents.estateId, sql.placeholder('estateId'))),
};
type RecipientType = keyof typeof RECIPIENT_FILTERS;

function getRecipientType(recipients: PushRequest['recipients']): RecipientType {
  if ('residentIds' in recipients) return 'residents';
  return 'unitId' in recipients ? 'unit' : 'estate';
}

function buildPreferenceFilter(category: PushCategory): SQL | undefined {
  const preference = mutableCategorySchema.options.find((name) => name === category);
  return preference && sql`${notificationPrefs[preference]} is not false`;
}

/** Turns a push request into one job for each device whose resident has not muted it. */
@Injectable()
export class PushDispatcher {
  private readonly sendJob: Job<PushJob>;
  private readonly sendCallJob: Job<PushJob>;
  private readonly statementsByName = new Map<string, (tx: Transaction) => Statement<unknown>>();

  constructor(
    private readonly clock: Clock,
    delivery: PushDelivery,
    jobQueue: JobQueue,
    eventBus: EventBus,
  ) {
    const deliverPush = (job: PushJob): Promise<void> => delivery.deliverPush(job);
    this.sendJob = jobQueue.defineJob('push:send', deliverPush);
    this.sendCallJob = jobQueue.defineJob('push:send-call', deliverPush, { workerPool: 'calls' });
    eventBus.subscribe('push.requested', (tx, request) => this.enqueuePushes(tx, request));
  }

  private async enqueuePushes(
    tx: Transaction,
    { recipients, expiresAt, ...fields }: PushRequest,
  ): Promise<void> {
    const push: PushJob['push'] = {
      ...fields,
      expiresAt: (expiresAt ?? addHours(this.clock.now(), DEFAULT_LIFETIME_HOURS)).toISOString(),
    };
    const recipientType = getRecipientType(recipients);
    const name = `enqueue_pushes_${recipientType}_${push.category}_${push.urgency ?? 'normal'}`;
    const getStatement =
      this.statementsByName.get(name) ??
      defineStatement((executor) => this.prepareEnqueue(executor, name, recipientType, push));
    this.statementsByName.set(name, getStatement);
    await getStatement(tx).execute({
      ...recipients,
      push: JSON.stringify(push),
      collapseId: push.collapseId ?? null,
    });
  }

  private prepareEnqueue(
    executor: Executor,
    name: string,
    recipientType: RecipientType,
    { category, urgency }: Pick<PushRequest, 'category' | 'urgency'>,
  ): Statement<unknown> {
    const payload = sql`json_build_object('id', gen_random_uuid(), 'deviceId', ${pushTokens.deviceId},
      'push', ${sql.placeholder('push')}::json)`;
    const isCallPush = category === 'calls';
    const jobId = (isCallPush ? this.sendCallJob : this.sendJob).buildEnqueueSql(payload, {
      priority: urgency === 'urgent' ? undefined : NON_URGENT_JOB_PRIORITY,
      // A ring that awaits a retry must not arrive after the push that ends the call.
      jobKey: isCallPush
        ? sql`${sql.placeholder('collapseId')}::text || ${pushTokens.deviceId}`
        : undefined,
    });
    return executor
      .select({ jobId })
      .from(pushTokens)
      .innerJoin(residents, eq(residents.id, pushTokens.residentId))
      .leftJoin(notificationPrefs, eq(notificationPrefs.residentId, pushTokens.residentId))
      .where(and(RECIPIENT_FILTERS[recipientType], buildPreferenceFilter(category)))
      .prepare(name);
  }
}
