import { estates, units } from '@serambi/api/modules/estates/estates.tables';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createResident } from '../../../dev/fixtures/accounts';
import { uploadPhoto } from '../support/photos';
import { startTestApi } from '../support/test-api';
import { createCommunity, createCommunityClient, getBody, getErrorCode } from './community-helpers';

const api = await startTestApi();

const PROFILE = { displayName: 'Farid', hasAcceptedRules: true };

test('joining needs approval, the feature, accepted rules and an allowed name', async () => {
  const { estateId, owner, manager } = await api.createEstate();
  const pending = await createResident(api, {
    estateId,
    unitId: owner.unitId,
    name: 'Ivy',
    status: 'pending',
  });
  const client = createCommunityClient(api, owner);
  const getRefusal = (account, fields?) =>
    getErrorCode(createCommunityClient(api, account).put('/membership', { ...PROFILE, ...fields }));

  expect(await getRefusal(pending)).toBe('resident_not_approved');
  expect(await getRefusal(manager)).toBe('forbidden');
  expect(await getRefusal(owner, { hasAcceptedRules: false })).toBe('rules_not_accepted');
  expect(await getRefusal(owner, { displayName: 'MCST 4021' })).toBe('display_name_reserved');
  expect(await getRefusal(owner, { displayName: 'a'.repeat(31) })).toBe('too_long');
  expect(await getErrorCode(client.get('/posts'))).toBe('membership_required');
  expect(await getBody(client.get('/summary'))).toMatchObject({ membership: null, unreadCount: 0 });

  await api.db
    .update(estates)
    .set({ enabledFeatures: ['access'] })
    .where(eq(estates.id, estateId));
  expect(await getRefusal(owner)).toBe('feature_disabled');
});

test('a hidden block appears nowhere, and the My block filter does not reveal it', async () => {
  const { owner, farid } = await createCommunity(api);
  const photo = await uploadPhoto(farid.rootClient);
  await getBody(farid.put('/membership', { ...PROFILE, isBlockVisible: false, photoId: photo.id }));
  await getBody(farid.put('/membership', { ...PROFILE, displayName: 'Abang Farid' }));
  await farid.createPost();
  await farid.createListing();

  const profile = { displayName: 'Abang Farid', block: null, photoUrl: photo.thumbnailUrl };
  expect(await owner.read(`/members/${farid.id}`)).toMatchObject({
    ...profile,
    listings: [{ block: null }],
  });
  expect(await owner.listItems('/posts')).toMatchObject([{ author: profile }]);
  expect(await owner.listIds('/posts?filter=block')).toEqual([]);
  expect(await owner.getPhotoStatus(photo)).toBe(200);
  await farid.put(`/blocked-members/${owner.id}`);
  expect(await owner.getPhotoStatus(photo)).toBe(404);
});

test('a suspension changes nothing for neighbours, and a corrected block is shown', async () => {
  const { owner, farid } = await createCommunity(api);
  const card = await owner.read(`/members/${farid.id}`);
  await api.db
    .update(units)
    .set({ accessStatus: 'suspended', suspensionReason: 'Arrears', block: '18' })
    .where(eq(units.id, farid.account.unitId));
  await farid.createPost();
  expect(await owner.read(`/members/${farid.id}`)).toEqual({ ...card, block: '18' });
});

test('the data export has what the member wrote and none of what neighbours wrote', async () => {
  const { owner, priya } = await createCommunity(api);
  const post = await owner.createPost({ body: 'Own post' });
  const conversation = await priya.startConversation(post, 'post');
  await priya.sendMessage(conversation, 'Peer message');
  await priya.createComment(post, { body: 'Peer comment' });
  await owner.sendMessage(conversation, 'Own message');
  await owner.create('/saved-searches', { query: 'Own alert' });

  const exportText = JSON.stringify(await getBody(owner.rootClient.get('/me/data-export')));
  expect(exportText.match(/(Own|Peer) \w+/g)).toEqual(['Own post', 'Own message', 'Own alert']);
});
