import fc from 'fast-check';
import { expect, test } from 'vitest';
import { decodeCursor, encodeCursor } from './cursor';

const PARAMETERS = { seed: 1, numRuns: 2000 };

test('a cursor keeps its position to the millisecond', () => {
  const at = fc.date({ min: new Date(0), max: new Date('2200-01-01'), noInvalidDate: true });
  fc.assert(
    fc.property(at, fc.uuid(), (at, id) => {
      expect(decodeCursor(encodeCursor({ at, id }))).toEqual({ at, id });
    }),
    PARAMETERS,
  );
});

test('any text is a valid position or a field error', () => {
  const forgedCursor = fc
    .tuple(
      fc.oneof(fc.maxSafeInteger(), fc.double(), fc.string()),
      fc.oneof(fc.uuid(), fc.string()),
    )
    .map((parts) => Buffer.from(parts.join('_')).toString('base64url'));
  function describeOutcome(cursor) {
    try {
      const { at, id } = decodeCursor(cursor);
      return `${at.toISOString()} ${id}`;
    } catch (error) {
      return error.message;
    }
  }
  fc.assert(
    fc.property(fc.oneof(forgedCursor, fc.string({ unit: 'binary' })), (cursor) => {
      expect(describeOutcome(cursor)).toMatch(/^(cursor: invalid|\d{4}-\S+Z [\da-f-]{36})$/);
    }),
    PARAMETERS,
  );
});
