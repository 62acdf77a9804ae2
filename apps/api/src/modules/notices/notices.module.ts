import { Module } from '@nestjs/common';
import { FilesModule } from '../files/files.module';
import { ManagerNoticesController } from './manager-notices.controller';
import { NoticePublishingService } from './notice-publishing.service';
import { NoticesController } from './notices.controller';
import { NoticesService } from './notices.service';

@Module({
  imports: [FilesModule],
  controllers: [ManagerNoticesController, NoticesController],
  providers: [NoticePublishingService, NoticesService],
})
export class NoticesModule {}
