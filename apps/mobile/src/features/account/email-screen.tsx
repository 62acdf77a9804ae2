import { requestEmailCodeSchema } from '@serambi/contracts/residents';
import { FormScreen, Text, useToast } from '@serambi/ui-mobile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../common/forms/form-text-field';
import { useSchemaForm } from '../../common/forms/use-schema-form';
import { goBack } from '../../common/go-back';
import { useLanguage } from '../../common/i18n/use-language';
import { useResident, useSetResident } from '../../common/resident/resident-context';
import { useApi } from '../../common/session/session-context';
import { useCodeChallenge } from '../auth/use-code-challenge';

const emailFormSchema = requestEmailCodeSchema.pick({ email: true });

export function EmailScreen(): ReactElement {
  const { t } = useTranslation(['account', 'auth']);
  const { showToast } = useToast();
  const resident = useResident();
  const language = useLanguage();
  const api = useApi();
  const form = useSchemaForm(emailFormSchema, {
    namespace: 'auth',
    defaultValues: { email: resident.email },
  });
  const { isDirty, isSubmitting } = form.formState;
  const request = api.useMutation('post', '/me/email/code');
  const confirmation = api.useMutation('post', '/me/email/confirm', {
    onSuccess: useSetResident(),
  });

  const { startChallenge, codeSheet } = useCodeChallenge({
    requestCode: (email) => request.mutateAsync({ body: { email, language } }),
    async verifyCode(email, code) {
      await confirmation.mutateAsync({ body: { email, code } });
      showToast({ message: t('email.confirmed') });
      goBack();
    },
  });

  return (
    <FormScreen
      title={t('email.title')}
      error={form.submitError}
      submit={{
        label: t('auth:signIn.sendCode'),
        isLoading: isSubmitting,
        isDisabled: resident.isEmailConfirmed && !isDirty,
        onPress: form.createSubmitHandler(({ email }) => startChallenge(email)),
      }}
    >
      <Text color="textSecondary">
        {t(resident.isEmailConfirmed ? 'email.changeMessage' : 'email.message')}
      </Text>
      <FormTextField
        control={form.control}
        name="email"
        label={t('email.title')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {codeSheet}
    </FormScreen>
  );
}
