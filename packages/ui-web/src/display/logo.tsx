import { brand } from '@serambi/design-tokens';
import type { ReactElement } from 'react';
import { mergeClasses } from '../theme/merge-classes';

/** The mark and wordmark, sized by the font size. */
export function Logo({ className }: { className?: string }): ReactElement {
  return (
    <span
      className={mergeClasses(
        'inline-flex shrink-0 items-center gap-[0.45em] text-[20px] leading-[1.4] font-extrabold tracking-tight',
        className,
      )}
    >
      <svg viewBox={brand.viewBox} className="size-[1.6em]" aria-hidden="true">
        <rect width="100%" height="100%" rx={brand.tileRadius} fill={brand.tileColor} />
        <path d={brand.roofPath + brand.doorPath} fill={brand.markColor} />
      </svg>
      {brand.name}
    </span>
  );
}
