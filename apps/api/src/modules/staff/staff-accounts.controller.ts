import { Body, Controller, Delete, Get, Patch, Post } from '@nestjs/common';
import {
  type CreateStaffAccountInput,
  createStaffAccountSchema,
  type StaffAccount,
  staffAccountPageSchema,
  staffAccountSchema,
  type UpdateStaffAccountInput,
  updateStaffAccountSchema,
} from '@serambi/contracts/auth';
import type { Page } from '@serambi/contracts/common';
import type { StaffActor } from '../../common/access/actor';
import { Endpoint } from '../../common/http/endpoint';
import { CreationId, CurrentActor, IdParam } from '../../common/http/parameters';
import { StaffAccountsService } from './staff-accounts.service';

@Controller('manager/staff')
export class StaffAccountsController {
  constructor(private readonly accounts: StaffAccountsService) {}

  @Get()
  @Endpoint({ actors: ['manager'], response: staffAccountPageSchema })
  listAccounts(@CurrentActor() actor: StaffActor): Promise<Page<StaffAccount>> {
    return this.accounts.listAccounts(actor);
  }

  @Post()
  @Endpoint({ actors: ['manager'], response: staffAccountSchema, status: 201 })
  createAccount(
    @CurrentActor() actor: StaffActor,
    @CreationId() id: string,
    @Body({ schema: createStaffAccountSchema }) input: CreateStaffAccountInput,
  ): Promise<StaffAccount> {
    return this.accounts.createAccount(actor, id, input);
  }

  @Patch(':id')
  @Endpoint({ actors: ['manager'], response: staffAccountSchema })
  updateAccount(
    @CurrentActor() actor: StaffActor,
    @IdParam() id: string,
    @Body({ schema: updateStaffAccountSchema }) input: UpdateStaffAccountInput,
  ): Promise<StaffAccount> {
    return this.accounts.updateAccount(actor, id, input);
  }

  @Delete(':id')
  @Endpoint({ actors: ['manager'] })
  removeAccount(@CurrentActor() actor: StaffActor, @IdParam() id: string): Promise<void> {
    return this.accounts.removeAccount(actor, id);
  }
}
