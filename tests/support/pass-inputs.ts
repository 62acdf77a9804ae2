import { DAY_MS, HOUR_MS } from '@serambi/contracts/common';
import { toEstateDate } from '@serambi/contracts/passes';

export const UNUSUAL_NAMES = ['Ravi s/o Kumar', '陈伟明', '<b>x</b>', 'W'.repeat(80)];

/** Valid request bodies for a test estate. Times are relative to `getNow()`. */
export function createPassInputs(estate, getNow = () => new Date()) {
  const getTimestamp = (offsetMs = 0) => new Date(getNow().getTime() + offsetMs).toISOString();
  const buildWindow = () => ({ startsAt: getTimestamp(), endsAt: getTimestamp(4 * HOUR_MS) });
  const access = { maxEntries: 1, doorIds: Object.values(estate.doors).map((door) => door.id) };
  return {
    getTimestamp,
    buildPassInput: (overrides = {}) => ({
      visitorName: 'Aunty Mei',
      ...buildWindow(),
      ...access,
      ...overrides,
    }),
    buildGroupInput: (overrides = {}) => ({
      title: 'Birthday dinner',
      guestNames: ['Priya', 'Daniel', 'Siti'],
      ...buildWindow(),
      ...access,
      ...overrides,
    }),
    buildSeriesInput: (overrides = {}) => ({
      visitorName: 'Night nurse',
      weekdays: [5],
      startTime: '22:00',
      endTime: '07:00',
      firstDate: toEstateDate(getNow()),
      lastDate: toEstateDate(getNow().getTime() + 27 * DAY_MS),
      ...access,
      ...overrides,
    }),
  };
}
