import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { migrateDatabase } from '@serambi/api/common/database/migrate-database';
import { API_BASE_PATH } from '@serambi/contracts/common';
import { afterAll, afterEach, inject } from 'vitest';
import { createDevApi } from '../../../dev/api/create-dev-api';
import { createDevAdapters, createDevConfig } from '../../../dev/api/dev-setup';
import { advanceTime, waitForJobs } from '../../../dev/api/job-control';
import { createDatabase, dropDatabase } from '../../../dev/database/database-admin';
import { createTestEstate } from '../../../dev/fixtures/create-test-estate';
import { createHttpClient } from '../../support/http-client';
import { generateTestDatabaseUrl } from '../../support/test-database';
import { connectSocket } from './socket-client';

async function startInstance(config, adapters) {
  const context = await createDevApi(config, adapters);
  await context.application.listen(0, '127.0.0.1');
  const url = await context.application.getUrl();
  const closeContext = context.close;
  let closing;
  return Object.assign(context, {
    url,
    close: () => {
      closing ??= closeContext();
      return closing;
    },
    createEstate: () => createTestEstate(context),
    createClient: (credential?) => createHttpClient(url + API_BASE_PATH, credential),
    connectSocket: (credential) => connectSocket(url, credential),
    advanceTime: (durationMs) => advanceTime(context, durationMs),
    waitForJobs: () => waitForJobs(context),
  });
}

/**
 * Starts the API on its own database for one test file: `const api = await startTestApi()`.
 * `startPeer` adds an instance that shares only the database, the file store and the stand-ins.
 * An optional `overrides.restoreDatabase` fills the empty database before it is migrated.
 */
export async function startTestApi(overrides = {}) {
  const databaseUrl = generateTestDatabaseUrl();
  const fileDirectory = await mkdtemp(join(tmpdir(), 'serambi-test-'));
  const config = createDevConfig({ databaseUrl, ...overrides.config });
  const adapters = { ...createDevAdapters(fileDirectory), ...overrides.adapters };
  if (overrides.restoreDatabase) {
    await createDatabase(databaseUrl);
    await overrides.restoreDatabase(databaseUrl, adapters);
    await migrateDatabase(databaseUrl);
  } else {
    await createDatabase(databaseUrl, inject('templateDatabaseUrl'));
  }

  const instances = [];
  async function startPeer() {
    const instance = await startInstance(config, adapters);
    instances.push(instance);
    return instance;
  }

  afterEach(() => adapters.clock.resetToSystemTime());
  afterAll(async () => {
    for (const instance of instances) await instance.close();
    await Promise.all([dropDatabase(databaseUrl), rm(fileDirectory, { recursive: true })]);
  });
  return Object.assign(await startPeer(), { startPeer, fileDirectory });
}
