import fc from 'fast-check';
import { expect, test } from 'vitest';
import { hasPlateWarning, parsePlate } from './plate';

const PARAMETERS = { seed: 20270107, numRuns: 500 };

test.each([
  ['sba 1234 g', 'SBA1234G', false],
  ['E115B', 'E115B', false],
  ['SBA1234A', 'SBA1234A', true],
  ['SAB 4567 C', 'SAB4567C', true],
  ['ｓｂａ－１２３４－ｇ', 'SBA1234G', false],
  ['JQK 8821', 'JQK8821', false],
  ['Putrajaya 1234', 'PUTRAJAYA1234', false],
  [' ', '', false],
  ['SBA/1234', null, false],
  ['ß1234', null, false],
  ['A'.repeat(17), null, false],
])('%j is parsed as %j, with warning %j', (input, expectedPlate, expectedWarning) => {
  expect(parsePlate(input)).toBe(expectedPlate);
  expect(hasPlateWarning(input)).toBe(expectedWarning);
});

test('any text is refused or gives a canonical plate', () => {
  const inputs = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[\w .-]{0,24}$/));
  const property = fc.property(inputs, (input) => {
    const plate = parsePlate(input) ?? '';
    expect(plate).toMatch(/^[A-Z0-9]{0,16}$/);
    expect(parsePlate(plate)).toBe(plate);
    expect(hasPlateWarning(input)).toBe(hasPlateWarning(plate));
  });
  fc.assert(property, PARAMETERS);
});

test('every Singapore prefix and number has exactly one check letter', () => {
  const property = fc.property(fc.stringMatching(/^[a-zA-Z]{1,3} ?\d{1,4}$/), (stem) => {
    const letters = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
    expect(letters.filter((letter) => !hasPlateWarning(stem + letter))).toHaveLength(1);
  });
  fc.assert(property, PARAMETERS);
});
