import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { FastifyRequest } from 'fastify';
import { ProblemError } from '../errors/problem-error';
import { Access, assertAccess } from './access-rule';
import type { Actor } from './actor';
import { Authenticator } from './authenticator';

export type AuthenticatedRequest = FastifyRequest & { actor?: Actor };

@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly authenticator: Authenticator,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const rule = this.reflector.get(Access, context.getHandler());
    if (!rule) throw new ProblemError('forbidden', 'Route declares no access rule');
    if (rule.actors.includes('anonymous')) return true;

    const request = context.getArgByIndex<AuthenticatedRequest>(0);
    const actor = await this.authenticator.authenticateHeaders(request.headers);
    if (!actor) {
      throw new ProblemError('unauthenticated', 'Credential is missing, expired or revoked');
    }
    assertAccess(rule, actor);
    request.actor = actor;
    return true;
  }
}
