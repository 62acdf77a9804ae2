import { Body, Controller, Get, Ip, Post } from '@nestjs/common';
import type { Page } from '@serambi/contracts/common';
import {
  type EstateListing,
  estateListingPageSchema,
  type UnitAddress,
  unitAddressSchema,
} from '@serambi/contracts/estates';
import { Endpoint } from '../../common/http/endpoint';
import { EstateDirectoryService } from './estate-directory.service';

@Controller('estates')
export class EstateDirectoryController {
  constructor(private readonly directory: EstateDirectoryService) {}

  @Get()
  @Endpoint({ actors: ['anonymous'], response: estateListingPageSchema })
  listEstates(@Ip() ipAddress: string): Promise<Page<EstateListing>> {
    return this.directory.listEstates(ipAddress);
  }

  /** Lets the registration form refuse an unknown unit before an SMS is sent. */
  @Post('check-unit')
  @Endpoint({ actors: ['anonymous'] })
  checkUnit(
    @Body({ schema: unitAddressSchema }) address: UnitAddress,
    @Ip() ipAddress: string,
  ): Promise<void> {
    return this.directory.checkUnit(address, ipAddress);
  }
}
