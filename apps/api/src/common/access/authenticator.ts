import type { IncomingHttpHeaders } from 'node:http';
import { Injectable } from '@nestjs/common';
import { parseCookie } from 'cookie';
import { Config } from '../../config';
import type { Actor } from './actor';
import { getTokenType, hashToken, type TokenType } from './tokens';

export const CONSOLE_COOKIE_NAME = 'serambi_console';

type ActorLookup = (tokenHash: string) => Promise<Actor | null>;

/** Resolves a credential to its actor. The module that issues a token type registers its lookup. */
@Injectable()
export class Authenticator {
  private readonly lookups = new Map<string, ActorLookup>();

  constructor(private readonly config: Config) {}

  registerLookup(type: TokenType, findActor: ActorLookup): void {
    this.lookups.set(type, findActor);
  }

  async authenticateToken(token: unknown): Promise<Actor | null> {
    if (typeof token !== 'string') return null;
    return this.lookups.get(getTokenType(token))?.(hashToken(token)) ?? null;
  }

  authenticateHeaders(headers: IncomingHttpHeaders): Promise<Actor | null> {
    const token = headers.authorization
      ? /^Bearer +(\S+)$/i.exec(headers.authorization)?.[1]
      : this.readConsoleCookie(headers);
    return this.authenticateToken(token);
  }

  /** SameSite still sends the cookie from a sibling subdomain, so the origin is checked too. */
  private readConsoleCookie(headers: IncomingHttpHeaders): string | undefined {
    const { cookie, origin, host } = headers;
    const isSameOrigin =
      origin === undefined ||
      headers['sec-fetch-site'] === 'same-origin' ||
      origin === this.config.publicUrl ||
      URL.parse(origin)?.host === host;
    return cookie && isSameOrigin ? parseCookie(cookie)[CONSOLE_COOKIE_NAME] : undefined;
  }
}
