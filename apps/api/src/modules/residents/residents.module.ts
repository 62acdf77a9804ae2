import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module';
import { FilesModule } from '../files/files.module';
import { EmailConfirmationService } from './email-confirmation.service';
import { ProfileService } from './profile.service';
import { RegistrationService } from './registration.service';
import { ResidenciesService } from './residencies.service';
import { ResidentManagementController } from './resident-management.controller';
import { ResidentManagementService } from './resident-management.service';
import { ResidentNotifier } from './resident-notifier';
import { ResidentSearchService } from './resident-search.service';
import { ResidentsController } from './residents.controller';

@Module({
  imports: [AuthModule, FilesModule],
  controllers: [ResidentManagementController, ResidentsController],
  providers: [
    EmailConfirmationService,
    ProfileService,
    RegistrationService,
    ResidenciesService,
    ResidentManagementService,
    ResidentNotifier,
    ResidentSearchService,
  ],
  exports: [ResidenciesService, ResidentNotifier],
})
export class ResidentsModule {}
