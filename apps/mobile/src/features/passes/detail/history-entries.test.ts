import { expect, test } from 'vitest';
import { buildHistoryEntries } from './history-entries';

/** Takes `[time, doorName, result, reason or visitId]` rows, oldest first. */
function summarizeHistory(rows) {
  const attempts = rows.map(([time, doorName, result, detail]) => ({
    id: time,
    at: `2027-01-08T${time}Z`,
    doorName,
    result,
    reason: result === 'ok' ? null : detail,
    visitId: result === 'ok' ? detail : null,
  }));
  return buildHistoryEntries(attempts.reverse()).map(({ id, outcome, doorNames }) => [
    id,
    outcome,
    doorNames,
  ]);
}

test('merges the openings of a visit, even across a refusal, and hides repeated reads', () => {
  expect(
    summarizeHistory([
      ['19:00:00', 'Gate', 'ok', 'first'],
      ['19:00:01', 'Gate', 'denied', 'duplicate_scan'],
      ['19:02:00', 'Gym', 'denied', 'door_not_allowed'],
      ['19:06:00', 'Lobby', 'ok', 'first'],
      ['21:00:00', null, 'ok', 'second'],
    ]),
  ).toEqual([
    ['21:00:00', 'arrived', [null]],
    ['19:02:00', 'door_not_allowed', ['Gym']],
    ['19:00:00', 'arrived', ['Gate', 'Lobby']],
  ]);
});

test('merges a refusal only when it repeats at the same door within a minute', () => {
  expect(
    summarizeHistory([
      ['19:00:00', 'Gate', 'denied', 'not_started'],
      ['19:00:59', 'Gate', 'denied', 'not_started'],
      ['19:01:00', 'Gate', 'denied', 'not_started'],
      ['19:01:30', 'Carpark', 'denied', 'not_started'],
      ['19:01:40', 'Carpark', 'offline', 'agent_absent'],
    ]),
  ).toEqual([
    ['19:01:40', 'offline', ['Carpark']],
    ['19:01:30', 'not_started', ['Carpark']],
    ['19:01:00', 'not_started', ['Gate']],
    ['19:00:00', 'not_started', ['Gate']],
  ]);
});
