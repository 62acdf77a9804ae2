import { Injectable } from '@nestjs/common';
import type { Page, PageQuery } from '@serambi/contracts/common';
import {
  findWindowIssue,
  type Pass,
  type PassAttempt,
  type UpdatePassInput,
} from '@serambi/contracts/passes';
import { and, eq, getTableColumns } from 'drizzle-orm';
import type { UnitMember } from '../../../common/access/actor';
import { Database } from '../../../common/database/database';
import { getOnlyRow } from '../../../common/database/query-helpers';
import { createFieldError, requireFound } from '../../../common/errors/problem-error';
import { Clock } from '../../../ports';
import { PassCredentials, retryShortCodeCollision } from '../pass-credentials';
import { PassHistoryService } from '../pass-history.service';
import { assertCanManage, assertEditable, assertNoTimeIssue } from '../pass-policy';
import { PassPublisher } from '../pass-publisher';
import { buildQuotaReservation, throwQuotaProblem } from '../pass-quota';
import { toPassValidity } from '../pass-views';
import { type PassRow, passes, passGroups } from '../passes.tables';
import { buildSearchTerms } from '../search-terms';
import { PassReader, residentPassColumns } from './pass-reader';

type LockedPass = PassRow & { groupTitle: string | null };
type PassChanges = Partial<typeof passes.$inferInsert>;

function getWindowChanges(row: PassRow, input: UpdatePassInput, now: Date): PassChanges {
  if (!input.startsAt && !input.endsAt) return {};
  if (row.schedule) throw createFieldError(input.endsAt ? 'endsAt' : 'startsAt', 'invalid');
  const { startsAt = row.startsAt.toISOString(), endsAt = row.endsAt.toISOString() } = input;
  assertNoTimeIssue(findWindowIssue({ startsAt, endsAt }, now));
  return { startsAt: new Date(startsAt), endsAt: new Date(endsAt) };
}

function getEntryChanges(row: PassRow, { maxEntries }: UpdatePassInput, now: Date): PassChanges {
  if (maxEntries === undefined) return {};
  // A series may still store the count of an earlier occurrence.
  const { usedEntries } = toPassValidity(row, now);
  if (maxEntries < usedEntries)
    throw createFieldError('maxEntries', 'below_used_entries', usedEntries);
  return { maxEntries, usedEntries: Math.min(row.usedEntries, maxEntries) };
}

function getPlateChanges(row: LockedPass, { plate }: UpdatePassInput): PassChanges {
  if (plate === undefined) return {};
  return { plate, searchTerms: buildSearchTerms({ ...row, plate }, row.groupTitle) };
}

@Injectable()
export class PassesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly credentials: PassCredentials,
    private readonly reader: PassReader,
    private readonly history: PassHistoryService,
    private readonly publisher: PassPublisher,
  ) {}

  async listHistory(
    actor: UnitMember,
    passId: string,
    query: PageQuery,
  ): Promise<Page<PassAttempt>> {
    await this.reader.getPass(actor, passId);
    return this.history.listAttempts(passId, query, actor.unitJoinedAt);
  }

  updatePass(actor: UnitMember, passId: string, input: UpdatePassInput): Promise<Pass> {
    return this.changePass(actor, passId, (row, now) => {
      assertEditable(row, now);
      return {
        ...getWindowChanges(row, input, now),
        ...getEntryChanges(row, input, now),
        ...getPlateChanges(row, input),
      };
    }).catch(throwQuotaProblem);
  }

  rotatePassCode(actor: UnitMember, passId: string): Promise<Pass> {
    return retryShortCodeCollision(() =>
      this.changePass(actor, passId, (row, now) => {
        assertEditable(row, now);
        return { ...this.credentials.generateColumns(row.estateId), sharedAt: null };
      }),
    );
  }

  revokePass(actor: UnitMember, passId: string): Promise<Pass> {
    return this.changePass(actor, passId, (row, now) => ({ revokedAt: row.revokedAt ?? now }));
  }

  /** Any member of the household can share a pass. */
  async markPassShared(actor: UnitMember, passId: string): Promise<Pass> {
    const [row] = await this.database.db
      .update(passes)
      .set({ sharedAt: this.clock.now() })
      .where(and(eq(passes.id, passId), this.reader.buildVisibilityFilter(actor)))
      .returning(residentPassColumns);
    const pass = this.reader.toPass(actor, requireFound(row, 'Pass'));
    this.publisher.publishUpdate({ ...actor, ...pass });
    return pass;
  }

  /** Applies the changes that `getChanges` derives from the locked row. */
  changePass(
    actor: UnitMember,
    passId: string,
    getChanges: (row: LockedPass, now: Date) => PassChanges,
  ): Promise<Pass> {
    return this.database.runTransaction(async (tx) => {
      const [lockedRow] = await tx
        .select({ ...getTableColumns(passes), groupTitle: passGroups.title })
        .from(passes)
        .leftJoin(passGroups, eq(passGroups.id, passes.groupId))
        .where(and(eq(passes.id, passId), this.reader.buildVisibilityFilter(actor)))
        .for('no key update', { of: passes });
      const row = requireFound(lockedRow, 'Pass');
      assertCanManage(actor, row);
      const now = this.clock.now();
      const changes = getChanges(row, now);
      const isReopening = row.closesAt <= now && (changes.maxEntries ?? 0) > row.usedEntries;
      if (isReopening)
        await tx.execute(buildQuotaReservation({ unitId: row.unitId, passCount: 1, now }));
      const updatedRows = await tx
        .update(passes)
        .set({ ...changes, version: row.version + 1 })
        .where(eq(passes.id, passId))
        .returning(residentPassColumns);
      this.publisher.publishUpdate(row, tx);
      return this.reader.toPass(actor, getOnlyRow(updatedRows));
    });
  }
}
