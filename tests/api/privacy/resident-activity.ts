// Uses every feature as one resident. `createMarker(label)` returns a unique word for typed text.
import { randomUUID } from 'node:crypto';
import { createFileForm } from '../../support/http-client';
import { createPassInputs } from '../../support/pass-inputs';
import { createPanel } from '../calls/call-helpers';
import { AIRCON, getBody, joinCommunity } from '../community/community-helpers';
import { createImage, uploadPhoto } from '../support/photos';
import { registerPushDevice } from '../support/push';
import { createSignInDriver } from '../support/sign-in';
import { createWidgetToken } from '../support/widgets';

export async function exerciseAccount({ api, resident, client, manager, createMarker }) {
  const { anonymous, readCode, requestCode } = createSignInDriver(api);
  const email = `${createMarker('email')}@example.com`;
  await getBody(client.post('/me/email/code', { email }));
  await getBody(client.post('/me/email/confirm', { email, code: readCode(email) }));
  const device = { platform: 'ios', name: createMarker('device') };
  await getBody(
    anonymous.post('/auth/verify', { identifier: email, code: await requestCode(email), device }),
  );
  await requestCode(resident.mobile);

  await getBody(client.patch('/me', { photoId: (await uploadPhoto(client)).id }));
  await getBody(manager.patch(`/manager/residents/${resident.id}`, { role: 'owner' }));
  await getBody(client.put('/prefs', { notices: false }));
  await registerPushDevice(api, resident, { token: createMarker('pushtoken') });
  await getBody(client.get('/me/data-export'));

  const notice = await getBody(
    manager.post('/manager/notices', { title: 'Lifts', body: 'Monday' }),
  );
  await getBody(client.post(`/notices/${notice.id}/read`));
}

export async function exerciseDoorsAndCalls({ api, estate, resident, client }) {
  const { mainGate, lobby } = estate.doors;
  await getBody(client.post(`/doors/${mainGate.id}/open`));
  const widget = api.createClient(await createWidgetToken(api, resident, [lobby]));
  await getBody(widget.post(`/doors/${lobby.id}/open`));

  const panel = await createPanel(api, estate);
  const address = { block: resident.unit.block, unitNumber: resident.unit.number };
  const snapshot = createFileForm(await createImage().jpeg().toBuffer(), 'snapshot.jpg');
  for (const actions of [['decline'], ['answer', 'open']]) {
    const call = await panel.startCall(address);
    await getBody(panel.client.post(`/hardware/calls/${call.id}/snapshot`, snapshot));
    for (const action of actions) await getBody(client.post(`/calls/${call.id}/${action}`));
    await panel.endCall(call);
  }
}

export async function exercisePasses({ api, estate, resident, client, createMarker, plate }) {
  const { buildPassInput, buildGroupInput, buildSeriesInput } = createPassInputs(estate);
  const guard = api.createClient(estate.guard);
  const reader = api.createClient(estate.doors.mainGate.readerToken);

  const guest = await getBody(
    client.post('/passes', buildPassInput({ visitorName: createMarker('guest'), plate })),
  );
  await getBody(reader.post('/hardware/scans', { scanId: randomUUID(), code: guest.code }));
  const delivery = await getBody(
    client.post(
      '/passes',
      buildPassInput({ kind: 'delivery', visitorName: createMarker('courier') }),
    ),
  );
  await getBody(guard.post('/guard/passes/lookup', { query: delivery.visitorName }));
  await getBody(guard.post(`/guard/passes/${delivery.id}/admit`));
  await getBody(
    client.post(
      '/pass-groups',
      buildGroupInput({ title: createMarker('party'), guestNames: [createMarker('invitee')] }),
    ),
  );
  await getBody(
    client.post('/pass-series', buildSeriesInput({ visitorName: createMarker('tutor'), plate })),
  );

  const { block, number: unitNumber } = resident.unit;
  const note = `${createMarker('walkin')} to see ${resident.name}`;
  await getBody(guard.post('/guard/logs', { block, unitNumber, type: 'visitor', note }));
}

async function createContent({ client, createMarker }, label) {
  return { body: createMarker(label), photoIds: [(await uploadPhoto(client)).id] };
}

async function exerciseFeed(scenario, member, neighbor) {
  const { manager, createMarker } = scenario;
  const question = await member.createPost({
    type: 'question',
    ...(await createContent(scenario, 'question')),
  });
  await neighbor.createComment(question);
  await neighbor.reportItem(question);
  await getBody(member.patch(`/posts/${question.id}`, { body: createMarker('edit') }));
  const poll = await member.createPost({
    type: 'poll',
    body: createMarker('poll'),
    pollOptions: [createMarker('option'), 'No'],
  });
  await getBody(neighbor.put(`/posts/${poll.id}/vote`, { optionIndex: 0 }));

  const otherPoll = await neighbor.createPost({ type: 'poll', pollOptions: ['Yes', 'No'] });
  await getBody(member.put(`/posts/${otherPoll.id}/vote`, { optionIndex: 1 }));
  await getBody(member.put(`/posts/${otherPoll.id}/reaction`));
  await getBody(member.put(`/posts/${otherPoll.id}/bookmark`));
  const newProvider = { name: createMarker('provider'), phone: '6765 4321', category: 'plumbing' };
  const comment = await member.createComment(otherPoll, {
    body: createMarker('comment'),
    photoId: (await uploadPhoto(scenario.client)).id,
    newProvider,
  });
  await neighbor.createComment(otherPoll, { replyToId: comment.id });
  const provider = await neighbor.create('/providers', AIRCON);
  await getBody(
    member.put(`/providers/${provider.id}/recommendation`, {
      body: createMarker('recommendation'),
    }),
  );

  const removedPost = await member.createPost(await createContent(scenario, 'removed'));
  await neighbor.reportItem(removedPost);
  await getBody(
    manager.post(`/manager/moderation/cases/${removedPost.id}/decision`, {
      decision: 'remove',
      rule: 'spam',
    }),
  );
  await member.create('/reports', {
    targetType: 'post',
    targetId: otherPoll.id,
    reason: 'other',
    note: createMarker('report'),
  });
}

async function exerciseMarket(scenario, member, neighbor) {
  const { createMarker } = scenario;
  await member.create('/saved-searches', { query: createMarker('search') });
  await neighbor.create('/saved-searches', { query: 'desk' });
  const listing = await member.createListing({
    title: `Desk ${createMarker('title')}`,
    ...(await createContent(scenario, 'listing')),
  });
  const sale = await neighbor.startConversation(listing);
  await neighbor.sendMessage(sale);
  await member.sendMessage(sale, createMarker('reply'), {
    photoId: (await uploadPhoto(scenario.client)).id,
  });
  await member.create(`/conversations/${sale.id}/share-unit`);
  await member.create(`/listings/${listing.id}/reserve`, { conversationId: sale.id });

  const purchase = await member.startConversation(await neighbor.createListing());
  await neighbor.reportItem(
    await member.sendMessage(purchase, createMarker('enquiry')),
    'scam',
    'message',
  );
}

/** Returns the resident's member id. */
export async function exerciseCommunity(scenario) {
  const { api, estate, resident, createMarker } = scenario;
  const member = await joinCommunity(api, resident, createMarker('alias'));
  const neighbor = await joinCommunity(api, estate.owner, 'Wei Ling');
  await exerciseFeed(scenario, member, neighbor);
  await exerciseMarket(scenario, member, neighbor);

  const otherMember = await joinCommunity(api, estate.neighbors[2], 'Jia Hui');
  await otherMember.reportItem(member, 'harassment', 'member');
  await getBody(member.put(`/blocked-members/${otherMember.id}`));
  await getBody(neighbor.put(`/blocked-members/${member.id}`));
  return member.id;
}
