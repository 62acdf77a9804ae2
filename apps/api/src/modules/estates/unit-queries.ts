import { normalizeTypedText } from '@serambi/contracts/common';
import {
  insertMissingDash,
  parseBlock,
  parseUnitNumber,
  type UnitAddress,
  type UnitInput,
  unitNumberSchema,
} from '@serambi/contracts/estates';
import { and, eq, like, or, type SQL } from 'drizzle-orm';
import type { Executor } from '../../common/database/database';
import { escapeLikePattern } from '../../common/database/query-helpers';
import { createFieldError } from '../../common/errors/problem-error';
import { estates, units } from './estates.tables';

const BLOCK_AND_UNIT = /^((?:[A-Z]+\.?\s+)?\w+)[\s,#]+(B?\d.*)$/;
const HYPHEN_AFTER_BLOCK = /[-/](?=#?B?\d+-\d)/;
const BLOCK_NUMBER = /^[1-9]\d{0,2}[A-Z]?$/;
const PLATE_NUMBER = /^[1-9]\d{0,3}[A-Z]?$/;
/** `0512` is not block 512. */
const ZERO_PADDED_UNIT_NUMBER = /^0\d{3}/;

export const unitColumns = {
  id: units.id,
  block: units.block,
  number: units.number,
  accessStatus: units.accessStatus,
  suspensionReason: units.suspensionReason,
};

/** Orders block 2 before block 12. */
export const compareBlocks = new Intl.Collator('en', { numeric: true }).compare;

export function listUnitAddresses(
  executor: Executor,
  estateId: string,
): Promise<(UnitInput & { id: string })[]> {
  const { id, block, number } = units;
  return executor.select({ id, block, number }).from(units).where(eq(units.estateId, estateId));
}

/** Returns the unit's id, or throws the field error for the first part that does not exist. */
export async function resolveUnitId(
  executor: Executor,
  { estateId, block, unitNumber }: UnitAddress,
): Promise<string> {
  const isInBlock = and(eq(units.estateId, estateId), eq(units.block, block));
  const [unit] = await executor
    .select({ id: units.id })
    .from(units)
    .where(and(isInBlock, eq(units.number, unitNumber)));
  if (unit) return unit.id;
  if (await executor.$count(units, isInBlock)) throw createFieldError('unitNumber', 'unknown_unit');
  if (await executor.$count(estates, eq(estates.id, estateId))) {
    throw createFieldError('block', 'unknown_block');
  }
  throw createFieldError('estateId', 'unknown_estate');
}

function matchUnitNumber(text: string): SQL {
  const prefix = parseUnitNumber(text) ?? text.replace(/^#\s*/, '');
  return like(units.number, `${escapeLikePattern(prefix)}%`);
}

/**
 * Matches a block, the start of a unit number, or both: `Blk 12`, `#05-`, `12-5-12`, `1203`.
 * A bare `103` is a block, not unit 01-03. With `canBePlate`, a bare `1203` is not unit 12-03, so
 * that a guard who looks up a vehicle is not shown another visitor's pass.
 */
export function buildUnitSearchFilter(
  query: string,
  { canBePlate = false }: { canBePlate?: boolean } = {},
): SQL | undefined {
  const text = normalizeTypedText(query).toUpperCase().replace(HYPHEN_AFTER_BLOCK, ' ');
  const isBlockOrPlate = (canBePlate ? PLATE_NUMBER : BLOCK_NUMBER).test(text);
  const [, blockText = '', numberText = ''] = BLOCK_AND_UNIT.exec(text) ?? [];
  const onlyBlock = ZERO_PADDED_UNIT_NUMBER.test(text) ? null : parseBlock(text);
  const leadingBlock = parseBlock(blockText);
  return or(
    matchUnitNumber(isBlockOrPlate ? text : insertMissingDash(text)),
    onlyBlock ? eq(units.block, onlyBlock) : undefined,
    leadingBlock
      ? and(eq(units.block, leadingBlock), matchUnitNumber(insertMissingDash(numberText)))
      : undefined,
  );
}

/** Whether `query` is a complete unit number that cannot be a plate: `#1203` or `12-03`. */
export function isUnambiguousUnitNumber(query: string): boolean {
  const text = normalizeTypedText(query).toUpperCase();
  return !PLATE_NUMBER.test(text) && unitNumberSchema.safeParse(text).success;
}
