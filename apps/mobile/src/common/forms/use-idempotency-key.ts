import { createIdempotencyHeaders } from '@serambi/api-client';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

interface IdempotencyKey {
  /** Returns request headers whose key stays the same for as long as `input` does. */
  getHeaders(input: unknown): Record<string, string>;
  /** Call after a success, so that the same input can create another record. */
  resetKey(): void;
}

function createIdempotencyKey(): IdempotencyKey {
  let attempt: { inputJson: string; key: string } | null = null;
  return {
    getHeaders(input) {
      const inputJson = JSON.stringify(input);
      if (!attempt || attempt.inputJson !== inputJson) attempt = { inputJson, key: randomUUID() };
      return createIdempotencyHeaders(attempt.key);
    },
    resetKey() {
      attempt = null;
    },
  };
}

/** Makes a retry after a lost response return the first result instead of creating a second. */
export function useIdempotencyKey(): IdempotencyKey {
  return useState(createIdempotencyKey)[0];
}
