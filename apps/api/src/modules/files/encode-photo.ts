import { MAX_PHOTO_MEGAPIXELS, PHOTO_EDGES } from '@serambi/contracts/files';
import { fileTypeFromBuffer } from 'file-type';
import sharp, { type OutputInfo } from 'sharp';
import { ProblemError } from '../../common/errors/problem-error';

export const PHOTO_EXTENSIONS = ['jpg', 'png', 'webp'];

interface EncodedPhoto {
  full: Buffer;
  thumbnail: Buffer;
  width: number;
  height: number;
}

function resizeToJpeg(content: Buffer, edge: number): Promise<{ data: Buffer; info: OutputInfo }> {
  // Many phones write JPEGs that raise harmless decoder warnings.
  return sharp(content, { failOn: 'error' })
    .autoOrient()
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer({ resolveWithObject: true });
}

function throwUnreadable(): never {
  throw new ProblemError('photo_unreadable', 'file cannot be decoded as an image');
}

/** Re-encodes a photo upright, in both sizes and without its metadata. */
export async function encodePhoto(content: Buffer): Promise<EncodedPhoto> {
  const extension = (await fileTypeFromBuffer(content).catch(throwUnreadable))?.ext ?? 'unknown';
  if (!PHOTO_EXTENSIONS.includes(extension)) {
    throw new ProblemError(
      'photo_format_unsupported',
      `file must be JPEG, PNG or WebP; received ${extension}`,
    );
  }
  const { width, height } = await sharp(content, { limitInputPixels: false })
    .metadata()
    .catch(throwUnreadable);
  if (width * height > MAX_PHOTO_MEGAPIXELS * 1e6) {
    throw new ProblemError(
      'photo_too_many_pixels',
      `file must be at most ${MAX_PHOTO_MEGAPIXELS} megapixels; received ${width} x ${height}`,
      { limit: MAX_PHOTO_MEGAPIXELS },
    );
  }
  const { data: full, info } = await resizeToJpeg(content, PHOTO_EDGES.full).catch(throwUnreadable);
  const { data: thumbnail } = await resizeToJpeg(full, PHOTO_EDGES.thumbnail);
  return { full, thumbnail, width: info.width, height: info.height };
}
