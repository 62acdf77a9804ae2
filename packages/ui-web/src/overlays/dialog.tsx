import { X } from 'lucide-react';
import { Dialog as RadixDialog } from 'radix-ui';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { IconButton } from '../buttons/button';
import { mergeClasses } from '../theme/merge-classes';

/** An overlay is open while it is mounted, so its state starts afresh each time. */
export interface DialogProps {
  title: string;
  description?: ReactNode;
  onClose: () => void;
  /** Buttons, which stay in view while the body scrolls. */
  footer?: ReactNode;
  /** Ignores Escape and outside clicks, for content that cannot be shown again. */
  requiresExplicitClose?: boolean;
  className?: string;
  children?: ReactNode;
}

function Modal({
  title,
  description,
  onClose,
  footer,
  requiresExplicitClose,
  className,
  children,
}: DialogProps): ReactElement {
  const [opener] = useState(() => document.activeElement);
  const hasInput = useRef(false);
  return (
    <RadixDialog.Root open onOpenChange={onClose}>
      <RadixDialog.Portal>
        <RadixDialog.Overlay
          className="fixed inset-0 z-40 animate-fade-in bg-scrim"
          onMouseDown={(event) => event.preventDefault()}
          onClick={(event) => {
            // The second click of a double click on the opener lands here.
            if (event.detail === 1 && !requiresExplicitClose && !hasInput.current) onClose();
          }}
        />
        <RadixDialog.Content
          className={mergeClasses(
            'fixed z-40 flex flex-col border bg-surface shadow-overlay outline-none',
            className,
          )}
          {...(!description && { 'aria-describedby': undefined })}
          onInput={() => {
            hasInput.current = true;
          }}
          onInteractOutside={(event) => event.preventDefault()}
          onEscapeKeyDown={(event) => requiresExplicitClose && event.preventDefault()}
          onCloseAutoFocus={() => opener instanceof HTMLElement && opener.focus()}
        >
          <RadixDialog.Title className="pl-6 pr-16 pt-6 text-subtitle">{title}</RadixDialog.Title>
          <div
            className={mergeClasses(
              'relative flex min-h-0 flex-1 flex-col gap-4 overflow-y-auto px-6 pb-6 [&>*]:shrink-0',
              description ? 'mt-1.5' : 'mt-3 pt-2',
            )}
          >
            {description && (
              <RadixDialog.Description className="text-secondary">
                {description}
              </RadixDialog.Description>
            )}
            {children}
          </div>
          {footer && (
            <div className="flex flex-wrap justify-end gap-2 border-t px-6 py-4 max-sm:[&>*]:grow">
              {footer}
            </div>
          )}
          <IconButton icon={X} label="Close" className="absolute right-4 top-4" onClick={onClose} />
        </RadixDialog.Content>
      </RadixDialog.Portal>
    </RadixDialog.Root>
  );
}

export function Dialog({ className, ...props }: DialogProps): ReactElement {
  const positionClasses =
    'inset-0 m-auto h-fit max-h-[calc(100dvh-2rem)] w-[calc(100%-2rem)] max-w-lg animate-slide-up rounded-card';
  return <Modal className={mergeClasses(positionClasses, className)} {...props} />;
}

export function SideSheet({ className, ...props }: DialogProps): ReactElement {
  const positionClasses = 'inset-y-0 right-0 w-full max-w-md animate-slide-in';
  return <Modal className={mergeClasses(positionClasses, className)} {...props} />;
}
