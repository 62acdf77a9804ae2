import { units } from '@serambi/api/modules/estates/estates.tables';
import { createResident } from '../../../../dev/fixtures/accounts';
import { createTestEstate } from '../../../../dev/fixtures/create-test-estate';
import { createHardwareDevice } from '../../../../dev/fixtures/doors';
import { createWidgetToken } from '../../support/widgets';

function defineApplicant(status) {
  return {
    roles: ['resident'],
    createCredential: (api, { estateId, owner }) =>
      createResident(api, {
        estateId,
        unitId: owner.unitId,
        name: 'Aaron Koh',
        status,
        unitJoinedAt: null,
      }),
  };
}

async function createSuspendedResident(api, { estateId }) {
  const [unit] = await api.db
    .insert(units)
    .values({
      estateId,
      block: '16',
      number: '07-04',
      accessStatus: 'suspended',
      createdAt: api.clock.now(),
    })
    .returning();
  return createResident(api, { estateId, unitId: unit.id, name: 'Derek Chia' });
}

async function createPanelToken(api, { estateId, doors }) {
  const values = { estateId, kind: 'panel', name: 'Main gate', doorId: doors.mainGate.id };
  return (await createHardwareDevice(api, values)).token;
}

/** Each kind of caller, with the roles of an access rule that admit it. */
export const CALLERS = Object.entries({
  'approved resident': {
    roles: ['resident', 'approvedResident', 'activeResident'],
    createCredential: (_api, estate) => estate.owner,
  },
  'resident of a suspended unit': {
    roles: ['resident', 'approvedResident'],
    createCredential: createSuspendedResident,
  },
  'pending resident': defineApplicant('pending'),
  'rejected resident': defineApplicant('rejected'),
  'removed resident': defineApplicant('removed'),
  widget: {
    roles: ['widget'],
    createCredential: (api, { owner, doors }) => createWidgetToken(api, owner, [doors.mainGate]),
  },
  manager: { roles: ['manager'], createCredential: (_api, estate) => estate.manager },
  guard: { roles: ['guard'], createCredential: (_api, estate) => estate.guard },
  'door agent': { roles: ['door_agent'], createCredential: (_api, estate) => estate.agent.token },
  reader: { roles: ['reader'], createCredential: (_api, { doors }) => doors.mainGate.readerToken },
  panel: { roles: ['panel'], createCredential: createPanelToken },
}).map(([name, caller]) => ({ name, ...caller }));

export function isAdmitted(caller, { rule }) {
  return caller.roles.some((role) => rule?.actors.includes(role));
}

export function isAnonymousRoute({ rule }) {
  return Boolean(rule?.actors.includes('anonymous'));
}

/** A test estate without a running door agent, whose callers are created on first use. */
export async function createCallerEstate(api) {
  const estate = await createTestEstate(api, { isAgentConnected: false });
  const credentials = {};
  async function getCredential(caller) {
    credentials[caller.name] ??= caller.createCredential(api, estate);
    return credentials[caller.name];
  }
  return { ...estate, getCredential };
}
