const MAX_PLATE_LENGTH = 16;
const SEPARATORS = /[\s.\u2010-\u2015-]/g;
const SINGAPORE_PLATE = /^([A-Z]{1,3})(\d{1,4})([A-Z])$/;
const CHECK_WEIGHTS = [9, 4, 5, 4, 3, 2];
const CHECK_LETTERS = 'AZYXUTSRPMLKJHGEDCB';

/** Returns the plate in upper case without separators, '' for blank input, or null if invalid. */
export function parsePlate(input: string): string | null {
  const plate = input.normalize('NFKC').replace(SEPARATORS, '');
  return /^[A-Za-z0-9]*$/.test(plate) && plate.length <= MAX_PLATE_LENGTH
    ? plate.toUpperCase()
    : null;
}

function computeCheckLetter(prefix: string, digits: string): string {
  // '@' precedes 'A', so a one-letter prefix starts with 0.
  const letterValues = [...prefix.padStart(2, '@').slice(-2)].map(
    (letter) => letter.charCodeAt(0) - '@'.charCodeAt(0),
  );
  const values = [...letterValues, ...[...digits.padStart(4, '0')].map(Number)];
  const sum = CHECK_WEIGHTS.reduce(
    (total, weight, index) => total + weight * (values[index] ?? 0),
    0,
  );
  return CHECK_LETTERS.charAt(sum % CHECK_LETTERS.length);
}

/** A wrong Singapore check letter only warns, because a Malaysian plate can have the same shape. */
export function hasPlateWarning(input: string): boolean {
  const [, prefix, digits, checkLetter] = SINGAPORE_PLATE.exec(parsePlate(input) ?? '') ?? [];
  return !!prefix && !!digits && computeCheckLetter(prefix, digits) !== checkLetter;
}
