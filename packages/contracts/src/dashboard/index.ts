import { z } from 'zod';
import { idSchema } from '../common';

export const CHART_DAY_COUNT = 14;

/** What is waiting for a manager. */
export const attentionSchema = z
  .object({
    pendingResidentCount: z.int(),
    offlineDoors: z.array(z.object({ id: idSchema, name: z.string() })),
    openReportCount: z.int(),
    openDeletionRequestCount: z.int(),
  })
  .meta({ id: 'Attention' });
export type Attention = z.infer<typeof attentionSchema>;

const setupProgressSchema = z.object({
  hasUnits: z.boolean(),
  hasDoors: z.boolean(),
  /** A door agent has connected at least once. */
  hasConnectedAgent: z.boolean(),
  hasGrants: z.boolean(),
  hasDataProtectionContact: z.boolean(),
  hasResidents: z.boolean(),
});
export type SetupProgress = z.infer<typeof setupProgressSchema>;

const dailyCountsSchema = z.object({
  /** A date in Singapore. */
  date: z.iso.date(),
  /** Doors that residents opened from the app or a widget. */
  residentCount: z.int(),
  /** Visits by pass or intercom. One visit counts once, however many doors it opens. */
  visitorCount: z.int(),
  /** Refusals, apart from a reader's repeated scans of a code that it has just admitted. */
  deniedCount: z.int(),
  guardLogCount: z.int(),
});
export type DailyCounts = z.infer<typeof dailyCountsSchema>;

/** `days` holds the last CHART_DAY_COUNT days and ends with today. */
export const dashboardSchema = z
  .object({ setup: setupProgressSchema, days: z.array(dailyCountsSchema) })
  .meta({ id: 'Dashboard' });
export type Dashboard = z.infer<typeof dashboardSchema>;
