import { NetworkError } from '@serambi/api-client';
import type { AccessOutcome } from '@serambi/contracts/doors';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../common/i18n/error-text';

interface OpenFailureText {
  /** For an outcome other than `ok`. */
  getOutcomeText(outcome: AccessOutcome): string;
  getRequestErrorText(error: unknown): string;
}

/** Says why a door did not open. */
export function useOpenFailureText(): OpenFailureText {
  const { t } = useTranslation('doors');
  const getErrorText = useErrorText('doors');
  return {
    getOutcomeText({ result, reason }) {
      if (result === 'offline') return t('toast.unreachable');
      return t(reason === 'request_expired' ? 'toast.expired' : 'toast.notAllowed');
    },
    getRequestErrorText: (error) =>
      error instanceof NetworkError ? t('toast.noReply') : getErrorText(error),
  };
}
