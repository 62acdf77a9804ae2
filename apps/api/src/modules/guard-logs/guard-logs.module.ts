import { Module } from '@nestjs/common';
import { GuardLogRetention } from './guard-log-retention';
import { GuardLogsController } from './guard-logs.controller';
import { GuardLogsService } from './guard-logs.service';

@Module({ controllers: [GuardLogsController], providers: [GuardLogRetention, GuardLogsService] })
export class GuardLogsModule {}
