import { Module } from '@nestjs/common';
import { StaffModule } from '../staff/staff.module';
import { DashboardController } from './dashboard.controller';
import { DashboardService } from './dashboard.service';
import { DoorAlertsService } from './door-alerts.service';

@Module({
  imports: [StaffModule],
  controllers: [DashboardController],
  providers: [DashboardService, DoorAlertsService],
})
export class DashboardModule {}
