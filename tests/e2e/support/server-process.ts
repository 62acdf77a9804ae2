// One worker's servers: the dev API with the console's export, and the phone preview's export.
import { once } from 'node:events';
import { migrateDatabase } from '@serambi/api/common/database/migrate-database';
import { getOneMessage, sendMessage } from 'execa';
import serveDirectory from 'sirv';
import { createDevApi } from '../../../dev/api/create-dev-api';
import { createDevAdapters, createDevConfig } from '../../../dev/api/dev-setup';
import { registerLauncherRoutes } from '../../../dev/api/routes/launcher';
import { connectSampleDoors } from '../../../dev/sample/doors';
import { loadSample } from '../../../dev/sample/index';
import { LOOPBACK_HOST } from '../../../dev/servers/addresses';
import { createPreviewServer } from '../../../dev/servers/origin-server';
import { findFreePort } from '../../support/free-port';

const { config, databaseUrl, fileDirectory, consoleDirectory, previewDirectory } =
  await getOneMessage();
process.once('disconnect', () => process.exit());

async function startPreviewServer(apiUrl) {
  const handler = serveDirectory(previewDirectory, { single: true, etag: true });
  const server = createPreviewServer(apiUrl, handler).listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  return `http://localhost:${server.address().port}`;
}

await migrateDatabase(databaseUrl);
const port = await findFreePort();
const url = `http://localhost:${port}`;
const appUrl = previewDirectory && (await startPreviewServer(`http://${LOOPBACK_HOST}:${port}`));
const context = await createDevApi(
  createDevConfig({
    databaseUrl,
    consoleDirectory,
    publicUrl: url,
    rateLimitMultiplier: 100,
    ...config,
  }),
  createDevAdapters(fileDirectory),
);

registerLauncherRoutes(context, appUrl);
context.application
  .getHttpAdapter()
  .getInstance()
  .post('/dev/sample', async () => {
    const { estateId } = await loadSample(context);
    await connectSampleDoors(context);
    return { estateId };
  });

await context.application.listen(port, LOOPBACK_HOST);
await sendMessage({ url, appUrl });
