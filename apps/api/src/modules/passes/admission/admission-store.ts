import { Injectable } from '@nestjs/common';
import { type AccessOutcome, isKnownNotOpened } from '@serambi/contracts/doors';
import { failOpening, type PassUsage, VISIT_DURATION_MS } from '@serambi/contracts/passes';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import {
  Database,
  defineStatement,
  type Executor,
  type Transaction,
} from '../../../common/database/database';
import { bindValue, getOnlyRow } from '../../../common/database/query-helpers';
import {
  type AccessAttempt,
  EVENT_COLUMN_NAMES,
  getPendingOutcome,
  NULL_EVENT_VALUES,
} from '../../doors/access-events.service';
import { accessEvents } from '../../doors/access-events.tables';
import { buildGrantFilter, commandTargetColumns } from '../../doors/door-sql';
import { doors } from '../../doors/doors.tables';
import { estates, units } from '../../estates/estates.tables';
import { residents } from '../../residents/residents.tables';
import { validityColumns } from '../pass-views';
import { nextPassVersion, type PassRow, passes } from '../passes.tables';

export type PassReference = { codeHash: string } | { passId: string };

const isBoundPass = eq(passes.id, bindValue('passId'));
const mergedDoorReads = sql`${passes.doorReads} || ${bindValue('doorReads')}::jsonb`;

/** An access event of a possibly open visit whose outcome was due by the placeholder `now`. */
export const isAbandonedOpening = sql`(${accessEvents.pendingUntil} <= ${bindValue('now')}
  and ${accessEvents.at} > ${bindValue('now')}::timestamptz - ${VISIT_DURATION_MS} * interval '1 millisecond')`;

const prepareStateQuery = (db: Executor, name: string, isRequestedPass: SQL) =>
  db
    .select({
      pass: {
        id: passes.id,
        estateId: passes.estateId,
        unitId: passes.unitId,
        groupId: passes.groupId,
        kind: passes.kind,
        createdBy: passes.createdBy,
        doorIds: passes.doorIds,
        visits: passes.visits,
        doorReads: passes.doorReads,
        version: passes.version,
        ...validityColumns,
      },
      door: { ...commandTargetColumns, isPerimeter: doors.isPerimeter },
      isDoorEligible: sql<
        boolean | null
      >`${doors.isVisitorAccessible} and ${buildGrantFilter({ unitId: units.id, block: units.block })}`,
      unitAccessStatus: units.accessStatus,
      creatorStatus: residents.status,
      isReplay: sql<boolean>`exists (select from ${accessEvents} where ${accessEvents.id} = ${bindValue('id')})`,
      hasAbandonedOpening: sql<boolean | null>`${passes.usedEntries} > 0 and exists (
        select from ${accessEvents} where ${accessEvents.passId} = ${passes.id} and ${isAbandonedOpening})`,
    })
    .from(estates)
    .leftJoin(doors, eq(doors.id, bindValue('doorId')))
    .leftJoin(passes, and(eq(passes.estateId, estates.id), isRequestedPass))
    .leftJoin(units, eq(units.id, passes.unitId))
    .leftJoin(residents, eq(residents.id, passes.createdBy))
    .where(eq(estates.id, bindValue('estateId')))
    .prepare(name);

function prepareOpeningInsert(db: Executor) {
  const updatedPass = db.$with('updated_pass').as(
    db
      .update(passes)
      .set({
        usedEntries: bindValue('usedEntries'),
        visits: bindValue('visits'),
        visitEndsAt: bindValue('visitEndsAt'),
        occurrenceStartsAt: bindValue('occurrenceStartsAt'),
        doorReads: mergedDoorReads,
        version: nextPassVersion,
      })
      .where(and(isBoundPass, eq(passes.version, bindValue('version'))))
      .returning({ id: passes.id }),
  );
  return db
    .with(updatedPass)
    .insert(accessEvents)
    .select(sql`select ${sql.join(EVENT_COLUMN_NAMES.map(bindValue), sql`, `)} from ${updatedPass}`)
    .prepare('insert_pass_opening');
}

export type AdmissionState = Awaited<
  ReturnType<ReturnType<typeof prepareStateQuery>['execute']>
>[number];
export type AdmissionPass = NonNullable<AdmissionState['pass']>;

function getUsageColumns(usage: PassUsage, now: Date): PassUsage & Pick<PassRow, 'visitEndsAt'> {
  const visitEndsMs = usage.visits.map((visit) => visit.startedAtMs + VISIT_DURATION_MS);
  const visitEndsAt =
    usage.usedEntries > 0 ? new Date(Math.max(now.getTime(), ...visitEndsMs)) : null;
  return { ...usage, visitEndsAt };
}

function getDoorReads({ doorId, at }: AccessAttempt): string {
  return JSON.stringify(doorId ? { [doorId]: at.getTime() } : {});
}

/** Reads and writes the state of an admission in single statements, with no lock held between. */
@Injectable()
export class AdmissionStore {
  private readonly selectByCode;
  private readonly selectById;
  private readonly db: Executor;
  private readonly getOpeningInsert = defineStatement(prepareOpeningInsert);
  private readonly updateDoorRead;

  constructor({ db }: Database) {
    this.selectByCode = prepareStateQuery(
      db,
      'select_admission_by_code',
      eq(passes.codeHash, bindValue('codeHash')),
    );
    this.selectById = prepareStateQuery(db, 'select_admission_by_id', isBoundPass);
    this.db = db;
    this.updateDoorRead = db
      .update(passes)
      .set({ doorReads: mergedDoorReads })
      .where(and(isBoundPass, sql`${passes.doorReads} ? ${bindValue('doorId')}`))
      .prepare('update_pass_door_read');
  }

  async loadState(
    attempt: Omit<AccessAttempt, 'at'>,
    reference: PassReference,
    now: Date,
  ): Promise<AdmissionState> {
    const statement = 'codeHash' in reference ? this.selectByCode : this.selectById;
    return getOnlyRow(await statement.execute({ doorId: null, ...attempt, ...reference, now }));
  }

  /** Stores the usage and its event together. Returns false if the pass changed after it was read. */
  async saveOpening(
    attempt: AccessAttempt,
    { version, occurrenceStartsAt }: Pick<PassRow, 'version' | 'occurrenceStartsAt'>,
    usage: PassUsage,
    tx?: Transaction,
  ): Promise<boolean> {
    const statement = this.getOpeningInsert(tx ?? this.db);
    const { rowCount } = await statement.execute({
      ...NULL_EVENT_VALUES,
      ...attempt,
      ...(attempt.doorId ? getPendingOutcome(attempt.at) : { result: 'ok' }),
      ...getUsageColumns(usage, attempt.at),
      visits: JSON.stringify(usage.visits),
      doorReads: getDoorReads(attempt),
      version,
      occurrenceStartsAt,
    });
    return rowCount === 1;
  }

  async saveRepeatedRead(attempt: AccessAttempt): Promise<void> {
    await this.updateDoorRead.execute({ ...attempt, doorReads: getDoorReads(attempt) });
  }

  async saveFailedOpening(
    tx: Transaction,
    opening: Parameters<typeof failOpening>[1] & { passId: string; at: Date },
    outcome: AccessOutcome,
  ): Promise<void> {
    const isPass = eq(passes.id, opening.passId);
    const [pass] = await tx.select().from(passes).where(isPass).for('no key update');
    if (!pass) return;
    await tx
      .update(passes)
      .set({
        ...getUsageColumns(failOpening(pass, opening, outcome), opening.at),
        ...(isKnownNotOpened(outcome) && {
          doorReads: sql`${passes.doorReads} - ${opening.doorId}::text`,
        }),
        version: pass.version + 1,
      })
      .where(isPass);
  }
}
