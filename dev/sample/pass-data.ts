import type { CreateGuardLogInput } from '@serambi/contracts/guard-logs';
import type { ResidentName } from './households';
import type { SampleTime } from './sample-time';

export interface SamplePass {
  host: ResidentName;
  /** A pass with no name is a delivery. */
  visitorName?: string;
  plate?: string;
  /** Defaults to a delivery's 90 minutes, which run at night too. */
  window?: [start: SampleTime, end: SampleTime];
  maxEntries?: number;
  arrivals?: SampleTime[];
  revokedAt?: SampleTime;
}

export interface SampleParty extends Pick<SamplePass, 'host' | 'window' | 'arrivals'> {
  /** `hour` is the estate's current hour. */
  getTitle(hour: number): string;
  guestNames: string[];
  sharedCount: number;
}

export interface SampleSeries extends Pick<SamplePass, 'host'> {
  visitorName: string;
  weekdays: number[];
  startTime: string;
  endTime: string;
  isPaused?: boolean;
}

const HOUR = 60;

/** The short passes are renewed once this visitor's pass has ended. */
export const FEATURED_VISITOR_NAME = 'Aunty Mei';

function buildDayWindow(dayOffset: number, start: string, end: string): SamplePass['window'] {
  return [
    [dayOffset, start],
    [dayOffset, end],
  ];
}

function getBirthdayTitle(hour: number): string {
  if (hour < 10 || hour >= 21) return 'Birthday stayover';
  if (hour < 12) return 'Birthday brunch';
  if (hour < 15) return 'Birthday lunch';
  return hour < 18 ? 'Birthday tea' : 'Birthday dinner';
}

export const SAMPLE_PASSES: SamplePass[] = [
  {
    host: 'Tan Wei Ling',
    visitorName: FEATURED_VISITOR_NAME,
    plate: 'SBA1234G',
    window: [-60, 210],
    maxEntries: 3,
    arrivals: [-69, -48],
  },
  { host: 'Tan Wei Ling' },
  {
    host: 'Tan Wei Ling',
    visitorName: 'Aircon servicing',
    window: buildDayWindow(1, '10:00', '13:00'),
  },
  {
    host: 'Daniel Tan',
    visitorName: '陈伟明',
    plate: 'JQK8821',
    window: [
      [2, '14:00'],
      [8, '12:00'],
    ],
    maxEntries: 10,
  },
  {
    host: 'Tan Wei Ling',
    visitorName: 'Grandpa',
    plate: 'E115B',
    window: buildDayWindow(-2, '17:30', '21:30'),
    arrivals: [[-2, '17:55']],
  },
  {
    host: 'Tan Wei Ling',
    visitorName: 'Plumber',
    window: buildDayWindow(-4, '09:00', '13:00'),
    maxEntries: 2,
    arrivals: [[-4, '09:40']],
  },
  { host: 'Tan Wei Ling', visitorName: 'Jasmine', window: buildDayWindow(-7, '15:00', '19:00') },
  {
    host: 'Tan Wei Ling',
    visitorName: 'Cleaner',
    window: buildDayWindow(-11, '09:00', '17:00'),
    revokedAt: [-11, '09:20'],
  },
  { host: 'Marcus Lim', window: buildDayWindow(-1, '19:00', '20:30'), arrivals: [[-1, '19:32']] },
  { host: 'Marcus Lim', visitorName: 'Ethan Wee', window: [90, 330] },
  {
    host: 'Priya Nair',
    visitorName: 'Ravi s/o Kumar',
    plate: 'WXY4410',
    window: [-30, 6 * HOUR],
    maxEntries: 2,
  },
  {
    host: 'Farid Rahman',
    visitorName: 'Mak Long Salmah',
    window: [
      [-2, '11:00'],
      [4, '18:00'],
    ],
    maxEntries: 8,
    arrivals: [[-2, '13:05'], -3 * HOUR],
  },
  { host: 'Ong Jia Hui' },
  { host: 'Emily Clarke', visitorName: 'Sofa movers', window: [-3 * HOUR, -HOUR], arrivals: [-40] },
  { host: 'Kenneth Yeo', visitorName: 'Property agent', window: [-HOUR, 3 * HOUR], revokedAt: -20 },
];

export const SAMPLE_PARTIES: SampleParty[] = [
  {
    host: 'Tan Wei Ling',
    getTitle: getBirthdayTitle,
    window: [-90, 2 * HOUR],
    guestNames: [
      'Uncle Robert',
      'Sharon Lee',
      'Wei Jie',
      'Nurul Huda',
      'Vikram Rao',
      'Michelle Ang',
      'Ah Ma',
      'Clement Toh',
    ],
    sharedCount: 7,
    arrivals: [-86, -73, -60, -41, -34],
  },
  {
    host: 'Harpreet Kaur',
    getTitle: () => 'Poolside barbecue',
    window: buildDayWindow(3, '17:00', '22:00'),
    guestNames: ['Manjit Singh', 'Audrey Kwek', 'Imran Shah'],
    sharedCount: 1,
  },
];

export const SAMPLE_SERIES: SampleSeries[] = [
  {
    host: 'Tan Wei Ling',
    visitorName: 'Piano teacher',
    weekdays: [4],
    startTime: '18:00',
    endTime: '20:00',
  },
  {
    host: 'Ng Siew Lan',
    visitorName: 'Nurse Marites',
    weekdays: [0, 1, 2, 3, 4, 5, 6],
    startTime: '21:00',
    endTime: '07:00',
  },
  {
    host: 'Priya Nair',
    visitorName: 'Maths tutor',
    weekdays: [2, 6],
    startTime: '15:00',
    endTime: '17:00',
    isPaused: true,
  },
];

export const SAMPLE_GUARD_LOGS: (CreateGuardLogInput & { at: SampleTime })[] = [
  {
    at: [-3, '10:45'],
    type: 'visitor',
    block: '12',
    unitNumber: '05-12',
    note: 'Mr Goh, gas meter check',
  },
  { at: -5 * HOUR, type: 'visitor', block: '14', unitNumber: '03-06', note: 'Physiotherapist' },
  {
    at: -2 * HOUR,
    type: 'delivery',
    block: '12',
    unitNumber: '05-12',
    note: 'Parcel left at the guardhouse',
  },
  { at: -25, type: 'delivery', block: '16', unitNumber: '08-09', note: 'Groceries, sent up' },
];
