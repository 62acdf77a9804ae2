import { fillPlaceholders, sql } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import { expect, test } from 'vitest';
import { mergePlaceholders } from './merge-placeholders';

test('mergePlaceholders binds a repeated placeholder once, and equal constants separately', () => {
  const [id, block, sameId] = ['id', 'block', 'id'].map((name) => sql.placeholder(name));
  const query = new PgDialect().sqlToQuery(sql`select ${id}, ${1}, ${sameId}, ${block}, ${1}`);

  const merged = mergePlaceholders(query);

  expect(merged.sql).toBe('select $1, $2, $1, $3, $4');
  expect(fillPlaceholders(merged.params, { id: 'a', block: '12' })).toEqual(['a', 1, '12', 1]);
});
