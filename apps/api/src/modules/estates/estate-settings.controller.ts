import { Body, Controller, Get, Patch } from '@nestjs/common';
import {
  type Estate,
  estateSchema,
  type UpdateEstateInput,
  updateEstateSchema,
} from '@serambi/contracts/estates';
import type { StaffActor } from '../../common/access/actor';
import { Endpoint } from '../../common/http/endpoint';
import { CurrentActor } from '../../common/http/parameters';
import { EstateSettingsService } from './estate-settings.service';

@Controller('manager/estate')
export class EstateSettingsController {
  constructor(private readonly settings: EstateSettingsService) {}

  @Get()
  @Endpoint({ actors: ['manager'], response: estateSchema })
  getSettings(@CurrentActor() actor: StaffActor): Promise<Estate> {
    return this.settings.getSettings(actor);
  }

  @Patch()
  @Endpoint({ actors: ['manager'], response: estateSchema })
  updateSettings(
    @CurrentActor() actor: StaffActor,
    @Body({ schema: updateEstateSchema }) input: UpdateEstateInput,
  ): Promise<Estate> {
    return this.settings.updateSettings(actor, input);
  }
}
