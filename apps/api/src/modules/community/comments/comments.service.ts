import { Injectable } from '@nestjs/common';
import type { Comment, CreateCommentInput, UpdateCommentInput } from '@serambi/contracts/community';
import { eq } from 'drizzle-orm';
import { Database, type Transaction } from '../../../common/database/database';
import { getOnlyRow } from '../../../common/database/query-helpers';
import { createFieldError, ProblemError } from '../../../common/errors/problem-error';
import type { Viewer } from '../access/viewer';
import { lockOwnContent, lockVisibleContent } from '../contents/content-lookup';
import { ContentsService } from '../contents/contents.service';
import { ProvidersService } from '../providers/providers.service';
import { CommentReader } from './comment-reader';
import { comments } from './comments.tables';

@Injectable()
export class CommentsService {
  constructor(
    private readonly database: Database,
    private readonly contents: ContentsService,
    private readonly providers: ProvidersService,
    private readonly reader: CommentReader,
  ) {}

  async createComment(
    viewer: Viewer,
    postId: string,
    id: string,
    input: CreateCommentInput,
  ): Promise<Comment> {
    const { body, photoId, replyToId } = input;
    const provider = input.providerId ?? input.newProvider;
    await this.database.runTransaction(async (tx) => {
      const post = await lockVisibleContent(tx, viewer, 'post', postId);
      if (post.moderation) {
        throw new ProblemError('forbidden', `A ${post.moderation.status} post takes no comments`);
      }
      const thread = replyToId ? await this.getThread(tx, viewer, post.id, replyToId) : null;
      await this.contents.createContent(
        tx,
        viewer,
        { id, kind: 'comment', containerId: postId, body, photoIds: photoId ? [photoId] : [] },
        async ({ sequence }) => {
          const providerId =
            provider &&
            (await this.providers.recommendProvider(tx, viewer, provider, { commentId: id }));
          await tx
            .insert(comments)
            .values({ id, postId, providerId, threadSequence: sequence, ...thread });
        },
      );
    });
    return this.reader.getComment(viewer, id);
  }

  async updateComment(viewer: Viewer, id: string, input: UpdateCommentInput): Promise<Comment> {
    await this.database.runTransaction(async (tx) =>
      this.contents.editContent(tx, viewer, await lockOwnContent(tx, viewer, 'comment', id), input),
    );
    return this.reader.getComment(viewer, id);
  }

  private async getThread(
    tx: Transaction,
    viewer: Viewer,
    postId: string,
    commentId: string,
  ): Promise<{ replyToId: string; threadSequence: number }> {
    await lockVisibleContent(tx, viewer, 'comment', commentId);
    const comment = getOnlyRow(await tx.select().from(comments).where(eq(comments.id, commentId)));
    if (comment.postId !== postId) throw createFieldError('replyToId', 'invalid');
    return { replyToId: comment.replyToId ?? comment.id, threadSequence: comment.threadSequence };
  }
}
