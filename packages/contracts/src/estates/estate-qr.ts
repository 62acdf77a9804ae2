import { idSchema } from '../common';

const ESTATE_QR_PREFIX = 'serambi://register?estateId=';

/** A link to the app's registration form. It identifies the estate and grants nothing. */
export function buildEstateQrPayload(estateId: string): string {
  return ESTATE_QR_PREFIX + estateId;
}

/** Returns the estate id, or null for any other QR code. */
export function parseEstateQrPayload(payload: string): string | null {
  if (!payload.startsWith(ESTATE_QR_PREFIX)) return null;
  return idSchema.safeParse(payload.slice(ESTATE_QR_PREFIX.length).trim()).data ?? null;
}
