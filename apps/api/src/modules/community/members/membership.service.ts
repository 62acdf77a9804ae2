import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type {
  MemberCard,
  Membership,
  PushSettings,
  SaveMembershipInput,
} from '@serambi/contracts/community';
import { eq, sql } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import type { ResidentActor } from '../../../common/access/actor';
import { Database, type Transaction } from '../../../common/database/database';
import { getOnlyRow } from '../../../common/database/query-helpers';
import { requireFound } from '../../../common/errors/problem-error';
import { Clock } from '../../../ports';
import { type FileOwnerType, FilesService } from '../../files/files.service';
import { assertCanPost, type Viewer } from '../access/viewer';
import { ViewerLookup } from '../access/viewer-lookup';
import { ListingReader } from '../listings/listing-reader';
import { RestrictionsService } from '../moderation/restrictions.service';
import { CommunityBroadcaster } from '../notifications/community-broadcaster';
import { BlocksService } from './blocks.service';
import { findVisibleMember, listLinkedMemberIds } from './member-lookup';
import { toMember, toMembership } from './member-views';
import { type MemberRow, members } from './members.tables';

@Injectable()
export class MembershipService {
  private readonly profilePhotos: FileOwnerType;

  constructor(
    private readonly database: Database,
    private readonly listingReader: ListingReader,
    private readonly blocks: BlocksService,
    private readonly restrictions: RestrictionsService,
    private readonly broadcaster: CommunityBroadcaster,
    private readonly clock: Clock,
    files: FilesService,
    viewerLookup: ViewerLookup,
  ) {
    this.profilePhotos = files.defineOwnerType('community_member', async (reader, memberId) => {
      if (reader.kind === 'manager') return true;
      const viewer = await viewerLookup.findViewer(reader);
      const member = viewer && (await findVisibleMember(database.db, viewer, memberId));
      return member ? !member.isProfileRemoved || member.id === viewer.memberId : false;
    });
  }

  saveMembership(actor: ResidentActor, input: SaveMembershipInput): Promise<Membership> {
    const { id: residentId, estateId, block } = actor;
    const { displayName } = input;
    const now = this.clock.now();
    const newMember = { id: randomUUID(), estateId, residentId, block, displayName, joinedAt: now };
    return this.database.runTransaction(async (tx) => {
      const member = getOnlyRow(
        await tx
          .insert(members)
          .values({ ...newMember, status: 'active' })
          .onConflictDoUpdate({
            target: members.residentId,
            targetWhere: sql`status <> 'moved_out'`,
            set: { block },
          })
          .returning(),
      );
      if (member.id === newMember.id) await this.inheritBlocksAndRestriction(tx, member);
      const isRejoining = member.status === 'left';
      const { photoId = member.photoId, isBlockVisible = isRejoining || member.isBlockVisible } =
        input;
      await this.profilePhotos.attachFiles(tx, {
        ownerId: member.id,
        fileIds: photoId ? [photoId] : [],
        uploaderId: residentId,
        fieldPath: 'photoId',
      });
      const isUnchanged = displayName === member.displayName && photoId === member.photoId;
      if (!isUnchanged && !isRejoining) assertCanPost({ member, now });
      return this.updateMember(tx, member.id, {
        status: 'active',
        displayName,
        photoId,
        isBlockVisible,
        isProfileRemoved: member.isProfileRemoved && isUnchanged,
        joinedAt: isRejoining ? now : member.joinedAt,
      });
    });
  }

  updatePushSettings({ member }: Viewer, settings: Partial<PushSettings>): Promise<Membership> {
    const pushSettings = sql`${members.pushSettings} || ${JSON.stringify(settings)}::jsonb`;
    return this.database.runTransaction((tx) => this.updateMember(tx, member.id, { pushSettings }));
  }

  async getMemberCard(viewer: Viewer, memberId: string): Promise<MemberCard> {
    const member = requireFound(
      await findVisibleMember(this.database.db, viewer, memberId),
      'Member',
    );
    const { items } = await this.listingReader.listListings(viewer, {
      scope: 'seller',
      sellerId: memberId,
    });
    return {
      ...toMember(member, viewer),
      joinedAt: member.joinedAt.toISOString(),
      listings: items,
    };
  }

  /** Ends access, and erases the name, photo and block that neighbours saw. */
  async endMembership(
    tx: Transaction,
    memberId: string,
    status: Exclude<MemberRow['status'], 'active'>,
  ): Promise<void> {
    await this.broadcaster.publishDeparture(tx, memberId);
    await this.profilePhotos.detachFiles(tx, [memberId]);
    await this.updateMember(tx, memberId, {
      status,
      displayName: 'Former resident',
      photoId: null,
      isBlockVisible: false,
      isProfileRemoved: false,
    });
  }

  /** Moving to another unit of the estate evades neither. */
  private async inheritBlocksAndRestriction(tx: Transaction, member: MemberRow): Promise<void> {
    const previousIds = (await listLinkedMemberIds(tx, member)).filter((id) => id !== member.id);
    if (previousIds.length === 0) return;
    await this.blocks.copyBlocks(tx, previousIds, member.id);
    await this.restrictions.refreshRestriction(tx, member);
  }

  private async updateMember(
    tx: Transaction,
    memberId: string,
    values: PgUpdateSetSource<typeof members>,
  ): Promise<Membership> {
    const member = getOnlyRow(
      await tx.update(members).set(values).where(eq(members.id, memberId)).returning(),
    );
    this.broadcaster.publishToResidents(tx, [member], 'community.membership.changed', {});
    return toMembership(member, this.clock.now());
  }
}
