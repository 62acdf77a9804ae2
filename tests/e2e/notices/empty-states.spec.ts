import { expectAccessible } from '../support/accessibility';
import { getButton } from '../support/buttons';
import { expect, test } from '../support/fixtures';

test('Notices starts empty, and Facilities and Fees offer no action', {
  tag: '@acceptance-12',
}, async ({ estate, openApp }) => {
  const page = await openApp(estate.owner);

  await page.getByRole('tab', { name: 'Notices' }).click();
  await expect(page.getByText('No notices yet')).toBeVisible();

  await page.getByRole('tab', { name: 'More' }).click();
  for (const name of ['Facilities', 'Fees']) {
    await getButton(page, new RegExp(`${name}.*Coming soon`)).click();
    const sheet = page.getByRole('dialog', { name });
    await expect(sheet.getByText('Coming soon')).toBeVisible();
    await expect(sheet.getByRole('button').or(sheet.getByRole('link'))).toHaveAccessibleName(
      'Close',
    );
    await expectAccessible(page);
    await getButton(sheet, 'Close').click();
    await expect(sheet).toBeHidden();
  }
});
