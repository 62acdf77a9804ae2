import { Body, Controller, Delete, Get, Patch, Post, Put, Query } from '@nestjs/common';
import type { Page } from '@serambi/contracts/common';
import {
  type CastVoteInput,
  type Post as CommunityPost,
  type CreatePostInput,
  castVoteSchema,
  createPostSchema,
  type FeedQuery,
  feedQuerySchema,
  type PostDetail,
  postDetailSchema,
  postPageSchema,
  type ResolvePostInput,
  resolvePostSchema,
  type UpdatePostInput,
  updatePostSchema,
} from '@serambi/contracts/community';
import { CreationId, IdParam } from '../../../common/http/parameters';
import { CurrentViewer, MemberEndpoint } from '../access/member-endpoint';
import type { Viewer } from '../access/viewer';
import { ContentsService } from '../contents/contents.service';
import { PollsService } from '../polls/polls.service';
import { PostReader } from './post-reader';
import { PostsService } from './posts.service';

@Controller('community/posts')
export class PostsController {
  constructor(
    private readonly posts: PostsService,
    private readonly polls: PollsService,
    private readonly reader: PostReader,
    private readonly contents: ContentsService,
  ) {}

  @Get()
  @MemberEndpoint(postPageSchema)
  listPosts(
    @CurrentViewer() viewer: Viewer,
    @Query({ schema: feedQuerySchema }) query: FeedQuery,
  ): Promise<Page<CommunityPost>> {
    return this.reader.listPosts(viewer, query);
  }

  @Post()
  @MemberEndpoint(postDetailSchema, 201)
  createPost(
    @CurrentViewer() viewer: Viewer,
    @CreationId() id: string,
    @Body({ schema: createPostSchema }) input: CreatePostInput,
  ): Promise<PostDetail> {
    return this.posts.createPost(viewer, id, input);
  }

  @Get(':id')
  @MemberEndpoint(postDetailSchema)
  getPost(@CurrentViewer() viewer: Viewer, @IdParam() id: string): Promise<PostDetail> {
    return this.reader.getPost(viewer, id);
  }

  @Patch(':id')
  @MemberEndpoint(postDetailSchema)
  updatePost(
    @CurrentViewer() viewer: Viewer,
    @IdParam() id: string,
    @Body({ schema: updatePostSchema }) input: UpdatePostInput,
  ): Promise<PostDetail> {
    return this.posts.updatePost(viewer, id, input);
  }

  @Delete(':id')
  @MemberEndpoint()
  deletePost(@CurrentViewer() viewer: Viewer, @IdParam() id: string): Promise<void> {
    return this.contents.deleteOwnContent(viewer, 'post', id);
  }

  @Put(':id/resolution')
  @MemberEndpoint(postDetailSchema)
  resolvePost(
    @CurrentViewer() viewer: Viewer,
    @IdParam() id: string,
    @Body({ schema: resolvePostSchema }) input: ResolvePostInput,
  ): Promise<PostDetail> {
    return this.posts.resolvePost(viewer, id, input);
  }

  @Put(':id/vote')
  @MemberEndpoint(postDetailSchema)
  castVote(
    @CurrentViewer() viewer: Viewer,
    @IdParam() id: string,
    @Body({ schema: castVoteSchema }) input: CastVoteInput,
  ): Promise<PostDetail> {
    return this.polls.castVote(viewer, id, input);
  }
}
