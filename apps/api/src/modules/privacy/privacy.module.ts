import { Module } from '@nestjs/common';
import { ResidentsModule } from '../residents/residents.module';
import { DataExportService } from './data-export.service';
import { DeletionRequestsService } from './deletion-requests.service';
import { PrivacyController } from './privacy.controller';
import { ResidentPurge } from './resident-purge';

@Module({
  imports: [ResidentsModule],
  controllers: [PrivacyController],
  providers: [DataExportService, DeletionRequestsService, ResidentPurge],
})
export class PrivacyModule {}
