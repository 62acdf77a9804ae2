import { readdir, readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { migrateDatabase } from '@serambi/api/common/database/migrate-database';
import { MIGRATIONS_DIRECTORY } from '@serambi/api/paths';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { describe, expect, test } from 'vitest';
import { countRows, expectSampleToWork } from '../../support/restored-database';
import { startTestApi } from '../support/test-api';

const DUMP_DIRECTORY = join(import.meta.dirname, 'dumps');

const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).map(
  ({ hash, folderMillis }) => ({ hash, timestamp: folderMillis }),
);
const versions = (await readdir(DUMP_DIRECTORY))
  .filter((fileName) => fileName.endsWith('.sql'))
  .map((fileName) => basename(fileName, '.sql'));

/** Counts rows before and after migrating, while no worker can run the dump's queued jobs. */
async function restoreDump(version, databaseUrl) {
  const db = drizzle(databaseUrl);
  try {
    await db.$client.query(await readFile(join(DUMP_DIRECTORY, `${version}.sql`), 'utf8'));
    const { rows } = await db.execute(
      'select hash, created_at::float8 as timestamp from drizzle.__drizzle_migrations order by id',
    );
    expect(
      migrations.slice(0, rows.length),
      `A migration of ${version} has changed. Revert it, or if ${version} is unreleased, run npm run generate:dump`,
    ).toEqual(rows);
    const dumped = await countRows(db);
    await migrateDatabase(databaseUrl);
    return { dumped, migrated: await countRows(db) };
  } finally {
    await db.$client.end();
  }
}

test('migrations are in time order, because an upgrade skips one older than the last applied', () => {
  expect(migrations).toEqual(migrations.toSorted((a, b) => a.timestamp - b.timestamp));
});

describe.each(versions)('a database of release %s', async (version) => {
  const manifest = JSON.parse(await readFile(join(DUMP_DIRECTORY, `${version}.json`), 'utf8'));
  let rowCounts;
  const api = await startTestApi({
    config: { secretKey: manifest.secretKey },
    async restoreDatabase(databaseUrl, { clock }) {
      // At today's date, the pass has expired and retention jobs would delete rows.
      clock.freezeAt(manifest.createdAt);
      rowCounts = await restoreDump(version, databaseUrl);
    },
  });

  test('keeps every row and credential through the migrations', async () => {
    expect(rowCounts.migrated).toMatchObject(rowCounts.dumped);
    await expectSampleToWork(api, manifest);
  });
});
