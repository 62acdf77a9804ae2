import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import type { Executor } from '@serambi/api/common/database/database';
import type { Config } from '@serambi/api/config';
import type { DevAdapters } from './dev-setup';

/** A dev API, as dev routes, sample data and tests use it. */
export interface DevContext extends DevAdapters {
  application: NestFastifyApplication;
  config: Config;
  db: Executor;
  /** Registers work that runs before the application closes, such as stopping a door agent. */
  addCleanup(cleanUp: () => unknown): void;
  close(): Promise<void>;
}
