import { Module } from '@nestjs/common';
import { DoorsModule } from '../doors/doors.module';
import { EstatesModule } from '../estates/estates.module';
import { ResidentsModule } from '../residents/residents.module';
import { StaffModule } from '../staff/staff.module';
import { ImportsController } from './imports.controller';
import { LegacyAccountsService } from './legacy-accounts.service';
import { LegacyImportsService } from './legacy-imports.service';
import { LegacyLinker } from './legacy-linker';
import { LegacyRetention } from './legacy-retention';
import { UnitImportsService } from './unit-imports.service';

@Module({
  imports: [DoorsModule, EstatesModule, ResidentsModule, StaffModule],
  controllers: [ImportsController],
  providers: [
    LegacyAccountsService,
    LegacyImportsService,
    LegacyLinker,
    LegacyRetention,
    UnitImportsService,
  ],
})
export class ImportsModule {}
