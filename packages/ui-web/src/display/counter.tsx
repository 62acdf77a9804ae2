import type { LucideIcon } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { Skeleton } from '../feedback/skeleton';
import type { Tone } from '../theme/tones';
import { IconCircle } from './icon-circle';

interface CounterProps {
  label: string;
  /** Replaces `label` when `value` is 1. */
  singularLabel?: string;
  /** Undefined while it loads. */
  value: number | string | undefined;
  icon: LucideIcon;
  tone?: Tone;
}

export function Counter({
  label,
  singularLabel = label,
  value,
  icon,
  tone,
}: CounterProps): ReactElement {
  return (
    <li className="flex min-w-0 flex-[1_1_8.5rem] items-center gap-2.5 rounded-card border bg-surface p-3 shadow-card md:gap-4 md:p-5">
      <IconCircle icon={icon} tone={tone} className="md:size-12" />
      <div className="flex min-w-0 flex-col-reverse">
        <span className="text-caption text-secondary">{value === 1 ? singularLabel : label}</span>
        {value === undefined ? (
          <Skeleton className="my-1 h-5 w-10" />
        ) : (
          <span className="text-subtitle font-extrabold">{value.toLocaleString('en-SG')}</span>
        )}
      </div>
    </li>
  );
}

export function CounterRow({ children }: { children: ReactNode }): ReactElement {
  return <ul className="flex flex-wrap gap-3 md:gap-4">{children}</ul>;
}
