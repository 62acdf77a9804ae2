import type { InvalidationMap } from '@serambi/api-client';

export const DOOR_INVALIDATIONS: InvalidationMap = { 'doors.updated': ['/doors'] };
