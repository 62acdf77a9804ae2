import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Logger, runMigrations } from 'graphile-worker';
import pg from 'pg';
import { ConfigurationError } from '../../environment';
import { MIGRATIONS_DIRECTORY } from '../../paths';
import { CONNECTION_OPTIONS } from './create-pool';

async function connectClient(connectionString: string): Promise<pg.Client> {
  const client = new pg.Client({ ...CONNECTION_OPTIONS, connectionString });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    const reason =
      error instanceof pg.DatabaseError ? error.message : (error.code ?? error.message);
    throw new ConfigurationError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${reason}); check DATABASE_URL.`,
    );
  });
  return client;
}

/** Applies pending migrations. An advisory lock lets several processes start at once. */
export async function migrateDatabase(connectionString: string): Promise<void> {
  const client = await connectClient(connectionString);
  try {
    await client.query("SELECT pg_advisory_lock(hashtext('serambi.migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runMigrations({ connectionString, logger: new Logger(() => () => {}) });
  } finally {
    await client.end();
  }
}
