import type { z } from 'zod';

/** Returns null for a value that is absent, truncated or of another version's shape. */
export function parseStoredJson<Value>(
  json: string | null,
  schema: z.ZodType<Value>,
): Value | null {
  try {
    return json === null ? null : schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}
