import { Module } from '@nestjs/common';
import { FileCleanup } from './file-cleanup';
import { FilesController } from './files.controller';
import { FilesService } from './files.service';
import { UploadsService } from './uploads.service';

@Module({
  controllers: [FilesController],
  providers: [FileCleanup, FilesService, UploadsService],
  exports: [FilesService, UploadsService],
})
export class FilesModule {}
