import type { Contact } from '@serambi/contracts/estates';
import type { Pass, PassFields } from '@serambi/contracts/passes';

/** What a link token gives access to. */
export interface LinkedPass extends PassFields, Pick<Pass, 'code' | 'shortCode' | 'url'> {
  unitLabel: string;
  estate: { name: string; address: string; contacts: Contact[] };
  /** The series is paused, the unit is suspended, or the estate has disabled passes. */
  isOnHold: boolean;
}
