import { expect } from '@playwright/test';
import { expectAccessible } from '../support/accessibility';
import { getButton } from '../support/buttons';
import {
  getField,
  getItem,
  getText,
  PHOTO_PATH,
  pickPhotos,
  pressDialogButtons,
  sendText,
  test,
} from './community-steps';

test('a sofa is listed, found, reserved and sold, and both phones follow', async ({
  members,
  openApp,
}) => {
  const seller = await openApp(members.weiLing, { path: '/community' });
  await seller.getByRole('tab', { name: 'Market' }).click();
  await getButton(seller, 'Sell').click();
  await getButton(seller, 'Publish listing').click();
  await expect(getText(seller, 'Say what the item is')).toBeVisible();
  await pickPhotos(seller, 'Add photos', [PHOTO_PATH, PHOTO_PATH]);
  await expect(getButton(seller, 'Use photo 2 as the cover')).toBeVisible();
  await getField(seller, 'Title').fill('Two-seater sofa');
  await getField(seller, 'Price').fill('280');
  await seller.getByRole('radio', { name: 'Furniture' }).click();
  await getButton(seller, 'Publish listing').click();
  await expect(getItem(seller, 'listing-summary')).toContainText(
    /S\$280.*Available.*Two-seater sofa/,
  );

  const buyer = await openApp(members.priya, { path: '/community' });
  await getButton(buyer, 'Search').click();
  await buyer.getByRole('searchbox').fill('sofas');
  await buyer.getByRole('button', { name: 'Two-seater sofa' }).click();
  await getButton(buyer, 'Photo 1 of 2').click();
  await pressDialogButtons(buyer, 'Next photo');
  await expect(buyer.getByRole('img', { name: 'Photo 2 of 2' })).toHaveJSProperty(
    'naturalWidth',
    1024,
  );
  await pressDialogButtons(buyer, 'Close');
  await getButton(buyer, 'Message seller').click();
  await expect(getText(buyer, 'Say hello to Wei Ling')).toBeVisible();
  await expect(getText(buyer, 'Serambi never handles money')).toBeVisible();
  await getButton(buyer, 'Is this still available?').click();

  await seller.getByRole('button', { name: /1\. Priya.*Is this still available/ }).click();
  await sendText(seller, 'Message', 'Yes, come and see it.');
  await expect(getItem(buyer, 'message', 'Yes, come and see it.')).toBeVisible();
  await getButton(seller, 'Reserve').click();
  await expect(getItem(buyer, 'conversation-subject')).toContainText('S$280 · Reserved');
  await expect(getText(buyer, 'Wei Ling reserved this for you')).toBeVisible();

  await expect(buyer.locator('body')).not.toContainText('#05-12');
  await getButton(seller, 'Share my unit').click();
  await pressDialogButtons(seller, 'Share unit');
  await expect(getItem(buyer, 'message', 'Blk 12 #05-12')).toBeVisible();
  await expect(getButton(seller, 'Share my unit')).toBeHidden();
  await getButton(seller, 'Mark sold').click();
  for (const page of [seller, buyer]) {
    await expect(getItem(page, 'conversation-subject')).toContainText('S$280 · Sold');
  }
  await expectAccessible(buyer);

  await getButton(seller, 'Back').click();
  await getButton(seller, 'Put back on the market').click();
  await expect(getItem(buyer, 'conversation-subject')).toContainText('S$280 · Available');
  await expectAccessible(seller);
});

test('a price is read as people type it, or refused beside its field', async ({
  members,
  openApp,
}) => {
  const { id } = await members.weiLing.createListing('Bookshelf');
  const page = await openApp(members.weiLing, { path: `/community/listings/${id}` });
  async function openEditor() {
    await getButton(page, 'Listing options').click();
    await pressDialogButtons(page, 'Edit');
  }

  for (const [input, expectedCents] of [
    ['$1,200', 120_000],
    ['19.99', 1999],
    ['S$ 1200', 120_000],
  ]) {
    await openEditor();
    await getField(page, 'Price').fill(input);
    await getButton(page, 'Save').click();
    await expect(getItem(page, 'listing-summary')).toBeVisible();
    expect((await members.priya.sendRequest('GET', `/listings/${id}`)).priceCents).toBe(
      expectedCents,
    );
  }

  await openEditor();
  for (const [input, expectedMessage] of [
    ...['2,4', '-5', '1e3', '1.234'].map((text) => [text, 'Enter a price like 25 or 19.90']),
    ['100000', 'The highest price is 99,999.99'],
    ['', 'Enter a price, or choose Free'],
  ]) {
    await getField(page, 'Price').fill(input);
    await getButton(page, 'Save').click();
    await expect(getText(page, expectedMessage)).toBeVisible();
    await expect(getField(page, 'Price')).toHaveValue(input);
    await getField(page, 'Price').fill('1');
    await expect(getText(page, expectedMessage)).toBeHidden();
  }
});

test('a filter becomes an alert, whose match is opened and saved', async ({
  members: { weiLing, priya },
  openApp,
}) => {
  await priya.createListing('Dining table', { priceCents: 30_000 });
  const page = await openApp(weiLing, { path: '/community?section=market' });
  await expect(getText(page, 'Dining table')).toBeVisible();
  await getButton(page, 'Category and price').click();
  await page.getByRole('radio', { name: 'Furniture' }).click();
  await getField(page, 'Highest price').fill('50');
  await pressDialogButtons(page, 'Show listings');
  await expect(getText(page, 'Nothing like that right now')).toBeVisible();
  await getButton(page, 'Alert me').click();
  await getField(page, 'Words to match').fill('chair');
  await pressDialogButtons(page, 'Save alert');
  await expect(getText(page, 'Alert saved')).toBeVisible();

  await priya.createListing('High chair');
  await expect(getText(page, 'High chair')).toBeVisible();
  await getButton(page, 'Inbox, 1 unread').click();
  await page.getByRole('button', { name: 'A new listing matches your alert' }).click();
  await getButton(page, 'Save for later').click();
  await getButton(page, 'Back').click();
  await expect(page.getByRole('tab', { name: 'Updates', exact: true })).toBeVisible();
  await getButton(page, 'Back').click();

  await getButton(page, 'My community').click();
  await getButton(page, 'Saved items').click();
  await page.getByRole('tab', { name: 'Listings' }).click();
  await expect(getText(page, 'High chair')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Market alerts').click();
  await expect(getText(page, 'Furniture · Up to S$50')).toBeVisible();
  await getButton(page, 'Delete alert: chair').click();
  await expect(getText(page, 'No alerts yet')).toBeVisible();
});
