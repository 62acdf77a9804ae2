import { Database } from '@serambi/api/common/database/database';
import type { Config } from '@serambi/api/config';
import { createApplication } from '@serambi/api/create-application';
import type { DevContext } from './dev-context';
import type { DevAdapters } from './dev-setup';
import { registerDevRoutes } from './routes/index';

/** Builds the production application with stand-ins and the /dev routes. The caller listens. */
export async function createDevApi(config: Config, adapters: DevAdapters): Promise<DevContext> {
  const application = await createApplication(config, adapters);
  const cleanups: (() => unknown)[] = [];
  const context: DevContext = {
    ...adapters,
    application,
    config,
    db: application.get(Database).db,
    addCleanup(cleanUp) {
      cleanups.push(cleanUp);
    },
    async close() {
      await Promise.all(cleanups.splice(0).map((cleanUp) => cleanUp()));
      await application.close();
    },
  };
  registerDevRoutes(application.getHttpAdapter().getInstance(), context);
  return context;
}
