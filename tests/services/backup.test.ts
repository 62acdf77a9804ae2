import { readFile } from 'node:fs/promises';
import { JobQueue } from '@serambi/api/common/jobs/job-queue';
import { drizzle } from 'drizzle-orm/node-postgres';
import { execa } from 'execa';
import { expect, test } from 'vitest';
import { startTestApi } from '../api/support/test-api';
import { countRows, expectSampleToWork } from '../support/restored-database';
import { loadSampleWithManifest } from '../support/sample-manifest';

const manualLines = (await readFile('docs/operations.md', 'utf8')).split('\n');
const original = await startTestApi();

/** Runs the line of the manual that starts with `program`. */
function runDocumentedCommand(program, databaseUrl) {
  const command = manualLines.find((line) => line.startsWith(`${program} `));
  return execa(command, {
    shell: true,
    cwd: original.fileDirectory,
    env: { DATABASE_URL: databaseUrl },
  });
}

const manifest = await loadSampleWithManifest(original);
// A job that ran between a count and the dump would change the rows.
await original.application.get(JobQueue).onModuleDestroy();
const expectedRowCounts = await countRows(original.db);
await runDocumentedCommand('pg_dump', original.config.databaseUrl);
let restoredRowCounts;
const restored = await startTestApi({
  async restoreDatabase(databaseUrl) {
    await runDocumentedCommand('pg_restore', databaseUrl);
    const db = drizzle(databaseUrl);
    restoredRowCounts = await countRows(db).finally(() => db.$client.end());
  },
});

test("a running server's backup restores with every row and credential", async () => {
  expect(restoredRowCounts).toEqual(expectedRowCounts);
  await expectSampleToWork(restored, manifest);
});
