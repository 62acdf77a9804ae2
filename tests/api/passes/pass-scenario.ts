import { randomUUID } from 'node:crypto';
import { accessEvents } from '@serambi/api/modules/doors/access-events.tables';
import { estates, units } from '@serambi/api/modules/estates/estates.tables';
import { eq } from 'drizzle-orm';
import { expect } from 'vitest';
import { createPassInputs } from '../../support/pass-inputs';
import { listAllItems } from '../support/pagination';

export const ADMITTED = { result: 'ok' };
export const buildDenial = (reason) => ({ result: 'denied', reason });

/** A Thursday evening in Singapore. */
const SCENARIO_START = '2027-01-07T19:00:00+08:00';

/** Creates an estate, with the clock stopped at SCENARIO_START. */
export async function createPassScenario(api) {
  api.clock.freezeAt(SCENARIO_START);
  const estate = await api.createEstate();
  const inputs = createPassInputs(estate, () => api.clock.now());
  const owner = api.createClient(estate.owner);

  async function createResource(client, path, input) {
    const { status, body } = await client.post(path, input);
    expect(status, body.detail).toBe(201);
    return body;
  }

  return {
    ...inputs,
    estate,
    owner,
    tenant: api.createClient(estate.tenant),
    neighbor: api.createClient(estate.neighbors[0]),
    guard: api.createClient(estate.guard),
    manager: api.createClient(estate.manager),
    createPass: (overrides?, client = owner) =>
      createResource(client, '/passes', inputs.buildPassInput(overrides)),
    createGroup: (overrides?, client = owner) =>
      createResource(client, '/pass-groups', inputs.buildGroupInput(overrides)),
    createSeries: (overrides?, client = owner) =>
      createResource(client, '/pass-series', inputs.buildSeriesInput(overrides)),
    getPass: async (pass) => (await owner.get(`/passes/${pass.id}`)).body,
    async scanPass(doorName, { code }, { instance = api, ...overrides } = {}) {
      const { status, body } = await instance
        .createClient(estate.doors[doorName].readerToken)
        .post('/hardware/scans', { scanId: randomUUID(), code, ...overrides });
      expect(status, body.detail).toBe(200);
      return body;
    },
    getPulseCount: (doorName) => api.relay.getPulseCount(estate.doors[doorName].id),
    setRelayStatus: (doorName, status) => api.relay.setStatus(estate.doors[doorName].id, status),
    countEvents: () => api.db.$count(accessEvents, eq(accessEvents.estateId, estate.estateId)),
    setUnitStatus: (accessStatus) =>
      api.db.update(units).set({ accessStatus }).where(eq(units.id, estate.owner.unitId)),
    disableFeatures: () =>
      api.db.update(estates).set({ enabledFeatures: [] }).where(eq(estates.id, estate.estateId)),
  };
}

export async function listVisitorNames(client, path, query?) {
  return (await listAllItems(client, path, query)).map((item) => item.visitorName);
}
