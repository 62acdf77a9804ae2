import type { ModeratedMember } from '@serambi/contracts/community';
import { formatUnitLabel } from '@serambi/contracts/estates';
import { type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { units } from '../../estates/estates.tables';
import { residents } from '../../residents/residents.tables';
import { members } from '../members/members.tables';

type Identity = Omit<ModeratedMember, 'unitLabel'> & {
  block: string | null;
  number: string | null;
};

const member = alias(members, 'moderated_member');

/** Selects who a member really is. Only managers' routes may use it. */
export function buildModeratedMember(memberId: SQLWrapper): SQL<ModeratedMember> {
  const selectIdentity = sql`
    select json_build_object('id', ${member.id}, 'displayName', ${member.displayName},
      'residentName', ${residents.name}, 'block', ${units.block}, 'number', ${units.number})
    from ${members} ${member}
    left join ${residents} on ${residents.id} = ${member.residentId}
    left join ${units} on ${units.id} = ${residents.unitId}
    where ${member.id} = ${memberId}`;
  return sql`(${selectIdentity})`.mapWith(({ block, number, ...names }: Identity) => ({
    ...names,
    unitLabel: block && number && formatUnitLabel({ block, number }),
  }));
}
