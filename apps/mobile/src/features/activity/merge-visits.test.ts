import { expect, test } from 'vitest';
import { mergeVisits } from './merge-visits';

const buildScan = (minute, passId, kind, reason = null) => ({
  id: minute,
  type: 'pass',
  at: new Date(minute * 60_000).toISOString(),
  pass: { id: passId },
  door: { name: kind, kind },
  reason,
});

test('a visit is one item; a refusal, a repeated door and a later visit are their own', () => {
  const items = [
    buildScan(0, 'mei', 'gate'),
    buildScan(1, 'ravi', 'gate'),
    buildScan(2, 'mei', 'door'),
    buildScan(3, 'ravi', 'door', 'door_not_allowed'),
    buildScan(4, 'mei', 'lift'),
    buildScan(5, 'mei', 'door'),
    buildScan(6, 'mei', 'carpark'),
    buildScan(16, 'ravi', 'lift'),
  ].reverse();

  expect(mergeVisits(items).map(({ id, laterDoorNames = [] }) => [id, ...laterDoorNames])).toEqual([
    [16],
    [6],
    [5],
    [3],
    [1],
    [0, 'door', 'lift'],
  ]);
});
