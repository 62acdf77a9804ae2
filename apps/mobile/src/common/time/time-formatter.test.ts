import { afterEach, describe, expect, it, vi } from 'vitest';
import { createI18n } from '../i18n/create-i18n';
import { createTimeFormatter } from './time-formatter';

// 00:30 on Saturday in Singapore, while it is still Friday in UTC and Los Angeles.
const NOW = Date.parse('2027-01-08T16:30:00Z');

function createFormatter(language) {
  return createTimeFormatter(language, createI18n(language).t, () => NOW);
}

afterEach(() => vi.unstubAllEnvs());

describe.each(['Asia/Singapore', 'America/Los_Angeles'])('on a phone in %s', (timeZone) => {
  it.each([
    ['en', '2027-01-09T10:30:00Z', 'Today, 6:30 pm'],
    ['en', '2027-01-08T15:59:00Z', 'Yesterday, 11:59 pm'],
    ['en', '2027-01-09T16:00:00Z', 'Tomorrow, 12:00 am'],
    ['en', '2027-01-15T01:00:00Z', 'Fri 15 Jan, 9:00 am'],
    ['en', '2026-12-25T04:00:00Z', '25 Dec 2026, 12:00 pm'],
    ['zh', '2027-01-15T10:30:00Z', '1月15日 周五 下午6:30'],
    ['ms', '2027-01-15T10:30:00Z', 'Jum 15 Jan, 6:30 pm'],
  ])('formats %s %s as %s', (language, instant, expected) => {
    vi.stubEnv('TZ', timeZone);
    expect(createFormatter(language).formatDateTime(instant)).toBe(expected);
  });

  it('labels the zone only when it differs', () => {
    vi.stubEnv('TZ', timeZone);
    expect(createFormatter('en').timeZoneLabel).toBe(
      timeZone === 'Asia/Singapore' ? null : 'Singapore time',
    );
  });
});

it.each([
  [-1, 'Just now'],
  [25, '25 min ago'],
  [179, '2 h ago'],
  [24 * 60, 'Yesterday'],
])('formats %d elapsed minutes as %s', (minutes, expected) => {
  expect(createFormatter('en').formatElapsed(NOW - minutes * 60_000)).toBe(expected);
});

it.each([
  [0.1, '1 min'],
  [59.5, '1 h'],
  [90, '1 h 30 min'],
])('formats a duration of %d minutes as %s', (minutes, expected) => {
  expect(createFormatter('en').formatDuration(minutes * 60_000)).toBe(expected);
});
