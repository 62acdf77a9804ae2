import { DAY_MS } from '@serambi/contracts/common';
import { expect, test } from 'vitest';
import { startTestApi } from '../support/test-api';
import { createCommunity, createMany, getBody, getErrorCode, NOON } from './community-helpers';

const api = await startTestApi();

async function sendEnquiry(buyer, listing) {
  const conversation = await buyer.startConversation(listing);
  await buyer.sendMessage(conversation);
  return { conversationId: conversation.id };
}

const applyAction = (member, listing, action, body?) =>
  member.post(`/listings/${listing.id}/${action}`, body);

test('of two concurrent reservations, one succeeds and one is a 409', async () => {
  const { owner, priya, farid } = await createCommunity(api);
  const listing = await owner.createListing();
  const enquiries = [await sendEnquiry(priya, listing), await sendEnquiry(farid, listing)];

  const responses = await Promise.all(
    enquiries.map((enquiry) => applyAction(owner, listing, 'reserve', enquiry)),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect((await owner.read(`/listings/${listing.id}`)).enquiries).toMatchObject(
    enquiries.map((enquiry, index) => ({ ...enquiry, isBuyer: responses[index].status === 200 })),
  );
});

test('a buyer follows a reservation and sale live, and others never learn who bought', async () => {
  const { owner, priya, farid } = await createCommunity(api);
  const listing = await owner.createListing();
  const enquiry = await sendEnquiry(priya, listing);
  const conversationPath = `/conversations/${enquiry.conversationId}`;
  await sendEnquiry(farid, listing);
  const socket = await api.connectSocket(priya.account);

  expect((await applyAction(priya, listing, 'reserve', enquiry)).status).toBe(403);
  expect(await getBody(applyAction(owner, listing, 'reserve', enquiry))).toMatchObject({
    canReserve: false,
    canRelease: true,
    canMarkSold: true,
  });
  expect(await socket.waitForEvent('community.listing.changed')).toEqual({ listingId: listing.id });
  expect((await priya.read(conversationPath)).listing).toMatchObject({
    status: 'reserved',
    buyerConversationId: enquiry.conversationId,
    canMarkSold: false,
  });
  expect(await farid.read(`/listings/${listing.id}`)).toMatchObject({
    status: 'reserved',
    buyerConversationId: null,
    enquiries: [],
  });

  await getBody(applyAction(owner, listing, 'mark-sold'));
  expect(await farid.listIds('/listings')).toEqual([]);
  expect(await getBody(applyAction(owner, listing, 'undo-sold'))).toMatchObject({
    status: 'available',
    buyerConversationId: null,
  });
  const messages = await priya.listItems(`${conversationPath}/messages`);
  expect(messages.map(({ type }) => type)).toEqual(['released', 'sold', 'reserved', 'text']);
});

test('a reservation needs an enquiry about that listing, and can be released after a block', async () => {
  const { owner, priya } = await createCommunity(api);
  const [listing, otherListing] = await createMany(2, () => owner.createListing());
  const enquiry = await sendEnquiry(priya, listing);

  expect((await applyAction(owner, otherListing, 'reserve', enquiry)).status).toBe(400);
  await getBody(applyAction(owner, listing, 'reserve', enquiry));
  await owner.put(`/blocked-members/${priya.id}`);
  expect(await getBody(applyAction(owner, listing, 'release'))).toMatchObject({
    status: 'available',
    enquiries: [],
  });
});

test('a listing expires after 30 days, and renewing returns it to the top', async () => {
  const { owner, priya } = await createCommunity(api);
  api.clock.freezeAt(NOON);
  const listing = await owner.createListing();
  expect((await applyAction(owner, listing, 'renew')).status).toBe(409);

  api.clock.advanceBy(30 * DAY_MS - 1);
  const newer = await priya.createListing();
  expect(await priya.listIds('/listings')).toEqual([newer.id, listing.id]);
  api.clock.advanceBy(1);
  expect(await priya.listIds('/listings')).toEqual([newer.id]);
  expect(await priya.listIds('/search?q=sofa')).toEqual([newer.id]);
  expect(await owner.listItems('/listings?scope=mine')).toMatchObject([{ status: 'expired' }]);
  expect((await applyAction(owner, listing, 'reserve')).status).toBe(409);

  await getBody(applyAction(owner, listing, 'renew'));
  expect(await priya.listIds('/listings')).toEqual([listing.id, newer.id]);
});

test('the market filters by type, category and price', async () => {
  const { owner, priya } = await createCommunity(api);
  const sofa = await owner.createListing();
  const plant = await owner.createListing({ type: 'giveaway', category: 'plants' });
  const request = await owner.createListing({ type: 'request', priceCents: null });
  await priya.put(`/listings/${sofa.id}/bookmark`);

  const expectedListings = {
    'type=giveaway': [plant],
    'category=furniture': [request, sofa],
    'maxPriceCents=0': [plant],
    'minPriceCents=28000&maxPriceCents=28000': [sofa],
    'scope=bookmarked': [sofa],
  };
  for (const [query, listings] of Object.entries(expectedListings)) {
    expect(await priya.listIds(`/listings?${query}`), query).toEqual(listings.map(({ id }) => id));
  }
});

test('an edit keeps omitted fields, and a sale keeps a price', async () => {
  const { owner } = await createCommunity(api);
  const path = `/listings/${(await owner.createListing({ body: 'Grey', condition: 'good' })).id}`;
  expect(await getBody(owner.patch(path, { priceCents: 1999 }))).toMatchObject({
    title: 'Sofa',
    body: 'Grey',
    condition: 'good',
    priceCents: 1999,
    isEdited: true,
  });
  expect(await getErrorCode(owner.patch(path, { priceCents: null }))).toBe('required');
  expect(await getBody(owner.patch(path, { type: 'giveaway' }))).toMatchObject({ priceCents: 0 });
});

test('a sale to someone outside the app releases the buyer who held the reservation', async () => {
  const { owner, priya } = await createCommunity(api);
  const listing = await owner.createListing();
  const enquiry = await sendEnquiry(priya, listing);
  await getBody(applyAction(owner, listing, 'reserve', enquiry));

  await getBody(applyAction(owner, listing, 'mark-sold', { conversationId: null }));

  expect(await priya.read(`/conversations/${enquiry.conversationId}`)).toMatchObject({
    lastMessage: { type: 'released' },
    listing: { status: 'sold', buyerConversationId: null },
  });
});

test('a restricted seller can close a deal, but cannot message a buyer by repeating actions', async () => {
  const { owner, priya, manager } = await createCommunity(api);
  const listing = await owner.createListing();
  const enquiry = await sendEnquiry(priya, listing);
  await getBody(applyAction(owner, listing, 'reserve', enquiry));
  await priya.reportItem(owner, 'harassment', 'member');
  await manager.removeItem(owner, { restrictionDays: 1 });

  expect(await getBody(applyAction(owner, listing, 'release'))).toMatchObject({
    canReserve: false,
  });
  expect(await getErrorCode(applyAction(owner, listing, 'reserve', enquiry))).toBe(
    'posting_restricted',
  );
  expect(await getBody(applyAction(owner, listing, 'mark-sold', enquiry))).toMatchObject({
    canUndoSold: false,
  });
  expect(await getErrorCode(applyAction(owner, listing, 'undo-sold'))).toBe('posting_restricted');
});
