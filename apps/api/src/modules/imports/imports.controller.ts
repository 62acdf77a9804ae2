import { Controller, Get, Post, Query, StreamableFile } from '@nestjs/common';
import type { Page } from '@serambi/contracts/common';
import {
  type ImportQuery,
  importQuerySchema,
  type LegacyAccount,
  type LegacyAccountQuery,
  type LegacyImport,
  legacyAccountPageSchema,
  legacyAccountQuerySchema,
  legacyImportSchema,
  MAX_IMPORT_MEGABYTES,
  type UnitImport,
  unitImportSchema,
} from '@serambi/contracts/imports';
import type { StaffActor } from '../../common/access/actor';
import { Endpoint } from '../../common/http/endpoint';
import { CurrentActor } from '../../common/http/parameters';
import { AcceptsUpload, type Upload, UploadParam } from '../../common/http/upload';
import { LegacyAccountsService } from './legacy-accounts.service';
import { LegacyImportsService } from './legacy-imports.service';
import { LEGACY_TEMPLATE } from './parse-legacy-file';
import { UNIT_TEMPLATE } from './parse-unit-file';
import { UnitImportsService } from './unit-imports.service';

function createTemplateFile(fileName: string, csv: string): StreamableFile {
  return new StreamableFile(Buffer.from(csv), {
    type: 'text/csv; charset=utf-8',
    disposition: `attachment; filename="${fileName}"`,
  });
}

@Controller('manager')
export class ImportsController {
  constructor(
    private readonly legacyAccounts: LegacyAccountsService,
    private readonly legacyImports: LegacyImportsService,
    private readonly unitImports: UnitImportsService,
  ) {}

  @Get('unit-imports/template')
  @Endpoint({ actors: ['manager'], status: 200 })
  getUnitTemplate(): StreamableFile {
    return createTemplateFile('units.csv', UNIT_TEMPLATE);
  }

  @Post('unit-imports')
  @AcceptsUpload()
  @Endpoint({ actors: ['manager'], response: unitImportSchema })
  importUnits(
    @CurrentActor() actor: StaffActor,
    @UploadParam(MAX_IMPORT_MEGABYTES) upload: Upload,
    @Query({ schema: importQuerySchema }) query: ImportQuery,
  ): Promise<UnitImport> {
    return this.unitImports.importUnits(actor, upload.content, query);
  }

  @Get('legacy-imports/template')
  @Endpoint({ actors: ['manager'], status: 200 })
  getLegacyTemplate(): StreamableFile {
    return createTemplateFile('earlier-app-accounts.csv', LEGACY_TEMPLATE);
  }

  @Post('legacy-imports')
  @AcceptsUpload()
  @Endpoint({ actors: ['manager'], response: legacyImportSchema })
  importLegacyAccounts(
    @CurrentActor() actor: StaffActor,
    @UploadParam(MAX_IMPORT_MEGABYTES) upload: Upload,
    @Query({ schema: importQuerySchema }) query: ImportQuery,
  ): Promise<LegacyImport> {
    return this.legacyImports.importAccounts(actor, upload.content, query);
  }

  @Get('legacy-accounts')
  @Endpoint({ actors: ['manager'], response: legacyAccountPageSchema })
  listLegacyAccounts(
    @CurrentActor() actor: StaffActor,
    @Query({ schema: legacyAccountQuerySchema }) query: LegacyAccountQuery,
  ): Promise<Page<LegacyAccount>> {
    return this.legacyAccounts.listAccounts(actor, query);
  }
}
