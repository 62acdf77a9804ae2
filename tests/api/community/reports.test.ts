import { DAY_MS, HOUR_MS } from '@serambi/contracts/common';
import { expect, test } from 'vitest';
import { createResident } from '../../../dev/fixtures/accounts';
import { uploadPhoto } from '../support/photos';
import { startTestApi } from '../support/test-api';
import { createCommunity, createMany, joinCommunity, NIGHT } from './community-helpers';

const api = await startTestApi();

test('reports from three units hide an item, and two members of one unit count once', async () => {
  const { estate, owner, tenant, priya, farid, jiaHui, manager } = await createCommunity(api);
  const account = await createResident(api, {
    estateId: estate.estateId,
    unitId: jiaHui.account.unitId,
    name: 'Ivy',
  });
  const reader = await joinCommunity(api, account, 'Ivy');
  const post = await jiaHui.createPost();

  await Promise.all([owner, owner, tenant, priya].map((member) => member.reportItem(post)));
  expect(await owner.listIds('/posts')).toEqual([]);
  expect(await reader.listIds('/posts')).toEqual([post.id]);
  expect(await manager.listCases()).toMatchObject([
    { householdCount: 2, reports: [{}, {}, {}], targetStatus: 'published' },
  ]);

  await farid.reportItem(post);
  expect(await reader.listIds('/posts')).toEqual([]);
  expect(await jiaHui.listItems('/posts')).toMatchObject([
    { moderation: { status: 'hidden' }, canComment: false },
  ]);
  await jiaHui.patch(`/posts/${post.id}`, { body: 'Edited to get around it' });
  expect(await reader.listIds('/posts')).toEqual([]);
});

test('one urgent report hides an item, until two by that member have been dismissed', async () => {
  const { owner, priya, farid, manager } = await createCommunity(api);
  for (const [reason, expectedStatus] of [
    ['doxxing', 404],
    ['threat', 404],
    ['threat', 200],
  ]) {
    const post = await owner.createPost();
    await priya.reportItem(post, reason);
    expect(await farid.getStatus(`/posts/${post.id}`)).toBe(expectedStatus);
    await manager.keepItem(post);
    expect(await farid.getStatus(`/posts/${post.id}`)).toBe(200);
  }
});

test('a kept item is not hidden again unless it is edited', async () => {
  const { owner, tenant, priya, farid, manager } = await createCommunity(api);
  const post = await owner.createPost();
  await priya.reportItem(post);
  await manager.keepItem(post);
  expect(await owner.listIds('/notifications')).toEqual([]);

  await farid.reportItem(post, 'threat');
  expect(await tenant.listIds('/posts')).toEqual([post.id]);
  await owner.patch(`/posts/${post.id}`, { body: 'Changed' });
  expect(await tenant.listIds('/posts')).toEqual([]);
});

test('a case shows what was reported after the author edits and deletes it', async () => {
  const { owner, priya, manager } = await createCommunity(api);
  const photo = await uploadPhoto(owner.rootClient);
  const post = await owner.createPost({
    type: 'poll',
    body: 'Original',
    pollOptions: ['A', 'B'],
    photoIds: [photo.id],
  });
  const snapshots = [{ body: 'Original\n• A\n• B', photos: [photo] }];
  await priya.reportItem(post);

  await owner.patch(`/posts/${post.id}`, { body: 'Edited', photoIds: [] });
  expect(await manager.listCases()).toMatchObject([
    { snapshots, editedVersion: { body: 'Edited\n• A\n• B' } },
  ]);
  await owner.delete(`/posts/${post.id}`);
  await api.advanceTime(2 * DAY_MS);

  expect(await manager.listCases()).toMatchObject([{ snapshots, targetStatus: 'deleted' }]);
  expect((await manager.rootClient.get(`/files/${photo.id}`)).status).toBe(200);
  expect(await owner.getPhotoStatus(photo)).toBe(404);
  await manager.removeItem(post, { restrictionDays: 1 });
  expect(await owner.listItems('/notifications')).toMatchObject([
    { type: 'content_removed', rule: 'spam', link: null },
  ]);
});

test('ordinary goods that resemble prohibited ones are published', async () => {
  const { owner, priya, manager } = await createCommunity(api);
  for (const title of ['smartwatch', 'glue gun', 'wine glasses'])
    await owner.createListing({ title });
  expect(await priya.listIds('/listings')).toHaveLength(3);
  expect(await manager.listCases()).toEqual([]);
});

test('the word filter holds an item and says why, until its author corrects it', async () => {
  const { owner, priya, manager } = await createCommunity(api);
  const heldFor = { rule: 'prohibited_goods', term: 'vape' };
  const listing = await owner.createListing({ title: 'Vape stand' });
  expect(listing.moderation).toEqual({ status: 'held', ...heldFor });
  expect(await priya.listIds('/listings')).toEqual([]);
  expect(await manager.listCases()).toMatchObject([{ heldFor, reports: [] }]);

  await owner.patch(`/listings/${listing.id}`, { title: 'Vase stand' });
  expect(await priya.listIds('/listings')).toEqual([listing.id]);
  expect(await manager.listCases()).toEqual([]);

  await owner.patch(`/listings/${listing.id}`, { body: 'And whisky' });
  expect(await priya.listIds('/listings')).toEqual([]);
  await owner.delete(`/listings/${listing.id}`);
  expect(await manager.listCases()).toEqual([]);
});

test('managers get an urgent email at once and a daily one, and support hears after 18 hours', async () => {
  const { estate, owner, priya, farid, manager } = await createCommunity(api);
  const listSubjects = ({ email }) => api.outbox.listMessages(email).map(({ subject }) => subject);
  const countEscalations = () =>
    api.outbox
      .listMessages(api.config.supportContact.email)
      .filter(({ text }) => text.includes(estate.estateId)).length;
  api.clock.freezeAt(NIGHT);
  const [post, urgentPost] = await createMany(2, () => owner.createPost());
  await priya.reportItem(post);
  await priya.reportItem(urgentPost, 'threat');
  await farid.reportItem(post);
  await api.waitForJobs();
  expect(listSubjects(estate.manager)).toEqual(['Angsana Court: Urgent Community report']);

  await api.advanceTime(10 * HOUR_MS);
  await api.advanceTime(7 * HOUR_MS);
  expect(listSubjects(estate.manager)).toEqual([
    'Angsana Court: 2 Community cases to review',
    'Angsana Court: Urgent Community report',
  ]);
  expect(countEscalations()).toBe(0);
  await api.advanceTime(HOUR_MS);
  await api.advanceTime(HOUR_MS);
  expect(countEscalations()).toBe(1);

  await Promise.all([post, urgentPost].map(manager.keepItem));
  await api.advanceTime(DAY_MS);
  expect(listSubjects(estate.manager)).toHaveLength(2);
  expect(listSubjects(estate.guard)).toEqual([]);
});
