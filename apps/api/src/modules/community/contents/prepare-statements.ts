import type { SQL } from 'drizzle-orm';
import type { Statement } from '../../../common/database/prepare-list';

/** Prepares one statement for each named filter, so that each gets its own query plan. */
export function prepareStatements<Name extends string, Row>(
  namePrefix: string,
  filters: Record<Name, SQL | undefined>,
  prepareStatement: (name: string, filter: SQL | undefined) => Statement<Row>,
): Record<Name, Statement<Row>> {
  const entries = Object.entries<SQL | undefined>(filters).map(([name, filter]) => [
    name,
    prepareStatement(`${namePrefix}_${name}`, filter),
  ]);
  return Object.fromEntries(entries);
}
