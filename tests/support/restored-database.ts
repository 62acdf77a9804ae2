import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { expect } from 'vitest';
import { connectDoorAgent } from '../../dev/fixtures/door-agent';
import { createSignInDriver } from '../api/support/sign-in';

/** Returns the row count of each table, except the one that an idle server writes. */
export async function countRows(db) {
  const { rows: tables } = await db.execute(sql`
    select tablename from pg_tables where schemaname = 'public' and tablename <> 'worker_leases'`);
  const rowCounts = {};
  for (const { tablename } of tables) {
    rowCounts[tablename] = await db.$count(sql`public.${sql.identifier(tablename)}`);
  }
  return rowCounts;
}

/** Uses each credential of a `loadSampleWithManifest` result on an API with a copy of its data. */
export async function expectSampleToWork(api, { owner, pass, door, agent }) {
  const driver = createSignInDriver(api);
  const tokens = await driver.signIn(owner.mobile);
  const { refreshToken } = owner;
  const { body: refreshedTokens } = await driver.anonymous.post('/auth/refresh', { refreshToken });
  for (const credential of [tokens, refreshedTokens]) {
    expect(await driver.getProfile(credential)).toMatchObject({ name: owner.name });
  }

  const client = api.createClient(tokens);
  expect((await client.get(`/passes/${pass.id}`)).body).toMatchObject(pass);
  for (const path of ['/activity', '/notices', '/community/posts', '/community/search?q=sofa']) {
    expect((await client.get(path)).body.items.length, path).toBeGreaterThan(0);
  }

  await connectDoorAgent(api, agent);
  const opening = await client.post(`/doors/${door.id}/open`);
  const scan = await api
    .createClient(door.readerToken)
    .post('/hardware/scans', { scanId: randomUUID(), code: pass.code });
  expect([opening.body, scan.body]).toEqual([{ result: 'ok' }, { result: 'ok' }]);
  expect(api.relay.getPulseCount(door.id)).toBe(2);
}
