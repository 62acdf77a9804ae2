import { Body, Controller, Get, Post, Put, Query } from '@nestjs/common';
import { type Page, type PageQuery, pageQuerySchema } from '@serambi/contracts/common';
import {
  type ManagedNotice,
  managedNoticePageSchema,
  managedNoticeSchema,
  type NoticeInput,
  noticeInputSchema,
} from '@serambi/contracts/notices';
import type { AccessRule } from '../../common/access/access-rule';
import type { StaffActor } from '../../common/access/actor';
import { Endpoint } from '../../common/http/endpoint';
import { CreationId, CurrentActor, IdParam } from '../../common/http/parameters';
import { NoticePublishingService } from './notice-publishing.service';

const RULE: AccessRule = { actors: ['manager'], feature: 'notices' };

@Controller('manager/notices')
export class ManagerNoticesController {
  constructor(private readonly publishing: NoticePublishingService) {}

  @Get()
  @Endpoint({ ...RULE, response: managedNoticePageSchema })
  listNotices(
    @CurrentActor() manager: StaffActor,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<ManagedNotice>> {
    return this.publishing.listNotices(manager, query);
  }

  @Post()
  @Endpoint({ ...RULE, response: managedNoticeSchema, status: 201 })
  postNotice(
    @CurrentActor() manager: StaffActor,
    @CreationId() id: string,
    @Body({ schema: noticeInputSchema }) input: NoticeInput,
  ): Promise<ManagedNotice> {
    return this.publishing.postNotice(manager, id, input);
  }

  @Get(':id')
  @Endpoint({ ...RULE, response: managedNoticeSchema })
  getNotice(@CurrentActor() manager: StaffActor, @IdParam() id: string): Promise<ManagedNotice> {
    return this.publishing.getNotice(manager, id);
  }

  @Put(':id')
  @Endpoint({ ...RULE, response: managedNoticeSchema })
  editNotice(
    @CurrentActor() manager: StaffActor,
    @IdParam() id: string,
    @Body({ schema: noticeInputSchema }) input: NoticeInput,
  ): Promise<ManagedNotice> {
    return this.publishing.editNotice(manager, id, input);
  }

  @Post(':id/withdraw')
  @Endpoint({ ...RULE, response: managedNoticeSchema })
  withdrawNotice(
    @CurrentActor() manager: StaffActor,
    @IdParam() id: string,
  ): Promise<ManagedNotice> {
    return this.publishing.withdrawNotice(manager, id);
  }
}
