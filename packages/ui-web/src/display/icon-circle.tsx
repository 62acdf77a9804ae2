import type { LucideIcon } from 'lucide-react';
import type { ReactElement } from 'react';
import { mergeClasses } from '../theme/merge-classes';
import { TONE_CLASSES, type Tone } from '../theme/tones';

const CIRCLE_CLASSES = 'flex size-10 shrink-0 items-center justify-center rounded-full';
const AVATAR_TONES = ['accent', 'info', 'success', 'warning'] as const;

interface IconCircleProps {
  icon: LucideIcon;
  tone?: Tone;
  className?: string;
}

export function IconCircle({
  icon: Icon,
  tone = 'accent',
  className,
}: IconCircleProps): ReactElement {
  return (
    <span className={mergeClasses(CIRCLE_CLASSES, TONE_CLASSES[tone], className)}>
      <Icon className="size-[48%]" />
    </span>
  );
}

/** Decorative initials, to be shown beside the name. */
export function Avatar({ name }: { name: string }): ReactElement {
  const initials = name
    .match(/(?<=^|\s)\p{L}/gu)
    ?.slice(0, 2)
    .join('');
  const tone = AVATAR_TONES[name.length % AVATAR_TONES.length] ?? 'accent';
  return (
    <span
      aria-hidden
      data-initials={initials}
      className={`${CIRCLE_CLASSES} ${TONE_CLASSES[tone]} text-[14px] font-semibold uppercase before:content-[attr(data-initials)]`}
    />
  );
}
