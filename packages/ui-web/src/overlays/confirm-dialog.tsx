import type { ReactElement } from 'react';
import { Button } from '../buttons/button';
import { Banner } from '../feedback/banner';
import { Dialog, type DialogProps } from './dialog';

export interface ConfirmDialogProps extends Omit<DialogProps, 'footer'> {
  confirmLabel: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  error?: string;
  onConfirm?: () => void;
  /** The id of a form in the body, which the confirm button submits. */
  formId?: string;
}

export function ConfirmDialog({
  confirmLabel,
  isDestructive,
  isLoading,
  error,
  onConfirm,
  formId,
  children,
  ...props
}: ConfirmDialogProps): ReactElement {
  const footer = (
    <>
      {error && <Banner tone="accent" message={error} className="mb-2 w-full" />}
      <Button variant="outline" onClick={props.onClose}>
        Cancel
      </Button>
      <Button
        variant={isDestructive ? 'destructive' : 'primary'}
        type={formId ? 'submit' : 'button'}
        form={formId}
        isLoading={isLoading}
        onClick={onConfirm}
      >
        {confirmLabel}
      </Button>
    </>
  );
  return (
    <Dialog footer={footer} {...props}>
      {children}
    </Dialog>
  );
}
