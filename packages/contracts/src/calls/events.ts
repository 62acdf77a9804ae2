import type { IncomingCall } from './call';
import type { CallOutcome } from './outcome';
import type { PanelCall } from './panel';
import type { RelayedSignal } from './signal';

export interface CallEvents {
  /** Sent to the called unit. */
  'call.ringing': IncomingCall;
  /** Sent to the unit's devices, except the one that took the call. */
  'call.answered_elsewhere': { callId: string };
  /** Sent to the device that took the call. */
  'call.updated': IncomingCall;
  /** Sent to the unit and to the estate's managers, and again if the call's record changes. */
  'call.ended': { callId: string; outcome: CallOutcome };
  /** Sent to one phone or to the panel. */
  'call.signal': RelayedSignal;
  /** Sent to the panel. */
  'panel.call.updated': PanelCall;
}
