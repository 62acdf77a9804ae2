import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { execa } from 'execa';
import serveDirectory from 'sirv';
import { ROOT_DIRECTORY } from '../../../dev/common/paths';
import { createDatabase, dropDatabase } from '../../../dev/database/database-admin';
import { createPreviewServer } from '../../../dev/servers/origin-server';
import { createCleanupStack } from '../../support/cleanup-stack';
import { startMailReceiver } from '../../support/mail-receiver';
import { startProductionServer } from '../../support/production-server';
import { generateTestDatabaseUrl } from '../../support/test-database';
import { startWebhookReceiver } from '../../support/webhook-receiver';
import { CLIENT_BUILDS } from '../support/client-builds';
import { test as base } from '../support/fixtures';

/** Returns the server's host and port. */
async function listenOnLoopback(server, defer) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  defer(() => server.close().closeAllConnections());
  return `127.0.0.1:${server.address().port}`;
}

async function startPhonePreview(serverUrl, defer) {
  const handler = serveDirectory(CLIENT_BUILDS.app.outputDirectory, { single: true });
  return `http://${await listenOnLoopback(createPreviewServer(serverUrl, handler), defer)}`;
}

export const test = base.extend({
  /** Takes a cleanup function. They run after the test, in reverse order. */
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads dependencies from the pattern.
  defer: async ({}, use) => {
    const { defer, runCleanups } = createCleanupStack();
    await use(defer);
    await runCleanups();
  },

  /** Answers as a Shelly relay does, and records the path and query of each request. */
  relay: async ({ defer }, use) => {
    const requestUrls = [];
    const server = createServer((request, response) => {
      requestUrls.push(request.url);
      response.end(JSON.stringify({ was_on: false }));
    });
    await use({ host: await listenOnLoopback(server, defer), requestUrls });
  },

  /** The production server on a database without tables. The global setup built its console. */
  production: [
    async ({ defer }, use) => {
      const databaseUrl = generateTestDatabaseUrl();
      const runScript = (name, scriptArguments = []) =>
        execa({
          cwd: ROOT_DIRECTORY,
          env: { DATABASE_URL: databaseUrl },
        })`npm run ${name} -- ${scriptArguments}`;
      await runScript('build:server');

      await createDatabase(databaseUrl);
      defer(() => dropDatabase(databaseUrl));
      const fileDirectory = await mkdtemp(join(tmpdir(), 'serambi-production-'));
      defer(() => rm(fileDirectory, { recursive: true }));
      const mailReceiver = await startMailReceiver();
      defer(mailReceiver.close);
      const webhookReceiver = await startWebhookReceiver();
      defer(webhookReceiver.close);

      const server = await startProductionServer({
        DATABASE_URL: databaseUrl,
        FILE_DIRECTORY: fileDirectory,
        SECRET_KEY: randomBytes(32).toString('base64'),
        SMTP_URL: mailReceiver.url,
        WEBHOOK_URL: webhookReceiver.url,
        WEBHOOK_SECRET: webhookReceiver.secret,
      });
      defer(server.stop);
      await use({
        url: server.url,
        appUrl: await startPhonePreview(server.url, defer),
        runScript,
        listMessages: () => [
          ...mailReceiver.messages.map(({ to, source }) => ({
            to,
            text: source.split('\r\n\r\n')[1],
          })),
          ...webhookReceiver.events.map(({ data }) => data),
        ],
      });
    },
    { timeout: 120_000 },
  ],
});
