import { Module } from '@nestjs/common';
import { DoorsModule } from '../doors/doors.module';
import { AdmissionService } from './admission/admission.service';
import { AdmissionStore } from './admission/admission-store';
import { OpeningSettler } from './admission/opening-settler';
import { PassNotifier } from './admission/pass-notifier';
import { ScansController } from './admission/scans.controller';
import { PassCredentials } from './pass-credentials';
import { PassHistoryService } from './pass-history.service';
import { PassLifecycle } from './pass-lifecycle';
import { PassPublisher } from './pass-publisher';
import { EligibleDoors } from './resident/eligible-doors';
import { PassCreationService } from './resident/pass-creation.service';
import { PassGroupsController } from './resident/pass-groups.controller';
import { PassGroupsService } from './resident/pass-groups.service';
import { PassListService } from './resident/pass-list.service';
import { PassReader } from './resident/pass-reader';
import { PassSeriesController } from './resident/pass-series.controller';
import { PassSeriesService } from './resident/pass-series.service';
import { PassesController } from './resident/passes.controller';
import { PassesService } from './resident/passes.service';
import { GuardPassesController } from './staff/guard-passes.controller';
import { GuardPassesService } from './staff/guard-passes.service';
import { ManagerPassesController } from './staff/manager-passes.controller';
import { ManagerPassesService } from './staff/manager-passes.service';
import { StaffPassReader } from './staff/staff-pass-reader';
import { VisitorPageController } from './visitor-page/visitor-page.controller';
import { VisitorPageService } from './visitor-page/visitor-page.service';

@Module({
  imports: [DoorsModule],
  controllers: [
    GuardPassesController,
    ManagerPassesController,
    PassesController,
    PassGroupsController,
    PassSeriesController,
    ScansController,
    VisitorPageController,
  ],
  providers: [
    AdmissionService,
    AdmissionStore,
    EligibleDoors,
    GuardPassesService,
    ManagerPassesService,
    PassCreationService,
    PassCredentials,
    PassesService,
    PassGroupsService,
    PassHistoryService,
    PassLifecycle,
    PassListService,
    OpeningSettler,
    PassNotifier,
    PassPublisher,
    PassReader,
    PassSeriesService,
    StaffPassReader,
    VisitorPageService,
  ],
})
export class PassesModule {}
