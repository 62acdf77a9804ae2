import type { AccessOutcome, AccessReason } from '@serambi/contracts/doors';
import { DoorClosed, TicketX, WifiOff } from 'lucide-react';
import type { ReactElement } from 'react';
import type { ScanResult } from '../panel-reducer';
import { DOOR_OPENED_STATUS, type Status, StatusView, WaitingView } from './status-view';

/** Any other reason, such as a suspended unit, is not the visitor's to know. */
const DENIAL_MESSAGES: Partial<Record<AccessReason, string>> = {
  unknown_code: 'This QR code isn’t a pass for this estate. Ask your host for their latest link.',
  not_started: 'This pass isn’t valid yet. Check its times, or call the unit.',
  expired: 'This pass has expired. Please call the unit.',
  used_up: 'This pass has no entries left. Please call the unit.',
  door_not_allowed: 'This pass is for another entrance. Check the pass, or call the unit.',
  duplicate_scan: 'This pass was scanned a moment ago. Wait a little, then try again.',
  request_expired: 'The connection was too slow. Please scan again.',
};

const NO_REPLY_STATUS: Status = {
  icon: WifiOff,
  tone: 'warning',
  title: 'No connection',
  message: 'If the door is still shut, scan again or see the guardhouse.',
};

function getStatus({ result, reason }: AccessOutcome): Status {
  if (result === 'ok') return DOOR_OPENED_STATUS;
  if (result === 'offline') {
    const message = 'Please show your pass at the guardhouse.';
    return { icon: DoorClosed, tone: 'warning', title: 'The door isn’t responding', message };
  }
  const message =
    (reason && DENIAL_MESSAGES[reason]) ?? 'Please call the unit, or see the guardhouse.';
  return { icon: TicketX, tone: 'accent', title: 'Pass not accepted', message };
}

interface ScanResultViewProps {
  result: ScanResult;
  onClose(): void;
}

export function ScanResultView({ result, onClose }: ScanResultViewProps): ReactElement {
  if (result === 'pending') return <WaitingView title="Checking your pass…" />;
  return (
    <StatusView
      {...(result === 'no_reply' ? NO_REPLY_STATUS : getStatus(result))}
      onClose={onClose}
    />
  );
}
