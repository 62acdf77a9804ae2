import fc from 'fast-check';
import { expect, test } from 'vitest';
import { insertMissingDash, parseBlock, parseUnitNumber, unitNumberSchema } from './address';

test.each([
  ['#05-12', '05-12'],
  ['05-12', '05-12'],
  ['5-12', '05-12'],
  ['# 05 – 12', '05-12'],
  ['＃０５－１２', '05-12'],
  ['Unit #05-12', '05-12'],
  ['#b1-3', 'B1-03'],
  ['#01-02a', '01-02A'],
  ['#12-345', '12-345'],
  ['0512', null],
  ['12-May', null],
  ['05-12-26', null],
])('parseUnitNumber(%j) is %j', (input, expected) => {
  expect(parseUnitNumber(input)).toBe(expected);
});

test.each([
  ['0512', '05-12'],
  [' #1203 ', '12-03'],
  ['Unit 1203', '12-03'],
  ['# ０５１２', '05-12'],
  ['512', '5-12'],
  ['b102a', 'B1-02A'],
  ['5-123', '5-123'],
  ['051', '051'],
  ['12345', '12345'],
  ['five', 'five'],
  ['', ''],
])('insertMissingDash(%j) is %j', (text, expectedText) => {
  expect(insertMissingDash(text)).toBe(expectedText);
});

test('unitNumberSchema accepts a complete number without its dash, but not a partial one', () => {
  expect(unitNumberSchema.parse('1203')).toBe('12-03');
  expect(unitNumberSchema.safeParse('051').success).toBe(false);
});

test.each([
  ['Blk 12A', '12A'],
  ['BLOCK 12a', '12A'],
  ['blk. 12 a', '12A'],
  ['12', '12'],
  ['012', '12'],
  ['Tower B', 'B'],
  ['Blk', null],
  ['12 14', null],
  ['12 #05-12', null],
])('parseBlock(%j) is %j', (input, expected) => {
  expect(parseBlock(input)).toBe(expected);
});

test.each([parseBlock, parseUnitNumber])(
  '%o refuses its input or gives a fixed point',
  (parseInput) => {
    const token = fc.constantFrom('0', '1', '12', 'a', 'B', '-', '–', '#', ' ', 'Blk', 'ß', '\0');
    fc.assert(
      fc.property(
        fc.oneof(fc.string({ unit: token, maxLength: 6 }), fc.string({ unit: 'binary' })),
        (input) => {
          const value = parseInput(input);
          expect(value).not.toBe('');
          expect(value && parseInput(value)).toBe(value);
        },
      ),
      { seed: 1, numRuns: 5000 },
    );
  },
);
