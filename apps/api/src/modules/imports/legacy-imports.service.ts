import { isDeepStrictEqual } from 'node:util';
import { Injectable } from '@nestjs/common';
import type { ImportQuery, LegacyImport } from '@serambi/contracts/imports';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { StaffActor } from '../../common/access/actor';
import { AuditLog } from '../../common/audit/audit-log';
import { Database } from '../../common/database/database';
import { Clock } from '../../ports';
import { buildGrantFilter } from '../doors/door-sql';
import { doors } from '../doors/doors.tables';
import { units } from '../estates/estates.tables';
import { listUnitAddresses } from '../estates/unit-queries';
import { type LegacyAccountRow, legacyAccounts } from './imports.tables';
import { type EstateLayout, type LegacyRecord, parseLegacyFile } from './parse-legacy-file';

type StoredFields = Pick<
  LegacyAccountRow,
  'legacyId' | 'name' | 'mobile' | 'unitId' | 'role' | 'doorIds'
>;

function toStoredFields({
  legacyId,
  name,
  mobile,
  unitId,
  role,
  doors,
}: LegacyRecord): StoredFields {
  return { legacyId, name, mobile, unitId, role, doorIds: doors.map((door) => door.id).sort() };
}

function getChange(
  record: LegacyRecord,
  stored: LegacyAccountRow | undefined,
): LegacyImport['accounts'][number]['change'] {
  if (!stored) return 'new';
  if (stored.usedAt) return 'used';
  return isDeepStrictEqual({ ...stored, ...toStoredFields(record) }, stored)
    ? 'unchanged'
    : 'updated';
}

@Injectable()
export class LegacyImportsService {
  constructor(
    private readonly database: Database,
    private readonly auditLog: AuditLog,
    private readonly clock: Clock,
  ) {}

  async importAccounts(
    actor: StaffActor,
    content: Buffer,
    { dryRun }: ImportQuery,
  ): Promise<LegacyImport> {
    const { estateId } = actor;
    const { records, errors } = await parseLegacyFile(content, await this.getLayout(estateId));
    const grantedDoorIds = await this.getGrantedDoorIds(estateId);
    const storedRows = await this.database.db
      .select()
      .from(legacyAccounts)
      .where(eq(legacyAccounts.estateId, estateId));
    const storedByLegacyId = new Map(storedRows.map((row) => [row.legacyId, row]));
    const accounts = records.map((record) => {
      const change = getChange(record, storedByLegacyId.get(record.legacyId));
      const addedDoors = record.doors.filter(
        (door) => change !== 'used' && !grantedDoorIds.get(record.unitId)?.includes(door.id),
      );
      return { ...record, change, addedDoorNames: addedDoors.map((door) => door.name) };
    });
    const isApplied = !dryRun && errors.length === 0;
    if (isApplied) {
      await this.saveRecords(
        actor,
        accounts.filter(({ change }) => change === 'new' || change === 'updated'),
      );
    }
    return { accounts, errors, isApplied };
  }

  private async getLayout(estateId: string): Promise<EstateLayout> {
    const { db } = this.database;
    return {
      units: await listUnitAddresses(db, estateId),
      doors: await db
        .select({ id: doors.id, name: doors.name })
        .from(doors)
        .where(and(eq(doors.estateId, estateId), isNull(doors.removedAt))),
    };
  }

  private async getGrantedDoorIds(estateId: string): Promise<Map<string, string[]>> {
    const isGranted = buildGrantFilter({ unitId: units.id, block: units.block });
    const rows = await this.database.db
      .select({ unitId: units.id, doorIds: sql<string[]>`array_agg(${doors.id})` })
      .from(units)
      .innerJoin(doors, and(eq(doors.estateId, units.estateId), isGranted))
      .where(eq(units.estateId, estateId))
      .groupBy(units.id);
    return new Map(rows.map((row) => [row.unitId, row.doorIds]));
  }

  /** Importing the same number again does not make its record younger. */
  private saveRecords(actor: StaffActor, records: LegacyRecord[]): Promise<void> {
    return this.database.runTransaction(async (tx) => {
      await tx.execute(sql`
        insert into ${legacyAccounts} as stored
          (estate_id, imported_at, legacy_id, name, mobile, unit_id, role, door_ids)
        select ${actor.estateId}, ${this.clock.now()}, imported.*
        from json_to_recordset(${JSON.stringify(records.map(toStoredFields))}) as imported(
          "legacyId" text, name text, mobile text, "unitId" uuid, role resident_role, "doorIds" uuid[])
        order by "legacyId"
        on conflict (estate_id, legacy_id) do update
        set name = excluded.name, mobile = excluded.mobile, unit_id = excluded.unit_id,
          role = excluded.role, door_ids = excluded.door_ids,
          imported_at = case stored.mobile when excluded.mobile then stored.imported_at
            else excluded.imported_at end
        where stored.used_at is null`);
      const description = `Imported accounts from the earlier app: ${records.length} new or updated`;
      await this.auditLog.recordAction(tx, actor, {
        action: 'legacy_account.imported',
        description,
      });
    });
  }
}
