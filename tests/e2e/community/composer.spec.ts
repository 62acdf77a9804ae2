import { expect } from '@playwright/test';
import { DAY_MS } from '@serambi/contracts/common';
import { DAILY_LIMITS } from '@serambi/contracts/community';
import { toEstateDate } from '@serambi/contracts/passes';
import { expectAccessible } from '../support/accessibility';
import { getButton } from '../support/buttons';
import { setServerTime } from '../support/pass-screens';
import {
  getField,
  getItem,
  getText,
  PHOTO_PATH,
  pickPhotos,
  pressDialogButtons,
  test,
} from './community-steps';

const COMPOSER = { path: '/community/posts/new' };
const HEIC_FILE = {
  name: 'photo.heic',
  mimeType: 'image/heic',
  buffer: Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1'),
};

test.use({ serverConfig: { rateLimitMultiplier: 1 } });

test('input past a limit is refused by name, and the draft survives a restart', async ({
  api,
  clock,
  members: { weiLing },
  openApp,
}) => {
  // The daily limit must not reset during the test.
  await setServerTime(api, clock, `${toEstateDate(Date.now() + DAY_MS)}T12:00+08:00`);
  const page = await openApp(weiLing, COMPOSER);
  const field = getField(page, 'Your post');
  async function expectRefusal(text, expectedMessage) {
    await field.fill(text);
    await getButton(page, 'Post').click();
    await expect(getText(page, expectedMessage)).toBeVisible();
    await expect(field).toHaveValue(text);
  }

  await expectRefusal('床'.repeat(3001), 'Use 3000 characters or fewer');
  await expectRefusal('Found the card of S1234567D', 'Remove the NRIC or FIN number');
  await pickPhotos(page, 'Add photos', Array(9).fill(PHOTO_PATH));
  await expect(page.getByRole('button', { name: 'as the cover' })).toHaveCount(8);
  await getButton(page, 'Add photos').click();
  await expect(
    page.getByRole('button', { name: /Choose from library.*The limit is 8 photos/ }),
  ).toBeDisabled();
  await pressDialogButtons(page, 'Close');
  await expect(page.getByRole('dialog')).toBeHidden();
  for (let index = 0; index < DAILY_LIMITS.post; index += 1)
    await weiLing.createPost(`Post ${index}`);
  await expectRefusal('One more', 'You can write 20 posts a day');

  await page.reload();
  await expect(field).toHaveValue('One more');
  await expect(page.getByRole('button', { name: 'as the cover' })).toHaveCount(8);
  await getButton(page, 'Discard').click();
  await pressDialogButtons(page, 'Discard');
  await expect(field).toHaveValue('');
  await expect(page.getByRole('button', { name: 'Remove photo' })).toHaveCount(0);
});

test('a refused HEIC upload keeps the draft, and the upload is retried', async ({
  members,
  openApp,
}) => {
  const page = await openApp(members.weiLing, COMPOSER);
  await getField(page, 'Your post').fill('Sunset from the pool');
  // The picker converts to JPEG, so the first upload is replaced on its way to the server.
  const uploadRoute = new Promise((resolve) =>
    page.route('**/files/photos', resolve, { times: 1 }),
  );
  await pickPhotos(page, 'Add photos', PHOTO_PATH);
  await expect(page.getByRole('progressbar', { name: 'Uploading photo 1' })).toBeVisible();
  const route = await uploadRoute;
  const { authorization } = route.request().headers();
  const response = await page.request.post(route.request().url(), {
    headers: { authorization },
    multipart: { file: HEIC_FILE },
  });
  expect(response.status()).toBe(415);
  await route.fulfill({ response });

  await expect(getText(page, 'That kind of photo cannot be used')).toBeVisible();
  await expect(getField(page, 'Your post')).toHaveValue('Sunset from the pool');
  await expect(getButton(page, 'Post')).toBeDisabled();
  await expectAccessible(page);
  await getButton(page, 'Upload photo 1 again').click();
  await getButton(page, 'Post').click();
  await expect(
    getButton(getItem(page, 'post-card', 'Sunset from the pool'), 'Photo 1 of 1'),
  ).toBeVisible();
});

test('five retries after lost responses give one post and an empty composer', async ({
  browserErrors,
  members: { weiLing },
  openApp,
}) => {
  browserErrors.allowMessage(/ERR_CONNECTION_RESET/);
  const page = await openApp(weiLing, COMPOSER);
  const idempotencyKeys = [];
  await page.route('**/api/v1/community/posts', async (route) => {
    const response = await route.fetch();
    idempotencyKeys.push(route.request().headers()['idempotency-key']);
    await (idempotencyKeys.length <= 5
      ? route.abort('connectionreset')
      : route.fulfill({ response }));
  });

  await getField(page, 'Your post').fill('Lift B is fixed');
  for (let attemptCount = 1; attemptCount <= 5; attemptCount += 1) {
    await getButton(page, 'Post').click();
    await expect.poll(() => idempotencyKeys).toHaveLength(attemptCount);
    await expect(getText(page, 'No connection')).toBeVisible();
  }
  await page.reload();
  await getButton(page, 'Post').click();
  await expect(getItem(page, 'post-card', 'Lift B is fixed')).toBeVisible();

  expect(new Set(idempotencyKeys).size).toBe(1);
  expect((await weiLing.sendRequest('GET', '/posts')).items).toHaveLength(1);
  await page.goto(COMPOSER.path);
  await expect(getField(page, 'Your post')).toHaveValue('');
});

test('the word filter warns before posting, and explains a held post', async ({
  members,
  openApp,
}) => {
  const page = await openApp(members.weiLing, COMPOSER);
  await getField(page, 'Your post').fill('Selling a vape at #05-12, call 9000 0123');
  await expect(page.getByRole('status')).toContainText([
    '“vape” may be a prohibited item',
    'unit number',
    'phone number',
  ]);
  await getButton(page, 'Post').click();
  await expect(getItem(page, 'post-card')).toContainText(
    /Waiting for review.*“vape”.*No prohibited goods/,
  );
  expect((await members.priya.sendRequest('GET', '/posts')).items).toEqual([]);
});
