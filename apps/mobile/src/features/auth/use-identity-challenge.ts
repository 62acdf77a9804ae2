import type { Verification } from '@serambi/contracts/auth';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../common/adapters-context';
import { useLanguage } from '../../common/i18n/use-language';
import { useApi } from '../../common/session/session-context';
import { type CodeChallenge, useCodeChallenge } from './use-code-challenge';

/** The code challenge that both sign-in and registration start with. */
export function useIdentityChallenge(
  onVerified: (identifier: string, verification: Verification) => Promise<void>,
): CodeChallenge {
  const { t } = useTranslation('auth');
  const { device } = useAdapters();
  const language = useLanguage();
  const api = useApi();
  const request = api.useMutation('post', '/auth/code');
  const verify = api.useMutation('post', '/auth/verify');

  return useCodeChallenge({
    emailHint: t('code.emailHint'),
    requestCode: (identifier) => request.mutateAsync({ body: { identifier, language } }),
    verifyCode: async (identifier, code) =>
      onVerified(identifier, await verify.mutateAsync({ body: { identifier, code, device } })),
  });
}
