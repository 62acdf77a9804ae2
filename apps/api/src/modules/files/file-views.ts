import { type Attachment, getFileUrl, type Photo } from '@serambi/contracts/files';
import type { FileRow } from './files.tables';

export function toPhoto({ id, width, height }: Pick<FileRow, 'id' | 'width' | 'height'>): Photo {
  return { id, url: getFileUrl(id), thumbnailUrl: getFileUrl(id, 'thumbnail'), width, height };
}

export function toAttachment({ id, name, contentType, byteCount }: FileRow): Attachment {
  return { id, url: getFileUrl(id), name, contentType, byteCount };
}
