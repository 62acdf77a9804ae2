import { act, fireEvent, screen } from '@testing-library/react-native';
import { PROFILE } from '../support/profile';
import { renderApp } from '../support/render-app';

const GATE = { id: 'gate', name: 'Main gate', kind: 'gate', isOnline: true };
const AT = '2027-01-09T10:42:00Z';
const createPage = (items) => ({ items, nextCursor: null });

test('taps until the result has been shown send one request, with haptics', async () => {
  const openDoor = jest.fn(() => ({ result: 'ok' }));
  const playFeedback = jest.fn();
  await renderApp({
    adapters: { haptics: { playFeedback } },
    responses: { 'GET /doors': createPage([GATE]), 'POST /doors/gate/open': openDoor },
  });

  fireEvent.press(await screen.findByLabelText('Main gate, Tap to open'));
  fireEvent.press(screen.getByLabelText('Main gate, Opening…'));
  fireEvent.press(await screen.findByLabelText('Main gate, Opened'));
  await act(() => jest.advanceTimersByTimeAsync(3000));

  expect(openDoor.mock.calls).toEqual([[{ expiresAt: expect.any(String) }]]);
  expect(playFeedback.mock.calls).toEqual([['impact'], ['success']]);
  fireEvent.press(screen.getByLabelText('Main gate, Tap to open'));
  await screen.findByLabelText('Main gate, Opened');
  expect(openDoor).toHaveBeenCalledTimes(2);
});

test('Activity words calls and pass uses, and shows a snapshot', async () => {
  const call = { type: 'call', panelName: 'Main gate', resident: null, snapshotId: null };
  const passUse = { type: 'pass', method: 'pass', result: 'ok', reason: null, door: GATE };
  const itemsBySentence = {
    'Missed call from Main gate': { ...call, outcome: 'missed', snapshotId: 'snapshot' },
    'You let a caller in at Main gate': { ...call, outcome: 'door_opened', resident: PROFILE },
    'Ravi s/o Kumar came in at Main gate': { ...passUse, pass: { visitorName: 'Ravi s/o Kumar' } },
    'Your courier was let in by security': { ...passUse, door: null, pass: { kind: 'delivery' } },
    'A visitor tried to come in at Main gate': { ...passUse, result: 'denied', reason: 'used_up' },
  };
  const items = Object.values(itemsBySentence).map((item, index) => ({
    ...item,
    id: `item-${index}`,
    at: AT,
  }));
  await renderApp({
    path: '/activity',
    responses: { 'GET /activity': createPage(items), 'GET /activity/item-0': items[0] },
  });

  for (const sentence of Object.keys(itemsBySentence)) {
    expect(await screen.findByText(sentence)).toBeOnTheScreen();
  }
  expect(screen.getByText('6:42 pm · No entries were left')).toBeOnTheScreen();

  fireEvent.press(screen.getByLabelText('Photo of the caller'));
  expect(await screen.findByText('Intercom call')).toBeOnTheScreen();
  expect(screen.getByLabelText('Photo of the caller')).toBeOnTheScreen();
});
