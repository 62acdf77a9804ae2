import type { GuardLogType } from './guard-log';

export interface GuardLogEvents {
  /** Sent to the unit and to staff. */
  'guardlog.created': { id: string; type: GuardLogType };
}
