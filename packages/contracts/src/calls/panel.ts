import { z } from 'zod';
import { idSchema, timestampSchema } from '../common';
import { featureSchema, unitAddressSchema } from '../estates';

export const MAX_SNAPSHOT_MEGABYTES = 2;

export const panelSettingsSchema = z
  .object({
    name: z.string(),
    estateName: z.string(),
    enabledFeatures: z.array(featureSchema),
    /** `letters` are those that occur in the block's unit numbers, for the keypad. */
    blocks: z.array(z.object({ name: z.string(), letters: z.array(z.string()) })),
  })
  .meta({ id: 'PanelSettings' });
export type PanelSettings = z.infer<typeof panelSettingsSchema>;

export const startCallSchema = unitAddressSchema.omit({ estateId: true });
export type StartCallInput = z.infer<typeof startCallSchema>;

/** A call as its panel sees it. A vacant unit, a suspended unit and a decline look alike. */
export const panelCallSchema = z
  .object({
    id: idSchema,
    videoSessionId: idSchema,
    unitLabel: z.string(),
    status: z.enum(['unanswered', 'answered', 'door_opened', 'busy']),
    /** The phone that has taken the call. */
    peerId: idSchema.nullable(),
    hasEnded: z.boolean(),
    expiresAt: timestampSchema,
  })
  .meta({ id: 'PanelCall' });
export type PanelCall = z.infer<typeof panelCallSchema>;

export const currentPanelCallSchema = z.object({ call: panelCallSchema.nullable() });
export type CurrentPanelCall = z.infer<typeof currentPanelCallSchema>;
