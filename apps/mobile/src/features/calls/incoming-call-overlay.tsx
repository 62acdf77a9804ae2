import { ThemeProvider } from '@serambi/ui-mobile';
import type { ReactElement } from 'react';
import { ActiveCall } from './active-call';
import { CallEndedView } from './call-ended-view';
import { isCallActive } from './call-reducer';
import { CallWindow } from './call-window';
import { useCallState } from './use-call-state';

/** Shows a call to the resident's unit over every other screen. */
export function IncomingCallOverlay(): ReactElement | null {
  const [state, dispatch] = useCallState();
  if (!state || state.phase === 'dismissed') return null;

  const callId = state.call.id;
  const dismissCall = (): void => dispatch({ type: 'dismissed', callId });
  const isActive = isCallActive(state);
  return (
    <ThemeProvider colorScheme="dark">
      <CallWindow key={callId} onRequestClose={() => !isActive && dismissCall()}>
        {isActive ? (
          <ActiveCall state={state} dispatch={dispatch} />
        ) : (
          <CallEndedView state={state} onClose={dismissCall} />
        )}
      </CallWindow>
    </ThemeProvider>
  );
}
