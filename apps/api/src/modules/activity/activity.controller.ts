import { Controller, Get, Query } from '@nestjs/common';
import {
  type ActivityItem,
  type ActivityQuery,
  activityItemSchema,
  activityPageSchema,
  activityQuerySchema,
} from '@serambi/contracts/activity';
import type { Page } from '@serambi/contracts/common';
import type { ResidentActor } from '../../common/access/actor';
import { Endpoint } from '../../common/http/endpoint';
import { CurrentActor, IdParam } from '../../common/http/parameters';
import { ActivityService } from './activity.service';

@Controller('activity')
export class ActivityController {
  constructor(private readonly activity: ActivityService) {}

  @Get()
  @Endpoint({ actors: ['approvedResident'], response: activityPageSchema })
  listActivity(
    @CurrentActor() actor: ResidentActor,
    @Query({ schema: activityQuerySchema }) query: ActivityQuery,
  ): Promise<Page<ActivityItem>> {
    return this.activity.listActivity(actor, query);
  }

  @Get(':id')
  @Endpoint({ actors: ['approvedResident'], response: activityItemSchema })
  getActivityItem(
    @CurrentActor() actor: ResidentActor,
    @IdParam() id: string,
  ): Promise<ActivityItem> {
    return this.activity.getActivityItem(actor, id);
  }
}
