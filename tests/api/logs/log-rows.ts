import { accessEvents } from '@serambi/api/modules/doors/access-events.tables';
import { guardLogs } from '@serambi/api/modules/guard-logs/guard-logs.tables';

/** Each row defaults to the owner opening the main gate now. */
export async function insertAccessEvents(api, { estateId, owner, doors }, rows) {
  const defaults = {
    estateId,
    unitId: owner.unitId,
    residentId: owner.id,
    doorId: doors.mainGate.id,
    method: 'app',
    result: 'ok',
    at: api.clock.now(),
  };
  await api.db.insert(accessEvents).values(rows.map((row) => ({ ...defaults, ...row })));
}

export async function insertGuardLogs(api, { estateId, owner, guard }, notes) {
  const defaults = { estateId, unitId: owner.unitId, staffId: guard.id, type: 'delivery' };
  const now = api.clock.now().getTime();
  await api.db
    .insert(guardLogs)
    .values(notes.map((note, index) => ({ ...defaults, note, at: new Date(now - index) })));
}
