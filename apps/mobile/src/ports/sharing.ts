import type { RefObject } from 'react';
import type { View } from 'react-native';

/** `unknown` when the system does not tell: for any share on Android, and for files on iOS. */
export type ShareResult = 'shared' | 'dismissed' | 'unknown';

export interface SharedFile {
  bytes: Uint8Array<ArrayBuffer>;
  fileName: string;
  mimeType: string;
}

export interface Sharing {
  /** A link goes inside `message`. */
  shareText(message: string): Promise<ShareResult>;
  /** Shares a PNG of a mounted view, which must have `collapsable={false}`. */
  shareView(view: RefObject<View | null>): Promise<ShareResult>;
  shareFile(file: SharedFile): Promise<ShareResult>;
  /** Deletes the copy that `shareFile` left on the phone. */
  removeSharedFiles(): Promise<void>;
}
