import { and, eq, inArray } from 'drizzle-orm';
import type { Executor, Transaction } from '../../../common/database/database';
import { ProblemError, requireFound } from '../../../common/errors/problem-error';
import { residents } from '../../residents/residents.tables';
import type { Viewer } from '../access/viewer';
import { buildUnblockedFilter, CURRENT_VIEWER, EACH_MEMBER } from '../access/visibility';
import { type MemberFields, memberColumns } from './member-views';
import { type MemberRow, members } from './members.tables';

/** Finds a current member of the viewer's estate with no block between the two. */
export async function findVisibleMember(
  executor: Executor,
  viewer: Viewer,
  memberId: string,
): Promise<(MemberFields & { joinedAt: Date }) | undefined> {
  const [member] = await executor
    .select({ ...memberColumns, joinedAt: members.joinedAt })
    .from(members)
    .where(
      and(
        eq(members.id, memberId),
        eq(members.estateId, viewer.estateId),
        EACH_MEMBER.isMember,
        buildUnblockedFilter(CURRENT_VIEWER, members.id),
      ),
    )
    .execute(viewer);
  return member;
}

/** Makes leaving wait for the transaction, so that nothing it writes is left behind. */
export async function lockActiveMembership(tx: Transaction, { memberId }: Viewer): Promise<void> {
  const [member] = await tx
    .select({ id: members.id })
    .from(members)
    .where(and(eq(members.id, memberId), EACH_MEMBER.isMember))
    .for('share');
  if (!member) throw new ProblemError('membership_required', `Member ${memberId} has left`);
}

/** Locks a member of the estate, whatever their status and blocks. */
export async function lockMember(
  tx: Transaction,
  estateId: string,
  memberId: string,
): Promise<MemberRow> {
  const [member] = await tx
    .select()
    .from(members)
    .where(and(eq(members.id, memberId), eq(members.estateId, estateId)))
    .for('no key update');
  return requireFound(member, 'Member');
}

/** Includes the memberships of the account's other residencies. */
export function selectAccountMemberships(
  tx: Transaction,
  residentId: string,
): Promise<Pick<MemberRow, 'id' | 'estateId'>[]> {
  const accountIds = tx
    .select({ id: residents.accountId })
    .from(residents)
    .where(eq(residents.id, residentId));
  return tx
    .select({ id: members.id, estateId: members.estateId })
    .from(members)
    .innerJoin(residents, eq(residents.id, members.residentId))
    .where(inArray(residents.accountId, accountIds));
}

export type MemberKeys = Pick<MemberRow, 'id' | 'estateId' | 'residentId'>;

/** Returns every member id of one person in an estate. Moving to another unit gives a new one. */
export async function listLinkedMemberIds(
  tx: Transaction,
  { id, estateId, residentId }: MemberKeys,
): Promise<string[]> {
  if (!residentId) return [id];
  const memberships = await selectAccountMemberships(tx, residentId);
  return memberships.filter((member) => member.estateId === estateId).map((member) => member.id);
}
