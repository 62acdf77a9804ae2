import { expect } from '@playwright/test';
import { expectAccessible } from '../support/accessibility';
import { pressButton } from '../support/buttons';
import {
  callUnit,
  configureConnections,
  expectAudioReceived,
  expectVideoReceived,
  listStreamKinds,
  recordConnections,
  test,
} from '../support/calls';

/** Returns the picture's size, and its height on the screen as a fraction of the screen's. */
function measurePicture(phone) {
  return phone.locator('video').evaluate((video) => {
    const box = video.getBoundingClientRect();
    const chooseScale = getComputedStyle(video).objectFit === 'cover' ? Math.max : Math.min;
    const scale = chooseScale(box.width / video.videoWidth, box.height / video.videoHeight);
    const heightFraction = Number(((video.videoHeight * scale) / window.innerHeight).toFixed(2));
    return {
      aspectRatio: (video.videoWidth / video.videoHeight).toFixed(1),
      top: box.top,
      heightFraction,
    };
  });
}

async function expectWholeHeight(panel, phone, [width, height]) {
  await panel.evaluate(
    (constraints) =>
      window.peerConnections.at(-1).getSenders()[0].track.applyConstraints(constraints),
    { width: { exact: width }, height: { exact: height } },
  );
  await expect
    .poll(() => measurePicture(phone))
    .toEqual({ aspectRatio: (width / height).toFixed(1), top: 0, heightFraction: 1 });
}

function isMicrophoneEnabled(phone) {
  return phone.evaluate(() =>
    window.peerConnections
      .at(-1)
      .getSenders()
      .some(({ track }) => track?.enabled),
  );
}

test('a resident answers a call, talks and opens the door', { tag: '@acceptance-5' }, async ({
  api,
  estate,
  hardware,
  openPanel,
  openPhone,
}) => {
  const [panel, phone] = await Promise.all([openPanel(), openPhone(estate.owner)]);
  await callUnit(panel);

  await expect(phone.call.getByRole('heading', { name: 'Main gate' })).toBeVisible();
  await expectVideoReceived(phone);
  await expect(phone.call.getByText('Live', { exact: true })).toBeVisible();
  expect(await listStreamKinds(panel, 'outbound-rtp')).toEqual(['video']);
  expect(await listStreamKinds(phone, 'outbound-rtp')).toEqual([]);

  await pressButton(phone, 'Answer audio');
  await expect(panel.getByRole('heading', { name: 'You’re connected' })).toBeVisible();
  await Promise.all([
    expectAudioReceived(phone),
    expectAudioReceived(panel),
    expectVideoReceived(phone),
  ]);
  expect(await listStreamKinds(phone, 'outbound-rtp')).toEqual(['audio']);
  // Landscape, portrait, and a portrait that is narrower than the phone.
  for (const size of [
    [640, 480],
    [336, 480],
    [144, 480],
  ])
    await expectWholeHeight(panel, phone, size);

  await pressButton(phone, 'Mute');
  await expect.poll(() => isMicrophoneEnabled(phone)).toBe(false);
  await pressButton(phone, 'Unmute');
  await expect.poll(() => isMicrophoneEnabled(phone)).toBe(true);
  await Promise.all([expectAccessible(phone), expectAccessible(panel)]);

  await pressButton(phone, 'Open door');
  await expect(phone.call.getByText('Main gate opened')).toBeVisible();
  await expect(panel.getByRole('heading', { name: 'Door opened' })).toBeVisible();
  expect(await hardware.getPulseCount(estate.doors.mainGate)).toBe(1);

  await pressButton(phone, 'End call');
  await expect.poll(() => listStreamKinds(panel, 'outbound-rtp')).toEqual([]);
  await phone.getByRole('tab', { name: /Activity/ }).click();
  await phone.getByText('You let a caller in at Main gate').click();
  await expect(phone.getByRole('img', { name: 'Photo of the caller' }).last()).toBeVisible();
  const { body } = await api.createClient(estate.owner).get('/activity?type=call');
  expect(body.items).toMatchObject([{ outcome: 'door_opened', snapshotId: expect.any(String) }]);
});

test('answering on one device stops the other', { tag: '@acceptance-6' }, async ({
  estate,
  openPanel,
  openPhone,
}) => {
  const [panel, phone, otherPhone] = await Promise.all([
    openPanel(),
    openPhone(estate.owner),
    openPhone(estate.tenant),
  ]);
  await phone.getByRole('tab', { name: /More/ }).click();
  await phone.getByRole('button', { name: /Facilities/ }).click();
  await callUnit(panel);
  await Promise.all([phone, otherPhone].map(expectVideoReceived));

  await pressButton(phone, 'Answer audio');
  await expect(otherPhone.getByText('Answered on another device')).toBeVisible();
  expect(await listStreamKinds(otherPhone, 'inbound-rtp')).toEqual([]);
  await expect.poll(() => listStreamKinds(panel, 'outbound-rtp')).toEqual(['audio', 'video']);

  await pressButton(panel, 'End call');
  await expect(phone.call.getByText('Call ended')).toBeVisible();
  for (const { call } of [phone, otherPhone]) await expect(call).toBeHidden();
  await expect(phone.getByRole('dialog', { name: 'Facilities' })).toBeVisible();
});

test('an app that starts during a ring joins it, and listens without a microphone', async ({
  estate,
  clock,
  hardware,
  openPanel,
  openApp,
}) => {
  const [panel, phone] = await Promise.all([
    openPanel(),
    openApp(estate.owner, { permissions: [] }),
  ]);
  await expect(phone.getByRole('button', { name: /Side gate/ })).toBeVisible();
  await phone.goto('about:blank');
  await callUnit(panel);
  await expect(panel.getByRole('heading', { name: 'Calling…' })).toBeVisible();
  await clock.advanceBy(10_000);

  await phone.addInitScript(recordConnections, {});
  await phone.goto('/');
  await pressButton(phone, 'Answer audio');
  await expect(phone.getByText(/The visitor can’t hear you/)).toBeVisible();
  await Promise.all([expectVideoReceived(phone), expectAudioReceived(phone)]);
  await pressButton(phone, 'Open door');
  await expect.poll(() => hardware.getPulseCount(estate.doors.mainGate)).toBe(1);
});

test('Open door works after media has failed, and reports an offline door', async ({
  estate,
  hardware,
  openPanel,
  openPhone,
}) => {
  const [panel, phone] = await Promise.all([openPanel(), openPhone(estate.owner)]);
  // Without a TURN server, this leaves the connection in the state `new`.
  await configureConnections(phone, { iceTransportPolicy: 'relay' });
  await hardware.setOnline(estate.doors.mainGate, false);
  await callUnit(panel);
  await expect(phone.getByText(/Video and sound can’t connect/)).toBeVisible({ timeout: 30_000 });

  await pressButton(phone, 'Open door');
  await expect(phone.call.getByRole('alert')).toContainText('Door unreachable, contact management');
  await expect(panel.getByRole('heading', { name: 'Calling…' })).toBeVisible();

  await hardware.setOnline(estate.doors.mainGate, true);
  await pressButton(phone, 'Open door');
  await expect(panel.getByRole('heading', { name: 'Door opened' })).toBeVisible();
  expect(await hardware.getPulseCount(estate.doors.mainGate)).toBe(1);
});
