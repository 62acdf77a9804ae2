import { Body, Controller, Ip, Post } from '@nestjs/common';
import {
  type RefreshSessionInput,
  type RequestCodeInput,
  refreshSessionSchema,
  requestCodeSchema,
  type SessionTokens,
  sessionTokensSchema,
  type Verification,
  type VerifyCodeInput,
  verificationSchema,
  verifyCodeSchema,
} from '@serambi/contracts/auth';
import type { ResidentActor } from '../../common/access/actor';
import { Endpoint } from '../../common/http/endpoint';
import { CurrentActor } from '../../common/http/parameters';
import { DevicesService } from './devices.service';
import { SessionsService } from './sessions.service';
import { SignInService } from './sign-in.service';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly devices: DevicesService,
    private readonly sessions: SessionsService,
    private readonly signIn: SignInService,
  ) {}

  @Post('code')
  @Endpoint({ actors: ['anonymous'] })
  requestCode(
    @Body({ schema: requestCodeSchema }) input: RequestCodeInput,
    @Ip() ipAddress: string,
  ): Promise<void> {
    return this.signIn.requestCode(input, ipAddress);
  }

  @Post('verify')
  @Endpoint({ actors: ['anonymous'], response: verificationSchema })
  verifyCode(@Body({ schema: verifyCodeSchema }) input: VerifyCodeInput): Promise<Verification> {
    return this.signIn.verifyCode(input);
  }

  @Post('refresh')
  @Endpoint({ actors: ['anonymous'], response: sessionTokensSchema })
  refreshSession(
    @Body({ schema: refreshSessionSchema }) input: RefreshSessionInput,
  ): Promise<SessionTokens> {
    return this.sessions.refreshSession(input);
  }

  @Post('sign-out')
  @Endpoint({ actors: ['resident'] })
  signOut(@CurrentActor() actor: ResidentActor): Promise<void> {
    return this.devices.revokeCurrentDevice(actor);
  }
}
