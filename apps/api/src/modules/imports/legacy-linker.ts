import { Injectable } from '@nestjs/common';
import { formatUnitLabel } from '@serambi/contracts/estates';
import { and, desc, eq, inArray, isNotNull, notExists, or } from 'drizzle-orm';
import type { Transaction } from '../../common/database/database';
import { EventBus } from '../../common/events/event-bus';
import { Clock } from '../../ports';
import { DoorGrantsService } from '../doors/management/door-grants.service';
import { units } from '../estates/estates.tables';
import { ResidenciesService } from '../residents/residencies.service';
import { type ResidentRow, residents } from '../residents/residents.tables';
import { StaffMailer } from '../staff/staff-mailer';
import { type LegacyAccountRow, legacyAccounts } from './imports.tables';
import { buildLegacyStatusSql } from './legacy-accounts.service';

/** Links an account of the earlier app when its mobile number is verified. */
@Injectable()
export class LegacyLinker {
  constructor(
    private readonly clock: Clock,
    private readonly doorGrants: DoorGrantsService,
    private readonly mailer: StaffMailer,
    private readonly residencies: ResidenciesService,
    eventBus: EventBus,
  ) {
    eventBus.subscribe('mobile.verified', (tx, { mobile }) => this.linkAccount(tx, mobile));
    eventBus.subscribe('resident.replaced', (tx, { previousId, residentId }) =>
      this.transferLink(tx, previousId, residentId),
    );
    eventBus.subscribe('residents.approved', (tx, { residentIds }) =>
      this.grantDoors(tx, residentIds),
    );
  }

  private async linkAccount(tx: Transaction, mobile: string): Promise<void> {
    const now = this.clock.now();
    const existing = await this.residencies.lockResident(tx, [eq(residents.mobile, mobile)]);
    const endedResidencies = tx
      .select()
      .from(residents)
      .where(
        and(
          eq(residents.mobile, mobile),
          inArray(residents.status, ['rejected', 'removed']),
          // An application that was replaced before any decision is neither.
          or(isNotNull(residents.unitJoinedAt), isNotNull(residents.rejectReason)),
        ),
      );
    const [match] = await tx
      .select({ record: legacyAccounts, unit: units, status: buildLegacyStatusSql(now) })
      .from(legacyAccounts)
      .innerJoin(units, eq(units.id, legacyAccounts.unitId))
      .where(
        and(
          eq(legacyAccounts.mobile, mobile),
          // A record never moves a resident who registered for another unit.
          existing && eq(legacyAccounts.unitId, existing.unitId),
          notExists(endedResidencies),
        ),
      )
      .orderBy(desc(legacyAccounts.importedAt))
      .limit(1)
      .for('update', { of: legacyAccounts });
    if (!match) return;

    const { record, unit, status } = match;
    const resident = await this.attachResident(tx, record, mobile, existing);
    if (resident.status === 'approved') await this.grantDoors(tx, [resident.id]);
    else if (status !== 'stale')
      await this.residencies.approveResidents(tx, record.estateId, [resident.id]);
    const needsApproval = resident.status !== 'approved' && status === 'stale';
    await this.mailer.mailManagers(tx, record.estateId, {
      subject: `Account linked for ${formatUnitLabel(unit)}`,
      text: `Account ${record.legacyId} from the earlier app has signed in to Serambi. ${
        needsApproval
          ? 'Its record is old and the number may have changed hands, so it is waiting for your approval.'
          : 'The resident is approved and has their doors.'
      }`,
      path: '/manager/residents',
    });
  }

  /** Marks the record as used by `existing`, or by a new pending resident with its details. */
  private async attachResident(
    tx: Transaction,
    record: LegacyAccountRow,
    mobile: string,
    existing?: ResidentRow,
  ): Promise<ResidentRow> {
    const { estateId, unitId, role, legacyId } = record;
    const application = {
      estateId,
      unitId,
      role,
      mobile,
      name: record.name ?? legacyId,
      email: '',
    };
    const resident = existing ?? (await this.residencies.submitApplication(tx, application));
    // The record vouches for its own role, not for the one that an applicant chose.
    await this.residencies.setLegacyDetails(tx, resident, {
      legacyAccountId: legacyId,
      role: resident.status === 'approved' ? resident.role : role,
    });
    await tx
      .update(legacyAccounts)
      .set({ residentId: resident.id, usedAt: this.clock.now(), name: null, mobile: null })
      .where(eq(legacyAccounts.id, record.id));
    return resident;
  }

  /** Keeps the record of an applicant who applies again in its estate before any approval. */
  private async transferLink(
    tx: Transaction,
    previousId: string,
    residentId: string,
  ): Promise<void> {
    const rows = await tx
      .select()
      .from(residents)
      .where(inArray(residents.id, [previousId, residentId]));
    const resident = rows.find(({ id }) => id === residentId);
    if (!resident || rows.some(({ unitJoinedAt }) => unitJoinedAt)) return;
    const [record] = await tx
      .update(legacyAccounts)
      .set({ residentId })
      .where(
        and(
          eq(legacyAccounts.residentId, previousId),
          eq(legacyAccounts.estateId, resident.estateId),
        ),
      )
      .returning();
    if (record?.unitId !== resident.unitId) return;
    await this.residencies.setLegacyDetails(tx, resident, {
      legacyAccountId: record.legacyId,
      role: resident.role,
    });
  }

  private async grantDoors(tx: Transaction, residentIds: string[]): Promise<void> {
    const { estateId, unitId, doorIds, residentId } = legacyAccounts;
    const records = await tx
      .select({ estateId, unitId, doorIds })
      .from(legacyAccounts)
      // A manager can correct the unit before approving.
      .innerJoin(residents, and(eq(residents.id, residentId), eq(residents.unitId, unitId)))
      .where(inArray(residentId, residentIds));
    for (const record of records) {
      await this.doorGrants.grantDoorsToUnit(tx, record, record.doorIds);
    }
  }
}
