import { Reflector } from '@nestjs/core';
import type { Feature } from '@serambi/contracts/estates';
import { ProblemError } from '../errors/problem-error';
import type { Actor, UnitMember } from './actor';

/**
 * `resident` admits any status, `approvedResident` needs approval, and `activeResident` also needs
 * an active unit. `anonymous` reads no credential.
 */
export type AccessRole = Actor['kind'] | 'approvedResident' | 'activeResident' | 'anonymous';

export interface AccessRule {
  actors: AccessRole[];
  /** The estate must have this feature enabled. */
  feature?: Feature;
}

export const Access = Reflector.createDecorator<AccessRule>();

/** Returns why `member` cannot open doors, take calls or create passes, or null. */
export function getStatusDenial(
  member: UnitMember,
): 'resident_not_approved' | 'unit_inactive' | null {
  if (member.status !== 'approved') return 'resident_not_approved';
  return member.unitAccessStatus === 'active' ? null : 'unit_inactive';
}

function getRoleDenial(
  roles: AccessRole[],
  actor: Actor,
): ReturnType<typeof getStatusDenial> | 'forbidden' {
  if (roles.includes(actor.kind)) return null;
  if (actor.kind !== 'resident') return 'forbidden';
  if (roles.includes('approvedResident')) {
    return actor.status === 'approved' ? null : 'resident_not_approved';
  }
  return roles.includes('activeResident') ? getStatusDenial(actor) : 'forbidden';
}

export function assertAccess({ actors, feature }: AccessRule, actor: Actor): void {
  const denial = getRoleDenial(actors, actor);
  if (denial) throw new ProblemError(denial, `Route requires one of: ${actors.join(', ')}`);
  if (feature && !actor.enabledFeatures.includes(feature)) {
    throw new ProblemError('feature_disabled', `Feature ${feature} is disabled for this estate`);
  }
}
