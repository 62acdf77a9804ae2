import { z } from 'zod';
import { createParsedSchema, idSchema, normalizeTypedText } from '../common';

const BLOCK_PREFIX = /^(?:(?:BLOCK|BLK|TOWER|TWR)\.?\s*)+/;
const BLOCK = /^(?:0*(\d{1,4})\s*([A-Z]{0,2})|([A-Z][A-Z0-9]{0,11}))$/;
const UNIT_NUMBER = /^(?:UNIT\s*)?(?:#\s*)?(B\d|\d{1,2})\s*-\s*(\d{1,5})\s*([A-Z]?)$/;
const UNDASHED_UNIT_NUMBER = /^(?:UNIT\s*)?(?:#\s*)?([B\d]\d|[1-9])(\d\d[A-Z]?)$/;

/** `Blk 12a` becomes `12A`. */
export function parseBlock(input: string): string | null {
  const match = BLOCK.exec(normalizeTypedText(input).toUpperCase().replace(BLOCK_PREFIX, ''));
  return match ? match.slice(1).join('') : null;
}

/** `#5-12` becomes `05-12`. */
export function parseUnitNumber(input: string): string | null {
  const match = UNIT_NUMBER.exec(normalizeTypedText(input).toUpperCase());
  if (!match) return null;
  const [, floor = '', stack, suffix] = match;
  return `${floor.padStart(2, '0')}-${String(Number(stack)).padStart(2, '0')}${suffix}`;
}

/** Inserts the dash into a complete unit number such as `0512`. Other `input` is unchanged. */
export function insertMissingDash(input: string): string {
  const match = UNDASHED_UNIT_NUMBER.exec(normalizeTypedText(input).toUpperCase());
  return match ? match.slice(1).join('-') : input;
}

export const blockSchema = createParsedSchema(parseBlock, 'invalid_block');
export const unitNumberSchema = createParsedSchema(
  (input) => parseUnitNumber(insertMissingDash(input)),
  'invalid_unit_number',
);

export const unitAddressSchema = z.object({
  estateId: idSchema,
  block: blockSchema,
  unitNumber: unitNumberSchema,
});
export type UnitAddress = z.infer<typeof unitAddressSchema>;
