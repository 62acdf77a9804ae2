import type { HasDefault, IsPrimaryKey, NotNull } from 'drizzle-orm';
import {
  type PgEnum,
  type PgTimestampBuilderInitial,
  type PgUUIDBuilderInitial,
  pgEnum,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

export type UuidColumnBuilder = PgUUIDBuilderInitial<''>;

export const createIdColumn = (): HasDefault<IsPrimaryKey<NotNull<UuidColumnBuilder>>> =>
  uuid().primaryKey().defaultRandom();

/** Milliseconds, as `Clock` and cursors have. It has no default: time comes from `Clock`. */
export const createInstantColumn = (): PgTimestampBuilderInitial<''> =>
  timestamp({ withTimezone: true, precision: 3 });

/** A PostgreSQL enum with the values of a zod enum. Export it, so that migrations include it. */
export const createEnum = <Value extends string>(
  name: string,
  schema: { options: Value[] },
): PgEnum<[Value, ...Value[]]> => pgEnum(name, schema.options as [Value, ...Value[]]);
