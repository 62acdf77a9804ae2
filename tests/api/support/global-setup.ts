import { migrateDatabase } from '@serambi/api/common/database/migrate-database';
import { createDatabase, dropDatabase } from '../../../dev/database/database-admin';
import { generateTestDatabaseUrl } from '../../support/test-database';

/** Migrates one template database, which each test file copies. */
export default async function createTemplateDatabase(project) {
  const templateDatabaseUrl = generateTestDatabaseUrl();
  await createDatabase(templateDatabaseUrl);
  await migrateDatabase(templateDatabaseUrl);
  project.provide('templateDatabaseUrl', templateDatabaseUrl);
  return () => dropDatabase(templateDatabaseUrl);
}
