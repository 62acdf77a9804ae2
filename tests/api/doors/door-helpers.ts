import { accessEvents } from '@serambi/api/modules/doors/access-events.tables';
import { eq } from 'drizzle-orm';

export async function openDoor(api, account, door, request = {}) {
  return (await api.createClient(account).post(`/doors/${door.id}/open`, request)).body;
}

export async function listDoors(api, account) {
  return (await api.createClient(account).get('/doors')).body.items;
}

export async function isDoorOnline(api, account, door) {
  return (await listDoors(api, account)).find(({ id }) => id === door.id).isOnline;
}

export function listAccessEvents(api, estateId) {
  return api.db
    .select()
    .from(accessEvents)
    .where(eq(accessEvents.estateId, estateId))
    .orderBy(accessEvents.at);
}
