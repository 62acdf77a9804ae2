import type { Session } from '../../common/session/open-session';
import type { HomeScreenWidget } from '../../ports/home-screen-widget';
import {
  readWidgetItem,
  type WidgetAccount,
  type WidgetDoor,
  writeWidgetItem,
} from './runtime/widget-storage';

interface AccountContext {
  session: Pick<Session, 'id' | 'api'>;
  residentId: string;
  grantedDoors: WidgetDoor[];
}

let pendingUpdate: Promise<unknown> = Promise.resolve();

/** Updates run in turn, so that a save in flight cannot undo a sign-out. */
function updateAccount(
  widget: HomeScreenWidget,
  getNextAccount: (current: WidgetAccount | null) => Promise<WidgetAccount | null>,
): Promise<void> {
  async function runUpdate(): Promise<void> {
    const account = await getNextAccount(await readWidgetItem(widget.storage, 'account'));
    await writeWidgetItem(widget.storage, 'account', account);
    await widget.reloadWidgets();
  }
  const result = pendingUpdate.then(runUpdate, runUpdate);
  pendingUpdate = result;
  return result;
}

/** Returns those of `grantedDoors` that `doorIds` names, in the order of `doorIds`. */
export function selectDoors(grantedDoors: WidgetDoor[], doorIds: string[]): WidgetDoor[] {
  return doorIds
    .flatMap((doorId) => grantedDoors.filter((door) => door.id === doorId))
    .map(({ id, name, kind }) => ({ id, name, kind }));
}

function buildAccount(
  { session, residentId, grantedDoors }: AccountContext,
  { token, doorIds }: Pick<WidgetAccount, 'token' | 'doorIds'> = { token: null, doorIds: [] },
): WidgetAccount {
  const doors = selectDoors(grantedDoors, doorIds);
  return {
    serverUrl: session.api.serverUrl,
    sessionId: session.id,
    residentId,
    token,
    doorIds,
    doors,
  };
}

async function requestCredential(
  context: AccountContext,
  chosenDoorIds: string[],
  token?: string,
): Promise<WidgetAccount> {
  const { http } = context.session.api;
  const doorIds = selectDoors(context.grantedDoors, chosenDoorIds).map((door) => door.id);
  if (doorIds.length === 0) {
    await http.DELETE('/devices/current/widget');
    return buildAccount(context);
  }
  const { data } = await http.PUT('/devices/current/widget', { body: { doorIds, token } });
  if (!data) throw new Error('PUT /devices/current/widget returned no body');
  return buildAccount(context, { token: data.token, doorIds });
}

export function saveWidgetDoors(
  widget: HomeScreenWidget,
  context: AccountContext,
  doorIds: string[],
): Promise<void> {
  return updateAccount(widget, (current) =>
    requestCredential(context, doorIds, current?.token ?? undefined),
  );
}

/** Brings the stored account in line with the signed-in resident and their doors. */
export function syncWidgetAccount(
  widget: HomeScreenWidget,
  context: AccountContext & { isApproved: boolean },
): Promise<void> {
  const { session, residentId, isApproved } = context;
  return updateAccount(widget, async (current) => {
    await writeWidgetItem(widget.storage, 'clockOffsetMs', session.api.clock.getOffsetMs());
    if (!isApproved || current?.residentId !== residentId) return buildAccount(context);
    // A code sign-in after failed fingerprints replaces the device, which ends its credential.
    if (current.token && current.sessionId !== session.id) {
      return requestCredential(context, current.doorIds);
    }
    return buildAccount(context, current);
  });
}

export function clearWidgetAccount(widget: HomeScreenWidget): Promise<void> {
  return updateAccount(widget, async () => null);
}
