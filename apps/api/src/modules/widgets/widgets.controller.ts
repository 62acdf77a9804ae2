import { Body, Controller, Delete, Put } from '@nestjs/common';
import {
  type WidgetCredential,
  type WidgetInput,
  widgetCredentialSchema,
  widgetInputSchema,
} from '@serambi/contracts/widgets';
import type { ResidentActor } from '../../common/access/actor';
import { Endpoint } from '../../common/http/endpoint';
import { CurrentActor } from '../../common/http/parameters';
import { WidgetsService } from './widgets.service';

@Controller('devices/current/widget')
export class WidgetsController {
  constructor(private readonly widgets: WidgetsService) {}

  @Put()
  @Endpoint({ actors: ['approvedResident'], feature: 'access', response: widgetCredentialSchema })
  saveWidget(
    @CurrentActor() actor: ResidentActor,
    @Body({ schema: widgetInputSchema }) input: WidgetInput,
  ): Promise<WidgetCredential> {
    return this.widgets.saveWidget(actor, input);
  }

  @Delete()
  @Endpoint({ actors: ['resident'] })
  deleteWidget(@CurrentActor() actor: ResidentActor): Promise<void> {
    return this.widgets.deleteWidget(actor);
  }
}
