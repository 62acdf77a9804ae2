import { getFileUrl } from '@serambi/contracts/files';
import type { HouseholdMember, Profile } from '@serambi/contracts/residents';
import { and, eq, inArray } from 'drizzle-orm';
import type { Executor } from '../../common/database/database';
import { type ResidentRow, residents } from './residents.tables';

type ResidentFields = Omit<Profile, 'photoUrl' | 'purposeNoticeVersion' | 'estate'>;

export function getPhotoUrl({ photoId }: Pick<ResidentRow, 'photoId'>): string | null {
  return photoId && getFileUrl(photoId, 'thumbnail');
}

export function toResidentFields(resident: ResidentRow, unit: Profile['unit']): ResidentFields {
  return {
    id: resident.id,
    name: resident.name,
    mobile: resident.mobile,
    email: resident.email,
    isEmailConfirmed: resident.emailConfirmedAt !== null,
    role: resident.role,
    status: resident.status,
    rejectReason: resident.rejectReason,
    unitJoinedAt: resident.unitJoinedAt?.toISOString() ?? null,
    createdAt: resident.createdAt.toISOString(),
    unit,
  };
}

/** The approved residents of `unitIds`, owners first. */
export async function listHouseholdMembers(
  executor: Executor,
  unitIds: string[],
): Promise<(HouseholdMember & { unitId: string })[]> {
  const { id, unitId, name, role, photoId } = residents;
  const rows = await executor
    .select({ id, unitId, name, role, photoId })
    .from(residents)
    .where(and(inArray(unitId, unitIds), eq(residents.status, 'approved')))
    .orderBy(role, name, id);
  return rows.map((row) => ({ ...row, photoUrl: getPhotoUrl(row) }));
}
