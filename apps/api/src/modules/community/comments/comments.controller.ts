import { Body, Controller, Delete, Get, Patch, Post, Query } from '@nestjs/common';
import { type Page, type PageQuery, pageQuerySchema } from '@serambi/contracts/common';
import {
  type Comment,
  type CreateCommentInput,
  commentPageSchema,
  commentSchema,
  createCommentSchema,
  type UpdateCommentInput,
  updateCommentSchema,
} from '@serambi/contracts/community';
import { CreationId, IdParam } from '../../../common/http/parameters';
import { CurrentViewer, MemberEndpoint } from '../access/member-endpoint';
import type { Viewer } from '../access/viewer';
import { ContentsService } from '../contents/contents.service';
import { CommentReader } from './comment-reader';
import { CommentsService } from './comments.service';

@Controller('community')
export class CommentsController {
  constructor(
    private readonly comments: CommentsService,
    private readonly reader: CommentReader,
    private readonly contents: ContentsService,
  ) {}

  @Get('posts/:id/comments')
  @MemberEndpoint(commentPageSchema)
  listComments(
    @CurrentViewer() viewer: Viewer,
    @IdParam() postId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Comment>> {
    return this.reader.listComments(viewer, postId, query);
  }

  @Post('posts/:id/comments')
  @MemberEndpoint(commentSchema, 201)
  createComment(
    @CurrentViewer() viewer: Viewer,
    @IdParam() postId: string,
    @CreationId() id: string,
    @Body({ schema: createCommentSchema }) input: CreateCommentInput,
  ): Promise<Comment> {
    return this.comments.createComment(viewer, postId, id, input);
  }

  @Patch('comments/:id')
  @MemberEndpoint(commentSchema)
  updateComment(
    @CurrentViewer() viewer: Viewer,
    @IdParam() id: string,
    @Body({ schema: updateCommentSchema }) input: UpdateCommentInput,
  ): Promise<Comment> {
    return this.comments.updateComment(viewer, id, input);
  }

  @Delete('comments/:id')
  @MemberEndpoint()
  deleteComment(@CurrentViewer() viewer: Viewer, @IdParam() id: string): Promise<void> {
    return this.contents.deleteOwnContent(viewer, 'comment', id);
  }
}
