import { parse } from 'node:path';
import { Injectable } from '@nestjs/common';
import type { Attachment, Photo } from '@serambi/contracts/files';
import { secondsInHour } from 'date-fns/constants';
import { fileTypeFromBuffer } from 'file-type';
import type { Actor } from '../../common/access/actor';
import { Database } from '../../common/database/database';
import { getOnlyRow } from '../../common/database/query-helpers';
import { ProblemError } from '../../common/errors/problem-error';
import type { Upload } from '../../common/http/upload';
import {
  type RateLimiter,
  RateLimiterFactory,
} from '../../common/rate-limits/rate-limiter-factory';
import { Clock, FileStore } from '../../ports';
import { encodePhoto, PHOTO_EXTENSIONS } from './encode-photo';
import { toAttachment, toPhoto } from './file-views';
import { type FileRow, files } from './files.tables';
import { getStorageKey } from './storage-key';

const DOCUMENT_EXTENSIONS = ['pdf', 'docx', 'xlsx', 'pptx'];
const MAX_BASE_NAME_LENGTH = 100;

export type Uploader = Pick<Actor, 'id' | 'estateId'>;

interface FileContent extends Pick<FileRow, 'name' | 'contentType' | 'width' | 'height'> {
  full: Buffer;
  thumbnail?: Buffer;
}

/** The name without its extension, and without characters that a phone cannot save. */
function getSafeBaseName(fileName: string): string {
  const baseName = parse(fileName).name.replace(/[\p{C}/\\:*?"<>|]/gu, ' ');
  return Array.from(baseName).slice(0, MAX_BASE_NAME_LENGTH).join('').trim() || 'Attachment';
}

@Injectable()
export class UploadsService {
  private readonly uploadLimiter: RateLimiter;

  constructor(
    private readonly database: Database,
    private readonly fileStore: FileStore,
    private readonly clock: Clock,
    rateLimiterFactory: RateLimiterFactory,
  ) {
    this.uploadLimiter = rateLimiterFactory.createLimiter({
      name: 'uploads',
      limit: 300,
      windowSeconds: secondsInHour,
    });
  }

  async storePhoto(uploader: Uploader, content: Buffer): Promise<Photo> {
    await this.uploadLimiter.consume(uploader.id);
    return toPhoto(await this.storeImage(uploader, 'photo', content));
  }

  /** The content decides the type and the extension, whatever the upload's name says. */
  async storeAttachment(uploader: Uploader, { fileName, content }: Upload): Promise<Attachment> {
    await this.uploadLimiter.consume(uploader.id);
    const baseName = getSafeBaseName(fileName);
    const type = await fileTypeFromBuffer(content).catch(() => undefined);
    if (type && PHOTO_EXTENSIONS.includes(type.ext)) {
      return toAttachment(await this.storeImage(uploader, baseName, content));
    }
    if (!type || !DOCUMENT_EXTENSIONS.includes(type.ext)) {
      const expected = [...DOCUMENT_EXTENSIONS, ...PHOTO_EXTENSIONS].join(', ');
      throw new ProblemError(
        'attachment_format_unsupported',
        `file must be one of ${expected}; received ${type?.ext ?? 'unknown'}`,
      );
    }
    const name = `${baseName}.${type.ext}`;
    return toAttachment(
      await this.storeFile(uploader, {
        name,
        contentType: type.mime,
        width: 0,
        height: 0,
        full: content,
      }),
    );
  }

  private async storeImage(
    uploader: Uploader,
    baseName: string,
    content: Buffer,
  ): Promise<FileRow> {
    const photo = await encodePhoto(content);
    return this.storeFile(uploader, {
      ...photo,
      name: `${baseName}.jpg`,
      contentType: 'image/jpeg',
    });
  }

  /** The row comes first, so that the cleanup job finds the content of an interrupted upload. */
  private async storeFile(
    uploader: Uploader,
    { full, thumbnail, ...fields }: FileContent,
  ): Promise<FileRow> {
    const row = getOnlyRow(
      await this.database.db
        .insert(files)
        .values({
          ...fields,
          estateId: uploader.estateId,
          uploaderId: uploader.id,
          byteCount: full.length,
          createdAt: this.clock.now(),
        })
        .returning(),
    );
    await Promise.all([
      this.fileStore.writeFile(getStorageKey(row.id, 'full'), full),
      thumbnail && this.fileStore.writeFile(getStorageKey(row.id, 'thumbnail'), thumbnail),
    ]);
    return row;
  }
}
