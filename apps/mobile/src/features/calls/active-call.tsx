import { type Dispatch, type ReactElement, useDeferredValue, useEffect } from 'react';
import { useAdapters } from '../../common/adapters-context';
import { useIsAppActive } from '../../common/queries/use-is-app-active';
import { useApi } from '../../common/session/session-context';
import { type CallAction, type CallState, isRinging } from './call-reducer';
import { CallScreen } from './call-screen';
import { useCallActions } from './use-call-actions';
import { useCallMedia } from './use-call-media';

interface ActiveCallProps {
  state: CallState;
  dispatch: Dispatch<CallAction>;
}

/** Runs one call's ringtone, media and deadline. */
export function ActiveCall({ state, dispatch }: ActiveCallProps): ReactElement | null {
  const { clock } = useApi();
  const { callMedia } = useAdapters();
  const media = useCallMedia(state);
  const actions = useCallActions(state, dispatch);
  // Lets the connection start before the screen renders.
  const isScreenReady = useDeferredValue(true, false);
  const { id: callId, expiresAt } = state.call;
  // Android keeps the socket open in the background, where only the push, if not muted, may sound.
  const shouldRing = useIsAppActive() && isRinging(state);
  const isRequestPending = state.phase === 'answering' || state.door === 'opening';

  useEffect(() => (shouldRing ? callMedia.startRinging() : undefined), [callMedia, shouldRing]);

  useEffect(() => {
    // A request sent in the ring's last moment can still move the deadline.
    if (isRequestPending) return;
    const remainingMs = Date.parse(expiresAt) - clock.getTime();
    const timer = setTimeout(() => dispatch({ type: 'ended', callId }), remainingMs);
    return () => clearTimeout(timer);
  }, [clock, dispatch, callId, expiresAt, isRequestPending]);

  return isScreenReady ? <CallScreen state={state} media={media} actions={actions} /> : null;
}
