import { Injectable } from '@nestjs/common';
import type {
  ApprovalResult,
  CorrectResidentInput,
  ManagedResident,
  ResidentStatus,
} from '@serambi/contracts/residents';
import { eq } from 'drizzle-orm';
import type { StaffActor } from '../../common/access/actor';
import { AuditLog } from '../../common/audit/audit-log';
import { mapConstraintErrors } from '../../common/database/constraint-errors';
import { Database, type Transaction } from '../../common/database/database';
import { createFieldError, ProblemError, requireFound } from '../../common/errors/problem-error';
import { devices } from '../auth/auth.tables';
import { DevicesService } from '../auth/devices.service';
import { resolveUnitId } from '../estates/unit-queries';
import { ProfileService } from './profile.service';
import { getEmailConfirmedAt, ResidenciesService } from './residencies.service';
import { ResidentNotifier } from './resident-notifier';
import { ResidentSearchService } from './resident-search.service';
import { type ResidentRow, residents } from './residents.tables';

const CORRECTABLE_FIELDS = ['name', 'mobile', 'email', 'role', 'unitId'] as const;

type Details = Pick<ResidentRow, (typeof CORRECTABLE_FIELDS)[number]>;

function assertStatus({ status }: ResidentRow, expected: ResidentStatus): void {
  if (status !== expected)
    throw new ProblemError('conflict', `status must be ${expected}; received ${status}`);
}

@Injectable()
export class ResidentManagementService {
  constructor(
    private readonly database: Database,
    private readonly auditLog: AuditLog,
    private readonly devices: DevicesService,
    private readonly notifier: ResidentNotifier,
    private readonly profiles: ProfileService,
    private readonly residencies: ResidenciesService,
    private readonly search: ResidentSearchService,
  ) {}

  approveResidents(actor: StaffActor, residentIds: string[]): Promise<ApprovalResult> {
    return this.database.runTransaction(async (tx) => {
      const approvedIds = await this.residencies.approveResidents(tx, actor.estateId, residentIds);
      for (const id of approvedIds)
        await this.recordAction(tx, actor, id, 'approved', 'Approved a registration');
      return { approvedIds };
    });
  }

  rejectResident(actor: StaffActor, id: string, reason: string): Promise<void> {
    return this.database.runTransaction(async (tx) => {
      const resident = await this.lockResident(tx, actor, id);
      assertStatus(resident, 'pending');
      await this.residencies.rejectResident(tx, resident, reason);
      await this.recordAction(tx, actor, id, 'rejected', 'Rejected a registration');
    });
  }

  moveOutResident(actor: StaffActor, id: string): Promise<void> {
    return this.database.runTransaction(async (tx) => {
      const resident = await this.lockResident(tx, actor, id);
      assertStatus(resident, 'approved');
      await this.residencies.endResidency(tx, resident, 'moved_out', { closesRow: false });
      await this.recordAction(tx, actor, id, 'moved_out', 'Moved a resident out');
    });
  }

  async correctResident(
    actor: StaffActor,
    id: string,
    { block, unitNumber, ...input }: CorrectResidentInput,
  ): Promise<ManagedResident> {
    const { estateId } = actor;
    const { unit } = await this.search.getResident(actor, id);
    const address = { estateId, block: block ?? unit.block, unitNumber: unitNumber ?? unit.number };
    const currentId = await this.database.runTransaction(async (tx) => {
      const resident = await this.lockResident(tx, actor, id);
      const { name, mobile, email, role } = { ...resident, ...input };
      const details = { name, mobile, email, role, unitId: await resolveUnitId(tx, address) };
      const changedFields = CORRECTABLE_FIELDS.filter(
        (field) => details[field] !== resident[field],
      );
      if (changedFields.length === 0) return id;
      // Whoever signed in with the previous number may not be this resident.
      if (mobile !== resident.mobile)
        await this.devices.revokeDevices(tx, [eq(devices.residentId, id)]);
      const isMove = resident.status === 'approved' && changedFields.includes('unitId');
      const saving = isMove
        ? this.moveToUnit(tx, resident, details)
        : this.updateDetails(tx, resident, details);
      const savedId = await saving.catch(
        mapConstraintErrors({ residents_mobile_key: createFieldError('mobile', 'mobile_taken') }),
      );
      const description = `Corrected a resident’s ${changedFields.join(', ').replace('unitId', 'unit')}`;
      await this.recordAction(tx, actor, savedId, 'corrected', description);
      return savedId;
    });
    return this.search.getResident(actor, currentId);
  }

  /** A new residency, so that the previous unit's passes end and its history stays behind. */
  private async moveToUnit(
    tx: Transaction,
    resident: ResidentRow,
    details: Details,
  ): Promise<string> {
    const { estateId, purposeNoticeVersion } = resident;
    const { id } = await this.residencies.submitApplication(
      tx,
      { ...details, estateId, purposeNoticeVersion },
      resident,
    );
    await this.profiles.transferPhoto(tx, resident, id);
    await this.residencies.approveResidents(tx, estateId, [id]);
    return id;
  }

  private async updateDetails(
    tx: Transaction,
    resident: ResidentRow,
    details: Details,
  ): Promise<string> {
    const { id, estateId } = resident;
    await tx
      .update(residents)
      .set({ ...details, emailConfirmedAt: getEmailConfirmedAt(resident, details) })
      .where(eq(residents.id, id));
    await this.notifier.publishStatuses(tx, estateId, [id]);
    return id;
  }

  private async lockResident(tx: Transaction, actor: StaffActor, id: string): Promise<ResidentRow> {
    const resident = await this.residencies.lockResident(tx, [
      eq(residents.id, id),
      eq(residents.estateId, actor.estateId),
    ]);
    return requireFound(resident, 'Resident');
  }

  private recordAction(
    tx: Transaction,
    actor: StaffActor,
    residentId: string,
    verb: string,
    description: string,
  ): Promise<void> {
    return this.auditLog.recordAction(tx, actor, {
      action: `resident.${verb}`,
      description,
      residentId,
      targetId: residentId,
    });
  }
}
