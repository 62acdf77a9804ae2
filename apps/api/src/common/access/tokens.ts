import { hash, randomBytes } from 'node:crypto';

/** A token starts with its type, so that one table lookup authenticates it. */
export type TokenType = 'session' | 'refresh' | 'registration' | 'staff' | 'hardware' | 'widget';

export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

/** Returns a token of 256 random bits for its holder, and the hash to store. */
export function generateToken(type: TokenType): { token: string; tokenHash: string } {
  const token = `${type}_${randomBytes(32).toString('base64url')}`;
  return { token, tokenHash: hashToken(token) };
}

export function getTokenType(token: string): string {
  return token.slice(0, token.indexOf('_'));
}
