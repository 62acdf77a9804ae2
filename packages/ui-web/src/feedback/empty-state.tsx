import { CloudAlert, type LucideIcon, RotateCw } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { Button } from '../buttons/button';
import { IconCircle } from '../display/icon-circle';
import type { Tone } from '../theme/tones';

export interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  /** Says what to do next. */
  message: string;
  action?: ReactNode;
  tone?: Tone;
}

export function EmptyState({ icon, title, message, action, tone }: EmptyStateProps): ReactElement {
  return (
    <div className="mx-auto flex max-w-md flex-col items-center px-5 py-12 text-center">
      <IconCircle icon={icon} tone={tone} className="size-16" />
      <p className="mt-4 text-heading">{title}</p>
      <p className="mt-1 text-secondary">{message}</p>
      {action && <div className="mt-5 flex flex-wrap justify-center gap-2">{action}</div>}
    </div>
  );
}

interface ErrorStateProps {
  message: string;
  onRetry: () => void;
}

export function ErrorState({ message, onRetry }: ErrorStateProps): ReactElement {
  return (
    <div role="alert">
      <EmptyState
        icon={CloudAlert}
        tone="warning"
        title="This didn’t load"
        message={message}
        action={
          <Button variant="outline" icon={RotateCw} onClick={() => onRetry()}>
            Try again
          </Button>
        }
      />
    </div>
  );
}
