import { isPassEditable, type TimeIssue } from '@serambi/contracts/passes';
import { type Placeholder, type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import type { UnitMember } from '../../common/access/actor';
import { createFieldError, ProblemError } from '../../common/errors/problem-error';
import { toPassValidity } from './pass-views';
import type { PassRow } from './passes.tables';

export function canManagePass(actor: UnitMember, pass: { createdBy: string }): boolean {
  return actor.role === 'owner' || actor.id === pass.createdBy;
}

export function assertCanManage(actor: UnitMember, pass: { createdBy: string }): void {
  if (!canManagePass(actor, pass)) {
    throw new ProblemError(
      'forbidden',
      'Only the creator or an owner of the unit can change a pass',
    );
  }
}

export function createPassEndedError(): ProblemError {
  return new ProblemError('pass_ended', 'An expired or revoked pass cannot be edited');
}

export function assertEditable(row: PassRow, now: Date): void {
  if (!isPassEditable(toPassValidity(row, now), now)) throw createPassEndedError();
}

export function assertNoTimeIssue(issue: TimeIssue | null): void {
  if (issue) throw createFieldError(issue.path, issue.code, issue.limit);
}

/** Hides the passes that had ended when the resident joined the unit. */
export function buildHouseholdFilter(
  pass: Record<'closesAt' | 'createdAt', SQLWrapper>,
  unitJoinedAt: Date | Placeholder | null,
): SQL {
  return sql`(${pass.createdAt} >= ${unitJoinedAt} or ${pass.closesAt} > ${unitJoinedAt})`;
}
