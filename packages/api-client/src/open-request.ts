import { OPEN_REQUEST_LIFETIME_MS, type OpenRequest } from '@serambi/contracts/doors';
import type { ApiClient } from './create-api-client';
import { createIdempotencyHeaders } from './queries';

interface OpenRequestOptions {
  body: OpenRequest;
  headers: Record<string, string>;
  timeoutMs: number;
}

/**
 * The options for a tap or a scan at `tappedAtMs` on the server's clock. A late request opens
 * nothing, and one that the phone's HTTP stack sends again after a dropped connection opens once.
 */
export function createOpenRequest(
  { clock }: ApiClient,
  tappedAtMs = clock.getTime(),
): OpenRequestOptions {
  const expiresAt = new Date(tappedAtMs + OPEN_REQUEST_LIFETIME_MS).toISOString();
  return {
    body: { expiresAt },
    headers: createIdempotencyHeaders(expiresAt),
    timeoutMs: OPEN_REQUEST_LIFETIME_MS,
  };
}
