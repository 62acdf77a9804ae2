import { IconCircle, type Tone } from '@serambi/ui-web';
import { DoorOpen, LoaderCircle, type LucideIcon } from 'lucide-react';
import type { ReactElement } from 'react';
import { KeyButton } from './key-button';

export interface Status {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message: string;
}

export const DOOR_OPENED_STATUS: Status = {
  icon: DoorOpen,
  tone: 'success',
  title: 'Door opened',
  message: 'Please come in.',
};

export function StatusText({ title, message }: Pick<Status, 'title' | 'message'>): ReactElement {
  return (
    <div role="status" className="flex select-none flex-col gap-2 text-center">
      <h2 className="font-extrabold text-4xl tracking-tight">{title}</h2>
      <p className="text-balance text-secondary text-xl">{message}</p>
    </div>
  );
}

export function StatusView({
  icon,
  tone,
  onClose,
  ...text
}: Status & { onClose?(): void }): ReactElement {
  return (
    <>
      <IconCircle icon={icon} tone={tone} className="mb-2 size-40 animate-slide-up self-center" />
      <StatusText {...text} />
      {onClose && (
        <KeyButton className="mt-6 w-64 self-center" onClick={onClose}>
          Done
        </KeyButton>
      )}
    </>
  );
}

export function WaitingView({ title }: Pick<Status, 'title'>): ReactElement {
  return (
    <>
      <IconCircle
        icon={LoaderCircle}
        tone="neutral"
        className="mb-2 size-40 animate-spin self-center"
      />
      <StatusText title={title} message="One moment, please." />
    </>
  );
}
