import { Injectable } from '@nestjs/common';
import { and, eq, inArray, isNull, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../common/database/database';
import { getOnlyRow } from '../../common/database/query-helpers';
import type { DomainEvents } from '../../common/events/domain-events';
import { EventBus } from '../../common/events/event-bus';
import { Clock } from '../../ports';
import { ResidentNotifier } from './resident-notifier';
import { type ResidentRow, residents } from './residents.tables';

type Application = Pick<ResidentRow, 'estateId' | 'unitId' | 'name' | 'mobile' | 'email' | 'role'> &
  Partial<Pick<ResidentRow, 'purposeNoticeVersion'>>;

/** Whoever signed in with a previous number may have confirmed their own email. */
export function getEmailConfirmedAt(
  previous: ResidentRow | undefined,
  { email, mobile }: Pick<ResidentRow, 'email' | 'mobile'>,
): Date | null {
  return previous?.email === email && previous.mobile === mobile ? previous.emailConfirmedAt : null;
}

/** Every change of a resident's status. A method that takes a row expects it from lockResident. */
@Injectable()
export class ResidenciesService {
  constructor(
    private readonly clock: Clock,
    private readonly eventBus: EventBus,
    private readonly notifier: ResidentNotifier,
  ) {}

  /** Returns the row that matches every one of `conditions` and is not closed. */
  async lockResident(
    tx: Transaction,
    conditions: [SQL, ...SQL[]],
  ): Promise<ResidentRow | undefined> {
    const [resident] = await tx
      .select()
      .from(residents)
      .where(and(...conditions, isNull(residents.closedAt)))
      .for('no key update');
    return resident;
  }

  /**
   * Adds a pending row, which replaces `previous`. The new id keeps the previous unit's records
   * apart, and stops a manager from approving details that changed after they read them.
   */
  async submitApplication(
    tx: Transaction,
    application: Application,
    previous?: ResidentRow,
  ): Promise<ResidentRow> {
    if (previous) await this.endResidency(tx, previous, 'moved_out', { closesRow: true });
    const resident = getOnlyRow(
      await tx
        .insert(residents)
        .values({
          ...application,
          accountId: previous?.accountId,
          emailConfirmedAt: getEmailConfirmedAt(previous, application),
          rejectReason: previous?.estateId === application.estateId ? previous.rejectReason : null,
          status: 'pending',
          createdAt: this.clock.now(),
        })
        .returning(),
    );
    if (previous) {
      await this.eventBus.dispatch(tx, 'resident.replaced', {
        previousId: previous.id,
        residentId: resident.id,
      });
    }
    this.notifier.publishListChange(tx, resident.estateId);
    return resident;
  }

  /** Approves those of `candidateIds` who are pending in the estate, and returns their ids. */
  async approveResidents(
    tx: Transaction,
    estateId: string,
    candidateIds: string[],
  ): Promise<string[]> {
    const rows = await tx
      .update(residents)
      .set({ status: 'approved', rejectReason: null, unitJoinedAt: this.clock.now() })
      .where(
        and(
          eq(residents.estateId, estateId),
          inArray(residents.id, candidateIds),
          eq(residents.status, 'pending'),
        ),
      )
      .returning({ id: residents.id });
    const residentIds = rows.map((row) => row.id);
    await this.eventBus.dispatch(tx, 'residents.approved', { residentIds });
    await this.notifier.pushDecision(tx, residentIds, 'approved');
    await this.notifier.publishStatuses(tx, estateId, residentIds);
    return residentIds;
  }

  async rejectResident(
    tx: Transaction,
    { id, estateId }: ResidentRow,
    rejectReason: string,
  ): Promise<void> {
    await tx
      .update(residents)
      .set({ status: 'rejected', rejectReason, endedAt: this.clock.now() })
      .where(eq(residents.id, id));
    await this.notifier.pushDecision(tx, [id], 'rejected');
    await this.notifier.publishStatuses(tx, estateId, [id]);
  }

  /** Ends the resident's access. With `closesRow`, their number and email stop signing in to it. */
  async endResidency(
    tx: Transaction,
    { id: residentId, estateId, unitId, endedAt }: ResidentRow,
    cause: DomainEvents['resident.deactivated']['cause'],
    { closesRow }: { closesRow: boolean },
  ): Promise<void> {
    const now = this.clock.now();
    await tx
      .update(residents)
      .set({ status: 'removed', endedAt: endedAt ?? now, closedAt: closesRow ? now : undefined })
      .where(eq(residents.id, residentId));
    await this.eventBus.dispatch(tx, 'resident.deactivated', {
      estateId,
      unitId,
      residentId,
      cause,
    });
    await this.notifier.publishStatuses(tx, estateId, [residentId]);
  }

  async setLegacyDetails(
    tx: Transaction,
    { id }: ResidentRow,
    details: Pick<ResidentRow, 'legacyAccountId' | 'role'>,
  ): Promise<void> {
    await tx.update(residents).set(details).where(eq(residents.id, id));
  }

  async purgeResident(tx: Transaction, residentId: string): Promise<void> {
    const [resident] = await tx
      .select()
      .from(residents)
      .where(eq(residents.id, residentId))
      .for('update');
    if (!resident) return;
    const { estateId } = resident;
    await this.eventBus.dispatch(tx, 'resident.purging', { estateId, residentId });
    await tx.delete(residents).where(eq(residents.id, residentId));
    this.notifier.publishListChange(tx, estateId);
  }
}
