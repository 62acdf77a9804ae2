import { Injectable } from '@nestjs/common';
import type { NotificationType } from '@serambi/contracts/community';
import type { Transaction } from '../../../common/database/database';
import { deriveId } from '../../../common/http/parameters';
import { Clock } from '../../../ports';
import type { ContentRow } from '../contents/contents.tables';
import { CommunityBroadcaster } from './community-broadcaster';
import { notifications } from './notifications.tables';
import { PushScheduler } from './push-scheduler';
import type { PushTopic } from './push-texts';
import { selectCommentRecipients, selectSavedSearchRecipients } from './recipients';

/** Without `id`, a member gets one notification of a type about an item. */
type NewNotification = Omit<typeof notifications.$inferInsert, 'id' | 'createdAt'> & {
  id?: string;
};

const PUSH_TOPICS: Record<NotificationType, PushTopic | null> = {
  comment: 'replies',
  reply: 'replies',
  answer_accepted: null,
  saved_search_match: 'savedSearches',
  content_approved: 'moderation',
  content_removed: 'moderation',
  restriction_lifted: 'moderation',
};

@Injectable()
export class Notifier {
  constructor(
    private readonly broadcaster: CommunityBroadcaster,
    private readonly pushScheduler: PushScheduler,
    private readonly clock: Clock,
  ) {}

  /** Tells those whom `content` concerns and who can see it. Repeating the call adds nothing. */
  async notifyOfContent(tx: Transaction, content: ContentRow): Promise<void> {
    const { id: contentId, kind: targetType, recipientId: memberId } = content;
    if (memberId) {
      return this.pushScheduler.schedulePush(tx, {
        memberId,
        topic: 'messages',
        sourceId: content.containerId,
      });
    }
    if (targetType !== 'comment' && targetType !== 'listing') return;
    const selectRecipients =
      targetType === 'comment' ? selectCommentRecipients : selectSavedSearchRecipients;
    const recipients = await selectRecipients(tx, content);
    await this.addNotifications(
      tx,
      recipients.map((recipient) => ({ ...recipient, contentId, targetType })),
    );
  }

  async addNotifications(tx: Transaction, newNotifications: NewNotification[]): Promise<void> {
    if (newNotifications.length === 0) return;
    const values = newNotifications.map((fields) => ({
      ...fields,
      id: fields.id ?? deriveId(fields.recipientId, fields.type, fields.contentId),
      createdAt: this.clock.now(),
    }));
    const rows = await tx.insert(notifications).values(values).onConflictDoNothing().returning();
    for (const { id, type, recipientId } of rows) {
      const topic = PUSH_TOPICS[type];
      if (topic)
        await this.pushScheduler.schedulePush(tx, { memberId: recipientId, topic, sourceId: id });
    }
    const recipientIds = rows.map((row) => row.recipientId);
    await this.broadcaster.publishToMembers(tx, recipientIds, 'community.notifications.changed');
  }
}
