import type { UnitAccessStatus } from '../estates';
import type { ResidentStatus } from './resident';

export interface ResidentEvents {
  /** Sent to the resident, whose sockets then close so that they rejoin their current rooms. */
  'resident.status': {
    residentId: string;
    status: ResidentStatus;
    rejectReason: string | null;
    unitAccessStatus: UnitAccessStatus;
  };
  /** Sent to managers when the approval queue or the resident list changed. */
  'residents.changed': { estateId: string };
}
