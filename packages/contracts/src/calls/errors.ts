export const CALL_ERROR_STATUSES = { call_ended: 409, call_answered_elsewhere: 409 } as const;
