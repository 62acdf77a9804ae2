import { randomUUID } from 'node:crypto';
import { MarksService } from '@serambi/api/modules/community/contents/marks.service';
import { ConversationsService } from '@serambi/api/modules/community/conversations/conversations.service';
import { MessagesService } from '@serambi/api/modules/community/conversations/messages.service';
import { ListingsService } from '@serambi/api/modules/community/listings/listings.service';
import { SavedSearchesService } from '@serambi/api/modules/community/search/saved-searches.service';
import { LISTINGS, type SampleEnquiry } from './market-listings';
import type { MemberName, SampleCommunity } from './sample-community';

const MESSAGE_INTERVAL_HOURS = 0.1;

async function addEnquiry(
  { application, actAs }: SampleCommunity,
  listingId: string,
  seller: MemberName,
  { buyer, hoursAgo, steps }: SampleEnquiry,
): Promise<void> {
  const conversations = application.get(ConversationsService);
  const { id: conversationId } = await conversations.startConversation(actAs(buyer, hoursAgo), {
    targetType: 'listing',
    targetId: listingId,
  });
  for (const [index, step] of steps.entries()) {
    const viewer = actAs(
      step[0] === 'buyer' ? buyer : seller,
      hoursAgo - index * MESSAGE_INTERVAL_HOURS,
    );
    if (step.length === 2) {
      await application
        .get(MessagesService)
        .sendMessage(viewer, conversationId, randomUUID(), { body: step[1] });
    } else {
      await application
        .get(ListingsService)
        .applyAction(viewer, listingId, step[0], { conversationId });
    }
    await conversations.markRead(viewer, conversationId, {});
  }
  await conversations.markRead(actAs(buyer, 0), conversationId, {});
}

export async function loadMarket(community: SampleCommunity): Promise<void> {
  const { application, actAs } = community;
  for (const listing of LISTINGS) {
    const seller = actAs(listing.seller, listing.hoursAgo);
    const photoIds = await community.uploadPictures(seller, listing.pictures);
    const { id } = await application
      .get(ListingsService)
      .createListing(seller, randomUUID(), { ...listing, photoIds });
    for (const enquiry of listing.enquiries ?? [])
      await addEnquiry(community, id, listing.seller, enquiry);
    if (listing.category === 'books')
      await application.get(MarksService).addMark(actAs('Wei Ling', 0), 'bookmark', 'listing', id);
  }
  await application
    .get(SavedSearchesService)
    .createSavedSearch(actAs('Wei Ling', 48), { query: 'piano' });
}
