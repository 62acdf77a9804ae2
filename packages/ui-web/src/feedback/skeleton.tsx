import type { ReactElement } from 'react';
import { mergeClasses } from '../theme/merge-classes';

const ROW_WIDTHS = ['w-2/5', 'w-1/4', 'w-1/2', 'w-1/3'];

export function Skeleton({ className }: { className: string }): ReactElement {
  return (
    <span className={mergeClasses('block animate-pulse rounded-lg bg-surface-muted', className)} />
  );
}

export function SkeletonList(): ReactElement {
  return (
    <div role="status" aria-label="Loading" className="flex flex-col gap-6 p-5">
      {ROW_WIDTHS.map((width) => (
        <div key={width} className="flex items-center gap-3">
          <Skeleton className="size-10 rounded-full" />
          <div className="flex flex-1 flex-col gap-2">
            <Skeleton className={`h-3.5 ${width}`} />
            <Skeleton className="h-3 w-3/5" />
          </div>
        </div>
      ))}
    </div>
  );
}
