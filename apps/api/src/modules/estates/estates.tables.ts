import { type Contact, featureSchema, unitAccessStatusSchema } from '@serambi/contracts/estates';
import type { NotNull } from 'drizzle-orm';
import {
  type AnyPgColumn,
  type ForeignKeyBuilder,
  foreignKey,
  jsonb,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  createEnum,
  createIdColumn,
  createInstantColumn,
  type UuidColumnBuilder,
} from '../../common/database/columns';

export const featureEnum = createEnum('feature', featureSchema);
export const unitAccessStatusEnum = createEnum('unit_access_status', unitAccessStatusSchema);

export const estates = pgTable('estates', {
  id: createIdColumn(),
  name: text().notNull(),
  address: text().notNull(),
  region: text().$type<'SG'>().notNull().default('SG'),
  enabledFeatures: featureEnum().array().notNull(),
  contacts: jsonb().$type<Contact[]>().notNull().default([]),
  createdAt: createInstantColumn().notNull(),
});

export const createEstateIdColumn = (): NotNull<UuidColumnBuilder> =>
  uuid()
    .notNull()
    .references(() => estates.id);

/** A foreign key that keeps a reference inside its estate. `target` is unique on (estateId, id). */
export function createEstateForeignKey(
  name: string,
  columns: [estateId: AnyPgColumn, targetId: AnyPgColumn],
  target: { estateId: AnyPgColumn; id: AnyPgColumn },
): ForeignKeyBuilder {
  return foreignKey({ name, columns, foreignColumns: [target.estateId, target.id] });
}

export const units = pgTable(
  'units',
  {
    id: createIdColumn(),
    estateId: createEstateIdColumn(),
    block: text().notNull(),
    number: text().notNull(),
    accessStatus: unitAccessStatusEnum().notNull().default('active'),
    suspensionReason: text(),
    createdAt: createInstantColumn().notNull(),
  },
  (table) => [
    unique('units_estate_id_key').on(table.estateId, table.id),
    unique('units_address_key').on(table.estateId, table.block, table.number),
  ],
);
