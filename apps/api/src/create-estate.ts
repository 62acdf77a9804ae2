// The operator's command: creates an estate and its first manager.
import { parseArgs } from 'node:util';
import { emailSchema, personNameSchema } from '@serambi/contracts/auth';
import { getFieldIssue } from '@serambi/contracts/common';
import { estateSettingsSchema, featureSchema } from '@serambi/contracts/estates';
import { drizzle } from 'drizzle-orm/node-postgres';
import { z } from 'zod';
import { systemClock } from './adapters/system-clock';
import { migrateDatabase } from './common/database/migrate-database';
import { getOnlyRow, getViolatedConstraint } from './common/database/query-helpers';
import { estates } from './modules/estates/estates.tables';
import { staffAccounts } from './modules/staff/staff.tables';

const USAGE =
  'Usage: npm run estate:create -- --name <text> --address <text> --manager-name <text> --manager-email <email>';

const optionsSchema = estateSettingsSchema
  .pick({ name: true, address: true })
  .extend({ 'manager-name': personNameSchema, 'manager-email': emailSchema });
type Options = z.infer<typeof optionsSchema>;

function parseOptions(): Options {
  const { values } = parseArgs({
    options: Object.fromEntries(
      optionsSchema.keyof().options.map((name) => [name, { type: 'string' }] as const),
    ),
  });
  const result = optionsSchema.safeParse(values, { reportInput: true });
  if (result.success) return result.data;
  const lines = result.error.issues.map(
    (issue) => `--${issue.path.join('.')}: ${getFieldIssue(issue).code.replaceAll('_', ' ')}`,
  );
  throw new Error([...lines, USAGE].join('\n'));
}

async function createEstate(databaseUrl: string, options: Options): Promise<string> {
  const db = drizzle(databaseUrl, { casing: 'snake_case' });
  const { name, address } = options;
  const createdAt = systemClock.now();
  try {
    return await db.transaction(async (tx) => {
      const { id: estateId } = getOnlyRow(
        await tx
          .insert(estates)
          .values({ name, address, enabledFeatures: featureSchema.options, createdAt })
          .returning(),
      );
      await tx.insert(staffAccounts).values({
        estateId,
        name: options['manager-name'],
        email: options['manager-email'],
        role: 'manager',
        createdAt,
      });
      return estateId;
    });
  } catch (error) {
    if (getViolatedConstraint(error) !== 'staff_accounts_email_key') throw error;
    throw new Error('--manager-email: already belongs to a staff account; no estate was created');
  } finally {
    await db.$client.end();
  }
}

try {
  const options = parseOptions();
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl) throw new Error('DATABASE_URL is required');
  await migrateDatabase(databaseUrl);
  const estateId = await createEstate(databaseUrl, options);
  console.log(`Created ${options.name} with id ${estateId}.`);
  console.log(`${options['manager-email']} can now sign in to the console.`);
} catch (error) {
  console.error((error instanceof Error && error.message) || error);
  process.exitCode = 1;
}
