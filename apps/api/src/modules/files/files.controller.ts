import { Controller, Get, Post, Query, type StreamableFile } from '@nestjs/common';
import {
  type Attachment,
  attachmentSchema,
  type FileQuery,
  fileQuerySchema,
  MAX_ATTACHMENT_MEGABYTES,
  MAX_PHOTO_MEGABYTES,
  type Photo,
  photoSchema,
} from '@serambi/contracts/files';
import type { ResidentActor, StaffActor } from '../../common/access/actor';
import { Endpoint } from '../../common/http/endpoint';
import { CurrentActor, IdParam } from '../../common/http/parameters';
import { AcceptsUpload, type Upload, UploadParam } from '../../common/http/upload';
import { type FileReader, FilesService } from './files.service';
import { UploadsService } from './uploads.service';

@Controller()
export class FilesController {
  constructor(
    private readonly files: FilesService,
    private readonly uploads: UploadsService,
  ) {}

  @Post('files/photos')
  @AcceptsUpload()
  @Endpoint({ actors: ['approvedResident'], response: photoSchema, status: 201 })
  uploadPhoto(
    @CurrentActor() actor: ResidentActor,
    @UploadParam(MAX_PHOTO_MEGABYTES) upload: Upload,
  ): Promise<Photo> {
    return this.uploads.storePhoto(actor, upload.content);
  }

  @Post('manager/attachments')
  @AcceptsUpload()
  @Endpoint({ actors: ['manager'], response: attachmentSchema, status: 201 })
  uploadAttachment(
    @CurrentActor() actor: StaffActor,
    @UploadParam(MAX_ATTACHMENT_MEGABYTES) upload: Upload,
  ): Promise<Attachment> {
    return this.uploads.storeAttachment(actor, upload);
  }

  @Get('files/:id')
  @Endpoint({ actors: ['resident', 'manager'], status: 200 })
  downloadFile(
    @CurrentActor() actor: FileReader,
    @IdParam() id: string,
    @Query({ schema: fileQuerySchema }) query: FileQuery,
  ): Promise<StreamableFile> {
    return this.files.downloadFile(actor, id, query.size);
  }
}
