import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../support/render-app';

const CREATED_AT = new Date().toISOString();
const PRIYA = {
  id: 'priya',
  displayName: 'Priya',
  photoUrl: null,
  block: '14',
  isFormerResident: false,
  isMe: false,
};
const POST = {
  id: 'post',
  type: 'question',
  audience: 'estate',
  author: PRIYA,
  body: 'Is www.shop.example any good?',
  createdAt: CREATED_AT,
  moderation: null,
  photos: [{ id: 'photo', url: '/photo', thumbnailUrl: '/thumbnail', width: 4, height: 3 }],
  reactionCount: 4,
  hasReacted: false,
  commentCount: 0,
  canComment: true,
  poll: null,
  provider: null,
  acceptedComment: null,
};
const CONVERSATION = {
  id: 'chat',
  peer: PRIYA,
  subject: { type: 'post', id: POST.id, title: 'About the shop', thumbnailUrl: null },
  listing: null,
  lastMessage: null,
  unreadCount: 0,
  canSend: true,
};
const SUMMARY = { membership: { restriction: null }, latestPost: null, unreadCount: 0 };
const createPendingResponse = () => new Promise(() => {});
const buildPage = (items) => ({ items, nextCursor: null });

async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

test('a message is sent, and its post opens with a link and the photo viewer', async () => {
  const messages = [];
  await renderApp({
    path: '/community/conversations/chat',
    responses: {
      'GET /community/summary': SUMMARY,
      'GET /community/conversations/chat': CONVERSATION,
      'GET /community/conversations/chat/messages': () => buildPage(messages),
      'POST /community/conversations/chat/messages': ({ body }) => {
        messages.push({
          id: 'message',
          sequence: 1,
          type: 'text',
          body,
          isMine: true,
          createdAt: CREATED_AT,
        });
        return messages[0];
      },
      'GET /community/posts/post': POST,
      'GET /community/posts/post/comments': buildPage([]),
    },
  });

  await screen.findByText('Say hello to Priya');
  await act(async () => fireEvent.changeText(screen.getByLabelText('Message'), ' It is '));
  await pressButton('Send');
  await waitFor(() => expect(screen.getByTestId('message')).toHaveTextContent(/^It is\d+:\d\d/));
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');

  await pressButton(/About the shop/);
  fireEvent.press(await screen.findByRole('link', { name: 'www.shop.example' }));
  expect(await screen.findByText('Open www.shop.example?')).toBeOnTheScreen();
  await pressButton('Cancel');
  await pressButton('Photo 1 of 1');
  expect(await screen.findByRole('button', { name: 'Close' })).toBeOnTheScreen();
});

test('a conversation shows its peer and requests its messages before it has loaded', async () => {
  const listMessages = jest.fn(() => buildPage([]));
  await renderApp({
    path: '/community/inbox',
    responses: {
      'GET /community/summary': SUMMARY,
      'GET /community/conversations': buildPage([{ ...CONVERSATION, lastActivityAt: CREATED_AT }]),
      'GET /community/conversations/chat': createPendingResponse,
      'GET /community/conversations/chat/messages': listMessages,
    },
  });

  await pressButton(/Priya/);
  expect(screen.getByRole('heading', { name: 'Priya' })).toBeOnTheScreen();
  expect(listMessages).toHaveBeenCalledTimes(1);
});

test('a listed business can be called before its notes have loaded', async () => {
  const provider = {
    id: 'provider',
    name: 'Northwind Aircon',
    phone: '+6561234567',
    category: 'aircon',
    householdCount: 7,
    latestNote: null,
    lastRecommendedAt: CREATED_AT,
  };
  await renderApp({
    path: '/community?section=recommendations',
    responses: {
      'GET /community/summary': SUMMARY,
      'GET /community/providers': buildPage([provider]),
      'GET /community/providers/provider': createPendingResponse,
    },
  });

  await pressButton(/^Northwind Aircon/);
  expect(screen.getByRole('heading', { name: 'Northwind Aircon' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Call' })).toBeEnabled();
});
