import { Controller, Delete, Put } from '@nestjs/common';
import { IdParam } from '../../../common/http/parameters';
import { CurrentViewer, MemberEndpoint } from '../access/member-endpoint';
import type { Viewer } from '../access/viewer';
import { MarksService } from './marks.service';

@Controller('community')
export class MarksController {
  constructor(private readonly marks: MarksService) {}

  @Put('posts/:id/reaction')
  @MemberEndpoint()
  addPostReaction(@CurrentViewer() viewer: Viewer, @IdParam() id: string): Promise<void> {
    return this.marks.addMark(viewer, 'reaction', 'post', id);
  }

  @Delete('posts/:id/reaction')
  @MemberEndpoint()
  removePostReaction(@CurrentViewer() viewer: Viewer, @IdParam() id: string): Promise<void> {
    return this.marks.removeMark(viewer, 'reaction', 'post', id);
  }

  @Put('comments/:id/reaction')
  @MemberEndpoint()
  addCommentReaction(@CurrentViewer() viewer: Viewer, @IdParam() id: string): Promise<void> {
    return this.marks.addMark(viewer, 'reaction', 'comment', id);
  }

  @Delete('comments/:id/reaction')
  @MemberEndpoint()
  removeCommentReaction(@CurrentViewer() viewer: Viewer, @IdParam() id: string): Promise<void> {
    return this.marks.removeMark(viewer, 'reaction', 'comment', id);
  }

  @Put('posts/:id/bookmark')
  @MemberEndpoint()
  addPostBookmark(@CurrentViewer() viewer: Viewer, @IdParam() id: string): Promise<void> {
    return this.marks.addMark(viewer, 'bookmark', 'post', id);
  }

  @Delete('posts/:id/bookmark')
  @MemberEndpoint()
  removePostBookmark(@CurrentViewer() viewer: Viewer, @IdParam() id: string): Promise<void> {
    return this.marks.removeMark(viewer, 'bookmark', 'post', id);
  }

  @Put('listings/:id/bookmark')
  @MemberEndpoint()
  addListingBookmark(@CurrentViewer() viewer: Viewer, @IdParam() id: string): Promise<void> {
    return this.marks.addMark(viewer, 'bookmark', 'listing', id);
  }

  @Delete('listings/:id/bookmark')
  @MemberEndpoint()
  removeListingBookmark(@CurrentViewer() viewer: Viewer, @IdParam() id: string): Promise<void> {
    return this.marks.removeMark(viewer, 'bookmark', 'listing', id);
  }
}
