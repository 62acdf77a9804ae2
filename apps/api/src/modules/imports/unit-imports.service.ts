import { Injectable } from '@nestjs/common';
import { formatUnitLabel } from '@serambi/contracts/estates';
import type { ImportQuery, UnitImport } from '@serambi/contracts/imports';
import type { StaffActor } from '../../common/access/actor';
import { AuditLog } from '../../common/audit/audit-log';
import { Database } from '../../common/database/database';
import { listUnitAddresses } from '../estates/unit-queries';
import { UnitsService } from '../estates/units.service';
import { parseUnitFile } from './parse-unit-file';

@Injectable()
export class UnitImportsService {
  constructor(
    private readonly database: Database,
    private readonly auditLog: AuditLog,
    private readonly units: UnitsService,
  ) {}

  async importUnits(
    actor: StaffActor,
    content: Buffer,
    { dryRun }: ImportQuery,
  ): Promise<UnitImport> {
    const { units, errors } = await parseUnitFile(content);
    const storedLabels = new Set(
      (await listUnitAddresses(this.database.db, actor.estateId)).map(formatUnitLabel),
    );
    const newUnits = units.filter((unit) => !storedLabels.has(formatUnitLabel(unit)));
    const isApplied = !dryRun && errors.length === 0;
    if (isApplied) {
      await this.database.runTransaction(async (tx) => {
        await this.units.insertMissingUnits(tx, actor.estateId, newUnits);
        const description = `Imported units: ${newUnits.length} new of ${units.length}`;
        await this.auditLog.recordAction(tx, actor, { action: 'unit.imported', description });
      });
    }
    return { units, errors, isApplied, newUnitCount: newUnits.length };
  }
}
