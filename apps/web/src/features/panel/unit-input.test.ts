import { expect, test } from 'vitest';
import { applyKey, formatKeys, getPlaceholder } from './unit-input';

test.each([
  ['5', '5_-__'],
  ['12', '12-__'],
  ['051', '05-1_'],
  ['0512', '05-12'],
  ['512', '5-12'],
  ['512A', '5-12A'],
  ['1203', '12-03'],
  ['12-3', '12-3_'],
  ['5-123', '5-123'],
  ['512-', '5-12'],
  ['B102A', 'B1-02A'],
  ['-B-1--02', 'B1-02'],
  ['05<612', '06-12'],
  ['05-<612', '06-12'],
  ['051<<<<', '__-__'],
  ['12345678901', '12-345678'],
  ['12-34567A9', '12-34567A'],
])('the keys %s show %s', (keys, expectedText) => {
  const keyNames = [...keys].map((key) => (key === '<' ? 'Backspace' : key));
  const unitNumber = formatKeys(keyNames.reduce(applyKey, ''));
  expect(unitNumber + getPlaceholder(unitNumber)).toBe(expectedText);
});
