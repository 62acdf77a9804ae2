import { PASS_LIMITS } from '@serambi/contracts/passes';
import { type Placeholder, type SQL, sql } from 'drizzle-orm';
import { getViolatedConstraint } from '../../common/database/query-helpers';
import { ProblemError } from '../../common/errors/problem-error';
import { passes, passQuotas, QUOTA_CONSTRAINT } from './passes.tables';

interface QuotaRequest {
  unitId: string | Placeholder;
  passCount: number;
  now: Date | Placeholder;
}

/**
 * A statement that violates QUOTA_CONSTRAINT when the unit cannot have `passCount` more passes.
 * Its snapshot misses concurrent creations, but the row that it locks has their reservations, so
 * the difference between the two `reserved_count` values completes the count.
 */
export function buildQuotaReservation({ unitId, passCount, now }: QuotaRequest): SQL {
  return sql`
    insert into ${passQuotas} as quota (unit_id, reserved_count, open_count)
    select ${unitId}::uuid, ${passCount}::int, ${passCount}::int + count(*) from ${passes}
    where ${passes.unitId} = ${unitId} and ${passes.closesAt} > ${now}
    on conflict (unit_id) do update set
      reserved_count = quota.reserved_count + excluded.reserved_count,
      open_count = excluded.open_count + quota.reserved_count
        - coalesce((select reserved_count from ${passQuotas} where unit_id = ${unitId}), 0)`;
}

export function isQuotaViolation(error: unknown): boolean {
  return getViolatedConstraint(error) === QUOTA_CONSTRAINT;
}

/** Rethrows `error`, as `pass_limit_reached` if a reservation caused it. */
export function throwQuotaProblem(error: unknown): never {
  if (!isQuotaViolation(error)) throw error;
  const limit = PASS_LIMITS.openPassesPerUnit;
  throw new ProblemError(
    'pass_limit_reached',
    `A unit can have at most ${limit} passes that have not ended`,
    { limit },
  );
}
