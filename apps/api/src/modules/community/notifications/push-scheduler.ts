import { Injectable } from '@nestjs/common';
import { type CommunityLink, getCommunityPath } from '@serambi/contracts/community';
import { addMinutes } from 'date-fns';
import { and, arrayContains, eq, gt, isNull, not } from 'drizzle-orm';
import { Database, type Transaction } from '../../../common/database/database';
import { EventBus } from '../../../common/events/event-bus';
import { type Job, JobQueue } from '../../../common/jobs/job-queue';
import { Clock } from '../../../ports';
import { estates } from '../../estates/estates.tables';
import { EACH_MEMBER } from '../access/visibility';
import { getContentLink } from '../contents/content-views';
import { contents } from '../contents/contents.tables';
import { participants } from '../conversations/conversations.tables';
import { buildUnreadCount } from '../conversations/unread-count';
import { members } from '../members/members.tables';
import { type Quota, QuotasService } from '../quotas/quotas.service';
import { buildNotificationFilter } from './notification-filter';
import { notifications } from './notifications.tables';
import { PUSH_TEXTS, type PushTopic } from './push-texts';
import { getNextPushTime } from './quiet-hours';

const REPLY_PUSH_INTERVAL_MINUTES = 15;
const DAILY_SAVED_SEARCH_PUSH_COUNT = 5;

interface PendingPush {
  memberId: string;
  topic: PushTopic;
  /** The conversation for `messages`, and otherwise the notification. */
  sourceId: string;
}

interface PushTarget {
  link: CommunityLink | null;
}

/** Decides when a push is due whether to send it, so that a deferred one reflects what changed. */
@Injectable()
export class PushScheduler {
  private readonly pushJob: Job<PendingPush>;

  constructor(
    private readonly quotas: QuotasService,
    private readonly eventBus: EventBus,
    private readonly clock: Clock,
    database: Database,
    jobQueue: JobQueue,
  ) {
    this.pushJob = jobQueue.defineJob('community:push', (push) =>
      database.runTransaction((tx) => this.sendPush(tx, push)),
    );
  }

  schedulePush(tx: Transaction, push: PendingPush): Promise<void> {
    return this.pushJob.enqueue(tx, push, {
      runAt: getNextPushTime(this.clock.now()),
      jobKey: `community:push:${push.memberId}:${push.sourceId}`,
    });
  }

  private async sendPush(tx: Transaction, push: PendingPush): Promise<void> {
    const { memberId, topic } = push;
    const [member] = await tx
      .select({ residentId: members.residentId, pushSettings: members.pushSettings })
      .from(members)
      .innerJoin(estates, eq(estates.id, members.estateId))
      .where(and(eq(members.id, memberId), arrayContains(estates.enabledFeatures, ['community'])));
    if (!member?.residentId || (topic !== 'moderation' && !member.pushSettings[topic])) return;

    const target = await (topic === 'messages'
      ? this.findUnreadConversation(tx, push)
      : this.findUnreadNotification(tx, push));
    if (!target) return;
    const quota = this.getQuota(topic, target);
    if (quota && !(await this.quotas.consumeQuota(tx, memberId, quota))) return;

    await this.eventBus.dispatch(tx, 'push.requested', {
      recipients: { residentIds: [member.residentId] },
      category: 'community',
      text: PUSH_TEXTS[topic],
      path: getCommunityPath(target.link),
      collapseId: target.link?.id,
      urgency: topic === 'messages' ? 'normal' : 'passive',
    });
  }

  private getQuota(topic: PushTopic, { link }: PushTarget): Quota | null {
    if (topic === 'savedSearches')
      return { key: 'push:saved-searches', limit: DAILY_SAVED_SEARCH_PUSH_COUNT };
    if (topic !== 'replies') return null;
    const resetsAt = addMinutes(this.clock.now(), REPLY_PUSH_INTERVAL_MINUTES);
    return { key: `push:replies:${link?.id}`, limit: 1, resetsAt };
  }

  private async findUnreadConversation(
    tx: Transaction,
    { memberId, sourceId }: PendingPush,
  ): Promise<PushTarget | undefined> {
    const [row] = await tx
      .select({ id: participants.conversationId })
      .from(participants)
      .innerJoin(members, eq(members.id, participants.memberId))
      .where(
        and(
          eq(participants.conversationId, sourceId),
          eq(participants.memberId, memberId),
          not(participants.isMuted),
          gt(buildUnreadCount(EACH_MEMBER), 0),
        ),
      );
    return row && { link: { type: 'conversation', id: row.id } };
  }

  private async findUnreadNotification(
    tx: Transaction,
    { sourceId }: PendingPush,
  ): Promise<PushTarget | undefined> {
    const [row] = await tx
      .select({ content: { kind: contents.kind, containerId: contents.containerId } })
      .from(notifications)
      .leftJoin(contents, eq(contents.id, notifications.contentId))
      .innerJoin(members, buildNotificationFilter(EACH_MEMBER))
      .where(and(eq(notifications.id, sourceId), isNull(notifications.readAt)));
    return row && { link: row.content && getContentLink(row.content) };
  }
}
