import { z } from 'zod';
import { idSchema, MINUTE_MS, SECOND_MS, timestampSchema } from '../common';
import { callOutcomeSchema } from './outcome';
import { iceServerSchema } from './signal';

export const RING_DURATION_MS = MINUTE_MS;
export const TALK_DURATION_MS = 3 * MINUTE_MS;

/** A call in progress, as one phone of the called unit sees it. */
export const incomingCallSchema = z
  .object({
    id: idSchema,
    videoSessionId: idSchema,
    iceServers: z.array(iceServerSchema),
    panelName: z.string(),
    doorName: z.string(),
    unitLabel: z.string(),
    outcome: callOutcomeSchema,
    /** Who has taken the call, by answering it or by opening the door. */
    claimedBy: z.enum(['this_device', 'other_device']).nullable(),
    /** When the call ends by itself. Claiming it and opening the door move this. */
    expiresAt: timestampSchema,
  })
  .meta({ id: 'IncomingCall' });
export type IncomingCall = z.infer<typeof incomingCallSchema>;

export const currentCallSchema = z.object({ call: incomingCallSchema.nullable() });
export type CurrentCall = z.infer<typeof currentCallSchema>;

/** The time until `expiresAt`, such as `2:05`. */
export function formatTimeLeft(expiresAt: string, nowMs: number): string {
  const seconds = Math.max(0, Math.round((Date.parse(expiresAt) - nowMs) / SECOND_MS));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
