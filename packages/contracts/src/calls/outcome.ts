import { z } from 'zod';

export const callOutcomeSchema = z.enum([
  'ringing',
  'answered',
  'missed',
  'declined',
  'door_opened',
]);
export type CallOutcome = z.infer<typeof callOutcomeSchema>;
