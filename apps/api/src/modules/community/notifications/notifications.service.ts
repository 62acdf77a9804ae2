import { Injectable } from '@nestjs/common';
import type { Page, PageQuery } from '@serambi/contracts/common';
import type { CommunityNotification, ReadNotificationsInput } from '@serambi/contracts/community';
import { subDays } from 'date-fns';
import { and, count, desc, eq, inArray, isNull, lte, sql } from 'drizzle-orm';
import { Database } from '../../../common/database/database';
import type { Statement } from '../../../common/database/prepare-list';
import { getOnlyRow } from '../../../common/database/query-helpers';
import { JobQueue } from '../../../common/jobs/job-queue';
import {
  buildCursorFilter,
  buildPage,
  getCursorValues,
  PAGE_ROW_LIMIT,
} from '../../../common/pagination/keyset';
import { Clock } from '../../../ports';
import type { Viewer } from '../access/viewer';
import { CURRENT_VIEWER } from '../access/visibility';
import { contentExcerpt, getContentLink } from '../contents/content-views';
import { contents } from '../contents/contents.tables';
import { getCreationPosition } from '../contents/pagination';
import { memberColumns, toMember } from '../members/member-views';
import { members } from '../members/members.tables';
import { CommunityBroadcaster } from './community-broadcaster';
import { buildNotificationFilter } from './notification-filter';
import { notifications } from './notifications.tables';

const RETENTION_DAYS = 90;

@Injectable()
export class CommunityNotificationsService {
  private readonly selectUnreadCount: Statement<{ total: number }>;

  constructor(
    private readonly database: Database,
    private readonly broadcaster: CommunityBroadcaster,
    clock: Clock,
    jobQueue: JobQueue,
  ) {
    const { db } = database;
    this.selectUnreadCount = db
      .select({ total: count() })
      .from(notifications)
      .leftJoin(contents, eq(contents.id, notifications.contentId))
      .where(and(isNull(notifications.readAt), buildNotificationFilter(CURRENT_VIEWER)))
      .prepare('count_unread_community_notifications');
    jobQueue.scheduleJob('community:delete-old-notifications', '35 19 * * *', () =>
      db
        .delete(notifications)
        .where(lte(notifications.createdAt, subDays(clock.now(), RETENTION_DAYS))),
    );
  }

  async listNotifications(
    viewer: Viewer,
    { cursor }: PageQuery,
  ): Promise<Page<CommunityNotification>> {
    const rows = await this.database.db
      .select({
        notification: notifications,
        content: { kind: contents.kind, containerId: contents.containerId },
        excerpt: sql<string>`coalesce(${contentExcerpt}, '')`,
        author: memberColumns,
      })
      .from(notifications)
      .leftJoin(contents, eq(contents.id, notifications.contentId))
      .innerJoin(
        members,
        eq(members.id, sql`coalesce(${contents.authorId}, ${notifications.recipientId})`),
      )
      .where(
        and(
          buildNotificationFilter(CURRENT_VIEWER),
          buildCursorFilter(notifications.createdAt, notifications.id, getCursorValues(cursor)),
        ),
      )
      .orderBy(desc(notifications.createdAt), desc(notifications.id))
      .limit(PAGE_ROW_LIMIT)
      .execute(viewer);
    return buildPage(
      rows,
      (row) => getCreationPosition(row.notification),
      ({ notification, content, excerpt, author }) => ({
        id: notification.id,
        type: notification.type,
        author: author.id === viewer.memberId ? null : toMember(author, viewer),
        targetType: notification.targetType,
        excerpt,
        link: content && getContentLink(content),
        rule: notification.rule,
        restrictedUntil: notification.restrictedUntil?.toISOString() ?? null,
        isRead: notification.readAt !== null,
        createdAt: notification.createdAt.toISOString(),
      }),
    );
  }

  async countUnread(viewer: Viewer): Promise<number> {
    return getOnlyRow(await this.selectUnreadCount.execute(viewer)).total;
  }

  markRead(viewer: Viewer, { id, postId }: ReadNotificationsInput): Promise<void> {
    return this.database.runTransaction(async (tx) => {
      const filters = [
        eq(notifications.recipientId, viewer.memberId),
        isNull(notifications.readAt),
      ];
      if (id) filters.push(eq(notifications.id, id));
      if (postId) {
        const contentIds = tx
          .select({ id: contents.id })
          .from(contents)
          .where(eq(contents.containerId, postId));
        filters.push(inArray(notifications.contentId, contentIds));
      }
      const { rowCount } = await tx
        .update(notifications)
        .set({ readAt: viewer.now })
        .where(and(...filters));
      if (rowCount) {
        this.broadcaster.publishToResidents(tx, [viewer], 'community.notifications.changed', {});
      }
    });
  }
}
