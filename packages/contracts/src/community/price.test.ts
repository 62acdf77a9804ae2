import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getFieldIssue } from '../common';
import { formatPrice, parsePrice, priceInputSchema } from './price';

const FUZZ_OPTIONS = { seed: 20_270_107, numRuns: 3000 };

test.each([
  ['$1,200', 120_000],
  ['S$ 1200', 120_000],
  ['19.99', 1999],
  ['sgd 4.5', 450],
  ['0', 0],
  ['＄１２．５０', 1250],
  ['99,999.99', 9_999_999],
])('%s is %i cents', (input, expectedCents) => {
  expect(priceInputSchema.parse(input)).toBe(expectedCents);
});

test.each([
  ...[
    '2,4',
    '-5',
    '1e3',
    '1.234',
    '1,20',
    '0,200',
    '1 200',
    '5²',
    '0x10',
    '$',
    '1.2.3',
    'US$5',
  ].map((input) => [input, { code: 'invalid_price' }]),
  ['', { code: 'required' }],
  ['100000', { code: 'price_too_high', limit: 99_999.99 }],
])('%j is refused', (input, expectedIssue) => {
  expect(priceInputSchema.safeParse(input).error?.issues.map(getFieldIssue)).toEqual([
    expectedIssue,
  ]);
});

test('every price survives formatting and parsing', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 9_999_999 }), (priceCents) => {
      expect(parsePrice(formatPrice(priceCents))).toBe(priceCents);
      expect(parsePrice((priceCents / 100).toFixed(2))).toBe(priceCents);
      expect(parsePrice((priceCents / 100).toLocaleString('en-SG'))).toBe(priceCents);
    }),
    FUZZ_OPTIONS,
  );
});

test('accepted input is the amount that its digits spell, and has no sign or exponent', () => {
  const unit = fc.constantFrom(...'0123456789', ...',.$ -e', ',000', 'S$');
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit, maxLength: 7 }), fc.string()), (input) => {
      const priceCents = parsePrice(input);
      if (priceCents === null) return;
      expect(input).not.toMatch(/[-e]|,(?!\d{3}\b)|\d\s+\d/);
      expect(priceCents).toBe(Math.round(Number(input.replace(/[^\d.]/g, '')) * 100));
    }),
    FUZZ_OPTIONS,
  );
});
