import { expect } from 'vitest';

/** Follows `nextCursor` to the last page. `afterPage` runs after each page. */
export async function listAllItems(client, path, query = {}, afterPage?) {
  const separator = path.includes('?') ? '&' : '?';
  const { status, body } = await client.get(`${path}${separator}${new URLSearchParams(query)}`);
  expect(status, body.detail).toBe(200);
  await afterPage?.();
  if (!body.nextCursor) return body.items;
  const nextQuery = { ...query, cursor: body.nextCursor };
  return [...body.items, ...(await listAllItems(client, path, nextQuery, afterPage))];
}
