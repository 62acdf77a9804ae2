import type { LucideIcon } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { TONE_CLASSES, type Tone } from '../theme/tones';

/** How one value of a status is shown, as in `<Badge {...statusBadges[status]} />`. */
export interface BadgeProps {
  label: ReactNode;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone = 'neutral', icon: Icon }: BadgeProps): ReactElement {
  return (
    <span
      className={`inline-flex w-fit shrink-0 items-center gap-1 whitespace-nowrap rounded-full px-2.5 py-1 text-xs font-bold ${TONE_CLASSES[tone]}`}
    >
      {Icon && <Icon className="size-3.5" />}
      {label}
    </span>
  );
}
