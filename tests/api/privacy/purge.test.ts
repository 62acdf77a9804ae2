import { devices } from '@serambi/api/modules/auth/auth.tables';
import { files } from '@serambi/api/modules/files/files.tables';
import { DAY_MS } from '@serambi/contracts/common';
import { eq, sql } from 'drizzle-orm';
import { glob } from 'tinyglobby';
import { expect, test } from 'vitest';
import { createLegacyEstate } from '../imports/legacy-estate';
import { uploadPhoto } from '../support/photos';
import { createSignInDriver } from '../support/sign-in';
import { startTestApi } from '../support/test-api';
import {
  exerciseAccount,
  exerciseCommunity,
  exerciseDoorsAndCalls,
  exercisePasses,
} from './resident-activity';

const MARKER_PREFIX = 'zqmarker';
const PLATE = 'SGX7531K';

const api = await startTestApi({ config: { rateLimitMultiplier: 100 } });
const { getProfile, signIn } = createSignInDriver(api);

/** Every row of every table in every schema, and the file store's keys, as text by location. */
async function dumpStorage() {
  const { rows: tables } = await api.db.execute(sql`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`);
  const dump = {
    'file store': (await glob('**', { cwd: api.fileDirectory, dot: true })).join('\n'),
  };
  for (const { name } of tables) {
    const { rows } = await api.db.execute(
      sql`select source_row::text as text from ${sql.raw(name)} source_row`,
    );
    dump[name] = rows.map(({ text }) => text.toLowerCase()).join('\n');
  }
  return dump;
}

/** Returns the locations of each of `values` that is stored anywhere. */
async function findValues(values) {
  const dump = await dumpStorage();
  const listLocations = (value) =>
    Object.keys(dump).filter((location) => dump[location].includes(value.toLowerCase()));
  return Object.fromEntries(
    values
      .map((value) => [value, listLocations(value)])
      .filter(([, locations]) => locations.length > 0),
  );
}

test('30 days after a deletion request, nothing of a linked resident is stored', {
  timeout: 90_000,
}, async () => {
  const markers = [];
  function createMarker(label) {
    markers.push(MARKER_PREFIX + label);
    return markers.at(-1);
  }
  const estate = await createLegacyEstate(api);
  const legacyRows = [{ name: `Chua ${createMarker('name')}` }];
  await estate.importAccounts(legacyRows);
  const tokens = await signIn(estate.mobile);
  const resident = { ...tokens, ...(await getProfile(tokens)) };
  const client = api.createClient(resident);
  const scenario = {
    api,
    estate,
    resident,
    client,
    manager: estate.client,
    createMarker,
    plate: PLATE,
  };

  await exerciseAccount(scenario);
  await exerciseDoorsAndCalls(scenario);
  await exercisePasses(scenario);
  const memberId = await exerciseCommunity(scenario);
  await uploadPhoto(client);

  const rows = [
    ...(await api.db.select().from(files)),
    ...(await api.db.select().from(devices).where(eq(devices.residentId, resident.id))),
  ];
  const personalValues = [
    MARKER_PREFIX,
    ...markers,
    PLATE,
    resident.mobile.slice('+65'.length),
    resident.id,
    memberId,
    ...rows.map(({ id }) => id),
  ];
  expect(Object.keys(await findValues(personalValues)).sort()).toEqual(personalValues.toSorted());
  const neighbor = api.createClient(estate.owner);
  const neighborPhoto = await uploadPhoto(neighbor);
  await neighbor.patch('/me', { photoId: neighborPhoto.id });

  expect((await client.post('/deletion')).status).toBe(204);
  // Each step runs the scheduled jobs once, and the second deletes the files that the first released.
  for (const dayCount of [29, 1]) await api.advanceTime(dayCount * DAY_MS);
  expect(await findValues(personalValues)).toEqual({});

  await estate.importAccounts(legacyRows);
  expect(await findValues(personalValues)).toEqual({});
  expect((await neighbor.get(`/files/${neighborPhoto.id}`)).status).toBe(200);
  const { items } = (await api.createClient(estate.neighbors[0]).get('/activity')).body;
  expect(new Set(items.map((item) => item.type))).toEqual(
    new Set(['door', 'pass', 'call', 'guard_log']),
  );
});
