import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { migrateDatabase } from '@serambi/api/common/database/migrate-database';
import { createDevApi } from '../../dev/api/create-dev-api';
import { createDevAdapters, createDevConfig } from '../../dev/api/dev-setup';
import { createDatabase, dropDatabase } from '../../dev/database/database-admin';
import { generateTestDatabaseUrl } from './test-database';

/**
 * Creates a database and a file directory for production servers. `defer` takes each cleanup.
 * `context` seeds and reads the data. It is not initialised, so it runs no jobs.
 */
export async function createServerStorage(defer) {
  const databaseUrl = generateTestDatabaseUrl();
  await createDatabase(databaseUrl);
  defer(() => dropDatabase(databaseUrl));
  await migrateDatabase(databaseUrl);
  const fileDirectory = await mkdtemp(join(tmpdir(), 'serambi-files-'));
  defer(() => rm(fileDirectory, { recursive: true }));

  const config = createDevConfig({ databaseUrl });
  const context = await createDevApi(config, createDevAdapters(fileDirectory));
  defer(context.close);
  const storageVariables = {
    DATABASE_URL: databaseUrl,
    FILE_DIRECTORY: fileDirectory,
    SECRET_KEY: config.secretKey,
  };
  return { context, storageVariables };
}
