import { ConfirmDialog } from '@serambi/ui-mobile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../common/queries/use-is-online';
import { useDialogRequest } from './use-dialog-request';

interface ConfirmRequestDialogProps {
  action: 'revoke' | 'revokeAll' | 'replaceLink';
  sendRequest(): Promise<unknown>;
  onClose(): void;
}

export function ConfirmRequestDialog({
  action,
  sendRequest,
  onClose,
}: ConfirmRequestDialogProps): ReactElement {
  const { t } = useTranslation('passes');
  const isOnline = useIsOnline();
  const request = useDialogRequest(sendRequest, t(`${action}.done`), onClose);
  const isDestructive = action !== 'replaceLink';
  return (
    <ConfirmDialog
      isOpen
      isDestructive={isDestructive}
      icon={isDestructive ? 'ban-outline' : 'refresh-outline'}
      title={t(`${action}.title`)}
      message={t(`${action}.message`)}
      confirmLabel={t(`${action}.confirm`)}
      cancelLabel={t(`${action}.cancel`)}
      isConfirmDisabled={!isOnline}
      isLoading={request.isPending}
      error={request.errorText}
      onConfirm={request.submit}
      onClose={onClose}
    />
  );
}
