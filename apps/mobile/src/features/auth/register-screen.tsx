import { formatPhone } from '@serambi/contracts/auth';
import { Banner, FormScreen } from '@serambi/ui-mobile';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from '../../common/forms/use-discard-guard';
import { goBackToWelcome } from '../../common/go-back';
import { useAuthFlow } from './auth-flow-context';
import { RegistrationFields } from './registration-fields';
import { useRegistrationForm } from './registration-form';
import { useRegistration } from './use-registration';

export function RegisterScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const { estateId = '' } = useLocalSearchParams<{ estateId?: string }>();
  const { verifiedMobile } = useAuthFlow();
  const [signInMobile] = useState(() => verifiedMobile.current?.mobile);
  const form = useRegistrationForm({ estateId, mobile: formatPhone(signInMobile ?? '') });
  const { submitForm, codeSheet } = useRegistration(form);
  const { discardDialog } = useDiscardGuard(form.formState.isDirty);

  return (
    <FormScreen
      title={t('register.title')}
      onBack={goBackToWelcome}
      error={form.submitError}
      submit={{
        label: t('common:continue'),
        isLoading: form.formState.isSubmitting,
        onPress: submitForm,
      }}
    >
      {signInMobile ? <Banner tone="info" message={t('register.noAccount')} /> : null}
      <RegistrationFields hasMobileField form={form} />
      {codeSheet}
      {discardDialog}
    </FormScreen>
  );
}
