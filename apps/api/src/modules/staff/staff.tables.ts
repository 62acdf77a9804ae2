import { staffRoleSchema } from '@serambi/contracts/auth';
import { and, eq, isNull, type SQL } from 'drizzle-orm';
import { pgTable, text, unique, uniqueIndex } from 'drizzle-orm/pg-core';
import { createEnum, createIdColumn, createInstantColumn } from '../../common/database/columns';
import { createEstateIdColumn } from '../estates/estates.tables';

export const staffRoleEnum = createEnum('staff_role', staffRoleSchema);

export const staffAccounts = pgTable(
  'staff_accounts',
  {
    id: createIdColumn(),
    estateId: createEstateIdColumn(),
    name: text().notNull(),
    email: text().notNull(),
    role: staffRoleEnum().notNull(),
    lastSignedInAt: createInstantColumn(),
    removedAt: createInstantColumn(),
    createdAt: createInstantColumn().notNull(),
  },
  (table) => [
    unique('staff_accounts_estate_id_key').on(table.estateId, table.id),
    uniqueIndex('staff_accounts_email_key').on(table.email).where(isNull(table.removedAt)),
  ],
);

export function buildManagerFilter(estateId: string): SQL | undefined {
  return and(
    eq(staffAccounts.estateId, estateId),
    eq(staffAccounts.role, 'manager'),
    isNull(staffAccounts.removedAt),
  );
}
