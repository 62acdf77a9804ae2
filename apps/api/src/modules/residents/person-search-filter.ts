import { and, or, type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import { escapeLikePattern } from '../../common/database/query-helpers';
import { buildUnitSearchFilter } from '../estates/unit-queries';

// Four digits in a row are required, so that `05-12` does not match inside a mobile number.
const MOBILE_FRAGMENT = /^(?=.*\d{4})[\d\s+-]+$/;

function matchSubstring(column: SQLWrapper, text: string): SQL {
  return sql`${column} ilike ${`%${escapeLikePattern(text)}%`}`;
}

/** Matches a name in any word order, part of a mobile number or email, or the joined unit. */
export function buildPersonSearchFilter(
  query: string,
  { name, mobile, email }: { name: SQLWrapper; mobile: SQLWrapper; email?: SQLWrapper },
): SQL | undefined {
  return or(
    and(...query.split(/\s+/).map((word) => matchSubstring(name, word))),
    email && query.includes('@') ? matchSubstring(email, query) : undefined,
    MOBILE_FRAGMENT.test(query) ? matchSubstring(mobile, query.replace(/\D/g, '')) : undefined,
    buildUnitSearchFilter(query),
  );
}
