import { Injectable } from '@nestjs/common';
import {
  type AddGuestsInput,
  type CreatePassGroupInput,
  type ExtendPassGroupInput,
  findWindowIssue,
  PASS_LIMITS,
  type PassGroup,
} from '@serambi/contracts/passes';
import { and, eq, exists, inArray, isNull } from 'drizzle-orm';
import type { UnitMember } from '../../../common/access/actor';
import { Database, type Transaction } from '../../../common/database/database';
import { createFieldError, requireFound } from '../../../common/errors/problem-error';
import { deriveId } from '../../../common/http/parameters';
import { Clock } from '../../../ports';
import { PassCredentials, retryShortCodeCollision } from '../pass-credentials';
import {
  assertCanManage,
  assertNoTimeIssue,
  canManagePass,
  createPassEndedError,
} from '../pass-policy';
import { PassPublisher } from '../pass-publisher';
import { buildQuotaReservation, throwQuotaProblem } from '../pass-quota';
import { nextPassVersion, type PassGroupRow, passes, passGroups } from '../passes.tables';
import { buildSearchTerms } from '../search-terms';
import { EligibleDoors } from './eligible-doors';
import { PassReader } from './pass-reader';

function isOpen(
  { revokedAt, endsAt }: Pick<PassGroupRow, 'revokedAt' | 'endsAt'>,
  now: Date,
): boolean {
  return !revokedAt && now < endsAt;
}

@Injectable()
export class PassGroupsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly credentials: PassCredentials,
    private readonly eligibleDoors: EligibleDoors,
    private readonly reader: PassReader,
    private readonly publisher: PassPublisher,
  ) {}

  async getGroup(actor: UnitMember, id: string): Promise<PassGroup> {
    const [[row], guests] = await Promise.all([
      this.database.db.select().from(passGroups).where(eq(passGroups.id, id)),
      this.reader.listPasses(actor, eq(passes.groupId, id)),
    ]);
    // A group is visible to whoever can see one of its passes.
    const group = requireFound(guests.length > 0 ? row : null, 'Pass group');
    return {
      id,
      title: group.title,
      startsAt: group.startsAt.toISOString(),
      endsAt: group.endsAt.toISOString(),
      revokedAt: group.revokedAt?.toISOString() ?? null,
      guests,
      canEdit:
        canManagePass(actor, group) &&
        actor.unitAccessStatus === 'active' &&
        isOpen(group, this.clock.now()),
      canRevoke: guests.some((guest) => guest.canRevoke),
    };
  }

  async createGroup(
    actor: UnitMember,
    id: string,
    { guestNames, ...input }: CreatePassGroupInput,
  ): Promise<PassGroup> {
    const createdAt = this.clock.now();
    assertNoTimeIssue(findWindowIssue(input, createdAt));
    const values = {
      ...input,
      id,
      estateId: actor.estateId,
      unitId: actor.unitId,
      startsAt: new Date(input.startsAt),
      endsAt: new Date(input.endsAt),
      doorIds: await this.eligibleDoors.validateDoorIds(actor, input.doorIds),
      createdBy: actor.id,
      createdAt,
    };
    return this.saveGroup(actor, id, async (tx) => {
      const [group] = await tx.insert(passGroups).values(values).onConflictDoNothing().returning();
      if (group) await this.insertGuests(tx, group, { requestId: id, guestNames, firstIndex: 0 });
    });
  }

  addGuests(
    actor: UnitMember,
    id: string,
    requestId: string,
    { guestNames }: AddGuestsInput,
  ): Promise<PassGroup> {
    return this.saveGroup(actor, id, async (tx) => {
      const group = await this.lockGroup(tx, actor, id);
      const guests = await tx.select({ id: passes.id }).from(passes).where(eq(passes.groupId, id));
      if (guests.some((guest) => guest.id === deriveId(requestId, 0))) return;
      if (!isOpen(group, this.clock.now())) throw createPassEndedError();
      if (guests.length + guestNames.length > PASS_LIMITS.groupGuests) {
        throw createFieldError('guestNames', 'too_big', PASS_LIMITS.groupGuests);
      }
      await this.insertGuests(tx, group, { requestId, guestNames, firstIndex: guests.length });
    });
  }

  /** Moves the end of every open pass in the group, except those already extended beyond it. */
  extendGroup(actor: UnitMember, id: string, input: ExtendPassGroupInput): Promise<PassGroup> {
    return this.saveGroup(actor, id, async (tx) => {
      const group = await this.lockGroup(tx, actor, id);
      const now = this.clock.now();
      if (!isOpen(group, now)) throw createPassEndedError();
      const endsAt = new Date(input.endsAt);
      const guests = await tx
        .select()
        .from(passes)
        .where(eq(passes.groupId, id))
        .for('no key update');
      const changedGuests = guests.filter(
        (guest) => isOpen(guest, now) && (guest.endsAt <= group.endsAt || guest.endsAt < endsAt),
      );
      for (const { startsAt } of [group, ...changedGuests]) {
        assertNoTimeIssue(findWindowIssue({ ...input, startsAt: startsAt.toISOString() }, now));
      }
      await tx.update(passGroups).set({ endsAt }).where(eq(passGroups.id, id));
      await tx
        .update(passes)
        .set({ endsAt, version: nextPassVersion })
        .where(
          inArray(
            passes.id,
            changedGuests.map((guest) => guest.id),
          ),
        );
    });
  }

  revokeGroup(actor: UnitMember, id: string): Promise<PassGroup> {
    return this.saveGroup(actor, id, async (tx) => {
      const revokedAt = (await this.lockGroup(tx, actor, id)).revokedAt ?? this.clock.now();
      await tx.update(passGroups).set({ revokedAt }).where(eq(passGroups.id, id));
      await tx
        .update(passes)
        .set({ revokedAt, version: nextPassVersion })
        .where(and(eq(passes.groupId, id), isNull(passes.revokedAt)));
    });
  }

  private async saveGroup(
    actor: UnitMember,
    id: string,
    applyChanges: (tx: Transaction) => Promise<void>,
  ): Promise<PassGroup> {
    await retryShortCodeCollision(() => this.database.runTransaction(applyChanges)).catch(
      throwQuotaProblem,
    );
    this.publisher.publishUpdate({ ...actor, id: null, groupId: id });
    return this.getGroup(actor, id);
  }

  private async lockGroup(tx: Transaction, actor: UnitMember, id: string): Promise<PassGroupRow> {
    const visibleGuests = tx
      .select({ id: passes.id })
      .from(passes)
      .where(and(eq(passes.groupId, id), this.reader.buildVisibilityFilter(actor)));
    const [row] = await tx
      .select()
      .from(passGroups)
      .where(and(eq(passGroups.id, id), exists(visibleGuests)))
      .for('no key update');
    const group = requireFound(row, 'Pass group');
    assertCanManage(actor, group);
    return group;
  }

  private async insertGuests(
    tx: Transaction,
    { id: groupId, title, ...template }: PassGroupRow,
    {
      requestId,
      guestNames,
      firstIndex,
    }: AddGuestsInput & { requestId: string; firstIndex: number },
  ): Promise<void> {
    const now = this.clock.now();
    await tx.execute(
      buildQuotaReservation({ unitId: template.unitId, passCount: guestNames.length, now }),
    );
    await tx.insert(passes).values(
      guestNames.map((visitorName, index) => ({
        ...template,
        ...this.credentials.generateColumns(template.estateId),
        id: deriveId(requestId, index),
        kind: 'group' as const,
        groupId,
        guestIndex: firstIndex + index,
        createdAt: now,
        visitorName,
        searchTerms: buildSearchTerms({ visitorName }, title),
      })),
    );
  }
}
