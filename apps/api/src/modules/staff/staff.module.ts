import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module';
import { StaffAccountsController } from './staff-accounts.controller';
import { StaffAccountsService } from './staff-accounts.service';
import { StaffMailer } from './staff-mailer';
import { StaffRetention } from './staff-retention';
import { StaffSignInController } from './staff-sign-in.controller';
import { StaffSignInService } from './staff-sign-in.service';

@Module({
  imports: [AuthModule],
  controllers: [StaffAccountsController, StaffSignInController],
  providers: [StaffAccountsService, StaffMailer, StaffRetention, StaffSignInService],
  exports: [StaffMailer],
})
export class StaffModule {}
