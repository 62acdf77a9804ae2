import { createHardwareDevice } from '../../../dev/fixtures/doors';
import { getSuccessBody } from '../../support/http-client';

export const HOUSEHOLD_ADDRESS = { block: '12', unitNumber: '05-12' };

export async function createPanel(api, { estateId, doors }, door = doors.mainGate) {
  const values = { estateId, kind: 'panel', name: `${door.name} panel`, doorId: door.id };
  const { id, token } = await createHardwareDevice(api, values);
  const client = api.createClient(token);
  return {
    id,
    token,
    client,
    startCall: (address = HOUSEHOLD_ADDRESS) =>
      client.post('/hardware/calls', address).then(getSuccessBody),
    endCall: (call) => client.post(`/hardware/calls/${call.id}/end`).then(getSuccessBody),
  };
}

/** Creates an estate with a panel at its main gate, and clients for its household. */
export async function createCallEstate(api) {
  const estate = await api.createEstate();
  const [owner, tenant, manager] = [estate.owner, estate.tenant, estate.manager].map(
    api.createClient,
  );
  return { estate, owner, tenant, manager, panel: await createPanel(api, estate) };
}

export async function listActivity(client, type = 'call') {
  return getSuccessBody(await client.get(`/activity?type=${type}`)).items;
}

export async function getCurrentCall(client) {
  return getSuccessBody(await client.get('/calls/current')).call;
}
