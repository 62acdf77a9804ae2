import { Controller, Get, Post, Query } from '@nestjs/common';
import { type PageQuery, pageQuerySchema } from '@serambi/contracts/common';
import {
  type Notice,
  type NoticePage,
  noticePageSchema,
  noticeSchema,
} from '@serambi/contracts/notices';
import type { AccessRule } from '../../common/access/access-rule';
import type { ResidentActor } from '../../common/access/actor';
import { Endpoint } from '../../common/http/endpoint';
import { CurrentActor, IdParam } from '../../common/http/parameters';
import { NoticesService } from './notices.service';

const RULE: AccessRule = { actors: ['approvedResident'], feature: 'notices' };

@Controller('notices')
export class NoticesController {
  constructor(private readonly notices: NoticesService) {}

  @Get()
  @Endpoint({ ...RULE, response: noticePageSchema })
  listNotices(
    @CurrentActor() actor: ResidentActor,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<NoticePage> {
    return this.notices.listNotices(actor, query);
  }

  @Post('read-all')
  @Endpoint(RULE)
  markAllRead(@CurrentActor() actor: ResidentActor): Promise<void> {
    return this.notices.markRead(actor);
  }

  @Get(':id')
  @Endpoint({ ...RULE, response: noticeSchema })
  getNotice(@CurrentActor() actor: ResidentActor, @IdParam() id: string): Promise<Notice> {
    return this.notices.getNotice(actor, id);
  }

  @Post(':id/read')
  @Endpoint(RULE)
  markRead(@CurrentActor() actor: ResidentActor, @IdParam() id: string): Promise<void> {
    return this.notices.markRead(actor, id);
  }
}
