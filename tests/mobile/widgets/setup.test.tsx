import {
  readWidgetItem,
  writeWidgetItem,
} from '@serambi/mobile/src/features/widgets/runtime/widget-storage';
import {
  clearWidgetAccount,
  saveWidgetDoors,
} from '@serambi/mobile/src/features/widgets/widget-account';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { PROFILE } from '../support/profile';
import { createMemoryStorage, renderApp } from '../support/render-app';
import { buildAccount, buildProblem, DOORS } from './widget-fixtures';

const SAVE_ROUTE = 'PUT /devices/current/widget';

async function renderWithWidget(account, { responses, requestPin, ...options } = {}) {
  const widget = { storage: createMemoryStorage(), reloadWidgets: jest.fn(), requestPin };
  await writeWidgetItem(widget.storage, 'account', account);
  await renderApp({
    path: '/widget',
    adapters: { widget },
    responses: { 'GET /doors': { items: DOORS, nextCursor: null }, ...responses },
    ...options,
  });
  return widget;
}

function expectAccount(widget, expectedAccount) {
  return waitFor(async () =>
    expect(await readWidgetItem(widget.storage, 'account')).toEqual(expectedAccount),
  );
}

async function toggleDoors(...names) {
  for (const name of names) fireEvent.press(await screen.findByRole('checkbox', { name }));
}

function pressSave() {
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

test('up to four doors are previewed and saved in the order of choosing', async () => {
  const saveWidget = jest.fn(() => ({ token: 'widget_first' }));
  const widget = await renderWithWidget(null, {
    path: '/more',
    responses: { [SAVE_ROUTE]: saveWidget },
  });
  fireEvent.press(await screen.findByText('Door widget'));
  expect(await screen.findByLabelText('Widget preview: Choose your doors')).toBeOnTheScreen();

  await toggleDoors('Gym', 'Main gate', 'Lobby', 'Lift A');
  expect(screen.getByLabelText('Widget preview: Gym, Main gate, Lobby, Lift A')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Carpark' })).toBeDisabled();
  await toggleDoors('Gym', 'Carpark');
  pressSave();

  expect(await screen.findByText('Widget saved')).toBeOnTheScreen();
  expect(saveWidget.mock.calls).toEqual([[{ doorIds: ['gate', 'lobby', 'lift', 'carpark'] }]]);
  await expectAccount(widget, buildAccount(4));
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test("a refused save is explained, and keeps both the choice and the widget's doors", async () => {
  const errors = [{ path: 'doorIds', code: 'door_not_granted' }];
  const saveWidget = jest.fn(() => buildProblem(400, 'invalid_input', { errors }));
  const widget = await renderWithWidget(buildAccount(1), {
    responses: { [SAVE_ROUTE]: saveWidget },
  });

  await toggleDoors('Gym');
  pressSave();

  expect(await screen.findByText(/can no longer use one of these doors/)).toBeOnTheScreen();
  expect(saveWidget).toHaveBeenCalledWith({ doorIds: ['gate', 'gym'], token: 'widget_first' });
  expect(screen.getByLabelText('Widget preview: Main gate, Gym')).toBeOnTheScreen();
  await expectAccount(widget, buildAccount(1));
});

test('saving no doors deletes the credential', async () => {
  const deleteWidget = jest.fn(() => ({}));
  const widget = await renderWithWidget(buildAccount(1), {
    responses: { 'DELETE /devices/current/widget': deleteWidget },
  });

  await toggleDoors('Main gate');
  pressSave();

  await screen.findByText('Widget saved');
  await expectAccount(widget, buildAccount(0));
  expect(deleteWidget).toHaveBeenCalledTimes(1);
});

test('a launcher that cannot pin the widget is explained', async () => {
  await renderWithWidget(null, { requestPin: async () => false });

  fireEvent.press(await screen.findByRole('button', { name: 'Add it for me' }));

  expect(await screen.findByText(/cannot add it from here/)).toBeOnTheScreen();
});

test('the widget follows a renamed door and a withdrawn grant', async () => {
  const doors = [{ ...DOORS[0], name: 'Front gate' }];
  const widget = await renderWithWidget(buildAccount(2), {
    responses: { 'GET /doors': { items: doors, nextCursor: null } },
  });

  await expectAccount(widget, buildAccount(2, { doors }));
});

test("the same resident's new session gets a new credential for the same doors", async () => {
  const widget = await renderWithWidget(buildAccount(2, { sessionId: 'previous' }), {
    responses: { [SAVE_ROUTE]: { token: 'widget_second' } },
  });

  await expectAccount(widget, buildAccount(2, { token: 'widget_second' }));
});

test.each([
  ['another resident', { id: 'another' }],
  ['a resident who has moved out', { status: 'removed' }],
])('%s gets none of the stored doors', async (_name, overrides) => {
  const widget = await renderWithWidget(buildAccount(2), {
    responses: { 'GET /me': { ...PROFILE, ...overrides } },
  });

  await expectAccount(widget, buildAccount(0, { residentId: overrides.id ?? PROFILE.id }));
});

test('the end of the session clears the widget and leaves it the text to say so', async () => {
  const refusal = buildProblem(401, 'unauthenticated');
  const widget = await renderWithWidget(buildAccount(2), {
    responses: { 'GET /me': refusal, 'POST /auth/refresh': refusal },
  });

  await expectAccount(widget, null);
  expect((await readWidgetItem(widget.storage, 'texts')).signedOut.title).toBe('Sign in again');
});

test('a save that is in flight does not undo a sign-out', async () => {
  const widget = { storage: createMemoryStorage(), reloadWidgets: jest.fn() };
  let clearing;
  const PUT = async () => {
    clearing = clearWidgetAccount(widget);
    await widget.storage.getItem('account');
    return { data: { token: 'widget_first' } };
  };
  const session = { id: 'first', api: { serverUrl: 'https://api.test', http: { PUT } } };

  await saveWidgetDoors(widget, { session, residentId: PROFILE.id, grantedDoors: DOORS }, ['gate']);
  await clearing;

  expect(await readWidgetItem(widget.storage, 'account')).toBeNull();
  expect(widget.reloadWidgets).toHaveBeenCalledTimes(2);
});
