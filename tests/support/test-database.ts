import { randomBytes } from 'node:crypto';
import { getDevDatabaseUrl, replaceDatabaseName } from '../../dev/database/database-admin';

/** A new database name on the server of DATABASE_URL, so that tests leave the dev data alone. */
export function generateTestDatabaseUrl() {
  return replaceDatabaseName(getDevDatabaseUrl(), `serambi_test_${randomBytes(6).toString('hex')}`);
}
