import { createOpenRequest } from '@serambi/api-client';
import type { Door } from '@serambi/contracts/doors';
import { useToast } from '@serambi/ui-mobile';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../common/adapters-context';
import { useInvalidatePaths } from '../../common/queries/use-invalidate-paths';
import { useApi } from '../../common/session/session-context';
import { useOpenFailureText } from './use-open-failure-text';

export type OpenPhase = 'idle' | 'opening' | 'opened' | 'failed';

const RESULT_DURATIONS_MS = { opened: 3000, failed: 1200 };

/** Sends one open request, and ignores further calls until its result has been shown. */
export function useOpenDoor({ id, name, kind }: Door): { phase: OpenPhase; openDoor(): void } {
  const { t } = useTranslation('doors');
  const api = useApi();
  const { haptics } = useAdapters();
  const { showToast } = useToast();
  const { getOutcomeText, getRequestErrorText } = useOpenFailureText();
  const invalidatePaths = useInvalidatePaths();
  const [phase, setPhase] = useState<OpenPhase>('idle');
  // Two taps can arrive before the next render.
  const isBusy = useRef(false);

  useEffect(() => {
    if (phase !== 'opened' && phase !== 'failed') return;
    const timer = setTimeout(() => {
      isBusy.current = false;
      setPhase('idle');
    }, RESULT_DURATIONS_MS[phase]);
    return () => clearTimeout(timer);
  }, [phase]);

  function showResult(tone: 'success' | 'error', message: string): void {
    setPhase(tone === 'success' ? 'opened' : 'failed');
    haptics.playFeedback(tone);
    showToast({ tone, message });
    void invalidatePaths('/activity');
    if (tone === 'error') void invalidatePaths('/doors');
  }

  const { mutate } = api.useMutation('post', '/doors/{id}/open', {
    onSuccess: (outcome) =>
      outcome.result === 'ok'
        ? showResult('success', t(kind === 'lift' ? 'toast.unlocked' : 'toast.opened', { name }))
        : showResult('error', getOutcomeText(outcome)),
    onError: (error) => showResult('error', getRequestErrorText(error)),
  });

  function openDoor(): void {
    if (isBusy.current) return;
    isBusy.current = true;
    setPhase('opening');
    haptics.playFeedback('impact');
    mutate({ params: { path: { id } }, ...createOpenRequest(api) });
  }

  return { phase, openDoor };
}
