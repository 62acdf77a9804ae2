import {
  type ApiClient,
  createApiClient,
  createFixedCredentials,
  createOpenRequest,
  isApiError,
  NetworkError,
} from '@serambi/api-client';
import { type AccessOutcome, OPEN_REQUEST_LIFETIME_MS } from '@serambi/contracts/doors';
import type { SecureStorage } from '../../../ports/storage';
import { readWidgetItem, type TileState, writeWidgetItem } from './widget-storage';

export interface WidgetTap {
  doorId: string;
  /** Device time. The system can run a widget's task long after the tap, or run it again. */
  tappedAtMs: number;
}

function getOutcomeState(outcome: AccessOutcome | undefined): TileState {
  if (outcome?.result === 'ok') return 'opened';
  if (outcome?.result === 'offline') return 'unreachable';
  return outcome?.reason === 'door_not_allowed' ? 'notAllowed' : 'failed';
}

function getErrorState(error: unknown): TileState {
  if (error instanceof NetworkError) return 'noConnection';
  return isApiError(
    error,
    'resident_not_approved',
    'unit_inactive',
    'feature_disabled',
    'not_found',
  )
    ? 'notAllowed'
    : 'failed';
}

/** Keeps an account that the app stored with another token while the request was in flight. */
async function removeRefusedAccount(storage: SecureStorage, token: string): Promise<void> {
  const account = await readWidgetItem(storage, 'account');
  if (account?.token === token) await writeWidgetItem(storage, 'account', null);
}

function storeClockOffset(storage: SecureStorage, { clock }: ApiClient): Promise<void> {
  // A failed write leaves the previous offset, and must not report an opened door as failed.
  return writeWidgetItem(storage, 'clockOffsetMs', clock.getOffsetMs()).catch(() => undefined);
}

/** Sends at most one request with the stored credential, and returns the state to show. */
export async function sendOpenRequest(
  storage: SecureStorage,
  { doorId, tappedAtMs }: WidgetTap,
): Promise<TileState> {
  const [account, clockOffsetMs] = await Promise.all([
    readWidgetItem(storage, 'account'),
    readWidgetItem(storage, 'clockOffsetMs'),
  ]);
  const timeoutMs = tappedAtMs + OPEN_REQUEST_LIFETIME_MS - Date.now();
  if (!account?.token || timeoutMs <= 0) return 'failed';

  const { serverUrl, token } = account;
  const api = createApiClient({ serverUrl, credentials: createFixedCredentials(token) });
  const request = {
    params: { path: { id: doorId } },
    ...createOpenRequest(api, tappedAtMs + (clockOffsetMs ?? 0)),
    timeoutMs,
  };
  try {
    const { data } = await api.http.POST('/doors/{id}/open', request);
    await storeClockOffset(storage, api);
    return getOutcomeState(data);
  } catch (error) {
    if (isApiError(error, 'unauthenticated')) await removeRefusedAccount(storage, token);
    return getErrorState(error);
  }
}
