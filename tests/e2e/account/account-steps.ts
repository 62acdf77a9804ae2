import { expect } from '@playwright/test';
import { getButton } from '../support/buttons';

export async function expectHome(page) {
  await expect(
    page.getByRole('heading', { name: /^Good (morning|afternoon|evening)$/ }),
  ).toBeVisible();
}

export async function enterCode(page, code) {
  await page.getByLabel('Six-digit code').fill(code);
}

export async function signInWithCode(page, outbox, identifier) {
  await page.getByLabel('Mobile number or email').fill(identifier);
  await getButton(page, 'Send code').click();
  await enterCode(page, await outbox.waitForCode(identifier));
}

/** Everything that the preview has stored: the phone's secure storage and its cache. */
export function readStorage(page) {
  return page.evaluate(() => JSON.stringify([sessionStorage, localStorage]));
}
