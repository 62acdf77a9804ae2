import { Button, type ButtonProps, useToast } from '@serambi/ui-mobile';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorToast } from '../../../common/i18n/use-error-toast';
import { useIsOnline } from '../../../common/queries/use-is-online';
import { useCanGrantAccess } from '../../../common/resident/resident-context';

const ROW_BUTTON_PROPS = { size: 'small', style: { flexGrow: 1 } } as const;

/** Disabled while the phone is offline or the unit is not active. */
export function EditButton({ isDisabled, ...props }: ButtonProps): ReactElement {
  const canGrantAccess = useCanGrantAccess();
  return (
    <Button
      {...ROW_BUTTON_PROPS}
      variant="tinted"
      isDisabled={isDisabled || !canGrantAccess}
      {...props}
    />
  );
}

interface EditRequests {
  /** Resolves to the success message. */
  sendRequest(): Promise<string>;
  /** Offered in the success toast. Resolves to its own success message. */
  sendUndoRequest?(): Promise<string>;
}

type RequestButtonProps = EditRequests & Omit<ButtonProps, 'onPress'>;

/** An edit that needs no confirmation. */
export function RequestButton({
  sendRequest,
  sendUndoRequest,
  ...props
}: RequestButtonProps): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { mutate, isPending } = useMutation({
    // The requests are variables, so that the undo restores the values at the time of the press.
    mutationFn: (requests: EditRequests) => requests.sendRequest(),
    onSuccess: (message, { sendUndoRequest: undoEdit }): void =>
      showToast({
        message,
        action: undoEdit && { label: t('undo'), onPress: () => mutate({ sendRequest: undoEdit }) },
      }),
    onError: useErrorToast('passes'),
  });
  return (
    <EditButton
      isLoading={isPending}
      onPress={() => mutate({ sendRequest, sendUndoRequest })}
      {...props}
    />
  );
}

/** A suspended unit can still revoke. */
export function RevokeButton(props: Pick<ButtonProps, 'label' | 'onPress'>): ReactElement {
  const isOnline = useIsOnline();
  return (
    <Button
      {...ROW_BUTTON_PROPS}
      variant="destructive"
      icon="ban-outline"
      isDisabled={!isOnline}
      {...props}
    />
  );
}
