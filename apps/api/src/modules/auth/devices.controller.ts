import { Body, Controller, Get, Patch, Post, Query } from '@nestjs/common';
import {
  type Device,
  devicePageSchema,
  type UpdateDeviceInput,
  updateDeviceSchema,
} from '@serambi/contracts/auth';
import { type Page, type PageQuery, pageQuerySchema } from '@serambi/contracts/common';
import type { ResidentActor } from '../../common/access/actor';
import { Endpoint } from '../../common/http/endpoint';
import { CurrentActor } from '../../common/http/parameters';
import { DevicesService } from './devices.service';

@Controller('devices')
export class DevicesController {
  constructor(private readonly devices: DevicesService) {}

  @Get()
  @Endpoint({ actors: ['resident'], response: devicePageSchema })
  listDevices(
    @CurrentActor() actor: ResidentActor,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Device>> {
    return this.devices.listDevices(actor, query);
  }

  @Patch('current')
  @Endpoint({ actors: ['resident'] })
  updateCurrentDevice(
    @CurrentActor() actor: ResidentActor,
    @Body({ schema: updateDeviceSchema }) input: UpdateDeviceInput,
  ): Promise<void> {
    return this.devices.updateCurrentDevice(actor, input);
  }

  @Post('revoke-others')
  @Endpoint({ actors: ['resident'] })
  revokeOtherDevices(@CurrentActor() actor: ResidentActor): Promise<void> {
    return this.devices.revokeOtherDevices(actor);
  }
}
