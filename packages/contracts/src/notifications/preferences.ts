import { z } from 'zod';

const preferenceFields = z.object({
  calls: z.boolean(),
  notices: z.boolean(),
  visitorsDeliveries: z.boolean(),
  passUsed: z.boolean(),
});

export const notificationPrefsSchema = preferenceFields.meta({ id: 'NotificationPrefs' });
export type NotificationPrefs = z.infer<typeof notificationPrefsSchema>;

/** An omitted category keeps its setting. */
export const updatePrefsSchema = preferenceFields.partial();
export type UpdatePrefsInput = z.infer<typeof updatePrefsSchema>;
