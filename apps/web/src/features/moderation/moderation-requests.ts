import type { DecideCaseInput, ModerationCase } from '@serambi/contracts/community';
import type { UseMutationResult } from '@tanstack/react-query';
import { toast } from 'sonner';
import { api } from '../../common/api/client';
import { useAction } from '../../common/api/use-action';
import { MODERATION_ERROR_MESSAGES, TARGET_LABELS } from './moderation-labels';

const UNDO_TOAST_DURATION_MS = 10_000;

export function useUndo(): UseMutationResult<unknown, Error, string> {
  return useAction({
    sendRequest: (id: string) =>
      api.http.POST('/manager/moderation/actions/{id}/undo', { params: { path: { id } } }),
    successMessage: 'Undone. It’s back in the queue.',
    errorMessages: MODERATION_ERROR_MESSAGES,
  });
}

function formatOutcome(input: DecideCaseInput): string {
  if (input.decision === 'keep') return 'kept';
  return input.restrictionDays ? 'removed, and posting paused' : 'removed';
}

/** Returns a request that decides the case and confirms it in a toast with Undo. */
export function useDecisionRequest({
  id,
  targetType,
}: ModerationCase): (body: DecideCaseInput) => Promise<void> {
  const undo = useUndo();
  return async (body) => {
    const { data } = await api.http.POST('/manager/moderation/cases/{id}/decision', {
      params: { path: { id } },
      body,
    });
    toast.success(`${TARGET_LABELS[targetType]} ${formatOutcome(body)}`, {
      duration: UNDO_TOAST_DURATION_MS,
      action: data && { label: 'Undo', onClick: () => undo.mutate(data.id) },
    });
  };
}
