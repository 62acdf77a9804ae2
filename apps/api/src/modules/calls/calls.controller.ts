import { Body, Controller, Get, Post } from '@nestjs/common';
import {
  type CurrentCall,
  currentCallSchema,
  type IncomingCall,
  incomingCallSchema,
} from '@serambi/contracts/calls';
import {
  type AccessOutcome,
  accessOutcomeSchema,
  limitRequestLifetime,
  type OpenRequest,
  openRequestSchema,
} from '@serambi/contracts/doors';
import type { ResidentActor } from '../../common/access/actor';
import { Endpoint } from '../../common/http/endpoint';
import { CreationId, CurrentActor, IdParam, ReceivedAt } from '../../common/http/parameters';
import { CallsService } from './calls.service';

@Controller('calls')
export class CallsController {
  constructor(private readonly calls: CallsService) {}

  @Get('current')
  @Endpoint({ actors: ['activeResident'], feature: 'intercom', response: currentCallSchema })
  getCurrentCall(@CurrentActor() actor: ResidentActor): Promise<CurrentCall> {
    return this.calls.getCurrentCall(actor);
  }

  @Post(':id/answer')
  @Endpoint({ actors: ['activeResident'], feature: 'intercom', response: incomingCallSchema })
  answerCall(@CurrentActor() actor: ResidentActor, @IdParam() id: string): Promise<IncomingCall> {
    return this.calls.answerCall(actor, id);
  }

  @Post(':id/open')
  @Endpoint({ actors: ['approvedResident'], response: accessOutcomeSchema })
  openCallDoor(
    @CurrentActor() actor: ResidentActor,
    @IdParam() id: string,
    @Body({ schema: openRequestSchema.default({}) }) request: OpenRequest,
    @ReceivedAt() receivedAt: Date,
    @CreationId() attemptId: string,
  ): Promise<AccessOutcome> {
    return this.calls.openDoor(actor, id, limitRequestLifetime(request, receivedAt), attemptId);
  }

  @Post(':id/decline')
  @Endpoint({ actors: ['approvedResident'] })
  declineCall(@CurrentActor() actor: ResidentActor, @IdParam() id: string): Promise<void> {
    return this.calls.declineCall(actor, id);
  }

  @Post(':id/end')
  @Endpoint({ actors: ['approvedResident'] })
  endCall(@CurrentActor() actor: ResidentActor, @IdParam() id: string): Promise<void> {
    return this.calls.endCall(actor, id);
  }
}
