import { Body, Controller, Get, Post } from '@nestjs/common';
import type { Page } from '@serambi/contracts/common';
import {
  type AccessOutcome,
  accessOutcomeSchema,
  type Door,
  doorPageSchema,
  limitRequestLifetime,
  type OpenRequest,
  openRequestSchema,
} from '@serambi/contracts/doors';
import type { ResidentActor, WidgetActor } from '../../common/access/actor';
import { Endpoint } from '../../common/http/endpoint';
import { CreationId, CurrentActor, IdParam, ReceivedAt } from '../../common/http/parameters';
import { DoorsService } from './doors.service';

@Controller('doors')
export class DoorsController {
  constructor(private readonly doors: DoorsService) {}

  @Get()
  @Endpoint({ actors: ['approvedResident'], response: doorPageSchema })
  listDoors(@CurrentActor() actor: ResidentActor): Promise<Page<Door>> {
    return this.doors.listDoors(actor);
  }

  @Post(':id/open')
  @Endpoint({ actors: ['resident', 'widget'], response: accessOutcomeSchema })
  openDoor(
    @CurrentActor() actor: ResidentActor | WidgetActor,
    @IdParam() doorId: string,
    @Body({ schema: openRequestSchema.default({}) }) request: OpenRequest,
    @ReceivedAt() receivedAt: Date,
    @CreationId() attemptId: string,
  ): Promise<AccessOutcome> {
    return this.doors.openDoor(actor, doorId, limitRequestLifetime(request, receivedAt), attemptId);
  }
}
