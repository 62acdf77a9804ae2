import { FormScreen, useToast } from '@serambi/ui-mobile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from '../../../common/forms/use-discard-guard';
import { goBack } from '../../../common/go-back';
import { useMembership } from './membership-context';
import { ProfileFields } from './profile-fields';
import { useMembershipForm } from './use-membership-form';

export function MemberProfileScreen(): ReactElement {
  const { t } = useTranslation(['community', 'common']);
  const { showToast } = useToast();
  const { form, saveMembership } = useMembershipForm(useMembership(), closeScreen);
  const { discardDialog, allowNavigation } = useDiscardGuard(form.formState.isDirty);

  function closeScreen(): void {
    showToast({ message: t('profile.saved') });
    allowNavigation();
    goBack();
  }

  return (
    <FormScreen
      title={t('profile.edit')}
      error={form.submitError}
      submit={{
        label: t('common:save'),
        isLoading: form.formState.isSubmitting,
        onPress: saveMembership,
      }}
    >
      <ProfileFields control={form.control} />
      {discardDialog}
    </FormScreen>
  );
}
