import { CircleAlert, CircleCheck, Info, TriangleAlert } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { mergeClasses } from '../theme/merge-classes';
import { TONE_CLASSES, type Tone } from '../theme/tones';

const TONE_ICONS = {
  accent: CircleAlert,
  warning: TriangleAlert,
  success: CircleCheck,
  info: Info,
  neutral: Info,
};

interface BannerProps {
  /** `accent` is an error. */
  tone: Tone;
  message: ReactNode;
  className?: string;
}

export function Banner({ tone, message, className }: BannerProps): ReactElement {
  const Icon = TONE_ICONS[tone];
  return (
    <div
      role={tone === 'accent' ? 'alert' : 'status'}
      className={mergeClasses(
        'flex gap-2.5 rounded-control px-4 py-3 text-sm font-semibold',
        TONE_CLASSES[tone],
        className,
      )}
    >
      <Icon className="mt-px size-[18px] shrink-0" />
      <div className="min-w-0">{message}</div>
    </div>
  );
}
