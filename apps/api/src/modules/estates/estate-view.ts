import type { Estate } from '@serambi/contracts/estates';
import type { Config } from '../../config';
import { estates } from './estates.tables';

export const estateColumns = {
  id: estates.id,
  name: estates.name,
  address: estates.address,
  region: estates.region,
  enabledFeatures: estates.enabledFeatures,
  contacts: estates.contacts,
};

/** The support contact is the operator's, so it comes from the configuration. */
export function addSupportContact(estate: Estate, { supportContact }: Config): Estate {
  return {
    ...estate,
    contacts: [
      ...estate.contacts,
      { kind: 'support', name: 'Serambi support', note: null, ...supportContact },
    ],
  };
}
