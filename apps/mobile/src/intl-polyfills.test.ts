import { toEstateTime } from '@serambi/contracts/common';
import { expect, onTestFinished, test, vi } from 'vitest';

test('Singapore time and plurals work on an engine without Intl formats', {
  timeout: 60_000,
}, async () => {
  vi.stubGlobal('Intl', {});
  onTestFinished(() => vi.unstubAllGlobals());
  const getHour = () => toEstateTime('2027-01-08T18:30:00Z').getHours();
  expect(getHour()).toBeNaN();

  await import('./intl-polyfills');

  expect(getHour()).toBe(2);
  expect(['en', 'zh', 'ms'].map((language) => new Intl.PluralRules(language).select(1))).toEqual([
    'one',
    'other',
    'other',
  ]);
});
