import { expect } from '@playwright/test';
import { getSuccessBody } from '../../support/http-client';
import { pressButton } from './buttons';
import { test as base } from './fixtures';

const TABLET_OPTIONS = { viewport: { width: 1180, height: 820 }, hasTouch: true };
/** Silence produces packets too, but far less energy than this. */
const MIN_AUDIO_ENERGY = 1e-4;

/** Runs in a page: records its connections, and merges `overrides` into their configuration. */
export function recordConnections(overrides) {
  window.connectionOverrides = overrides;
  if (window.peerConnections) return;
  window.peerConnections = [];
  window.RTCPeerConnection = class extends RTCPeerConnection {
    constructor(configuration) {
      super({ ...configuration, ...window.connectionOverrides });
      window.peerConnections.push(this);
    }
  };
}

export function configureConnections(page, overrides = {}) {
  return page.evaluate(recordConnections, overrides);
}

/** The statistics of the page's open connections. */
export function listStatistics(page) {
  return page.evaluate(async () => {
    const connections = window.peerConnections.filter(
      ({ signalingState }) => signalingState !== 'closed',
    );
    const reports = await Promise.all(connections.map((connection) => connection.getStats()));
    return reports.flatMap((report) => [...report.values()]);
  });
}

/** `type` is `inbound-rtp` or `outbound-rtp`. */
export async function listStreamKinds(page, type) {
  return (await listStatistics(page))
    .filter((entry) => entry.type === type)
    .map(({ kind }) => kind)
    .sort();
}

async function expectInboundRise(page, field, minimumRise) {
  const readTotal = async () =>
    (await listStatistics(page))
      .filter(({ type }) => type === 'inbound-rtp')
      .reduce((total, entry) => total + (entry[field] ?? 0), 0);
  const initialTotal = await readTotal();
  await expect
    .poll(readTotal, { message: `Expected ${field} to rise`, timeout: 40_000, intervals: [200] })
    .toBeGreaterThan(initialTotal + minimumRise);
}

export function expectVideoReceived(page) {
  return expectInboundRise(page, 'framesDecoded', 3);
}

export function expectAudioReceived(page) {
  return expectInboundRise(page, 'totalAudioEnergy', MIN_AUDIO_ENERGY);
}

export async function enterUnit(panel, block = '12', keys = '0512') {
  await pressButton(panel, `Block ${block}`);
  for (const key of keys) await pressButton(panel, key);
}

export async function callUnit(panel, block?, keys?) {
  await enterUnit(panel, block, keys);
  await pressButton(panel, 'Call');
}

export async function pairPanel(page, token) {
  await page.getByLabel('Token').fill(token);
  await pressButton(page, 'Pair');
  await expect(page.getByRole('heading', { name: 'Call a resident' })).toBeVisible({
    timeout: 30_000,
  });
}

export const test = base.extend({
  registerPanel: async ({ api, estate }, use) => {
    await use(({ id, name } = estate.doors.mainGate) =>
      api
        .createClient(estate.manager)
        .post('/manager/hardware-devices', { kind: 'panel', name, doorIds: [id] })
        .then(getSuccessBody),
    );
  },

  /** Opens a paired panel at the estate's main gate. */
  openPanel: async ({ registerPanel, openConsole }, use) => {
    await use(async (options = {}) => {
      const page = await openConsole(null, { path: '/panel', ...TABLET_OPTIONS, ...options });
      await pairPanel(page, (await registerPanel()).token);
      await configureConnections(page);
      return page;
    });
  },

  /** Opens the app on Home, and returns its page with the call's dialog as `call`. */
  openPhone: async ({ openApp }, use) => {
    await use(async (account, options?) => {
      const page = await openApp(account, options);
      await configureConnections(page);
      await expect(page.getByRole('button', { name: /Side gate/ })).toBeVisible();
      return Object.assign(page, { call: page.getByRole('dialog', { name: 'Intercom call' }) });
    });
  },
});
