import { isDeepStrictEqual } from 'node:util';
import { Injectable } from '@nestjs/common';
import type {
  CreateListingInput,
  Listing,
  ListingBuyerInput,
  ListingStatus,
  MessageType,
  UpdateListingInput,
} from '@serambi/contracts/community';
import { eq } from 'drizzle-orm';
import { Database, type Transaction } from '../../../common/database/database';
import { getOnlyRow } from '../../../common/database/query-helpers';
import { createFieldError, ProblemError } from '../../../common/errors/problem-error';
import { assertCanPost, type Viewer } from '../access/viewer';
import { lockOwnContent } from '../contents/content-lookup';
import { ContentsService } from '../contents/contents.service';
import { contents } from '../contents/contents.tables';
import { lockConversation } from '../conversations/lock-conversation';
import { MessagesService } from '../conversations/messages.service';
import { CommunityBroadcaster } from '../notifications/community-broadcaster';
import { ListingReader } from './listing-reader';
import { getAllowedActions, type ListingAction } from './listing-status';
import { listings } from './listings.tables';

type ListingRow = typeof listings.$inferSelect;

interface Transition {
  status: ListingStatus;
  messageType: MessageType;
}

const TRANSITIONS: Record<Exclude<ListingAction, 'renew'>, Transition> = {
  reserve: { status: 'reserved', messageType: 'reserved' },
  release: { status: 'available', messageType: 'released' },
  markSold: { status: 'sold', messageType: 'sold' },
  undoSold: { status: 'available', messageType: 'released' },
};

function getDetails({
  type,
  category,
  condition = null,
  priceCents = null,
}: Omit<CreateListingInput, 'title'>): Pick<
  ListingRow,
  'type' | 'category' | 'condition' | 'priceCents'
> {
  if (type === 'sale' && priceCents === null) throw createFieldError('priceCents', 'required');
  return { type, category, condition, priceCents: type === 'giveaway' ? 0 : priceCents };
}

async function selectListingRow(tx: Transaction, id: string): Promise<ListingRow> {
  return getOnlyRow(await tx.select().from(listings).where(eq(listings.id, id)));
}

@Injectable()
export class ListingsService {
  constructor(
    private readonly database: Database,
    private readonly contents: ContentsService,
    private readonly messages: MessagesService,
    private readonly reader: ListingReader,
    private readonly broadcaster: CommunityBroadcaster,
  ) {}

  async createListing(viewer: Viewer, id: string, input: CreateListingInput): Promise<Listing> {
    const { title, body, photoIds, category } = input;
    await this.database.runTransaction((tx) =>
      this.contents.createContent(
        tx,
        viewer,
        { id, kind: 'listing', title, body, photoIds, extraTexts: [category] },
        () => tx.insert(listings).values({ id, ...getDetails(input) }),
      ),
    );
    return this.reader.getListing(viewer, id);
  }

  async updateListing(viewer: Viewer, id: string, input: UpdateListingInput): Promise<Listing> {
    await this.database.runTransaction(async (tx) => {
      const content = await lockOwnContent(tx, viewer, 'listing', id);
      const listing = await selectListingRow(tx, id);
      const details = getDetails({ ...listing, ...input });
      await tx.update(listings).set(details).where(eq(listings.id, id));
      await this.contents.editContent(tx, viewer, content, {
        ...input,
        extraTexts: [details.category],
        hasChangedDetails: !isDeepStrictEqual(details, getDetails(listing)),
      });
    });
    return this.reader.getListing(viewer, id);
  }

  async applyAction(
    viewer: Viewer,
    id: string,
    action: ListingAction,
    buyer: ListingBuyerInput = {},
  ): Promise<Listing> {
    await this.database.runTransaction(async (tx) => {
      const content = await lockOwnContent(tx, viewer, 'listing', id);
      const listing = await selectListingRow(tx, id);
      const state = { status: listing.status, createdAt: content.createdAt };
      if (content.moderation || !getAllowedActions(state, viewer.now)[action]) {
        throw new ProblemError(
          'listing_status_changed',
          `The status of listing ${id} does not allow ${action}`,
        );
      }
      if (action !== 'release' && action !== 'markSold') assertCanPost(viewer);
      if (action === 'renew') {
        await tx.update(contents).set({ createdAt: viewer.now }).where(eq(contents.id, id));
      } else {
        await this.changeStatus(tx, viewer, listing, TRANSITIONS[action], buyer);
      }
      await this.broadcaster.publishContentChange(tx, content);
    });
    return this.reader.getListing(viewer, id);
  }

  private async changeStatus(
    tx: Transaction,
    viewer: Viewer,
    listing: ListingRow,
    { status, messageType }: Transition,
    { conversationId }: ListingBuyerInput,
  ): Promise<void> {
    const previousId = listing.buyerConversationId;
    if (conversationId) {
      const conversation = await lockConversation(tx, viewer, conversationId);
      if (conversation?.subjectId !== listing.id)
        throw createFieldError('conversationId', 'invalid');
    }
    const currentId = conversationId === undefined ? previousId : conversationId;
    if (previousId && previousId !== currentId) {
      await this.messages.recordListingAction(tx, viewer, previousId, 'released');
    }
    await tx
      .update(listings)
      .set({ status, buyerConversationId: status === 'available' ? null : currentId })
      .where(eq(listings.id, listing.id));
    if (currentId) await this.messages.recordListingAction(tx, viewer, currentId, messageType);
  }
}
