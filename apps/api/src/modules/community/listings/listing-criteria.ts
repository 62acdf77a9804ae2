import { type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import { listings } from './listings.tables';

type ListingCriteria = Record<'type' | 'category' | 'minPriceCents' | 'maxPriceCents', SQLWrapper>;

/** The filters of the market and of a saved search. A null criterion matches every listing. */
export function buildListingCriteriaFilter(criteria: ListingCriteria): SQL {
  return sql`((${listings.type} = ${criteria.type} or ${criteria.type} is null)
    and (${listings.category} = ${criteria.category} or ${criteria.category} is null)
    and (${listings.priceCents} >= ${criteria.minPriceCents} or ${criteria.minPriceCents} is null)
    and (${listings.priceCents} <= ${criteria.maxPriceCents} or ${criteria.maxPriceCents} is null))`;
}
