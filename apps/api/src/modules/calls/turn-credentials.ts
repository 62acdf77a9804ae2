import { createHmac } from 'node:crypto';
import type { IceServer } from '@serambi/contracts/calls';
import { addMinutes, getUnixTime } from 'date-fns';
import type { Config } from '../../config';

/** The longest call, and a margin for the difference between this clock and coturn's. */
const CREDENTIAL_LIFETIME_MINUTES = 10;

/** Issues time-limited credentials in the format of coturn's `use-auth-secret`. */
export function createIceServers(
  turnServer: Config['turnServer'],
  { videoSessionId, startedAt }: { videoSessionId: string; startedAt: Date },
): IceServer[] {
  if (!turnServer) return [];
  const expiry = getUnixTime(addMinutes(startedAt, CREDENTIAL_LIFETIME_MINUTES));
  const username = `${expiry}:${videoSessionId}`;
  const credential = createHmac('sha1', turnServer.secret).update(username).digest('base64');
  return [{ urls: turnServer.urls, username, credential }];
}
