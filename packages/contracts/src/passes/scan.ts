import { z } from 'zod';
import { openRequestSchema } from '../doors';

/** The capacity of the largest QR code in byte mode. */
export const MAX_SCANNED_LENGTH = 2953;

export const scanRequestSchema = openRequestSchema.extend({
  scanId: z.guid(),
  code: z.string().max(MAX_SCANNED_LENGTH),
});
export type ScanRequest = z.infer<typeof scanRequestSchema>;
