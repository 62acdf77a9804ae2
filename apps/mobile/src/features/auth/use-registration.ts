import { createApiClient, createFixedCredentials, isApiError } from '@serambi/api-client';
import type { Verification } from '@serambi/contracts/auth';
import { useToast } from '@serambi/ui-mobile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi, useSessionStore } from '../../common/session/session-context';
import { useAuthFlow } from './auth-flow-context';
import type { RegistrationForm, RegistrationValues } from './registration-form';
import { signIn } from './session-actions';
import { useIdentityChallenge } from './use-identity-challenge';

interface Registration {
  submitForm(): Promise<void>;
  codeSheet: ReactElement | null;
}

/** Checks the unit, confirms the mobile number once, then creates the account and signs in. */
export function useRegistration(form: RegistrationForm): Registration {
  const { t } = useTranslation('auth');
  const { showToast } = useToast();
  const { verifiedMobile } = useAuthFlow();
  const store = useSessionStore();
  const api = useApi();
  const unitCheck = api.useMutation('post', '/estates/check-unit');
  const creation = api.useMutation('post', '/residents');

  async function completeRegistration(
    { mobile, ...application }: RegistrationValues,
    verification: Verification,
  ): Promise<void> {
    if ('registrationToken' in verification) {
      return signIn(
        store,
        mobile,
        await creation.mutateAsync({ body: { ...application, ...verification } }),
      );
    }
    // The number already has an account. Unless it is approved, the form replaces its application.
    const credentials = createFixedCredentials(verification.sessionToken);
    const { http } = createApiClient({ serverUrl: api.serverUrl, credentials });
    const { data: resident } = await http.GET('/me');
    if (resident?.status === 'approved')
      showToast({ tone: 'info', message: t('register.existingAccount') });
    else await http.POST('/me/application', { body: application });
    await signIn(store, mobile, verification);
  }

  const submitForm = form.createSubmitHandler(async (values): Promise<void> => {
    const { mobile, estateId, block, unitNumber } = values;
    if (verifiedMobile.current?.mobile === mobile) {
      try {
        return await completeRegistration(values, verifiedMobile.current.verification);
      } catch (error) {
        if (!isApiError(error, 'registration_expired', 'unauthenticated')) throw error;
        verifiedMobile.current = null;
      }
    }
    await unitCheck.mutateAsync({ body: { estateId, block, unitNumber } });
    await startChallenge(mobile);
  });

  const { startChallenge, codeSheet } = useIdentityChallenge(async (mobile, verification) => {
    verifiedMobile.current = { mobile, verification };
    await submitForm();
  });

  return { submitForm, codeSheet };
}
