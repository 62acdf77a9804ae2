import type { FileSize } from '@serambi/contracts/files';

/** The prefix spreads a directory store's files over 256 subdirectories. */
export function getStorageKey(fileId: string, size: FileSize): string {
  return `${fileId.slice(0, 2)}/${fileId}.${size}`;
}
