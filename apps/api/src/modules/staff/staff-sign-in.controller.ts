import { Body, Controller, Get, Ip, Post, Req, Res } from '@nestjs/common';
import {
  type EmailCodeInput,
  emailCodeSchema,
  type RequestStaffCodeInput,
  requestStaffCodeSchema,
  type StaffProfile,
  type StaffSession,
  staffProfileSchema,
  staffSessionSchema,
} from '@serambi/contracts/auth';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { StaffActor } from '../../common/access/actor';
import { Endpoint } from '../../common/http/endpoint';
import { CurrentActor } from '../../common/http/parameters';
import { StaffSignInService } from './staff-sign-in.service';

@Controller('staff')
export class StaffSignInController {
  constructor(private readonly signIn: StaffSignInService) {}

  @Post('auth/code')
  @Endpoint({ actors: ['anonymous'] })
  requestCode(
    @Body({ schema: requestStaffCodeSchema }) input: RequestStaffCodeInput,
    @Ip() ipAddress: string,
  ): Promise<void> {
    return this.signIn.requestCode(input.email, ipAddress);
  }

  @Post('auth/verify')
  @Endpoint({ actors: ['anonymous'], response: staffProfileSchema })
  verifyCode(
    @Body({ schema: emailCodeSchema }) input: EmailCodeInput,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<StaffProfile> {
    return this.signIn.verifyCode(input, reply);
  }

  @Post('auth/sign-out')
  @Endpoint({ actors: ['manager', 'guard'] })
  signOut(
    @CurrentActor() actor: StaffActor,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<void> {
    return this.signIn.signOut(actor, reply);
  }

  @Get('auth/session')
  @Endpoint({ actors: ['anonymous'], response: staffSessionSchema })
  getSession(@Req() request: FastifyRequest): Promise<StaffSession> {
    return this.signIn.getSession(request.headers);
  }

  @Get('me')
  @Endpoint({ actors: ['manager', 'guard'], response: staffProfileSchema })
  getProfile(@CurrentActor() actor: StaffActor): Promise<StaffProfile> {
    return this.signIn.getProfile(actor);
  }
}
