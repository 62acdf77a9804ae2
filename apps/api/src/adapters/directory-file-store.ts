import { mkdir, open, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';
import type { FileStore } from '../ports';

export class DirectoryFileStore implements FileStore {
  constructor(private readonly directory: string) {}

  async writeFile(key: string, content: Buffer): Promise<void> {
    const path = join(this.directory, key);
    await mkdir(dirname(path), { recursive: true, mode: 0o700 });
    await writeFile(path, content, { mode: 0o600, flush: true });
  }

  async readFile(key: string): Promise<Readable | null> {
    try {
      return (await open(join(this.directory, key))).createReadStream();
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
      throw error;
    }
  }

  async deleteFile(key: string): Promise<void> {
    await rm(join(this.directory, key), { force: true });
  }
}
