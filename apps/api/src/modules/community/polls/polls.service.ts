import { Injectable } from '@nestjs/common';
import type { CastVoteInput, PostDetail } from '@serambi/contracts/community';
import { Database } from '../../../common/database/database';
import { createFieldError, ProblemError, requireFound } from '../../../common/errors/problem-error';
import type { Viewer } from '../access/viewer';
import { lockVisibleContent } from '../contents/content-lookup';
import { CommunityBroadcaster } from '../notifications/community-broadcaster';
import { PostReader, selectPostRow } from '../posts/post-reader';
import { pollVotes } from './polls.tables';

@Injectable()
export class PollsService {
  constructor(
    private readonly database: Database,
    private readonly reader: PostReader,
    private readonly broadcaster: CommunityBroadcaster,
  ) {}

  /** Casts or changes the one vote of the viewer's household. */
  async castVote(
    viewer: Viewer,
    postId: string,
    { optionIndex }: CastVoteInput,
  ): Promise<PostDetail> {
    await this.database.runTransaction(async (tx) => {
      const content = await lockVisibleContent(tx, viewer, 'post', postId);
      const { pollOptions, pollClosesAt } = await selectPostRow(tx, postId);
      const lastIndex = requireFound(pollOptions, 'Poll').length - 1;
      if (optionIndex > lastIndex) throw createFieldError('optionIndex', 'too_big', lastIndex);
      if (pollClosesAt && pollClosesAt <= viewer.now) {
        throw new ProblemError('poll_closed', `Poll closed at ${pollClosesAt.toISOString()}`);
      }
      const vote = { optionIndex, votedAt: viewer.now };
      await tx
        .insert(pollVotes)
        .values({ postId, unitId: viewer.unitId, ...vote })
        .onConflictDoUpdate({ target: [pollVotes.postId, pollVotes.unitId], set: vote });
      await this.broadcaster.publishContentChange(tx, content);
    });
    return this.reader.getPost(viewer, postId);
  }
}
