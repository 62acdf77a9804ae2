import { z } from 'zod';

// PostgreSQL stores neither NUL nor an unpaired surrogate.
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u;
const MAX_PARSED_INPUT_LENGTH = 320;

/** Counts Unicode code points, as PostgreSQL's char_length does. */
function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function isStorableText(text: string): boolean {
  return !UNSTORABLE_CHARACTER.test(text);
}

/** Trimmed user text of at most `maxLength` characters; empty only with `allowEmpty`. */
export function createTextSchema(maxLength: number, { allowEmpty = false } = {}): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => allowEmpty || text !== '', { params: { code: 'required' } })
    .refine(isStorableText, { params: { code: 'invalid_character' } })
    .refine((text) => countCharacters(text) <= maxLength, {
      params: { code: 'too_long', limit: maxLength },
    });
}

/** Typed input that `parseInput` normalizes, or refuses by returning null. */
export function createParsedSchema<Output>(
  parseInput: (input: string) => Output | null,
  errorCode: string,
): z.ZodType<Output, string> {
  return z.string().transform((input, context) => {
    const isParsable = input.length <= MAX_PARSED_INPUT_LENGTH && isStorableText(input);
    const output = isParsable ? parseInput(input) : null;
    if (output !== null) return output;
    const code = input.trim() === '' ? 'required' : errorCode;
    context.issues.push({ code: 'custom', input, params: { code } });
    return z.NEVER;
  });
}
