import { type DynamicModule, Module } from '@nestjs/common';
import { createCommonModule } from './common/common.module';
import type { Config } from './config';
import { ActivityModule } from './modules/activity/activity.module';
import { AuthModule } from './modules/auth/auth.module';
import { CallsModule } from './modules/calls/calls.module';
import { CommunityModule } from './modules/community/community.module';
import { ConsoleModule } from './modules/console/console.module';
import { DashboardModule } from './modules/dashboard/dashboard.module';
import { DoorsModule } from './modules/doors/doors.module';
import { EstatesModule } from './modules/estates/estates.module';
import { FilesModule } from './modules/files/files.module';
import { GuardLogsModule } from './modules/guard-logs/guard-logs.module';
import { HealthModule } from './modules/health/health.module';
import { ImportsModule } from './modules/imports/imports.module';
import { LogsModule } from './modules/logs/logs.module';
import { NoticesModule } from './modules/notices/notices.module';
import { NotificationsModule } from './modules/notifications/notifications.module';
import { PassesModule } from './modules/passes/passes.module';
import { PrivacyModule } from './modules/privacy/privacy.module';
import { RealtimeModule } from './modules/realtime/realtime.module';
import { ResidentsModule } from './modules/residents/residents.module';
import { StaffModule } from './modules/staff/staff.module';
import { WidgetsModule } from './modules/widgets/widgets.module';
import type { Adapters } from './ports';

@Module({
  imports: [
    ActivityModule,
    AuthModule,
    CallsModule,
    CommunityModule,
    ConsoleModule,
    DashboardModule,
    DoorsModule,
    EstatesModule,
    FilesModule,
    GuardLogsModule,
    HealthModule,
    ImportsModule,
    LogsModule,
    NoticesModule,
    NotificationsModule,
    PassesModule,
    PrivacyModule,
    RealtimeModule,
    ResidentsModule,
    StaffModule,
    WidgetsModule,
  ],
})
class ApplicationModule {}

export function createApplicationModule(config: Config, adapters: Adapters): DynamicModule {
  return { module: ApplicationModule, imports: [createCommonModule(config, adapters)] };
}
