import type { ManagedDoor } from '@serambi/contracts/doors';
import { sql } from 'drizzle-orm';
import { doorGrants, doors } from '../doors.tables';

const { block, unitId } = doorGrants;

/** An expression over `doors`. */
export const grantSummary = sql<ManagedDoor['grants']>`(${sql`select json_build_object(
    'isEstateWide', coalesce(bool_or(${block} is null and ${unitId} is null), false),
    'blocks', coalesce(
      array_agg(${block} order by length(${block}), ${block}) filter (where ${block} is not null),
      '{}'),
    'unitCount', count(${unitId}))
  from ${doorGrants} where ${doorGrants.doorId} = ${doors.id}`})`;
