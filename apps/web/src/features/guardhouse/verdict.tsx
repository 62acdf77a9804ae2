import { TONE_CLASSES, type Tone } from '@serambi/ui-web';
import type { LucideIcon } from 'lucide-react';
import type { ReactElement } from 'react';

export interface VerdictProps {
  tone: Tone;
  icon: LucideIcon;
  title: string;
  message: string;
}

/** The headline of a lookup, large enough to read from the guardhouse window. */
export function Verdict({ tone, icon: Icon, title, message }: VerdictProps): ReactElement {
  return (
    <div
      role="status"
      className={`flex items-center gap-4 px-5 py-4 md:px-6 ${TONE_CLASSES[tone]}`}
    >
      <Icon className="size-10 shrink-0" />
      <div className="min-w-0">
        <p className="text-subtitle font-extrabold">{title}</p>
        <p className="font-medium">{message}</p>
      </div>
    </div>
  );
}
