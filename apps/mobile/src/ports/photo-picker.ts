import type { UploadSource } from '@serambi/api-client';

/** A local, upright JPEG. */
export interface PickedPhoto {
  uri: string;
  width: number;
  height: number;
}

export interface PhotoRequest {
  source: 'library' | 'camera';
  /** Defaults to 1. */
  maxCount?: number;
  /** Offers a square crop, for a single photo. */
  isSquare?: boolean;
}

export class CameraPermissionError extends Error {
  override readonly name = 'CameraPermissionError';
}

export class UnreadablePhotoError extends Error {
  override readonly name = 'UnreadablePhotoError';
}

export interface PhotoPicker {
  /** Resolves to no photos when cancelled. Rejects with one of the errors above. */
  pickPhotos(request: PhotoRequest): Promise<PickedPhoto[]>;
  createUploadSource(photo: PickedPhoto): Promise<UploadSource>;
}
