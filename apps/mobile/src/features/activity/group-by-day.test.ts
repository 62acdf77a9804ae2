import { expect, test } from 'vitest';
import { groupByDay } from './group-by-day';

test('days change at midnight in Singapore', () => {
  const times = ['2027-01-09T01:00:00Z', '2027-01-08T16:00:00Z', '2027-01-08T15:59:59Z'];

  expect(groupByDay(times.map((at) => ({ at })))).toMatchObject([
    { isFirstOfDay: true, isLastOfDay: false },
    { isFirstOfDay: false, isLastOfDay: true },
    { isFirstOfDay: true, isLastOfDay: true },
  ]);
});
