import { insertMissingDash } from '@serambi/contracts/estates';

const MAX_KEY_COUNT = 8;
const FLOOR_PATTERN = /^\w?\d$/;

/** Applies one key of the keypad to the `keys` pressed so far. A dash can only follow the floor. */
export function applyKey(keys: string, key: string): string {
  if (key === 'Backspace') return keys.slice(0, keys.endsWith('-') ? -2 : -1);
  const isAccepted =
    key === '-' ? FLOOR_PATTERN.test(keys) : keys.replace('-', '').length < MAX_KEY_COUNT;
  return isAccepted ? keys + key : keys;
}

/** Inserts the dash unless it was pressed: `512` is `5-12`, and `1203` is `12-03`. */
export function formatKeys(keys: string): string {
  const unitNumber = insertMissingDash(keys);
  return unitNumber.includes('-') ? unitNumber : keys.replace(/^../, '$&-');
}

/** The blanks that follow an incomplete `unitNumber`. */
export function getPlaceholder(unitNumber: string): string {
  const [floor = '', unit] = unitNumber.split('-');
  return unit === undefined ? '__-__'.slice(floor.length) : '__'.slice(unit.length);
}
