import { userInfo } from 'node:os';
import pg from 'pg';
import { SetupError } from '../common/setup-error';

const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/serambi_dev';
const EXAMPLE_DATABASE_URL = 'postgres://user:password@localhost:5432/serambi_dev';
const UNDEFINED_DATABASE_CODE = '3D000';

/** DATABASE_URL, or the local server. The user defaults to the current one. */
export function getDevDatabaseUrl(): string {
  const url = URL.parse(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  if (!url?.protocol.startsWith('postgres')) {
    throw new SetupError(
      `DATABASE_URL must be a PostgreSQL address, as in ${EXAMPLE_DATABASE_URL}.`,
    );
  }
  if (!url.username && !url.searchParams.has('user')) {
    url.searchParams.set('user', process.env.PGUSER || userInfo().username);
  }
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

function describeFailure({ host, port }: pg.Client, error: unknown): string {
  const isRefusal = error instanceof pg.DatabaseError || /password/.test(String(error));
  return isRefusal
    ? `PostgreSQL at ${host}:${port} refused the request (${(error as Error).message}): set DATABASE_URL to a user that may create databases, as in ${EXAMPLE_DATABASE_URL}.`
    : `Cannot reach PostgreSQL at ${host}:${port}: start it, or set DATABASE_URL to its address, as in ${EXAMPLE_DATABASE_URL}.`;
}

async function runStatement(connectionString: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    await client.query(statement);
  } catch (cause) {
    throw new SetupError(describeFailure(client, cause), { cause });
  } finally {
    await client.end();
  }
}

/** Runs `statement` in the `postgres` database of the server that holds `databaseUrl`. */
export function runAdminStatement(databaseUrl: string, statement: string): Promise<void> {
  return runStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement);
}

function quoteDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(getDatabaseName(databaseUrl));
}

export function createDatabase(databaseUrl: string, templateUrl?: string): Promise<void> {
  const template = templateUrl ? quoteDatabaseName(templateUrl) : 'template0';
  return runAdminStatement(
    databaseUrl,
    `CREATE DATABASE ${quoteDatabaseName(databaseUrl)} TEMPLATE ${template} ENCODING 'UTF8'`,
  );
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runAdminStatement(
    databaseUrl,
    `DROP DATABASE IF EXISTS ${quoteDatabaseName(databaseUrl)} WITH (FORCE)`,
  );
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    const { cause } = error as SetupError;
    if (!(cause instanceof pg.DatabaseError) || cause.code !== UNDEFINED_DATABASE_CODE) throw error;
    await createDatabase(databaseUrl);
  }
}
