// `npm run dev:api`: the API with stand-ins, the sample estate and the /dev routes.

import { resolve } from 'node:path';
import { migrateDatabase } from '@serambi/api/common/database/migrate-database';
import { runEntryPoint } from '../common/entry-point';
import { ROOT_DIRECTORY } from '../common/paths';
import { SetupError } from '../common/setup-error';
import { createDatabaseIfMissing, getDevDatabaseUrl } from '../database/database-admin';
import { connectSampleDoors } from '../sample/doors';
import { loadSampleOnce } from '../sample/index';
import {
  assertPortIsFree,
  getBasePort,
  getListenHost,
  getPublicOrigin,
} from '../servers/addresses';
import { createDevApi } from './create-dev-api';
import { createDevAdapters, createDevConfig } from './dev-setup';
import { registerLauncherRoutes } from './routes/launcher';

function getRateLimitMultiplier(): number {
  const text = process.env.RATE_LIMIT_MULTIPLIER || '1';
  const multiplier = Number(text);
  if (Number.isInteger(multiplier) && multiplier > 0) return multiplier;
  throw new SetupError(`RATE_LIMIT_MULTIPLIER must be a positive integer; received ${text}.`);
}

await runEntryPoint(async () => {
  const port = getBasePort();
  const host = getListenHost();
  const proxyUrl = process.env.PUBLIC_URL;
  const config = createDevConfig({
    databaseUrl: getDevDatabaseUrl(),
    publicUrl: proxyUrl || getPublicOrigin(port),
    rateLimitMultiplier: getRateLimitMultiplier(),
  });

  await assertPortIsFree(port, host);
  await createDatabaseIfMissing(config.databaseUrl);
  await migrateDatabase(config.databaseUrl);

  const adapters = createDevAdapters(resolve(ROOT_DIRECTORY, '.data/files'));
  const context = await createDevApi(config, adapters);
  registerLauncherRoutes(context, process.env.PREVIEW_URL || null);
  await context.application.init();
  await loadSampleOnce(context);
  await context.application.listen(port, host);
  await connectSampleDoors(context);
  if (!proxyUrl) console.log(`The API is ready: ${config.publicUrl}/dev`);
});
