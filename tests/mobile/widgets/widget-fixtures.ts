import { PROFILE } from '../support/profile';

export const DOORS = [
  { id: 'gate', name: 'Main gate', kind: 'gate' },
  { id: 'lobby', name: 'Lobby', kind: 'door' },
  { id: 'lift', name: 'Lift A', kind: 'lift' },
  { id: 'carpark', name: 'Carpark', kind: 'carpark' },
  { id: 'gym', name: 'Gym', kind: 'door' },
];

export function buildAccount(doorCount, overrides = {}) {
  const doors = DOORS.slice(0, doorCount);
  return {
    serverUrl: 'https://api.test',
    residentId: PROFILE.id,
    sessionId: 'first',
    token: doorCount > 0 ? 'widget_first' : null,
    doorIds: doors.map((door) => door.id),
    doors,
    ...overrides,
  };
}

export function buildProblem(status, code, extensions = {}) {
  return { status, code, title: '', detail: '', ...extensions };
}
