import { expect, test } from 'vitest';
import { getNextPushTime } from './quiet-hours';

const parseSingaporeTime = (time) => new Date(`2027-${time}:00+08:00`);

test.each([
  ['01-31T21:59', '01-31T21:59'],
  ['01-31T22:00', '02-01T08:00'],
  ['02-01T00:00', '02-01T08:00'],
  ['02-01T07:59', '02-01T08:00'],
  ['02-01T08:01', '02-01T08:01'],
])('a push at %s is sent at %s', (time, expectedTime) => {
  expect(getNextPushTime(parseSingaporeTime(time))).toEqual(parseSingaporeTime(expectedTime));
});
