import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatShortCode, parsePassCode, parseShortCode } from './credentials';

const PARAMETERS = { seed: 20270107, numRuns: 500 };
const codes = fc.stringMatching(/^[Vv][Pp]1[0-9a-fA-F]{32}$/);
const padding = fc.stringMatching(/^[ \t\r\n]{0,3}$/);

test('a code is read in any case and with any surrounding white space', () => {
  const property = fc.property(padding, codes, padding, (before, code, after) => {
    expect(parsePassCode(before + code + after)).toBe(code.toUpperCase());
  });
  fc.assert(property, PARAMETERS);
});

test('a code with a character inserted, removed or made non-hexadecimal is refused', () => {
  const characters = fc.oneof(
    ...['binary', 'binary-ascii'].map((unit) => fc.string({ unit, minLength: 1, maxLength: 1 })),
  );
  const property = fc.property(
    codes,
    fc.integer({ min: 3, max: 34 }),
    characters,
    (code, index, character) => {
      const [head, tail] = [code.slice(0, index), code.slice(index)];
      expect(parsePassCode(head + character + tail)).toBeNull();
      expect(parsePassCode(head + tail.slice(1))).toBeNull();
      const isHexDigit = '0123456789abcdefABCDEF'.includes(character);
      expect(parsePassCode(head + character + tail.slice(1)) !== null).toBe(isHexDigit);
    },
  );
  fc.assert(property, PARAMETERS);
});

test('a short code is exactly 8 digits, and is read back as it is displayed', () => {
  const property = fc.property(fc.stringMatching(/^\d{6,10}$/), (digits) => {
    const expectedCode = digits.length === 8 ? digits : null;
    expect(parseShortCode(digits)).toBe(expectedCode);
    expect(parseShortCode(formatShortCode(digits))).toBe(expectedCode);
  });
  fc.assert(property, PARAMETERS);
});

test('arbitrary text is neither kind of code', () => {
  const property = fc.property(fc.string({ unit: 'binary', maxLength: 100 }), (text) => {
    expect(parsePassCode(text) ?? parseShortCode(text)).toBeNull();
  });
  fc.assert(property, PARAMETERS);
});
