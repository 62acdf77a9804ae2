import { createOpenRequest, isApiError } from '@serambi/api-client';
import { type Dispatch, useRef } from 'react';
import { useAdapters } from '../../common/adapters-context';
import { useErrorText } from '../../common/i18n/error-text';
import { useApi } from '../../common/session/session-context';
import { useOpenFailureText } from '../doors/use-open-failure-text';
import type { CallAction, CallState } from './call-reducer';

const ANSWER_TIMEOUT_MS = 8000;

export interface CallActions {
  answerCall(): void;
  openDoor(): void;
  /** Declines the call, or ends it if this device has taken it. */
  hangUp(): void;
}

export function useCallActions({ call }: CallState, dispatch: Dispatch<CallAction>): CallActions {
  const api = useApi();
  const { haptics } = useAdapters();
  const getErrorText = useErrorText('calls');
  const { getOutcomeText, getRequestErrorText } = useOpenFailureText();
  const claimRequests = useRef<Promise<void>[]>([]);
  // Two taps can arrive before the next render.
  const isOpening = useRef(false);
  const callId = call.id;
  const params = { path: { id: callId } };

  function reportFailure(
    type: 'answerFailed' | 'openFailed',
    errorText: string,
    error?: unknown,
  ): void {
    if (isApiError(error, 'call_answered_elsewhere'))
      dispatch({ type: 'answeredElsewhere', callId });
    else if (isApiError(error, 'call_ended')) dispatch({ type: 'ended', callId });
    else {
      haptics.playFeedback('error');
      dispatch({ type, callId, errorText });
    }
  }

  async function sendAnswer(): Promise<void> {
    dispatch({ type: 'answerRequested', callId });
    try {
      const { data } = await api.http.POST('/calls/{id}/answer', {
        params,
        timeoutMs: ANSWER_TIMEOUT_MS,
      });
      dispatch({ type: 'answerSucceeded', callId, call: data });
    } catch (error) {
      reportFailure('answerFailed', getErrorText(error), error);
    }
  }

  async function sendOpen(): Promise<void> {
    if (isOpening.current) return;
    isOpening.current = true;
    haptics.playFeedback('impact');
    dispatch({ type: 'openRequested', callId });
    try {
      const { data } = await api.http.POST('/calls/{id}/open', {
        params,
        ...createOpenRequest(api),
      });
      if (data?.result === 'ok') {
        haptics.playFeedback('success');
        dispatch({ type: 'openSucceeded', callId });
      } else if (data) reportFailure('openFailed', getOutcomeText(data));
    } catch (error) {
      reportFailure('openFailed', getRequestErrorText(error), error);
    }
    isOpening.current = false;
  }

  async function sendHangUp(): Promise<void> {
    dispatch({ type: 'dismissed', callId });
    // A request that is pending, or whose response was lost, may have claimed the call.
    await Promise.all(claimRequests.current);
    if (call.claimedBy || claimRequests.current.length > 0) {
      await api.http.POST('/calls/{id}/end', { params });
    }
    if (!call.claimedBy) await api.http.POST('/calls/{id}/decline', { params });
  }

  return {
    answerCall: () => void claimRequests.current.push(sendAnswer()),
    openDoor: () => void claimRequests.current.push(sendOpen()),
    // Media has already stopped. If the request fails, the server ends the call at its deadline.
    hangUp: () => void sendHangUp().catch(() => undefined),
  };
}
