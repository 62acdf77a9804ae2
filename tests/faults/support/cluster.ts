import { afterAll, afterEach, expect } from 'vitest';
import { createCleanupStack } from '../../support/cleanup-stack';
import { startMailReceiver } from '../../support/mail-receiver';
import { startProductionServer } from '../../support/production-server';
import { createServerStorage } from '../../support/server-storage';
import { startWebhookReceiver } from '../../support/webhook-receiver';

function isUnexpectedError(logLine) {
  if (logLine.includes('Unhandled rejection')) return !logLine.includes('graphile-worker');
  return logLine.includes('Uncaught error');
}

/** A database, a mail server and a webhook receiver for one test file's production servers. */
export async function createCluster(overrides = {}) {
  const { defer, runCleanups } = createCleanupStack();
  afterAll(runCleanups);
  const { context, storageVariables } = await createServerStorage(defer);
  context.logger.level = 'error';
  const [mail, webhook] = await Promise.all([startMailReceiver(), startWebhookReceiver()]);
  defer(mail.close);
  defer(webhook.close);

  const variables = {
    ...storageVariables,
    DATABASE_POOL_SIZE: '6',
    LOG_LEVEL: 'debug',
    RATE_LIMIT_MULTIPLIER: '100',
    SMTP_URL: mail.url,
    WEBHOOK_URL: webhook.url,
    WEBHOOK_SECRET: webhook.secret,
    ...overrides,
  };
  const logLines = [];
  function* recordLine(line) {
    logLines.push(line);
    yield line;
  }
  afterEach(() => expect(logLines.filter(isUnexpectedError)).toEqual([]));

  const servers = new Set();
  defer(() => Promise.all([...servers].map((server) => server.stop('SIGKILL'))));
  return {
    context,
    mail,
    webhook,
    logLines,
    /** The servers that have not been told to stop. */
    servers,
    async startServer(serverOverrides = {}) {
      const server = await startProductionServer({ ...variables, ...serverOverrides }, recordLine);
      servers.add(server);
      return server;
    },
    stopServer(server, signal) {
      servers.delete(server);
      return server.stop(signal);
    },
  };
}
