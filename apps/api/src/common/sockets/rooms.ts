/** `unit` and `estate` hold approved residents; `manager` and `guard` are keyed by estate id. */
type RoomKind = 'device' | 'resident' | 'unit' | 'estate' | 'manager' | 'guard' | 'hardware';

export type Room = `${RoomKind}:${string}`;

export function getRoom(kind: RoomKind, id: string): Room {
  return `${kind}:${id}`;
}

export function getStaffRooms(estateId: string): Room[] {
  return [getRoom('manager', estateId), getRoom('guard', estateId)];
}
