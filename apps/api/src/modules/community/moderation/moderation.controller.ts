import { Body, Controller, Delete, Get, Post, Query } from '@nestjs/common';
import { type Page, type PageQuery, pageQuerySchema } from '@serambi/contracts/common';
import {
  type DecideCaseInput,
  decideCaseSchema,
  type ModerationAction,
  type ModerationCasePage,
  moderationActionPageSchema,
  moderationActionSchema,
  moderationCasePageSchema,
  type RestrictedMember,
  restrictedMemberPageSchema,
} from '@serambi/contracts/community';
import type { AccessRule } from '../../../common/access/access-rule';
import type { StaffActor } from '../../../common/access/actor';
import { Endpoint } from '../../../common/http/endpoint';
import { CurrentActor, IdParam } from '../../../common/http/parameters';
import { ActionLogReader } from './action-log-reader';
import { DecisionsService } from './decisions.service';
import { QueueReader } from './queue-reader';
import { RestrictionsService } from './restrictions.service';

const MANAGER_ACCESS: AccessRule = { actors: ['manager'], feature: 'community' };

@Controller('manager/moderation')
export class ModerationController {
  constructor(
    private readonly queue: QueueReader,
    private readonly actionLog: ActionLogReader,
    private readonly decisions: DecisionsService,
    private readonly restrictions: RestrictionsService,
  ) {}

  @Get('cases')
  @Endpoint({ ...MANAGER_ACCESS, response: moderationCasePageSchema })
  listOpenCases(
    @CurrentActor() manager: StaffActor,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<ModerationCasePage> {
    return this.queue.listOpenCases(manager, query);
  }

  @Post('cases/:id/decision')
  @Endpoint({ ...MANAGER_ACCESS, response: moderationActionSchema })
  decideCase(
    @CurrentActor() manager: StaffActor,
    @IdParam() id: string,
    @Body({ schema: decideCaseSchema }) input: DecideCaseInput,
  ): Promise<ModerationAction> {
    return this.decisions.decideCase(manager, id, input);
  }

  @Get('actions')
  @Endpoint({ ...MANAGER_ACCESS, response: moderationActionPageSchema })
  listActions(
    @CurrentActor() manager: StaffActor,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<ModerationAction>> {
    return this.actionLog.listActions(manager, query);
  }

  @Post('actions/:id/undo')
  @Endpoint({ ...MANAGER_ACCESS, response: moderationActionSchema })
  undoAction(
    @CurrentActor() manager: StaffActor,
    @IdParam() id: string,
  ): Promise<ModerationAction> {
    return this.decisions.undoAction(manager, id);
  }

  @Get('restricted-members')
  @Endpoint({ ...MANAGER_ACCESS, response: restrictedMemberPageSchema })
  listRestrictedMembers(
    @CurrentActor() manager: StaffActor,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<RestrictedMember>> {
    return this.actionLog.listRestrictedMembers(manager, query);
  }

  @Delete('restricted-members/:id')
  @Endpoint(MANAGER_ACCESS)
  liftRestriction(@CurrentActor() manager: StaffActor, @IdParam() id: string): Promise<void> {
    return this.restrictions.liftRestriction(manager, id);
  }
}
