import { expect } from '@playwright/test';
import { expectAccessible } from '../support/accessibility';
import { getButton } from '../support/buttons';
import { getTicket } from '../support/pass-screens';
import { getField, getItem, getText, pressDialogButtons, sendText, test } from './community-steps';

test('a question gets a recommendation, which becomes a visitor pass', async ({
  members,
  openApp,
}) => {
  const asker = await openApp(members.weiLing, { path: '/community' });
  await getButton(asker, 'Write a post').click();
  await asker.getByRole('radio', { name: 'Question', exact: true }).click();
  await getField(asker, 'Your post').fill('Good aircon servicing nearby?');
  await getButton(asker, 'Post').click();
  await expect(getText(asker, 'No replies yet.')).toBeVisible();

  const neighbor = await openApp(members.priya);
  await neighbor.getByRole('button', { name: 'Good aircon servicing nearby?' }).click();
  await getButton(neighbor, 'Recommend a business').click();
  await pressDialogButtons(neighbor, 'Add a new business');
  await getField(neighbor, 'Business name').fill('Northwind Aircon');
  await getField(neighbor, 'Business phone').fill('6000 0199');
  await pressDialogButtons(neighbor, 'Add to my reply');
  await expect(getText(neighbor, 'Choose a category')).toBeVisible();
  await neighbor.getByRole('radio', { name: 'Aircon' }).click();
  await pressDialogButtons(neighbor, 'Add to my reply');
  await expect(neighbor.getByRole('dialog')).toBeHidden();
  await sendText(neighbor, 'Write a reply', 'On time and tidy.');

  const answer = getItem(asker, 'comment', 'On time and tidy.');
  await answer.getByRole('checkbox', { name: 'Thanks' }).click();
  await getButton(answer, 'Accept answer').click();
  await getButton(answer, 'Reply to Priya').click();
  await sendText(asker, 'Write a reply', 'Booked, thank you!');
  await expect(getItem(neighbor, 'comment')).toContainText([
    /Accepted answer.*On time and tidy/,
    'Booked, thank you!',
  ]);
  await expect(neighbor.getByRole('checkbox', { name: 'Thanks, 1' })).toBeVisible();
  await expect(getField(neighbor, 'Write a reply')).toHaveValue('');
  await expectAccessible(neighbor);

  await answer
    .getByRole('button', { name: /Northwind Aircon.*Recommended by 1 household/ })
    .click();
  await getButton(asker, 'Recommend too').click();
  await getField(asker, 'Your note').fill('Fixed our leak.');
  await pressDialogButtons(asker, 'Recommend');
  await expect(getText(asker, 'Recommended by 2 households')).toBeVisible();
  await getButton(asker, 'Create visitor pass').click();
  await expect(asker.getByLabel('Visitor name')).toHaveValue('Northwind Aircon');
  await getButton(asker, 'Create pass').click();
  await expect(getTicket(asker)).toContainText('Northwind Aircon');
});
