import { Button, ConfirmDialog } from '@serambi/ui-mobile';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSessionStore } from '../../common/session/session-context';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation('account');
  const store = useSessionStore();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="destructive"
        label={t('signOut.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isDestructive
        isOpen={isConfirming}
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t('signOut.action')}
        onConfirm={() => store.endSession('requested')}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
