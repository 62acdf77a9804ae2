import {
  applyDecorators,
  type CanActivate,
  createParamDecorator,
  type ExecutionContext,
  Injectable,
  UseGuards,
  UseInterceptors,
} from '@nestjs/common';
import type { z } from 'zod';
import type { AuthenticatedRequest } from '../../../common/access/access.guard';
import type { AccessRule } from '../../../common/access/access-rule';
import { ProblemError } from '../../../common/errors/problem-error';
import { Endpoint } from '../../../common/http/endpoint';
import type { Viewer } from './viewer';
import { ViewerLookup } from './viewer-lookup';
import { WriteQueueInterceptor } from './write-queue.interceptor';

type MemberRequest = AuthenticatedRequest & { viewer?: Viewer; params: { id?: string } };

/** A unit's access status is not checked: doors and Community are independent. */
export const RESIDENT_ACCESS: AccessRule = { actors: ['approvedResident'], feature: 'community' };

@Injectable()
class MemberGuard implements CanActivate {
  constructor(private readonly viewerLookup: ViewerLookup) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const request = context.getArgByIndex<MemberRequest>(0);
    const viewer = request.actor && (await this.viewerLookup.findViewer(request.actor));
    if (!viewer) {
      // Every item is invisible to a resident who has not joined.
      const code = request.params.id ? 'not_found' : 'membership_required';
      throw new ProblemError(code, 'Resident has not joined Community');
    }
    request.viewer = viewer;
    return true;
  }
}

/** An endpoint for residents who have joined. Its handler takes `@CurrentViewer()`. */
export function MemberEndpoint(response?: z.ZodType, status?: number): MethodDecorator {
  return applyDecorators(
    Endpoint({ ...RESIDENT_ACCESS, response, status }),
    UseGuards(MemberGuard),
    UseInterceptors(WriteQueueInterceptor),
  );
}

export const CurrentViewer = createParamDecorator(
  (_, context) => context.getArgByIndex<MemberRequest>(0).viewer,
);
