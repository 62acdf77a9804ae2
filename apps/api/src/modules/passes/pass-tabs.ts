import type { PassTab } from '@serambi/contracts/passes';
import { type Placeholder, type SQL, type SQLWrapper, sql } from 'drizzle-orm';

/** `expired` holds every ended pass, used and revoked ones included. */
export function buildTabFilter(
  { startsAt, closesAt }: Record<'startsAt' | 'closesAt', SQLWrapper>,
  tab: PassTab | undefined,
  now: Date | Placeholder,
): SQL | undefined {
  if (!tab) return undefined;
  return {
    active: sql`${closesAt} > ${now} and ${startsAt} <= ${now}`,
    upcoming: sql`${closesAt} > ${now} and ${startsAt} > ${now}`,
    expired: sql`${closesAt} <= ${now}`,
  }[tab];
}
