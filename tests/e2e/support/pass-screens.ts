import { expect } from '@playwright/test';
import { SERVER_TIME_HEADER } from '@serambi/contracts/common';
import { createPassInputs } from '../../support/pass-inputs';
import { getButton } from './buttons';

/** Creates a one-entry pass for every door as the estate's owner, valid for the next 4 hours. */
export async function createPass(api, estate, overrides = {}) {
  const input = createPassInputs(estate).buildPassInput(overrides);
  const response = await api.createClient(estate.owner).post('/passes', input);
  expect(response.status).toBe(201);
  return response.body;
}

/** Reads the pass whose screen `page` shows from the API. */
export async function getOpenPass(page, api, estate) {
  await expect(page).toHaveURL(/\/passes\/[0-9a-f-]{36}/);
  return (await api.createClient(estate.owner).get(new URL(page.url()).pathname)).body;
}

export function getTicket(page) {
  return page.getByTestId('ticket').filter({ visible: true });
}

export async function pickDateTime(page, rowLabel, { date, time }) {
  await page.getByRole('button', { name: new RegExp(`^${rowLabel}`) }).click();
  const picker = page.getByRole('dialog', { name: rowLabel });
  if (date) await picker.getByLabel('Date', { exact: true }).fill(date);
  if (time) await picker.getByLabel('Time', { exact: true }).fill(time);
  await getButton(picker, 'Done').click();
}

/** Moves the server's clock to `instant`, and the clock of `page` by the same amount. */
export async function setServerTime(api, clock, instant, page?) {
  const { headers } = await api.createClient().get('/health');
  const advanceMs = Date.parse(instant) - Number(headers.get(SERVER_TIME_HEADER));
  await clock.advanceBy(advanceMs);
  await page?.clock.setSystemTime(Date.now() + advanceMs);
}

/** Sets the time first, so that the estate's session tokens are valid at `instant`. */
export async function createEstateAt(api, clock, instant) {
  await setServerTime(api, clock, instant);
  return api.createEstate();
}
