import { Body, Controller, Post } from '@nestjs/common';
import {
  type AccessOutcome,
  accessOutcomeSchema,
  limitRequestLifetime,
} from '@serambi/contracts/doors';
import { type ScanRequest, scanRequestSchema } from '@serambi/contracts/passes';
import type { HardwareActor } from '../../../common/access/actor';
import { Endpoint } from '../../../common/http/endpoint';
import { CurrentActor, ReceivedAt } from '../../../common/http/parameters';
import { AdmissionService } from './admission.service';

@Controller('hardware/scans')
export class ScansController {
  constructor(private readonly admission: AdmissionService) {}

  /** It names no feature: with passes disabled, a scan is still recorded and denied. */
  @Post()
  @Endpoint({ actors: ['reader', 'panel'], response: accessOutcomeSchema })
  admitByScan(
    @CurrentActor() actor: HardwareActor,
    @Body({ schema: scanRequestSchema }) request: ScanRequest,
    @ReceivedAt() receivedAt: Date,
  ): Promise<AccessOutcome> {
    return this.admission.admitByScan(actor, limitRequestLifetime(request, receivedAt));
  }
}
