import type { CallEvents } from '../calls/events';
import type { CommunityEvents } from '../community/events';
import type { DoorEvents } from '../doors/events';
import type { EstateEvents } from '../estates/events';
import type { GuardLogEvents } from '../guard-logs/events';
import type { NoticeEvents } from '../notices/events';
import type { PassEvents } from '../passes/events';
import type { ResidentEvents } from '../residents/events';

/** Socket.IO path for apps, consoles and hardware. */
export const SOCKET_PATH = '/api/socket';

interface ConnectionEvents {
  /** The server may have dropped events, so the client refetches everything that it shows. */
  'sync.required': Record<string, never>;
}

/** The payload of every socket event that the server sends to apps and consoles, by name. */
export type ServerEvents = ConnectionEvents &
  CallEvents &
  CommunityEvents &
  DoorEvents &
  EstateEvents &
  GuardLogEvents &
  NoticeEvents &
  PassEvents &
  ResidentEvents;

export type ServerEventName = keyof ServerEvents;
