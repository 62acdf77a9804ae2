import { ConfirmDialog, type IconName, useToast } from '@serambi/ui-mobile';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useErrorText } from '../../../common/i18n/error-text';
import { useInvalidatePaths } from '../../../common/queries/use-invalidate-paths';
import { COMMUNITY_PATHS } from '../invalidations';
import type { CommunityRequest } from '../use-community-request';
import { type DialogProps, useOpenDialog } from './dialog-host';

interface ConfirmedRequest extends CommunityRequest {
  title: string;
  message: string;
  confirmLabel: string;
  icon: IconName;
  isDestructive?: boolean;
  onSuccess?(): void;
}

function RequestDialog({
  sendRequest,
  stalePaths = COMMUNITY_PATHS,
  successMessage,
  onSuccess,
  ...dialogProps
}: ConfirmedRequest & DialogProps): ReactElement {
  const { showToast } = useToast();
  const describeError = useErrorText('community');
  const invalidatePaths = useInvalidatePaths();
  const { mutate, isPending, error } = useMutation({
    mutationFn: sendRequest,
    onSuccess() {
      dialogProps.onClose();
      if (successMessage) showToast({ message: successMessage });
      onSuccess?.();
      void invalidatePaths(...stalePaths);
    },
  });
  return (
    <ConfirmDialog
      isLoading={isPending}
      error={error && describeError(error)}
      onConfirm={() => mutate()}
      {...dialogProps}
    />
  );
}

/** Returns a function that asks for confirmation, and then sends the request. */
export function useConfirmRequest(): (request: ConfirmedRequest) => void {
  const openDialog = useOpenDialog();
  return (request) => openDialog((props) => <RequestDialog {...request} {...props} />);
}
