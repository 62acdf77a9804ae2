import type { PanelCall, PanelSettings } from '@serambi/contracts/calls';
import type { AccessOutcome } from '@serambi/contracts/doors';
import { applyKey } from './unit-input';

export type Block = PanelSettings['blocks'][number];
export type ScanResult = AccessOutcome | 'pending' | 'no_reply';

export type PanelScreen =
  | { name: 'home' | 'camera' }
  | { name: 'dial'; block: Block; keys: string }
  | { name: 'call'; call: PanelCall }
  | { name: 'scan'; scanId: string; result: ScanResult };

export type PanelAction =
  | { type: 'navigated'; screen: PanelScreen }
  | { type: 'keyPressed'; key: string }
  | { type: 'callReceived'; call: PanelCall }
  | { type: 'callExpired'; callId: string }
  | { type: 'scanSettled'; scanId: string; result: ScanResult };

export const HOME_SCREEN: PanelScreen = { name: 'home' };

export function getActiveCall(screen: PanelScreen): PanelCall | null {
  return screen.name === 'call' && !screen.call.hasEnded ? screen.call : null;
}

/** Rises through a call's life, so that a response cannot undo the event that overtook it. */
function getProgress({ hasEnded, status, peerId }: PanelCall): number {
  return [peerId !== null, status === 'answered', status === 'door_opened', hasEnded].lastIndexOf(
    true,
  );
}

function receiveCall(screen: PanelScreen, call: PanelCall): PanelScreen {
  const isCurrent =
    screen.name === 'call' && screen.call.id === call.id
      ? getProgress(call) >= getProgress(screen.call)
      : !call.hasEnded || (call.status === 'busy' && screen.name === 'dial');
  return isCurrent ? { name: 'call', call } : screen;
}

export function reducePanel(screen: PanelScreen, action: PanelAction): PanelScreen {
  switch (action.type) {
    case 'navigated':
      return action.screen;
    case 'keyPressed':
      return screen.name === 'dial'
        ? { ...screen, keys: applyKey(screen.keys, action.key) }
        : screen;
    case 'callReceived':
      return receiveCall(screen, action.call);
    case 'callExpired': {
      const call = getActiveCall(screen);
      return call?.id === action.callId
        ? { name: 'call', call: { ...call, hasEnded: true } }
        : screen;
    }
    case 'scanSettled':
      return screen.name === 'scan' && screen.scanId === action.scanId
        ? { ...screen, result: action.result }
        : screen;
  }
}
