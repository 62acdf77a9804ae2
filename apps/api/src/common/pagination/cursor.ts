import { idSchema } from '@serambi/contracts/common';
import { createFieldError } from '../errors/problem-error';

/** A row's position in a list that is ordered by time and then id. */
export interface CursorPosition {
  at: Date;
  id: string;
}

export function encodeCursor({ at, id }: CursorPosition): string {
  return Buffer.from(`${at.getTime()}_${id}`).toString('base64url');
}

export function decodeCursor(cursor: string): CursorPosition {
  const match = /^(\d{1,13})_(.+)$/.exec(Buffer.from(cursor, 'base64url').toString());
  const id = idSchema.safeParse(match?.[2]);
  if (!match || !id.success) throw createFieldError('cursor', 'invalid');
  return { at: new Date(Number(match[1])), id: id.data };
}
