import { deriveId } from '@serambi/api/common/http/parameters';
import { accessEvents } from '@serambi/api/modules/doors/access-events.tables';
import { buildSettledFilter } from '@serambi/api/modules/doors/door-sql';
import { hardwareDevices } from '@serambi/api/modules/doors/doors.tables';
import { guardLogs } from '@serambi/api/modules/guard-logs/guard-logs.tables';
import { passes } from '@serambi/api/modules/passes/passes.tables';
import { OPEN_REQUEST_LIFETIME_MS } from '@serambi/contracts/doors';
import { eq, not } from 'drizzle-orm';
import { expect } from 'vitest';
import { findLogLeaks } from '../../support/log-leaks';
import { createEstateClient } from './estate-client';

const listIds = (rows) => rows.map((row) => row.id);
const countOk = (outcomes) => outcomes.filter(({ result }) => result === 'ok').length;

/** Every remaining server opens a door and reaches the phone, with no action by either client. */
async function expectRecovery({ cluster, estate, phone }) {
  for (const server of cluster.servers) {
    const client = createEstateClient(server.url, estate);
    await expect
      .poll(() => client.openDoor(estate.owner, estate.doors.lift), { interval: 250 })
      .toEqual({ result: 'ok' });
    await expect.poll(() => phone.socket.connected).toBe(true);
    const { id } = await client.logDelivery();
    await expect.poll(() => listIds(phone.events)).toContain(id);
  }
}

/** The queue empties, and each stored delivery has caused one push, counted by its id. */
async function expectPushesDelivered({ cluster: { context }, listPushes }, stored) {
  const listPushJobs = () =>
    context.db.execute(`select from graphile_worker.jobs
      where task_identifier like 'push:%' and attempts < max_attempts`);
  await expect.poll(async () => (await listPushJobs()).rowCount).toBe(0);
  expect(new Set(listIds(listPushes('visitorsDeliveries'))).size).toBe(stored.deliveries.length);
}

function expectNoLateOrRepeatedPulse({ agent, estate }, { events, pulsedEvents }) {
  const commandIds = agent.listCommands().map((command) => command.commandId);
  expect(new Set(commandIds).size).toBe(commandIds.length);
  expect(listIds(events)).toEqual(expect.arrayContaining(commandIds));
  expect(countOk(pulsedEvents)).toBe(countOk(events));
  for (const { reason } of pulsedEvents) expect(reason).toBeOneOf([null, 'ack_timeout']);

  for (const door of Object.values(estate.doors)) {
    const attempts = pulsedEvents.filter((event) => event.doorId === door.id);
    const pulses = agent.relay.listPulses(door);
    expect(pulses).toHaveLength(attempts.length);
    for (const [index, { at }] of attempts.entries()) {
      const deadlineMs = at.getTime() + OPEN_REQUEST_LIFETIME_MS;
      expect(pulses[index].atMs).toBeLessThan(deadlineMs);
    }
  }
}

function expectEntryLimitsKept(stored) {
  for (const { id, usedEntries, maxEntries } of stored.passes) {
    const openings = stored.pulsedEvents.filter((event) => event.passId === id);
    expect(usedEntries).toBeLessThanOrEqual(maxEntries);
    expect(openings.length).toBeLessThanOrEqual(usedEntries);
  }
}

function expectWritesKept(acknowledged, stored) {
  const revocations = stored.passes.filter((pass) => pass.revokedAt);
  for (const name of ['passes', 'revocations', 'deliveries']) {
    const storedIds = listIds({ ...stored, revocations }[name]);
    expect(storedIds, name).toEqual(expect.arrayContaining(listIds(acknowledged[name])));
  }
  for (const { scanId, doorId, outcome } of acknowledged.scans) {
    const eventId = deriveId(stored.readers.find((reader) => reader.doorId === doorId).id, scanId);
    const event = stored.events.find(({ id }) => id === eventId);
    expect(event).toMatchObject({ reason: null, ...outcome });
  }
  const appEvents = stored.events.filter((event) => event.method === 'app');
  expect(appEvents.length).toBeGreaterThan(acknowledged.openings.length);
  expect(countOk(appEvents)).toBeGreaterThan(countOk(acknowledged.openings));
}

async function loadStoredRows({ cluster, estate, agent }) {
  const selectRows = (table) =>
    cluster.context.db.select().from(table).where(eq(table.estateId, estate.estateId));
  const events = await selectRows(accessEvents).orderBy(accessEvents.at);
  const listPulsedIds = () =>
    agent
      .listCommands()
      .filter(({ status }) => status === 'opened' || status === 'relay_unconfirmed')
      .map((command) => command.commandId);
  // The agent logs a command after acknowledging it.
  await expect.poll(listPulsedIds).toContain(events.at(-1).id);
  const pulsedIds = new Set(listPulsedIds());
  return {
    events,
    pulsedEvents: events.filter((event) => pulsedIds.has(event.id)),
    passes: await selectRows(passes),
    deliveries: await selectRows(guardLogs),
    readers: (await selectRows(hardwareDevices)).filter((device) => device.kind === 'reader'),
  };
}

/** Stops the scenario's load and checks what must hold after any fault. */
export async function expectInvariants(scenario) {
  const { cluster, load, agent } = scenario;
  await load.stopLoad();
  expect(load.unexpectedErrors).toEqual([]);
  await expectRecovery(scenario);
  await expect
    .poll(() => cluster.context.db.$count(accessEvents, not(buildSettledFilter(new Date()))))
    .toBe(0);

  const stored = await loadStoredRows(scenario);
  expectNoLateOrRepeatedPulse(scenario, stored);
  expectEntryLimitsKept(stored);
  expectWritesKept(load.acknowledged, stored);
  await expectPushesDelivered(scenario, stored);
  expect(await findLogLeaks(cluster.context, [...cluster.logLines, ...agent.logLines])).toEqual([]);
}
