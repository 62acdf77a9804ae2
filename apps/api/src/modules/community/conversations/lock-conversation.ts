import { eq, sql } from 'drizzle-orm';
import type { Transaction } from '../../../common/database/database';
import type { Viewer } from '../access/viewer';
import { EACH_MEMBER } from '../access/visibility';
import { members } from '../members/members.tables';
import { isViewerParticipant } from './conversation-reader';
import { type ParticipantRow, participants } from './conversations.tables';

interface LockedConversation extends Pick<ParticipantRow, 'peerId' | 'subjectId'> {
  isOpen: boolean;
}

/**
 * Locks both sides in a fixed order and returns the viewer's. Messages therefore commit in the
 * order of their sequences, and a read position never passes one that is still to appear.
 */
export async function lockConversation(
  tx: Transaction,
  viewer: Viewer,
  conversationId: string,
): Promise<LockedConversation | undefined> {
  const sides = await tx
    .select({
      peerId: participants.peerId,
      subjectId: participants.subjectId,
      isOpen: sql<boolean>`${EACH_MEMBER.isMember}`,
      isViewerSide: sql<boolean>`${isViewerParticipant}`,
    })
    .from(participants)
    .innerJoin(members, eq(members.id, participants.peerId))
    .where(eq(participants.conversationId, conversationId))
    .orderBy(participants.memberId)
    .for('no key update', { of: participants })
    .execute(viewer);
  return sides.find((side) => side.isViewerSide);
}
