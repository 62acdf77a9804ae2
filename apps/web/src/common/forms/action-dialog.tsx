import { ConfirmDialog, type ConfirmDialogProps } from '@serambi/ui-web';
import type { ReactElement } from 'react';
import { getErrorText } from '../api/error-text';
import { type ActionOptions, useAction } from '../api/use-action';

type ActionDialogProps = ConfirmDialogProps & Omit<ActionOptions<void, unknown>, 'onSuccess'>;

/** Asks before it sends a change. It closes on success and shows a failure in place. */
export function ActionDialog({
  sendRequest,
  successMessage,
  errorMessages,
  ...props
}: ActionDialogProps): ReactElement {
  const action = useAction({
    sendRequest,
    successMessage,
    onSuccess: () => props.onClose(),
    isErrorInline: true,
  });
  return (
    <ConfirmDialog
      isLoading={action.isPending}
      error={action.error ? getErrorText(action.error, errorMessages) : undefined}
      onConfirm={() => action.mutate()}
      {...props}
    />
  );
}
