import { Banner, FormScreen, useToast } from '@serambi/ui-mobile';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from '../../common/forms/use-discard-guard';
import { useResident, useSetResident } from '../../common/resident/resident-context';
import { useApi } from '../../common/session/session-context';
import { RegistrationFields } from './registration-fields';
import { useRegistrationForm } from './registration-form';

/** Lets a pending, rejected or removed resident send their details again. */
export function ApplicationScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const { showToast } = useToast();
  const { name, mobile, email, role, status, rejectReason, unit, estate } = useResident();
  const form = useRegistrationForm({
    name,
    mobile,
    email,
    role,
    estateId: estate.id,
    block: unit.block,
    unitNumber: unit.number,
  });
  const { discardDialog, allowNavigation } = useDiscardGuard(form.formState.isDirty);
  const submission = useApi().useMutation('post', '/me/application', {
    onSuccess: useSetResident(),
  });

  const submitForm = form.createSubmitHandler(async ({ mobile: _mobile, ...body }) => {
    await submission.mutateAsync({ body });
    showToast({ message: t('pending.sent') });
    allowNavigation();
    router.dismissTo('/pending');
  });

  return (
    <FormScreen
      title={t(status === 'removed' ? 'pending.registerAgain' : 'pending.editDetails')}
      error={form.submitError}
      submit={{
        label: t('register.submit'),
        isLoading: form.formState.isSubmitting,
        onPress: submitForm,
      }}
    >
      {status === 'rejected' && rejectReason ? (
        <Banner tone="warning" title={t('pending.reason')} message={rejectReason} />
      ) : null}
      <RegistrationFields form={form} />
      {discardDialog}
    </FormScreen>
  );
}
