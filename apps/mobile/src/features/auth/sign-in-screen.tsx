import { requestCodeSchema } from '@serambi/contracts/auth';
import { Banner, Column, FormScreen, IconCircle, Text } from '@serambi/ui-mobile';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../common/forms/form-text-field';
import { useSchemaForm } from '../../common/forms/use-schema-form';
import { goBackToWelcome } from '../../common/go-back';
import { useSessionState, useSessionStore } from '../../common/session/session-context';
import { useAuthFlow } from './auth-flow-context';
import { BiometricSignIn } from './biometric-sign-in';
import { signIn } from './session-actions';
import { useIdentityChallenge } from './use-identity-challenge';

const signInFormSchema = requestCodeSchema.pick({ identifier: true });

function CodeSignIn({ notice, onBack }: { notice?: string; onBack(): void }): ReactElement {
  const { t } = useTranslation('auth');
  const store = useSessionStore();
  const { verifiedMobile } = useAuthFlow();
  const form = useSchemaForm(signInFormSchema, {
    namespace: 'auth',
    mode: 'onSubmit',
    defaultValues: { identifier: '' },
  });
  const { startChallenge, codeSheet } = useIdentityChallenge(async (identifier, verification) => {
    if ('sessionToken' in verification) return signIn(store, identifier, verification);
    verifiedMobile.current = { mobile: identifier, verification };
    router.navigate('/register');
  });
  const submitForm = form.createSubmitHandler(({ identifier }) => startChallenge(identifier));

  return (
    <FormScreen
      title={t('signIn.title')}
      onBack={onBack}
      error={form.submitError}
      submit={{
        label: t('signIn.sendCode'),
        isLoading: form.formState.isSubmitting,
        onPress: submitForm,
      }}
    >
      {notice ? <Banner tone="info" message={notice} /> : null}
      <Column gap="md">
        <IconCircle icon="key-outline" size={56} />
        <Text color="textSecondary">{t('signIn.message')}</Text>
      </Column>
      <FormTextField
        autoFocus
        control={form.control}
        name="identifier"
        label={t('signIn.identifier')}
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      {codeSheet}
    </FormScreen>
  );
}

export function SignInScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const { status, signOutReason } = useSessionState();
  const { remainingBiometricAttempts } = useAuthFlow();
  const [prefersCode, setPrefersCode] = useState(false);

  if (status !== 'locked') {
    return (
      <CodeSignIn
        notice={signOutReason === 'revoked' ? t('signIn.revoked') : undefined}
        onBack={goBackToWelcome}
      />
    );
  }
  if (remainingBiometricAttempts === 0)
    return <CodeSignIn notice={t('biometric.exhausted')} onBack={goBackToWelcome} />;
  if (prefersCode) return <CodeSignIn onBack={() => setPrefersCode(false)} />;
  return <BiometricSignIn onUseCode={() => setPrefersCode(true)} />;
}
