import { Checkbox, ConfirmDialog, ListRow } from '@serambi/ui-mobile';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../common/i18n/error-text';
import { useApi, useSessionStore } from '../../common/session/session-context';

export function DeletionRow(): ReactElement {
  const { t } = useTranslation('account');
  const getErrorText = useErrorText();
  const store = useSessionStore();
  const [isConfirming, setIsConfirming] = useState(false);
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const deletion = useApi().useMutation('post', '/deletion', {
    onSuccess: () => store.endSession('deleted'),
  });

  function openDialog(): void {
    deletion.reset();
    setIsAcknowledged(false);
    setIsConfirming(true);
  }

  return (
    <>
      <ListRow icon="trash-outline" title={t('data.delete')} onPress={openDialog} />
      <ConfirmDialog
        isDestructive
        isOpen={isConfirming}
        icon="trash-outline"
        title={t('data.deleteTitle')}
        message={t('data.deleteMessage')}
        confirmLabel={t('data.deleteConfirm')}
        isConfirmDisabled={!isAcknowledged}
        isLoading={deletion.isPending}
        error={deletion.error && getErrorText(deletion.error)}
        onConfirm={() => deletion.mutate({})}
        onClose={() => setIsConfirming(false)}
      >
        <Checkbox
          label={t('data.deleteAcknowledgement')}
          value={isAcknowledged}
          onChange={setIsAcknowledged}
        />
      </ConfirmDialog>
    </>
  );
}
