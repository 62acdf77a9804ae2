import type { Readable } from 'node:stream';

export abstract class FileStore {
  abstract writeFile(key: string, content: Buffer): Promise<void>;
  /** Resolves to null when `key` is absent. */
  abstract readFile(key: string): Promise<Readable | null>;
  /** Succeeds when `key` is absent. */
  abstract deleteFile(key: string): Promise<void>;
}
