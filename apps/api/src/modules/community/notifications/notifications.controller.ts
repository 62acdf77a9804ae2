import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import { type Page, type PageQuery, pageQuerySchema } from '@serambi/contracts/common';
import {
  type CommunityNotification,
  type CommunitySummary,
  communityNotificationPageSchema,
  communitySummarySchema,
  type ReadNotificationsInput,
  readNotificationsSchema,
} from '@serambi/contracts/community';
import type { ResidentActor } from '../../../common/access/actor';
import { Endpoint } from '../../../common/http/endpoint';
import { CurrentActor } from '../../../common/http/parameters';
import { CurrentViewer, MemberEndpoint, RESIDENT_ACCESS } from '../access/member-endpoint';
import type { Viewer } from '../access/viewer';
import { CommunityNotificationsService } from './notifications.service';
import { SummaryService } from './summary.service';

@Controller('community')
export class CommunityNotificationsController {
  constructor(
    private readonly notifications: CommunityNotificationsService,
    private readonly summary: SummaryService,
  ) {}

  @Get('summary')
  @Endpoint({ ...RESIDENT_ACCESS, response: communitySummarySchema })
  getSummary(@CurrentActor() actor: ResidentActor): Promise<CommunitySummary> {
    return this.summary.getSummary(actor);
  }

  @Get('notifications')
  @MemberEndpoint(communityNotificationPageSchema)
  listNotifications(
    @CurrentViewer() viewer: Viewer,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<CommunityNotification>> {
    return this.notifications.listNotifications(viewer, query);
  }

  @Post('notifications/read')
  @MemberEndpoint()
  markRead(
    @CurrentViewer() viewer: Viewer,
    @Body({ schema: readNotificationsSchema }) input: ReadNotificationsInput,
  ): Promise<void> {
    return this.notifications.markRead(viewer, input);
  }
}
