import { guardLogTypeSchema } from '@serambi/contracts/guard-logs';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createEnum, createIdColumn, createInstantColumn } from '../../common/database/columns';
import { createEstateForeignKey, units } from '../estates/estates.tables';
import { staffAccounts } from '../staff/staff.tables';

export const guardLogTypeEnum = createEnum('guard_log_type', guardLogTypeSchema);

export const guardLogs = pgTable(
  'guard_logs',
  {
    id: createIdColumn(),
    estateId: uuid().notNull(),
    unitId: uuid().notNull(),
    staffId: uuid().notNull(),
    type: guardLogTypeEnum().notNull(),
    note: text().notNull(),
    at: createInstantColumn().notNull(),
  },
  (table) => [
    createEstateForeignKey('guard_logs_unit_fk', [table.estateId, table.unitId], units),
    createEstateForeignKey('guard_logs_staff_fk', [table.estateId, table.staffId], staffAccounts),
    index('guard_logs_unit_index').on(table.unitId, table.at, table.id),
    index('guard_logs_estate_index').on(table.estateId, table.at, table.id),
  ],
);
