import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import { type Page, type PageQuery, pageQuerySchema } from '@serambi/contracts/common';
import {
  type GuardAdmission,
  guardAdmissionSchema,
  type PassLookup,
  type PassLookupInput,
  passLookupInputSchema,
  passLookupSchema,
  type StaffPass,
  staffPassPageSchema,
  staffPassSchema,
} from '@serambi/contracts/passes';
import type { AccessRule } from '../../../common/access/access-rule';
import type { StaffActor } from '../../../common/access/actor';
import { Endpoint } from '../../../common/http/endpoint';
import { CreationId, CurrentActor, IdParam } from '../../../common/http/parameters';
import { GuardPassesService } from './guard-passes.service';
import { StaffPassReader } from './staff-pass-reader';

const ACCESS: AccessRule = { actors: ['guard'], feature: 'passes' };

@Controller('guard/passes')
export class GuardPassesController {
  constructor(
    private readonly passes: GuardPassesService,
    private readonly reader: StaffPassReader,
  ) {}

  @Get()
  @Endpoint({ ...ACCESS, response: staffPassPageSchema })
  listExpectedVisitors(
    @CurrentActor() actor: StaffActor,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<StaffPass>> {
    return this.passes.listExpectedVisitors(actor, query);
  }

  /** A POST keeps codes out of URLs and proxy logs. */
  @Post('lookup')
  @Endpoint({ ...ACCESS, response: passLookupSchema })
  lookUpPasses(
    @CurrentActor() actor: StaffActor,
    @Body({ schema: passLookupInputSchema }) input: PassLookupInput,
  ): Promise<PassLookup> {
    return this.passes.lookUpPasses(actor, input);
  }

  @Get(':id')
  @Endpoint({ ...ACCESS, response: staffPassSchema })
  getPass(@CurrentActor() actor: StaffActor, @IdParam() id: string): Promise<StaffPass> {
    return this.reader.getPass(actor, id);
  }

  @Post(':id/admit')
  @Endpoint({ ...ACCESS, response: guardAdmissionSchema })
  admitVisitor(
    @CurrentActor() actor: StaffActor,
    @IdParam() id: string,
    @CreationId() attemptId: string,
  ): Promise<GuardAdmission> {
    return this.passes.admitVisitor(actor, id, attemptId);
  }
}
