import { Module } from '@nestjs/common';
import { FilesModule } from '../files/files.module';
import { StaffModule } from '../staff/staff.module';
import { ViewerLookup } from './access/viewer-lookup';
import { CommentReader } from './comments/comment-reader';
import { CommentsController } from './comments/comments.controller';
import { CommentsService } from './comments/comments.service';
import { ContentPhotos } from './contents/content-photos';
import { ContentsService } from './contents/contents.service';
import { MarksController } from './contents/marks.controller';
import { MarksService } from './contents/marks.service';
import { ConversationReader } from './conversations/conversation-reader';
import { ConversationsController } from './conversations/conversations.controller';
import { ConversationsService } from './conversations/conversations.service';
import { MessagesService } from './conversations/messages.service';
import { ListingReader } from './listings/listing-reader';
import { ListingsController } from './listings/listings.controller';
import { ListingsService } from './listings/listings.service';
import { BlocksService } from './members/blocks.service';
import { MemberLifecycle } from './members/member-lifecycle';
import { MembersController } from './members/members.controller';
import { MembershipService } from './members/membership.service';
import { ActionLogReader } from './moderation/action-log-reader';
import { CasesService } from './moderation/cases.service';
import { ContentStatusService } from './moderation/content-status.service';
import { DecisionsService } from './moderation/decisions.service';
import { ModerationController } from './moderation/moderation.controller';
import { ModerationMailer } from './moderation/moderation-mailer';
import { QueueReader } from './moderation/queue-reader';
import { ReportsController } from './moderation/reports.controller';
import { ReportsService } from './moderation/reports.service';
import { RestrictionsService } from './moderation/restrictions.service';
import { CommunityBroadcaster } from './notifications/community-broadcaster';
import { CommunityNotificationsController } from './notifications/notifications.controller';
import { CommunityNotificationsService } from './notifications/notifications.service';
import { Notifier } from './notifications/notifier';
import { PushScheduler } from './notifications/push-scheduler';
import { SummaryService } from './notifications/summary.service';
import { PollsService } from './polls/polls.service';
import { PostReader } from './posts/post-reader';
import { PostsController } from './posts/posts.controller';
import { PostsService } from './posts/posts.service';
import { ProviderReader } from './providers/provider-reader';
import { ProvidersController } from './providers/providers.controller';
import { ProvidersService } from './providers/providers.service';
import { QuotasService } from './quotas/quotas.service';
import { SavedSearchesService } from './search/saved-searches.service';
import { SearchController } from './search/search.controller';
import { SearchService } from './search/search.service';

@Module({
  imports: [FilesModule, StaffModule],
  controllers: [
    CommentsController,
    CommunityNotificationsController,
    ConversationsController,
    ListingsController,
    MarksController,
    MembersController,
    ModerationController,
    PostsController,
    ProvidersController,
    ReportsController,
    SearchController,
  ],
  providers: [
    ActionLogReader,
    BlocksService,
    CasesService,
    CommentReader,
    CommentsService,
    CommunityBroadcaster,
    CommunityNotificationsService,
    ContentPhotos,
    ContentStatusService,
    ContentsService,
    ConversationReader,
    ConversationsService,
    DecisionsService,
    ListingReader,
    ListingsService,
    MarksService,
    MemberLifecycle,
    MembershipService,
    MessagesService,
    ModerationMailer,
    Notifier,
    PollsService,
    PostReader,
    PostsService,
    ProviderReader,
    ProvidersService,
    PushScheduler,
    QueueReader,
    QuotasService,
    ReportsService,
    RestrictionsService,
    SavedSearchesService,
    SearchService,
    SummaryService,
    ViewerLookup,
  ],
})
export class CommunityModule {}
