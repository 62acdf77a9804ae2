import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';

const PDF = Buffer.from('%PDF-1.4\n%%EOF\n');
const TITLE = 'Water tank cleaning on Friday';
const BODY = '**No water** from 10 am.\n\n<b>raw</b> ![Site plan](https://tracker.example/a.png)';

test('a notice goes from the editor to the phone, is read, edited and withdrawn', async ({
  estate,
  openApp,
  openConsole,
}) => {
  const app = await openApp(estate.owner, { reducedMotion: 'no-preference' });
  const office = await openConsole(estate.manager, { path: '/manager/notices' });
  const remoteUrls = [];
  for (const page of [app, office]) {
    page.on(
      'request',
      (request) => request.url().includes('tracker') && remoteUrls.push(request.url()),
    );
  }

  await test.step('refused attachments and a reload keep the text', async () => {
    await office.getByRole('link', { name: 'New notice' }).click();
    await office.getByLabel('Title').fill(TITLE);
    await office.getByLabel('Message').fill(BODY);
    await office.locator('input[type=file]').setInputFiles([
      { name: 'large.pdf', mimeType: 'application/pdf', buffer: Buffer.alloc(11 * 1024 * 1024) },
      { name: 'page.pdf', mimeType: 'application/pdf', buffer: Buffer.from('<html>') },
      { name: 'Schedule.pdf', mimeType: 'application/pdf', buffer: PDF },
    ]);
    await expect(
      office.getByText('large.pdf wasn’t attached. It’s larger than 10 MB.'),
    ).toBeVisible();
    await expect(office.getByText('page.pdf wasn’t attached. Use a PDF')).toBeVisible();
    await expect(office.getByLabel('Preview').locator('strong')).toHaveText('No water');
    await expectAccessible(office);
    await office.reload();
    await expect(office.getByLabel('Message')).toHaveValue(BODY);
    await office.getByRole('button', { name: 'Post notice' }).click();
  });

  await test.step('the phone shows it live, with HTML as text and no image', async () => {
    await expect(app.getByRole('img', { name: 'Unread' })).toBeVisible();
    await expect(app.getByRole('tab', { name: /Notices/ })).toContainText('1');
    // A double tap opens one screen, so one Back leaves it.
    await app.getByRole('button', { name: TITLE }).evaluate((card) => {
      card.click();
      card.click();
    });
    await expect(app.getByText('<b>raw</b>')).toBeVisible();
    await expect(app.getByText('Site plan')).toBeVisible();
    await app.getByRole('button', { name: 'Schedule.pdf' }).click();
    await expect(app.getByRole('dialog').getByText('Schedule.pdf')).toBeVisible();
    await app.getByRole('dialog').getByRole('button', { name: 'Close' }).first().click();
    await app.getByRole('button', { name: 'Back' }).click();
    await expect(app.getByRole('button', { name: TITLE })).toBeVisible();
    await expect(app.getByRole('img', { name: 'Unread' })).toBeHidden();
    expect(remoteUrls).toEqual([]);
  });

  await test.step('the manager sees the read count, edits and withdraws', async () => {
    await office.getByRole('link', { name: 'Edit' }).click();
    await office.getByLabel('Title').fill('Cleaning moved to Saturday');
    await office.getByRole('button', { name: 'Save changes' }).click();
    await expect(office.getByText('1 of 5')).toBeVisible();
    await app.getByRole('tab', { name: /Notices/ }).click();
    await expect(
      app.getByRole('button', { name: /Cleaning moved to Saturday.*1 attachment/ }),
    ).toBeVisible();

    await office.getByRole('button', { name: 'Withdraw' }).click();
    await office.getByRole('button', { name: 'Withdraw notice' }).click();
    await expect(app.getByText('No notices yet')).toBeVisible();
  });
});
