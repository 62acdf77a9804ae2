import { z } from 'zod';
import { createTextSchema, idSchema } from '../common';

export const MAX_WIDGET_DOOR_COUNT = 4;

export const widgetInputSchema = z.object({
  doorIds: z.array(idSchema).min(1).max(MAX_WIDGET_DOOR_COUNT),
  /** The widget's current token. It is kept, so that a lost response does not break the widget. */
  token: createTextSchema(100).optional(),
});
export type WidgetInput = z.infer<typeof widgetInputSchema>;

export const widgetCredentialSchema = z
  .object({ token: z.string() })
  .meta({ id: 'WidgetCredential' });
export type WidgetCredential = z.infer<typeof widgetCredentialSchema>;
