import type { Member, Membership } from '@serambi/contracts/community';
import { getFileUrl } from '@serambi/contracts/files';
import { sql } from 'drizzle-orm';
import { getRestriction, type Viewer } from '../access/viewer';
import { type MemberRow, members } from './members.tables';

export const visibleBlock = sql<
  string | null
>`case when ${members.isBlockVisible} then ${members.block} end`;

/** The only member columns that a statement for neighbours selects. */
export const memberColumns = {
  id: members.id,
  status: members.status,
  displayName: members.displayName,
  photoId: members.photoId,
  isProfileRemoved: members.isProfileRemoved,
  block: visibleBlock,
};

export type MemberFields = Pick<MemberRow, Exclude<keyof typeof memberColumns, 'block'>> & {
  block: string | null;
};

export function toMember(member: MemberFields, viewer: Viewer): Member {
  const photoId = member.isProfileRemoved ? null : member.photoId;
  return {
    id: member.id,
    displayName: member.isProfileRemoved ? 'Neighbour' : member.displayName,
    photoUrl: photoId && getFileUrl(photoId, 'thumbnail'),
    block: member.block,
    isFormerResident: member.status !== 'active',
    isNameHidden: member.isProfileRemoved,
    isMe: member.id === viewer.memberId,
  };
}

export function toMembership(member: MemberRow, now: Date): Membership {
  return {
    id: member.id,
    displayName: member.displayName,
    photoId: member.photoId,
    photoUrl: member.photoId && getFileUrl(member.photoId, 'thumbnail'),
    block: member.block,
    isBlockVisible: member.isBlockVisible,
    joinedAt: member.joinedAt.toISOString(),
    pushSettings: member.pushSettings,
    restriction: getRestriction({ member, now }),
  };
}
