import { HOUR_MS, MINUTE_MS } from '../common';

export const PASS_LIMITS = {
  nameLength: 80,
  durationHours: 168,
  leadDays: 90,
  entries: 20,
  doors: 100,
  openPassesPerUnit: 200,
  groupGuests: 50,
  seriesDays: 90,
  searchLength: 100,
} as const;

export const GUEST_PASS_DURATION_MS = 4 * HOUR_MS;
export const DELIVERY_PASS_DURATION_MS = 90 * MINUTE_MS;

/** Visitors' names and plates are erased this long after their pass ends. */
export const VISITOR_RETENTION_DAYS = 90;
