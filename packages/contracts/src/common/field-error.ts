import type { z } from 'zod';

export type CommonFieldErrorCode =
  'required' | 'invalid' | 'invalid_character' | 'too_long' | 'too_small' | 'too_big';

/** The reason that one input field was refused. `limit` is the bound that the value passed. */
export interface FieldIssue<Code extends string = string> {
  code: Code;
  limit?: number;
}

type SchemaIssue = z.core.$ZodIssue | z.core.$ZodRawIssue;

/**
 * Maps a zod issue to its stable code. A refinement names its code in `params` and sets no
 * message, so that a form's error map can supply the translated text.
 */
export function getFieldIssue(issue: SchemaIssue): FieldIssue {
  switch (issue.code) {
    case 'custom':
      return { code: issue.params?.code ?? 'invalid', limit: issue.params?.limit };
    case 'too_small':
      return { code: 'too_small', limit: Number(issue.minimum) };
    case 'too_big':
      return {
        code: issue.origin === 'string' ? 'too_long' : 'too_big',
        limit: Number(issue.maximum),
      };
    default:
      return { code: 'input' in issue && (issue.input ?? '') === '' ? 'required' : 'invalid' };
  }
}
