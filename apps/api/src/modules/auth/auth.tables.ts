import { platformSchema } from '@serambi/contracts/auth';
import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createEnum, createIdColumn, createInstantColumn } from '../../common/database/columns';
import { residents } from '../residents/residents.tables';
import { staffAccounts } from '../staff/staff.tables';

export const platformEnum = createEnum('platform', platformSchema);

/** One sign-in of a resident's phone or a staff member's browser. */
export const devices = pgTable(
  'devices',
  {
    id: createIdColumn(),
    residentId: uuid().references(() => residents.id, { onDelete: 'cascade' }),
    staffId: uuid().references(() => staffAccounts.id, { onDelete: 'cascade' }),
    platform: platformEnum().notNull(),
    name: text().notNull(),
    sessionTokenHash: text().notNull().unique('devices_session_token_key'),
    sessionExpiresAt: createInstantColumn().notNull(),
    refreshTokenHash: text().unique('devices_refresh_token_key'),
    refreshExpiresAt: createInstantColumn(),
    previousRefreshTokenHash: text().unique('devices_previous_refresh_token_key'),
    /** With the previous refresh token, derives the current pair again for a retried refresh. */
    rotationSalt: text(),
    rotatedAt: createInstantColumn(),
    /** Kept from a rotation until the device proves that it received the new pair. */
    retryKeyHash: text(),
    biometricEnabled: boolean().notNull().default(false),
    lastSeenAt: createInstantColumn().notNull(),
    revokedAt: createInstantColumn(),
    createdAt: createInstantColumn().notNull(),
  },
  (table) => [
    index('devices_resident_index').on(table.residentId),
    index('devices_staff_index').on(table.staffId),
    check('devices_owner_check', sql`num_nonnulls(${table.residentId}, ${table.staffId}) = 1`),
  ],
);

/** Holds keyed hashes only, so that it names nobody. */
export const oneTimeCodes = pgTable(
  'one_time_codes',
  {
    id: createIdColumn(),
    subjectHash: text().notNull(),
    codeHash: text().notNull(),
    attemptCount: integer().notNull().default(0),
    expiresAt: createInstantColumn().notNull(),
  },
  (table) => [index('one_time_codes_subject_index').on(table.subjectHash)],
);

/** Proof that a device verified a mobile number that has no account yet. */
export const registrationTokens = pgTable('registration_tokens', {
  tokenHash: text().primaryKey(),
  mobile: text().notNull(),
  platform: platformEnum().notNull(),
  deviceName: text().notNull(),
  expiresAt: createInstantColumn().notNull(),
});
