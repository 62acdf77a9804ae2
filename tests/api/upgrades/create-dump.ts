// `npm run generate:dump`: writes this version's sample database to dumps/. Needs pg_dump.
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { execa } from 'execa';
import { runEntryPoint } from '../../../dev/common/entry-point';
import { createCleanupStack } from '../../support/cleanup-stack';
import { loadSampleWithManifest } from '../../support/sample-manifest';
import { createServerStorage } from '../../support/server-storage';

/** psql's own commands, and a setting that PostgreSQL 15 and 16 do not have. */
const UNPORTABLE_LINE_PATTERN = /^(\\(un)?restrict|SET transaction_timeout) .*\n/gm;
const SECTION_COMMENT_PATTERN = /\n*^--\n(-- .*\n)+--\n/gm;

async function dumpDatabase(databaseUrl) {
  const options = ['--rows-per-insert=1000', '--no-owner', '--no-privileges', '--no-comments'];
  const { stdout } = await execa`pg_dump ${options} --dbname=${databaseUrl}`;
  return stdout.replace(UNPORTABLE_LINE_PATTERN, '').replace(SECTION_COMMENT_PATTERN, '').trim();
}

await runEntryPoint(async () => {
  const { defer, runCleanups } = createCleanupStack();
  try {
    const { context } = await createServerStorage(defer);
    await context.application.listen(0, '127.0.0.1');
    const manifest = await loadSampleWithManifest(context);
    // The sample's older door openings would be most of the file.
    await context.db.execute(`delete from access_events
      where method in ('app', 'widget') and at < now() - interval '12 hours'`);
    const basePath = join(import.meta.dirname, 'dumps', process.env.npm_package_version);
    await writeFile(`${basePath}.sql`, `${await dumpDatabase(context.config.databaseUrl)}\n`);
    await writeFile(`${basePath}.json`, `${JSON.stringify(manifest, null, 2)}\n`);
    console.log(`Wrote ${basePath}.sql and its manifest.`);
  } finally {
    await runCleanups();
  }
});
