import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatPhone, identifierSchema, parseEmail, parseMobile, parsePhone } from './identifiers';

test.each([
  ['9123 4567', '+6591234567'],
  ['6591234567', '+6591234567'],
  ['+65 9123-4567', '+6591234567'],
  ['(+65) 9123 4567', '+6591234567'],
  ['\u202A+65\u00A09123\u20114567\u202C', '+6591234567'],
  ['９１２３４５６７', '+6591234567'],
  ['80212345', '+6580212345'],
  ['89791234', '+6589791234'],
  ['+60 12-345 6789', '+60123456789'],
  ['+44 (0)7400 123456', '+447400123456'],
  ['61234567', null],
  ['+65 6123 4567', null],
  ['65912345', null],
  ['+44 20 7946 0958', null],
  ['012-345 6789', null],
  ['9123 456', null],
  ['6.59123E+09', null],
])('parseMobile(%j) is %j', (input, expected) => {
  expect(parseMobile(input)).toBe(expected);
});

test.each([
  ['61234567', '+6561234567', '+65 6123 4567'],
  ['65912345', '+6565912345', '+65 6591 2345'],
  ['9123 4567', '+6591234567', '+65 9123 4567'],
  ['1800-123-4567', '18001234567', '1800 123 4567'],
  ['+44 20 7946 0958', '+442079460958', '+44 20 7946 0958'],
])('parsePhone(%j) is %j, shown as %j', (input, expected, expectedText) => {
  expect(parsePhone(input)).toBe(expected);
  expect(formatPhone(expected)).toBe(expectedText);
});

test.each([
  [' Name@Example.COM ', 'name@example.com'],
  ['name+condo@example.com.sg', 'name+condo@example.com.sg'],
  ['name@example', null],
  ['a@example.com, b@example.com', null],
  ['a@example.com\r\nBcc: b@example.com', null],
])('parseEmail(%j) is %j', (input, expected) => {
  expect(parseEmail(input)).toBe(expected);
});

test('every eight digits starting with 8 or 9 parse, however they are written', () => {
  const prefix = fc.constantFrom('', '65', '+65', '+65 ', '0065');
  const separator = fc.constantFrom('', ' ', '-', ' – ');
  fc.assert(
    fc.property(fc.stringMatching(/^[89][0-9]{7}$/), prefix, separator, (digits, start, gap) => {
      expect(parseMobile(start + digits.slice(0, 4) + gap + digits.slice(4))).toBe(`+65${digits}`);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('any input is refused, or gives an identifier that parses to itself', () => {
  const input = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.stringMatching(/^\+[0-9]{6,8}[0-9 ()-]{2,6}$/),
    fc.emailAddress(),
  );
  fc.assert(
    fc.property(input, (text) => {
      const identifier = identifierSchema.safeParse(text).data;
      expect(identifier && identifierSchema.parse(identifier)).toBe(identifier);
    }),
    { seed: 1, numRuns: 3000 },
  );
});
