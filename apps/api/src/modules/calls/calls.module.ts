import { Module } from '@nestjs/common';
import { DoorsModule } from '../doors/doors.module';
import { FilesModule } from '../files/files.module';
import { CallAnnouncer } from './call-announcer';
import { CallLifecycle } from './call-lifecycle';
import { CallTransitions } from './call-transitions';
import { CallsController } from './calls.controller';
import { CallsService } from './calls.service';
import { PanelController } from './panel.controller';
import { PanelService } from './panel.service';
import { SignalingGateway } from './signaling.gateway';
import { SnapshotsService } from './snapshots.service';

@Module({
  imports: [DoorsModule, FilesModule],
  controllers: [CallsController, PanelController],
  providers: [
    CallAnnouncer,
    CallLifecycle,
    CallsService,
    CallTransitions,
    PanelService,
    SignalingGateway,
    SnapshotsService,
  ],
})
export class CallsModule {}
