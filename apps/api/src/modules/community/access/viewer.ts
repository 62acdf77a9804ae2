import type { Membership } from '@serambi/contracts/community';
import type { ResidentActor } from '../../../common/access/actor';
import { ProblemError } from '../../../common/errors/problem-error';
import type { MemberRow } from '../members/members.tables';

/** An active member during one request. Its fields are also placeholder values of statements. */
export type Viewer = Pick<
  ResidentActor,
  'estateId' | 'unitId' | 'block' | 'unitNumber' | 'unitJoinedAt'
> & {
  residentId: string;
  memberId: string;
  member: MemberRow;
  /** Members whom the viewer blocks, and members who block the viewer. */
  blockedIds: string[];
  reportedIds: string[];
  now: Date;
};

export function getRestriction({
  member,
  now,
}: Pick<Viewer, 'member' | 'now'>): Membership['restriction'] {
  const { restrictedUntil, restrictionRule } = member;
  if (!restrictedUntil || !restrictionRule || restrictedUntil <= now) return null;
  return { endsAt: restrictedUntil.toISOString(), rule: restrictionRule };
}

export function canPost(viewer: Viewer): boolean {
  return getRestriction(viewer) === null;
}

export function assertCanPost(viewer: Pick<Viewer, 'member' | 'now'>): void {
  const restriction = getRestriction(viewer);
  if (restriction) {
    throw new ProblemError('posting_restricted', `Posting is paused until ${restriction.endsAt}`);
  }
}
