import type { ArgumentMetadata, PipeTransform } from '@nestjs/common';
import { getFieldIssue, isStorableText } from '@serambi/contracts/common';
import { z } from 'zod';
import { createFieldError, ProblemError } from '../errors/problem-error';

const MAX_REPORTED_ISSUES = 60;

function assertStorable(value: unknown, path: string[]): void {
  if (typeof value === 'string' && !isStorableText(value)) {
    throw createFieldError(path.join('.'), 'invalid_character');
  }
  if (typeof value !== 'object' || value === null) return;
  for (const [key, child] of Object.entries(value)) assertStorable(child, [...path, key]);
}

/** Parses every parameter that declares a schema, as in `@Body({ schema })`. */
export class ValidationPipe implements PipeTransform {
  transform(value: unknown, { schema, type, data }: ArgumentMetadata): unknown {
    if (!(schema instanceof z.ZodType)) return value;
    const rootPath = data ? [data] : [];
    const result = schema.safeParse(type === 'body' ? (value ?? {}) : value, { reportInput: true });
    if (result.success) {
      assertStorable(result.data, rootPath);
      return result.data;
    }
    const errors = result.error.issues.slice(0, MAX_REPORTED_ISSUES).map((issue) => ({
      path: [...rootPath, ...issue.path].join('.') || type,
      ...getFieldIssue(issue),
    }));
    const detail = errors.map(({ path, code }) => `${path}: ${code}`).join('; ');
    throw new ProblemError('invalid_input', detail, { errors });
  }
}
