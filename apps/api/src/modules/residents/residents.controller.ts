import { Body, Controller, Get, Ip, Patch, Post, Put } from '@nestjs/common';
import {
  type EmailCodeInput,
  emailCodeSchema,
  type SessionTokens,
  sessionTokensSchema,
} from '@serambi/contracts/auth';
import type { Page } from '@serambi/contracts/common';
import {
  type AcceptPurposeNoticeInput,
  type ApplicationInput,
  acceptPurposeNoticeSchema,
  applicationSchema,
  type HouseholdMember,
  householdPageSchema,
  type Profile,
  profileSchema,
  type RegisterResidentInput,
  type RequestEmailCodeInput,
  registerResidentSchema,
  requestEmailCodeSchema,
  type UpdateProfileInput,
  updateProfileSchema,
} from '@serambi/contracts/residents';
import type { ResidentActor } from '../../common/access/actor';
import { Endpoint } from '../../common/http/endpoint';
import { CurrentActor } from '../../common/http/parameters';
import { EmailConfirmationService } from './email-confirmation.service';
import { ProfileService } from './profile.service';
import { RegistrationService } from './registration.service';

@Controller()
export class ResidentsController {
  constructor(
    private readonly emailConfirmation: EmailConfirmationService,
    private readonly profiles: ProfileService,
    private readonly registration: RegistrationService,
  ) {}

  @Post('residents')
  @Endpoint({ actors: ['anonymous'], response: sessionTokensSchema, status: 201 })
  registerResident(
    @Body({ schema: registerResidentSchema }) input: RegisterResidentInput,
  ): Promise<SessionTokens> {
    return this.registration.registerResident(input);
  }

  @Get('me')
  @Endpoint({ actors: ['resident'], response: profileSchema })
  getProfile(@CurrentActor() actor: ResidentActor): Promise<Profile> {
    return this.profiles.getProfile(actor.id);
  }

  @Patch('me')
  @Endpoint({ actors: ['approvedResident'], response: profileSchema })
  updateProfile(
    @CurrentActor() actor: ResidentActor,
    @Body({ schema: updateProfileSchema }) input: UpdateProfileInput,
  ): Promise<Profile> {
    return this.profiles.updateProfile(actor, input);
  }

  @Put('me/purpose-notice')
  @Endpoint({ actors: ['resident'], response: profileSchema })
  acceptPurposeNotice(
    @CurrentActor() actor: ResidentActor,
    @Body({ schema: acceptPurposeNoticeSchema }) input: AcceptPurposeNoticeInput,
  ): Promise<Profile> {
    return this.profiles.acceptPurposeNotice(actor, input.version);
  }

  @Post('me/application')
  @Endpoint({ actors: ['resident'], response: profileSchema })
  resubmitApplication(
    @CurrentActor() actor: ResidentActor,
    @Body({ schema: applicationSchema }) input: ApplicationInput,
  ): Promise<Profile> {
    return this.registration.resubmitApplication(actor, input);
  }

  @Post('me/email/code')
  @Endpoint({ actors: ['resident'] })
  requestEmailCode(
    @CurrentActor() actor: ResidentActor,
    @Body({ schema: requestEmailCodeSchema }) input: RequestEmailCodeInput,
    @Ip() ipAddress: string,
  ): Promise<void> {
    return this.emailConfirmation.requestCode(actor, input, ipAddress);
  }

  @Post('me/email/confirm')
  @Endpoint({ actors: ['resident'], response: profileSchema })
  confirmEmail(
    @CurrentActor() actor: ResidentActor,
    @Body({ schema: emailCodeSchema }) input: EmailCodeInput,
  ): Promise<Profile> {
    return this.emailConfirmation.confirmEmail(actor, input);
  }

  @Get('me/household')
  @Endpoint({ actors: ['approvedResident'], response: householdPageSchema })
  listHousehold(@CurrentActor() actor: ResidentActor): Promise<Page<HouseholdMember>> {
    return this.profiles.listHousehold(actor);
  }
}
