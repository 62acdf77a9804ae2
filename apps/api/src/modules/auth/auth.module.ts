import { Module } from '@nestjs/common';
import { AuthController } from './auth.controller';
import { CredentialRetention } from './credential-retention';
import { DevicesController } from './devices.controller';
import { DevicesService } from './devices.service';
import { OneTimeCodesService } from './one-time-codes.service';
import { RegistrationTokensService } from './registration-tokens.service';
import { SessionLookup } from './session-lookup';
import { SessionsService } from './sessions.service';
import { SignInService } from './sign-in.service';

@Module({
  controllers: [AuthController, DevicesController],
  providers: [
    CredentialRetention,
    DevicesService,
    OneTimeCodesService,
    RegistrationTokensService,
    SessionLookup,
    SessionsService,
    SignInService,
  ],
  exports: [DevicesService, OneTimeCodesService, RegistrationTokensService, SessionsService],
})
export class AuthModule {}
