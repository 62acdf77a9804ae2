import type { AccessMethod, AccessReason, AccessResult } from '../doors';

export const ACCESS_METHOD_LABELS: Record<AccessMethod, string> = {
  app: 'App',
  widget: 'Widget',
  call: 'Intercom',
  pass: 'Visitor pass',
};

export const ACCESS_RESULT_LABELS: Record<AccessResult, string> = {
  ok: 'Let in',
  denied: 'Refused',
  offline: 'Door unreachable',
};

export const ACCESS_REASON_LABELS: Record<AccessReason, string> = {
  request_expired: 'Request arrived too late',
  unknown_code: 'Code not recognised',
  revoked: 'Pass revoked',
  feature_disabled: 'Feature switched off',
  resident_not_approved: 'Resident not approved',
  unit_inactive: 'Unit suspended',
  pass_paused: 'Pass paused',
  not_started: 'Pass not valid yet',
  expired: 'Pass expired',
  door_not_allowed: 'No access to this door',
  used_up: 'No entries left',
  duplicate_scan: 'Scanned twice',
  marked_offline: 'Marked offline',
  agent_absent: 'Door agent not connected',
  command_refused: 'Door agent refused the request',
  relay_failed: 'Relay did not switch',
  ack_timeout: 'No reply; it may have opened',
};
