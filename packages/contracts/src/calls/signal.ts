import { z } from 'zod';
import { idSchema } from '../common';

const MAX_SDP_LENGTH = 32_000;
const MAX_CANDIDATE_LENGTH = 1000;

export const iceServerSchema = z.object({
  urls: z.array(z.string()),
  username: z.string(),
  credential: z.string(),
});
export type IceServer = z.infer<typeof iceServerSchema>;

const signalSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['offer', 'answer']), sdp: z.string().max(MAX_SDP_LENGTH) }),
  z.object({
    type: z.literal('candidate'),
    candidate: z.string().max(MAX_CANDIDATE_LENGTH),
    sdpMid: z.string().max(32).nullable(),
    sdpMLineIndex: z.int().min(0).max(32).nullable(),
  }),
]);
export type Signal = z.infer<typeof signalSchema>;

/** What a phone or a panel emits as `call.signal`. */
export const signalMessageSchema = z.object({
  videoSessionId: idSchema,
  /** The phone that a panel addresses. A phone omits it. */
  peerId: idSchema.optional(),
  /** Chosen by the phone. An offer with a new value replaces that phone's connection. */
  connectionId: z.string().max(64),
  signal: signalSchema,
});
export type SignalMessage = z.infer<typeof signalMessageSchema>;

/** A signal as the server delivers it. */
export interface RelayedSignal extends Required<SignalMessage> {
  iceServers: IceServer[];
  /** True only for the phone that answered. */
  isAudioAllowed: boolean;
}
