import { UNUSUAL_NAMES } from '../../support/pass-inputs';
import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { expectNoOverflow } from '../support/layout';
import { createPass } from '../support/pass-screens';
import { readQrCode } from '../support/qr-codes';

for (const colorScheme of ['light', 'dark']) {
  test(`the ${colorScheme} visitor page has a readable QR until the pass is revoked`, async ({
    api,
    estate,
    createPage,
  }) => {
    const pass = await createPass(api, estate);
    const page = await createPage({ colorScheme, viewport: { width: 390, height: 664 } });
    await page.goto(pass.url);
    expect(await readQrCode(page)).toBe(pass.code);
    await expectAccessible(page);

    await api.createClient(estate.owner).post(`/passes/${pass.id}/revoke`);
    await page.reload();
    await expect(page.getByRole('heading')).toHaveText('This pass was cancelled');
    await expect(page.getByRole('img')).toHaveCount(0);
    await expectAccessible(page);
  });
}

test('the page works at 320 px, without JavaScript, offline and in print', async ({
  api,
  estate,
  createPage,
}) => {
  const page = await createPage({
    javaScriptEnabled: false,
    viewport: { width: 320, height: 900 },
  });
  const languages = [
    ['中文', 'zh-Hans-SG'],
    ['Melayu', 'ms-SG'],
    ['தமிழ்', 'ta-SG'],
    ['English', 'en-SG'],
  ];
  let pass;
  for (const [index, [name, locale]] of languages.entries()) {
    pass = await createPass(api, estate, { visitorName: UNUSUAL_NAMES[index] });
    await page.goto(pass.url);
    await page.getByRole('link', { name }).click();
    await expect(page.locator('html')).toHaveAttribute('lang', locale);
    await expect(page.getByRole('heading')).toHaveText(pass.visitorName);
    await expectNoOverflow(page);
  }

  await page.context().setOffline(true);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('link', { name: 'Save image' }).click(),
  ]);
  expect(download.suggestedFilename()).toBe('visitor-pass.png');
  expect(await download.failure()).toBeNull();
  await page.emulateMedia({ media: 'print' });
  await expect(page.getByRole('navigation')).toBeHidden();
  expect(await readQrCode(page)).toBe(pass.code);
});
