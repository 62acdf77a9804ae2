import { getSuccessBody } from '../../support/http-client';

/** Sets the doors of the widget on `account`'s device, and returns the widget's token. */
export async function createWidgetToken(api, account, doors, token?) {
  const doorIds = doors.map((door) => door.id);
  const response = await api
    .createClient(account)
    .put('/devices/current/widget', { doorIds, token });
  return getSuccessBody(response).token;
}
