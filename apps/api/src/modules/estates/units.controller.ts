import { Body, Controller, Delete, Get, Patch, Post, Query } from '@nestjs/common';
import {
  type ManagedUnit,
  type ManagedUnitPage,
  managedUnitPageSchema,
  managedUnitSchema,
  type SuspendUnitInput,
  suspendUnitSchema,
  type UnitInput,
  type UnitQuery,
  unitInputSchema,
  unitQuerySchema,
} from '@serambi/contracts/estates';
import type { StaffActor } from '../../common/access/actor';
import { Endpoint } from '../../common/http/endpoint';
import { CreationId, CurrentActor, IdParam } from '../../common/http/parameters';
import { UnitSearchService } from './unit-search.service';
import { UnitsService } from './units.service';

@Controller('manager/units')
export class UnitsController {
  constructor(
    private readonly search: UnitSearchService,
    private readonly units: UnitsService,
  ) {}

  @Get()
  @Endpoint({ actors: ['manager'], response: managedUnitPageSchema })
  listUnits(
    @CurrentActor() actor: StaffActor,
    @Query({ schema: unitQuerySchema }) query: UnitQuery,
  ): Promise<ManagedUnitPage> {
    return this.search.listUnits(actor, query);
  }

  @Post()
  @Endpoint({ actors: ['manager'], response: managedUnitSchema, status: 201 })
  createUnit(
    @CurrentActor() actor: StaffActor,
    @CreationId() id: string,
    @Body({ schema: unitInputSchema }) input: UnitInput,
  ): Promise<ManagedUnit> {
    return this.units.createUnit(actor, id, input);
  }

  @Patch(':id')
  @Endpoint({ actors: ['manager'], response: managedUnitSchema })
  updateUnit(
    @CurrentActor() actor: StaffActor,
    @IdParam() id: string,
    @Body({ schema: unitInputSchema }) input: UnitInput,
  ): Promise<ManagedUnit> {
    return this.units.updateUnit(actor, id, input);
  }

  @Post(':id/suspend')
  @Endpoint({ actors: ['manager'], response: managedUnitSchema })
  suspendUnit(
    @CurrentActor() actor: StaffActor,
    @IdParam() id: string,
    @Body({ schema: suspendUnitSchema }) input: SuspendUnitInput,
  ): Promise<ManagedUnit> {
    return this.units.suspendUnit(actor, id, input.reason);
  }

  @Post(':id/restore')
  @Endpoint({ actors: ['manager'], response: managedUnitSchema })
  restoreUnit(@CurrentActor() actor: StaffActor, @IdParam() id: string): Promise<ManagedUnit> {
    return this.units.restoreUnit(actor, id);
  }

  @Delete(':id')
  @Endpoint({ actors: ['manager'] })
  deleteUnit(@CurrentActor() actor: StaffActor, @IdParam() id: string): Promise<void> {
    return this.units.deleteUnit(actor, id);
  }
}
