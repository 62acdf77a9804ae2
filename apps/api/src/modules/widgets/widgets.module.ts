import { Module } from '@nestjs/common';
import { DoorsModule } from '../doors/doors.module';
import { WidgetLookup } from './widget-lookup';
import { WidgetsController } from './widgets.controller';
import { WidgetsService } from './widgets.service';

@Module({
  imports: [DoorsModule],
  controllers: [WidgetsController],
  providers: [WidgetLookup, WidgetsService],
})
export class WidgetsModule {}
