import { residentRoleSchema, residentStatusSchema } from '@serambi/contracts/residents';
import { isNull, sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { createEnum, createIdColumn, createInstantColumn } from '../../common/database/columns';
import { createEstateForeignKey, units } from '../estates/estates.tables';

export const residentRoleEnum = createEnum('resident_role', residentRoleSchema);
export const residentStatusEnum = createEnum('resident_status', residentStatusSchema);

/** One application to one unit, and the residency that follows. Applying again adds a row. */
export const residents = pgTable(
  'residents',
  {
    id: createIdColumn(),
    /** Shared by all the rows of one person. */
    accountId: uuid().notNull().defaultRandom(),
    estateId: uuid().notNull(),
    unitId: uuid().notNull(),
    name: text().notNull(),
    mobile: text().notNull(),
    email: text().notNull(),
    emailConfirmedAt: createInstantColumn(),
    photoId: uuid(),
    role: residentRoleEnum().notNull(),
    status: residentStatusEnum().notNull(),
    rejectReason: text(),
    unitJoinedAt: createInstantColumn(),
    legacyAccountId: text(),
    /** Null until an account from the earlier app has accepted the notice. */
    purposeNoticeVersion: integer(),
    /** When the status became `rejected` or `removed`. */
    endedAt: createInstantColumn(),
    /** When the row stopped signing in, after a deletion request or a newer application. */
    closedAt: createInstantColumn(),
    createdAt: createInstantColumn().notNull(),
  },
  (table) => [
    unique('residents_estate_id_key').on(table.estateId, table.id),
    createEstateForeignKey('residents_unit_fk', [table.estateId, table.unitId], units),
    index('residents_unit_index').on(table.unitId),
    index('residents_account_index').on(table.accountId),
    index('residents_mobile_index').on(table.mobile),
    uniqueIndex('residents_mobile_key').on(table.mobile).where(isNull(table.closedAt)),
    uniqueIndex('residents_email_key')
      .on(table.email)
      .where(sql`${table.closedAt} is null and ${table.emailConfirmedAt} is not null`),
    check(
      'residents_joined_check',
      sql`${table.status} <> 'approved' or ${table.unitJoinedAt} is not null`,
    ),
  ],
);

export type ResidentRow = typeof residents.$inferSelect;
