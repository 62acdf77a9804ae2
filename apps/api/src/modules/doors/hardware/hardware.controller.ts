import { Body, Controller, Get, Post, Put } from '@nestjs/common';
import type { Page } from '@serambi/contracts/common';
import {
  type HardwareDevice,
  type HardwareInput,
  type HardwareRegistration,
  type HardwareUpdate,
  hardwareDevicePageSchema,
  hardwareDeviceSchema,
  hardwareInputSchema,
  hardwareRegistrationSchema,
  hardwareUpdateSchema,
} from '@serambi/contracts/doors';
import type { StaffActor } from '../../../common/access/actor';
import { Endpoint } from '../../../common/http/endpoint';
import { CreationId, CurrentActor, IdParam } from '../../../common/http/parameters';
import { HardwareService } from './hardware.service';

@Controller('manager/hardware-devices')
export class HardwareController {
  constructor(private readonly hardware: HardwareService) {}

  @Get()
  @Endpoint({ actors: ['manager'], response: hardwareDevicePageSchema })
  listHardwareDevices(@CurrentActor() actor: StaffActor): Promise<Page<HardwareDevice>> {
    return this.hardware.listDevices(actor);
  }

  @Post()
  @Endpoint({ actors: ['manager'], response: hardwareRegistrationSchema, status: 201 })
  registerHardwareDevice(
    @CurrentActor() actor: StaffActor,
    @CreationId() id: string,
    @Body({ schema: hardwareInputSchema }) input: HardwareInput,
  ): Promise<HardwareRegistration> {
    return this.hardware.registerDevice(actor, id, input);
  }

  @Put(':id')
  @Endpoint({ actors: ['manager'], response: hardwareDeviceSchema })
  updateHardwareDevice(
    @CurrentActor() actor: StaffActor,
    @IdParam() id: string,
    @Body({ schema: hardwareUpdateSchema }) update: HardwareUpdate,
  ): Promise<HardwareDevice> {
    return this.hardware.updateDevice(actor, id, update);
  }

  @Post(':id/revoke')
  @Endpoint({ actors: ['manager'] })
  revokeHardwareDevice(@CurrentActor() actor: StaffActor, @IdParam() id: string): Promise<void> {
    return this.hardware.revokeDevice(actor, id);
  }
}
