import { Banner, ConfirmDialog, FormScreen, Text } from '@serambi/ui-mobile';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../common/queries/use-is-online';
import { useOpenDialog } from '../dialogs/dialog-host';
import { useCanPost } from '../membership/membership-context';
import { RestrictionBanner } from '../moderation/restriction-banner';
import type { DraftController } from './use-draft-form';

interface DraftScreenProps extends ComponentProps<typeof FormScreen> {
  draft: DraftController;
}

/** The screen of a draft form. It explains why the draft cannot be sent at the moment. */
export function DraftScreen({ draft, submit, children, ...props }: DraftScreenProps): ReactElement {
  const { t } = useTranslation(['community', 'common']);
  const openDialog = useOpenDialog();
  const isOnline = useIsOnline();
  const canPost = useCanPost();
  const photoHint = draft.hasPendingPhotos ? t('draft.waitingForPhotos') : null;
  const hint = isOnline ? photoHint : t('draft.offline');

  function confirmDiscard(): void {
    openDialog((dialog) => (
      <ConfirmDialog
        isDestructive
        title={t('draft.discardTitle')}
        message={t('draft.discardMessage')}
        confirmLabel={t('common:discard.confirm')}
        cancelLabel={t('common:discard.cancel')}
        onConfirm={() => {
          draft.discardDraft();
          dialog.onClose();
        }}
        {...dialog}
      />
    ));
  }

  return (
    <FormScreen
      submit={{ ...submit, isDisabled: hint !== null || !canPost }}
      footer={
        hint && (
          <Text variant="secondary" color="textSecondary" align="center">
            {hint}
          </Text>
        )
      }
      {...props}
    >
      <RestrictionBanner />
      {draft.isRestored && (
        <Banner
          icon="document-text-outline"
          message={t('draft.restored')}
          action={{ label: t('common:discard.confirm'), onPress: confirmDiscard }}
        />
      )}
      {children}
    </FormScreen>
  );
}
