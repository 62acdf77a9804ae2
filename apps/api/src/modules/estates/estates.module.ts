import { Module } from '@nestjs/common';
import { ResidentsModule } from '../residents/residents.module';
import { EstateDirectoryController } from './estate-directory.controller';
import { EstateDirectoryService } from './estate-directory.service';
import { EstateSettingsController } from './estate-settings.controller';
import { EstateSettingsService } from './estate-settings.service';
import { UnitSearchService } from './unit-search.service';
import { UnitsController } from './units.controller';
import { UnitsService } from './units.service';

@Module({
  imports: [ResidentsModule],
  controllers: [EstateDirectoryController, EstateSettingsController, UnitsController],
  providers: [EstateDirectoryService, EstateSettingsService, UnitSearchService, UnitsService],
  exports: [UnitsService],
})
export class EstatesModule {}
