import { Injectable } from '@nestjs/common';
import type { CommunitySummary } from '@serambi/contracts/community';
import { and, eq } from 'drizzle-orm';
import type { ResidentActor } from '../../../common/access/actor';
import { Database } from '../../../common/database/database';
import { ViewerLookup } from '../access/viewer-lookup';
import { EACH_MEMBER } from '../access/visibility';
import { ConversationReader } from '../conversations/conversation-reader';
import { toMembership } from '../members/member-views';
import { members } from '../members/members.tables';
import { PostReader } from '../posts/post-reader';
import { CommunityNotificationsService } from './notifications.service';

@Injectable()
export class SummaryService {
  constructor(
    private readonly database: Database,
    private readonly viewerLookup: ViewerLookup,
    private readonly postReader: PostReader,
    private readonly conversationReader: ConversationReader,
    private readonly notifications: CommunityNotificationsService,
  ) {}

  async getSummary(actor: ResidentActor): Promise<CommunitySummary> {
    const viewer = await this.viewerLookup.findViewer(actor);
    const [memberCount, latestPost, unreadMessageCount, unreadNotificationCount] =
      await Promise.all([
        this.database.db.$count(
          members,
          and(eq(members.estateId, actor.estateId), EACH_MEMBER.isMember),
        ),
        viewer && this.postReader.findLatestPost(viewer),
        viewer ? this.conversationReader.countUnreadMessages(viewer) : 0,
        viewer ? this.notifications.countUnread(viewer) : 0,
      ]);
    return {
      membership: viewer && toMembership(viewer.member, viewer.now),
      memberCount,
      latestPost,
      unreadMessageCount,
      unreadNotificationCount,
      unreadCount: unreadMessageCount + unreadNotificationCount,
    };
  }
}
