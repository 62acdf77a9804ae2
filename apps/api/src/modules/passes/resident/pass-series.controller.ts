import { Body, Controller, Delete, Param, Patch, Post, Put } from '@nestjs/common';
import {
  type CreatePassSeriesInput,
  createPassSeriesSchema,
  estateDateSchema,
  type Pass,
  passSchema,
  type UpdatePassSeriesInput,
  updatePassSeriesSchema,
} from '@serambi/contracts/passes';
import type { ResidentActor } from '../../../common/access/actor';
import { Endpoint } from '../../../common/http/endpoint';
import { CreationId, CurrentActor, IdParam } from '../../../common/http/parameters';
import { GRANT_ACCESS } from './pass-access';
import { PassSeriesService } from './pass-series.service';

@Controller('pass-series')
export class PassSeriesController {
  constructor(private readonly series: PassSeriesService) {}

  @Post()
  @Endpoint({ ...GRANT_ACCESS, response: passSchema, status: 201 })
  createSeries(
    @CurrentActor() actor: ResidentActor,
    @CreationId() id: string,
    @Body({ schema: createPassSeriesSchema }) input: CreatePassSeriesInput,
  ): Promise<Pass> {
    return this.series.createSeries(actor, id, input);
  }

  @Patch(':id')
  @Endpoint({ ...GRANT_ACCESS, response: passSchema })
  updateSeries(
    @CurrentActor() actor: ResidentActor,
    @IdParam() id: string,
    @Body({ schema: updatePassSeriesSchema }) input: UpdatePassSeriesInput,
  ): Promise<Pass> {
    return this.series.updateSeries(actor, id, input);
  }

  @Put(':id/skipped-dates/:date')
  @Endpoint({ ...GRANT_ACCESS, response: passSchema })
  skipDate(
    @CurrentActor() actor: ResidentActor,
    @IdParam() id: string,
    @Param('date', { schema: estateDateSchema }) date: string,
  ): Promise<Pass> {
    return this.series.setDateSkipped(actor, id, date, true);
  }

  @Delete(':id/skipped-dates/:date')
  @Endpoint({ ...GRANT_ACCESS, response: passSchema })
  restoreDate(
    @CurrentActor() actor: ResidentActor,
    @IdParam() id: string,
    @Param('date', { schema: estateDateSchema }) date: string,
  ): Promise<Pass> {
    return this.series.setDateSkipped(actor, id, date, false);
  }
}
