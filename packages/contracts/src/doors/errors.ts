export const DOOR_ERROR_STATUSES = { door_limit_reached: 409 } as const;

export type DoorFieldErrorCode = 'door_name_taken' | 'door_not_granted';
