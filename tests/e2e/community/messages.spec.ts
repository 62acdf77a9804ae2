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

async function startEnquiry(seller, buyer) {
  const listing = await seller.createListing('Bookshelf');
  const { id } = await buyer.sendRequest('POST', '/conversations', {
    targetType: 'listing',
    targetId: listing.id,
  });
  const messagesPath = `/conversations/${id}/messages`;
  return {
    path: `/community/conversations/${id}`,
    sendMessage: (body) => buyer.sendRequest('POST', messagesPath, { body }),
    listMessages: async () => (await buyer.sendRequest('GET', messagesPath)).items,
  };
}

/** The list is inverted, so document order is not the order on the screen. */
function listMessagesFromTop(page) {
  return getItem(page, 'message').evaluateAll((elements) =>
    elements
      .sort(
        (first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top,
      )
      .map((element) => element.firstChild.textContent),
  );
}

test('messages sent while disconnected arrive once, in order, and are read on both devices', async ({
  api,
  members: { weiLing, priya },
  openApp,
}) => {
  const { sendMessage } = await startEnquiry(weiLing, priya);
  const phone = await openApp(weiLing, { path: '/community' });
  const tablet = await openApp(await api.addDevice(weiLing), { path: '/more' });
  await expect(getButton(phone, 'Inbox')).toBeVisible();
  let isConnected = false;
  await phone.routeWebSocket(/socket/, (socket) =>
    isConnected ? socket.connectToServer() : socket.close(),
  );
  await phone.reload();
  await expect(getText(phone, 'Start the conversation')).toBeVisible();
  await phone.context().setOffline(true);
  await expect(getItem(phone, 'offline-chip')).toBeVisible();

  await sendMessage('First');
  await sendMessage('Second');
  await priya.sendRequest('DELETE', `/messages/${(await sendMessage('Third')).id}`);
  await expect(getButton(tablet, 'Community, 2 unread')).toBeVisible();
  await expect(getButton(phone, 'Inbox')).toBeVisible();
  isConnected = true;
  await phone.context().setOffline(false);

  await getButton(phone, 'Inbox, 2 unread').click();
  await expectAccessible(phone);
  await phone.getByRole('button', { name: 'Priya · 2 unread' }).click();
  await expect.poll(() => listMessagesFromTop(phone)).toEqual(['First', 'Second']);
  await expect(tablet.getByRole('button', { name: /^Community Talk/ })).toBeVisible();
  await getButton(phone, 'Back').click();
  await expect(phone.getByRole('tab', { name: 'Messages', exact: true })).toBeVisible();
  await getButton(phone, 'Back').click();
  await expect(getButton(phone, 'Inbox')).toBeVisible();
});

test('messages written offline are sent in order on reconnection, from any screen', async ({
  members: { weiLing, priya },
  openApp,
}) => {
  const { path, sendMessage, listMessages } = await startEnquiry(weiLing, priya);
  await sendMessage('I am at your lobby');
  const page = await openApp(weiLing, { path });
  await expect(getItem(page, 'message')).toHaveCount(1);
  await page.context().setOffline(true);
  await expect(getItem(page, 'offline-chip')).toBeVisible();

  for (const body of ['In the lift', 'Wrong chat', 'One minute']) {
    await sendText(page, 'Message', body);
    await expect(getItem(page, 'message', body)).toContainText('Waiting for connection');
  }
  await getText(page, 'Wrong chat').click();
  await pressDialogButtons(page, 'Delete');
  await expect(getText(page, 'Wrong chat')).toBeHidden();
  await getButton(page, 'Back').click();
  await page.context().setOffline(false);

  await expect
    .poll(async () => (await listMessages()).map(({ body }) => body))
    .toEqual(['One minute', 'In the lift', 'I am at your lobby']);
});

test('a conversation retries a failed message, sends a photo, names a link and is muted', async ({
  members: { weiLing, priya },
  openApp,
}) => {
  const { path, sendMessage, listMessages } = await startEnquiry(weiLing, priya);
  await sendMessage('Pay at https://bank.example@other.example/pay');
  const page = await openApp(weiLing, { path });
  await page.getByRole('link', { name: 'bank.example' }).click();
  await getButton(page.getByRole('dialog', { name: 'Open other.example?' }), 'Cancel').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await sendText(page, 'Message', 'x'.repeat(1001));
  await expect(getText(page, 'Use 1000 characters or fewer')).toBeVisible();
  await page.route('**/messages', (route) =>
    route.request().method() === 'POST' ? route.abort('internetdisconnected') : route.continue(),
  );
  await sendText(page, 'Message', 'Cash only');
  await expect(getItem(page, 'message', 'Cash only')).toContainText('Not sent');
  await page.unrouteAll();
  await page.reload();
  await getButton(page, 'Try again').click();
  await expect(getItem(page, 'message', 'Cash only')).toHaveText([/Cash only\d+:\d\d [ap]m/]);
  await expect(getField(page, 'Message')).toHaveValue('');

  await pickPhotos(page, 'Attach', PHOTO_PATH);
  await getButton(page, 'Send').click();
  await expect(getButton(page, 'Photo 1 of 1')).toBeVisible();
  expect(await listMessages()).toMatchObject([
    { photo: { width: 1024 } },
    { body: 'Cash only' },
    { isMine: true },
  ]);

  await getText(page, 'Cash only').click();
  await pressDialogButtons(page, 'Delete');
  await getButton(page.getByRole('dialog', { name: 'Delete this message?' }), 'Delete').click();
  await expect(getItem(page, 'message')).toHaveCount(2);
  await getButton(page, 'Conversation options').click();
  await pressDialogButtons(page, 'Mute');
  await expect(getText(page, 'Blk 14 · Muted')).toBeVisible();
});
