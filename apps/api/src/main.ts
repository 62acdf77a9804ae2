import { existsSync } from 'node:fs';
import type { INestApplication } from '@nestjs/common';
import { migrateDatabase } from './common/database/migrate-database';
import { createApplication } from './create-application';
import { ConfigurationError, type Environment, parseEnvironment } from './environment';
import { CONSOLE_DIRECTORY } from './paths';
import type { Logger } from './ports';
import { createProductionAdapters, createProductionConfig } from './production-setup';

const SHUTDOWN_TIMEOUT_MS = 25_000;

/** Node.js would print the error's message, which can hold a statement's bound values. */
function logUncaughtErrors(logger: Logger): void {
  process.on('uncaughtException', (error) => {
    logger.error({ error }, 'Uncaught error');
    process.exit(1);
  });
  // graphile-worker leaves promises unobserved when a connection drops, and doors must stay usable.
  process.on('unhandledRejection', (error) => logger.error({ error }, 'Unhandled rejection'));
}

function closeOnSignals(application: INestApplication, logger: Logger): void {
  async function closeApplication(signal: string): Promise<void> {
    logger.info({ signal }, 'Shutting down');
    setTimeout(() => {
      logger.error({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, 'Shutdown timed out');
      process.exit(1);
    }, SHUTDOWN_TIMEOUT_MS);
    await application.close();
    process.exit(0);
  }
  // Only the first signal counts: a terminal and npm both deliver one Ctrl-C.
  void new Promise<string>((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve)).then(
    closeApplication,
  );
}

async function startServer(environment: Environment): Promise<void> {
  const { HOST: host, PORT: port } = environment;
  const adapters = createProductionAdapters(environment);
  logUncaughtErrors(adapters.logger);
  if (!existsSync(CONSOLE_DIRECTORY)) {
    throw new ConfigurationError(
      `The console is missing from ${CONSOLE_DIRECTORY}; run npm run build.`,
    );
  }
  await migrateDatabase(environment.DATABASE_URL);
  const application = await createApplication(createProductionConfig(environment), adapters);
  await application.init();
  await application.listen(port, host).catch(async (error: NodeJS.ErrnoException) => {
    await application.close();
    if (!error.syscall) throw error;
    const reason = error.code === 'EADDRINUSE' ? 'the port is in use' : error.code;
    throw new ConfigurationError(
      `Cannot listen on ${host}:${port} (${reason}); check HOST and PORT.`,
    );
  });
  closeOnSignals(application, adapters.logger);
  adapters.logger.info({ url: await application.getUrl() }, 'Listening');
}

try {
  await startServer(parseEnvironment(process.env));
} catch (error) {
  if (!(error instanceof ConfigurationError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
