import { expect } from '@playwright/test';
import { pressButton } from '../e2e/support/buttons';
import {
  test as base,
  callUnit,
  configureConnections,
  expectAudioReceived,
  expectVideoReceived,
  listStatistics,
} from '../e2e/support/calls';
import { startCoturn } from './coturn';

const test = base.extend({
  serverConfig: [
    // biome-ignore lint/correctness/noEmptyPattern: Playwright reads dependencies from the pattern.
    async ({}, use) => {
      const { turnServer, stop } = await startCoturn();
      await use({ turnServer });
      await stop();
    },
    { scope: 'worker' },
  ],
});

async function listSelectedCandidateTypes(page) {
  const statistics = await listStatistics(page);
  const getEntry = (id) => statistics.find((entry) => entry.id === id);
  const pair = getEntry(
    statistics.find(({ type }) => type === 'transport').selectedCandidatePairId,
  );
  return [pair.localCandidateId, pair.remoteCandidateId].map((id) => getEntry(id).candidateType);
}

test('a relay-only call passes through coturn with the server’s credentials', async ({
  estate,
  openPanel,
  openPhone,
}) => {
  const pages = await Promise.all([openPanel(), openPhone(estate.owner)]);
  const [panel, phone] = pages;
  for (const page of pages) await configureConnections(page, { iceTransportPolicy: 'relay' });

  await callUnit(panel);
  await expectVideoReceived(phone);
  await pressButton(phone, 'Answer audio');
  await Promise.all(pages.map(expectAudioReceived));
  for (const page of pages) {
    expect(await listSelectedCandidateTypes(page)).toEqual(['relay', 'relay']);
  }
});
