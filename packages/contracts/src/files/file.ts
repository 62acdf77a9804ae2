import { z } from 'zod';
import { API_BASE_PATH, idSchema } from '../common';

export const MEGABYTE = 1024 * 1024;
export const MAX_PHOTO_MEGABYTES = 15;
export const MAX_PHOTO_MEGAPIXELS = 50;
export const MAX_ATTACHMENT_MEGABYTES = 10;

/** The longest edge of each stored size of a photo, in pixels. */
export const PHOTO_EDGES = { full: 1600, thumbnail: 400 } as const;

export const fileQuerySchema = z.object({ size: z.enum(['full', 'thumbnail']).default('full') });
export type FileQuery = z.infer<typeof fileQuerySchema>;
export type FileSize = FileQuery['size'];

/** The URLs are relative to the server's origin, and need the caller's credential. */
export const photoSchema = z
  .object({
    id: idSchema,
    url: z.string(),
    thumbnailUrl: z.string(),
    width: z.int(),
    height: z.int(),
  })
  .meta({ id: 'Photo' });
export type Photo = z.infer<typeof photoSchema>;

export const attachmentSchema = z
  .object({
    id: idSchema,
    url: z.string(),
    name: z.string(),
    contentType: z.string(),
    byteCount: z.int(),
  })
  .meta({ id: 'Attachment' });
export type Attachment = z.infer<typeof attachmentSchema>;

export function getFileUrl(fileId: string, size: FileSize = 'full'): string {
  return `${API_BASE_PATH}/files/${fileId}${size === 'full' ? '' : `?size=${size}`}`;
}

/** `84 KB`, `1.2 MB` */
export function formatFileSize(byteCount: number): string {
  if (byteCount < MEGABYTE) return `${Math.ceil(byteCount / 1024)} KB`;
  return `${(byteCount / MEGABYTE).toFixed(1)} MB`;
}
