import type { IncomingCall, PanelCall } from '@serambi/contracts/calls';
import { formatUnitLabel } from '@serambi/contracts/estates';
import type { Config } from '../../config';
import type { CallRecord } from './call-queries';
import { createIceServers } from './turn-credentials';

export function toIncomingCall(
  call: CallRecord,
  readerDeviceId: string | null,
  { turnServer }: Config,
): IncomingCall {
  const claimant = call.deviceId === readerDeviceId ? 'this_device' : 'other_device';
  return {
    id: call.id,
    videoSessionId: call.videoSessionId,
    iceServers: createIceServers(turnServer, call),
    panelName: call.panelName,
    doorName: call.doorName,
    unitLabel: formatUnitLabel(call.unit),
    outcome: call.outcome,
    claimedBy: call.deviceId ? claimant : null,
    expiresAt: call.expiresAt.toISOString(),
  };
}

function getPanelStatus({ wasBusy, outcome, hasAudio }: CallRecord): PanelCall['status'] {
  if (wasBusy) return 'busy';
  if (outcome === 'door_opened') return 'door_opened';
  return hasAudio ? 'answered' : 'unanswered';
}

export function toPanelCall(call: CallRecord): PanelCall {
  return {
    id: call.id,
    videoSessionId: call.videoSessionId,
    unitLabel: formatUnitLabel(call.unit),
    status: getPanelStatus(call),
    peerId: call.deviceId,
    hasEnded: call.endedAt !== null,
    expiresAt: call.expiresAt.toISOString(),
  };
}
