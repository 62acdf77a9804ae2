import { expect, test } from 'vitest';
import { SAMPLE_PARTIES, SAMPLE_PASSES } from './pass-data';
import { getPastTime, resolveSampleTime } from './sample-time';

const parseTime = (text) => new Date(`2027-01-${text}+08:00`);

test.each([
  ['08T14:00', -60, '08T13:00'],
  ['08T03:00', -60, '07T22:00'],
  ['08T03:00', 90, '08T09:30'],
  ['08T22:00', 90, '09T08:30'],
  ['08T23:30', -30, '08T22:30'],
  ['08T03:00', [1, '10:00'], '09T10:00'],
])('at %s, %j resolves to %s', (now, sampleTime, expected) => {
  expect(resolveSampleTime(parseTime(now), sampleTime)).toEqual(parseTime(expected));
});

test('a time that has not passed today falls on the day before', () => {
  expect(getPastTime(parseTime('08T09:00'), 0, '09:30')).toEqual(parseTime('07T09:30'));
  expect(getPastTime(parseTime('08T10:00'), 2, '09:30')).toEqual(parseTime('06T09:30'));
});

test('at every hour, the first pass and party are active and every arrival is in the past', () => {
  for (let hour = 0; hour < 24; hour += 1) {
    const now = parseTime(`08T${String(hour).padStart(2, '0')}:00`);
    const isPast = (time) => resolveSampleTime(now, time) <= now;
    expect(SAMPLE_PASSES[0].window.map(isPast)).toEqual([true, false]);
    expect(SAMPLE_PARTIES[0].window.map(isPast)).toEqual([true, false]);
    expect(SAMPLE_PASSES.flatMap(({ arrivals = [] }) => arrivals).every(isPast)).toBe(true);
  }
});
