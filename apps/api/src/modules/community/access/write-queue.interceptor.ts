import {
  type CallHandler,
  type ExecutionContext,
  Injectable,
  type NestInterceptor,
} from '@nestjs/common';
import { from, groupBy, lastValueFrom, mergeMap, type Observable, Subject } from 'rxjs';
import type { AuthenticatedRequest } from '../../../common/access/access.guard';

const MAX_CONCURRENT_WRITES = 2;

interface QueuedWrite {
  actorId: string | undefined;
  runHandler(): Promise<void>;
}

/**
 * Limits the concurrent writes of each member. A write holds a pooled connection while it waits
 * for a row lock, so one member's burst could otherwise leave none for opening doors.
 */
@Injectable()
export class WriteQueueInterceptor implements NestInterceptor {
  private readonly writes = new Subject<QueuedWrite>();

  constructor() {
    this.writes
      .pipe(
        groupBy((write) => write.actorId),
        mergeMap((group) =>
          group.pipe(mergeMap((write) => write.runHandler(), MAX_CONCURRENT_WRITES)),
        ),
      )
      .subscribe();
  }

  intercept(context: ExecutionContext, next: CallHandler): Observable<unknown> {
    const { method, actor } = context.getArgByIndex<AuthenticatedRequest>(0);
    if (method === 'GET') return next.handle();
    return from(
      new Promise((resolve, reject) => {
        this.writes.next({
          actorId: actor?.id,
          runHandler: () => lastValueFrom(next.handle()).then(resolve, reject),
        });
      }),
    );
  }
}
