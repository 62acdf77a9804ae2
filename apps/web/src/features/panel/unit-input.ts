import { normalizeTypedText } from '@serambi/contracts/common';

const MAX_KEY_COUNT = 8;
const FLOOR_PATTERN = /^\w?\d$/;
/** A floor without its leading zero, then a two-digit unit. */
const SHORT_FLOOR_PATTERN = /^[1-9]\d\d[A-Z]?$/;
const UNDASHED_UNIT_PATTERN = /^(?:[B\d]\d|[1-9])\d\d[A-Z]?$/;

/** Applies one key of the keypad to the `keys` pressed so far. A dash can only follow the floor. */
export function applyKey(keys: string, key: string): string {
  if (key === 'Backspace') return keys.slice(0, keys.endsWith('-') ? -2 : -1);
  const isAccepted =
    key === '-' ? FLOOR_PATTERN.test(keys) : keys.replace('-', '').length < MAX_KEY_COUNT;
  return isAccepted ? keys + key : keys;
}

/** Inserts the dash unless it was pressed: `512` is `5-12`, and `1203` is `12-03`. */
export function formatKeys(keys: string): string {
  const floorLength = SHORT_FLOOR_PATTERN.test(keys) ? 1 : 2;
  if (keys.includes('-') || keys.length < floorLength) return keys;
  return `${keys.slice(0, floorLength)}-${keys.slice(floorLength)}`;
}

/** Inserts the dash into a complete unit number such as `0512`. Other `text` is unchanged. */
export function insertMissingDash(text: string): string {
  const keys = normalizeTypedText(text).replace(/^#\s*/, '').toUpperCase();
  return UNDASHED_UNIT_PATTERN.test(keys) ? formatKeys(keys) : text;
}

/** The blanks that follow an incomplete `unitNumber`. */
export function getPlaceholder(unitNumber: string): string {
  const [floor = '', unit] = unitNumber.split('-');
  return unit === undefined ? '__-__'.slice(floor.length) : '__'.slice(unit.length);
}
