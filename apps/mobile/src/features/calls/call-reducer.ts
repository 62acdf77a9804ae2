import type { CallOutcome, IncomingCall } from '@serambi/contracts/calls';

export interface CallState {
  call: IncomingCall;
  /** A dismissed call stays in the state, so that it cannot ring again. */
  phase: 'preview' | 'answering' | 'talking' | 'ended' | 'dismissed';
  door: 'closed' | 'opening' | 'opened';
  /** Why the resident's last action failed. */
  errorText: string | null;
}

type CallEvent =
  | { type: 'answerRequested' | 'openRequested' | 'openSucceeded' }
  | { type: 'answerSucceeded'; call?: IncomingCall }
  | { type: 'answerFailed' | 'openFailed'; errorText: string }
  | { type: 'answeredElsewhere' | 'dismissed' }
  | { type: 'ended'; outcome?: CallOutcome };

export type CallAction =
  /** The server's view of the unit's call in progress. */
  { type: 'received'; call: IncomingCall | null } | (CallEvent & { callId: string });

export type CallEnding = 'missed' | 'answeredElsewhere' | 'doorOpened' | 'ended';

export function isCallActive({ phase }: CallState): boolean {
  return phase !== 'ended' && phase !== 'dismissed';
}

export function isRinging({ phase, door, call }: CallState): boolean {
  return phase === 'preview' && door === 'closed' && !call.claimedBy;
}

export function getEnding({ call, door }: CallState): CallEnding {
  if (call.claimedBy === 'other_device') return 'answeredElsewhere';
  if (door === 'opened') return 'doorOpened';
  return call.claimedBy ? 'ended' : 'missed';
}

function setClaimant(state: CallState, claimant: IncomingCall['claimedBy']): CallState {
  return { ...state, call: { ...state.call, claimedBy: state.call.claimedBy ?? claimant } };
}

function endCall(state: CallState): CallState {
  return isCallActive(state) ? { ...state, phase: 'ended', errorText: null } : state;
}

/** Responses and socket events can arrive in either order, so an older view is ignored. */
function updateCall(state: CallState, call: IncomingCall): CallState {
  if (call.outcome === 'door_opened') return { ...state, call, door: 'opened', errorText: null };
  const isStale = state.call.outcome === 'door_opened' || (state.call.claimedBy && !call.claimedBy);
  return isStale ? state : { ...state, call };
}

function receiveCall(state: CallState | null, call: IncomingCall | null): CallState | null {
  if (!call) return state && endCall(state);
  const isKnown = state?.call.id === call.id;
  if (call.claimedBy === 'other_device') {
    return state && endCall(isKnown ? setClaimant(state, 'other_device') : state);
  }
  return updateCall(
    isKnown ? state : { call, phase: 'preview', door: 'closed', errorText: null },
    call,
  );
}

function applyEvent(state: CallState, event: CallEvent): CallState {
  switch (event.type) {
    case 'answerRequested':
      return state.phase === 'preview' ? { ...state, phase: 'answering', errorText: null } : state;
    case 'answerSucceeded':
      return state.phase === 'answering'
        ? {
            ...setClaimant(updateCall(state, event.call ?? state.call), 'this_device'),
            phase: 'talking',
          }
        : state;
    case 'answerFailed':
      return state.phase === 'answering'
        ? { ...state, phase: 'preview', errorText: event.errorText }
        : state;
    case 'openRequested':
      return state.door === 'closed' ? { ...state, door: 'opening', errorText: null } : state;
    case 'openSucceeded':
      return { ...setClaimant(state, 'this_device'), door: 'opened' };
    case 'openFailed':
      return state.door === 'opening'
        ? { ...state, door: 'closed', errorText: event.errorText }
        : state;
    case 'answeredElsewhere':
      return endCall(setClaimant(state, 'other_device'));
    case 'ended': {
      const wasClaimed = event.outcome === 'answered' || event.outcome === 'door_opened';
      return endCall(setClaimant(state, wasClaimed ? 'other_device' : null));
    }
    case 'dismissed':
      return { ...state, phase: 'dismissed' };
  }
}

export function reduceCall(state: CallState | null, action: CallAction): CallState | null {
  if (action.type === 'received') return receiveCall(state, action.call);
  return state?.call.id === action.callId ? applyEvent(state, action) : state;
}
