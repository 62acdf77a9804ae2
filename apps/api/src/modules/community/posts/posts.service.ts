import { isDeepStrictEqual } from 'node:util';
import { Injectable } from '@nestjs/common';
import { DAY_MS } from '@serambi/contracts/common';
import {
  type CreatePostInput,
  DEFAULT_POLL_DURATION_DAYS,
  type PostDetail,
  type ResolvePostInput,
  type UpdatePostInput,
} from '@serambi/contracts/community';
import { addMilliseconds } from 'date-fns';
import { and, eq } from 'drizzle-orm';
import { Database, type Transaction } from '../../../common/database/database';
import { createFieldError, ProblemError } from '../../../common/errors/problem-error';
import type { Viewer } from '../access/viewer';
import { comments } from '../comments/comments.tables';
import { lockOwnContent, lockVisibleContent } from '../contents/content-lookup';
import { ContentsService } from '../contents/contents.service';
import { CommunityBroadcaster } from '../notifications/community-broadcaster';
import { Notifier } from '../notifications/notifier';
import { pollVotes } from '../polls/polls.tables';
import { PostReader, selectPostRow } from './post-reader';
import { RESOLVABLE_TYPES } from './post-views';
import { posts } from './posts.tables';

@Injectable()
export class PostsService {
  constructor(
    private readonly database: Database,
    private readonly contents: ContentsService,
    private readonly reader: PostReader,
    private readonly broadcaster: CommunityBroadcaster,
    private readonly notifier: Notifier,
  ) {}

  async createPost(viewer: Viewer, id: string, input: CreatePostInput): Promise<PostDetail> {
    const { type, body, photoIds, pollDurationDays = DEFAULT_POLL_DURATION_DAYS } = input;
    const pollOptions = type === 'poll' ? input.pollOptions : undefined;
    const pollClosesAt = pollOptions && addMilliseconds(viewer.now, pollDurationDays * DAY_MS);
    const audienceBlock = input.audience === 'block' ? viewer.block : null;
    await this.database.runTransaction((tx) =>
      this.contents.createContent(
        tx,
        viewer,
        { id, kind: 'post', body, photoIds, audienceBlock, extraTexts: pollOptions },
        () => tx.insert(posts).values({ id, type, pollOptions, pollClosesAt }),
      ),
    );
    return this.reader.getPost(viewer, id);
  }

  async updatePost(viewer: Viewer, id: string, input: UpdatePostInput): Promise<PostDetail> {
    await this.database.runTransaction(async (tx) => {
      const content = await lockOwnContent(tx, viewer, 'post', id);
      const post = await selectPostRow(tx, id);
      const pollOptions = post.pollOptions && (input.pollOptions ?? post.pollOptions);
      const hasChangedDetails = !isDeepStrictEqual(pollOptions, post.pollOptions);
      if (hasChangedDetails) {
        if ((await tx.$count(pollVotes, eq(pollVotes.postId, id))) > 0) {
          throw new ProblemError(
            'poll_options_frozen',
            'pollOptions cannot change after the first vote',
          );
        }
        await tx.update(posts).set({ pollOptions }).where(eq(posts.id, id));
      }
      await this.contents.editContent(tx, viewer, content, {
        ...input,
        extraTexts: pollOptions ?? [],
        hasChangedDetails,
      });
    });
    return this.reader.getPost(viewer, id);
  }

  async resolvePost(
    viewer: Viewer,
    id: string,
    { isResolved, acceptedCommentId }: ResolvePostInput,
  ): Promise<PostDetail> {
    await this.database.runTransaction(async (tx) => {
      const content = await lockOwnContent(tx, viewer, 'post', id);
      const { type } = await selectPostRow(tx, id);
      if (!RESOLVABLE_TYPES.includes(type)) throw createFieldError('isResolved', 'invalid');
      if (acceptedCommentId && !(isResolved && type === 'question')) {
        throw createFieldError('acceptedCommentId', 'invalid');
      }
      await tx.update(posts).set({ isResolved }).where(eq(posts.id, id));
      await tx
        .update(comments)
        .set({ isAccepted: false })
        .where(and(eq(comments.postId, id), comments.isAccepted));
      if (acceptedCommentId) await this.acceptAnswer(tx, viewer, content.id, acceptedCommentId);
      await this.broadcaster.publishContentChange(tx, content);
    });
    return this.reader.getPost(viewer, id);
  }

  private async acceptAnswer(
    tx: Transaction,
    viewer: Viewer,
    postId: string,
    commentId: string,
  ): Promise<void> {
    const answer = await lockVisibleContent(tx, viewer, 'comment', commentId);
    if (answer.containerId !== postId) throw createFieldError('acceptedCommentId', 'invalid');
    await tx.update(comments).set({ isAccepted: true }).where(eq(comments.id, answer.id));
    if (answer.authorId === viewer.memberId) return;
    await this.notifier.addNotifications(tx, [
      {
        recipientId: answer.authorId,
        type: 'answer_accepted',
        targetType: 'comment',
        contentId: answer.id,
      },
    ]);
  }
}
