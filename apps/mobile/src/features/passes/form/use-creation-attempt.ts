import { MINUTE_MS } from '@serambi/contracts/common';
import { useRef } from 'react';
import { useIdempotencyKey } from '../../../common/forms/use-idempotency-key';
import { useApi } from '../../../common/session/session-context';

const RETRY_WINDOW_MS = 10 * MINUTE_MS;

interface CreationAttempt<Body> {
  /** `input` is what the resident entered, and `body` the request that it resolves to now. */
  prepareRequest(body: Body, input: unknown): { body: Body; headers: Record<string, string> };
  /** Call after a success, so that the same input can create another pass. */
  resetAttempt(): void;
}

/**
 * A window that starts "now" differs on each submission, but the server recognises a retry only
 * by an identical body. So for `RETRY_WINDOW_MS`, unchanged input resends the first body.
 */
export function useCreationAttempt<Body>(): CreationAttempt<Body> {
  const { clock } = useApi();
  const idempotencyKey = useIdempotencyKey();
  const attempt = useRef<{ inputJson: string; body: Body; expiresAtMs: number } | null>(null);
  return {
    prepareRequest(currentBody, input) {
      const inputJson = JSON.stringify(input);
      const nowMs = clock.getTime();
      if (attempt.current?.inputJson !== inputJson || nowMs >= attempt.current.expiresAtMs) {
        attempt.current = { inputJson, body: currentBody, expiresAtMs: nowMs + RETRY_WINDOW_MS };
      }
      const { body } = attempt.current;
      return { body, headers: idempotencyKey.getHeaders(body) };
    },
    resetAttempt() {
      attempt.current = null;
      idempotencyKey.resetKey();
    },
  };
}
