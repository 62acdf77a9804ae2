import type { Pass } from '@serambi/contracts/passes';
import { ConfirmDialog, useToast } from '@serambi/ui-mobile';
import { type ReactElement, type RefObject, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { useAdapters } from '../../../common/adapters-context';
import { useErrorToast } from '../../../common/i18n/use-error-toast';
import { useApi } from '../../../common/session/session-context';
import type { ShareResult } from '../../../ports/sharing';
import { createIdParams, usePassCache } from '../pass-queries';
import { usePassFormatter } from '../use-pass-formatter';
import { useVisitorText } from './use-visitor-text';

interface PassSharing {
  shareText(pass: Pass): Promise<void>;
  shareImage(pass: Pass, view: RefObject<View | null>): Promise<void>;
  /** Asks whether a party guest's pass was sent, when the system does not report it. */
  sentDialog: ReactElement | null;
}

export function usePassSharing(): PassSharing {
  const { t } = useTranslation('passes');
  const { sharing } = useAdapters();
  const { showToast } = useToast();
  const { formatMessage } = useVisitorText();
  const formatter = usePassFormatter();
  const showError = useErrorToast('passes');
  const [unconfirmedPass, setUnconfirmedPass] = useState<Pass | null>(null);
  const markShared = useApi().useMutation('post', '/passes/{id}/mark-shared', {
    onSuccess: usePassCache().storePass,
    onError: showError,
  });

  function recordShare(pass: Pass): void {
    setUnconfirmedPass(null);
    if (pass.groupId) markShared.mutate(createIdParams(pass.id));
    else showToast({ message: t('share.shared') });
  }

  function handleResult(pass: Pass, result: ShareResult): void {
    if (result === 'shared') recordShare(pass);
    if (result === 'unknown' && pass.groupId && !pass.sharedAt) setUnconfirmedPass(pass);
  }

  return {
    shareText: (pass) =>
      sharing
        .shareText(formatMessage(pass))
        .then((result) => handleResult(pass, result), showError),
    shareImage: (pass, view) =>
      sharing.shareView(view).then((result) => handleResult(pass, result), showError),
    sentDialog: unconfirmedPass && (
      <ConfirmDialog
        isOpen
        icon="paper-plane-outline"
        title={t('share.confirm.title')}
        message={t('share.confirm.message', { name: formatter.formatName(unconfirmedPass) })}
        confirmLabel={t('share.confirm.yes')}
        cancelLabel={t('share.confirm.no')}
        onConfirm={() => recordShare(unconfirmedPass)}
        onClose={() => setUnconfirmedPass(null)}
      />
    ),
  };
}
