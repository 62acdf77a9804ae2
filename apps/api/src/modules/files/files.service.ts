import { Injectable, StreamableFile } from '@nestjs/common';
import type { FileSize } from '@serambi/contracts/files';
import { and, eq, inArray } from 'drizzle-orm';
import type { ResidentActor, StaffActor } from '../../common/access/actor';
import { Database, type Executor, type Transaction } from '../../common/database/database';
import { createFieldError, requireFound } from '../../common/errors/problem-error';
import { FileStore } from '../../ports';
import { type FileRow, fileReferences, files } from './files.tables';
import { getStorageKey } from './storage-key';

export type FileReader = ResidentActor | StaffActor;

type AccessCheck = (reader: FileReader, ownerId: string) => Promise<boolean>;

interface AttachRequest {
  ownerId: string;
  fileIds: string[];
  uploaderId: string;
  /** The request field that an `upload_expired` error names. */
  fieldPath: string;
}

/** The files of one type of owner. A file that no owner refers to is deleted. */
export interface FileOwnerType {
  /** Replaces the owner's files with its current files or the uploader's, and returns them in order. */
  attachFiles(tx: Transaction, request: AttachRequest): Promise<FileRow[]>;
  /** Adds files that another owner holds, as a report's snapshot does. Skips deleted files. */
  shareFiles(tx: Executor, ownerId: string, fileIds: string[]): Promise<void>;
  detachFiles(tx: Executor, ownerIds: string[]): Promise<void>;
}

/** Percent-encodes as RFC 8187 requires, which also excludes the apostrophe and parentheses. */
function encodeHeaderParameter(text: string): string {
  return encodeURIComponent(text).replace(
    /['()]/g,
    (match) => `%${match.charCodeAt(0).toString(16)}`,
  );
}

@Injectable()
export class FilesService {
  private readonly accessChecks = new Map<string, AccessCheck>();

  constructor(
    private readonly database: Database,
    private readonly fileStore: FileStore,
  ) {}

  /** Call while constructing a provider. `canRead` is asked only about the reader's own estate. */
  defineOwnerType(ownerType: string, canRead: AccessCheck): FileOwnerType {
    this.accessChecks.set(ownerType, canRead);
    return {
      attachFiles: async (tx, { ownerId, fileIds, uploaderId, fieldPath }) => {
        const previousIds = await this.deleteReferences(tx, ownerType, [ownerId]);
        const rows = await this.insertReferences(tx, ownerType, ownerId, fileIds);
        return [...new Set(fileIds)].map((fileId) => {
          const row = rows.find(({ id }) => id === fileId);
          if (row && (row.uploaderId === uploaderId || previousIds.includes(fileId))) return row;
          throw createFieldError(fieldPath, 'upload_expired');
        });
      },
      shareFiles: async (tx, ownerId, fileIds) => {
        await this.insertReferences(tx, ownerType, ownerId, fileIds);
      },
      detachFiles: async (tx, ownerIds) => {
        await this.deleteReferences(tx, ownerType, ownerIds);
      },
    };
  }

  /** A file is deleted when its uploader is purged. */
  async setUploader(tx: Transaction, fileId: string, uploaderId: string): Promise<void> {
    await tx.update(files).set({ uploaderId }).where(eq(files.id, fileId));
  }

  async downloadFile(reader: FileReader, fileId: string, size: FileSize): Promise<StreamableFile> {
    const file = requireFound(await this.findReadableFile(reader, fileId), 'File');
    const content = requireFound(
      await this.fileStore.readFile(getStorageKey(file.id, size)),
      'File',
    );
    const dispositionType = file.width > 0 ? 'inline' : 'attachment';
    return new StreamableFile(content, {
      type: file.contentType,
      disposition: `${dispositionType}; filename*=UTF-8''${encodeHeaderParameter(file.name)}`,
    });
  }

  private async findReadableFile(reader: FileReader, fileId: string): Promise<FileRow | null> {
    const rows = await this.database.db
      .select({ file: files, owner: fileReferences })
      .from(files)
      .leftJoin(fileReferences, eq(fileReferences.fileId, files.id))
      .where(and(eq(files.id, fileId), eq(files.estateId, reader.estateId)));
    for (const { file, owner } of rows) {
      const canRead = owner
        ? await this.accessChecks.get(owner.ownerType)?.(reader, owner.ownerId)
        : !file.wasAttached && file.uploaderId === reader.id;
      if (canRead) return file;
    }
    return null;
  }

  private async insertReferences(
    tx: Executor,
    ownerType: string,
    ownerId: string,
    fileIds: string[],
  ): Promise<FileRow[]> {
    if (fileIds.length === 0) return [];
    const rows = await tx
      .update(files)
      .set({ wasAttached: true })
      .where(inArray(files.id, fileIds))
      .returning();
    if (rows.length > 0) {
      const references = rows.map(({ id }) => ({ fileId: id, ownerType, ownerId }));
      await tx.insert(fileReferences).values(references).onConflictDoNothing();
    }
    return rows;
  }

  private async deleteReferences(
    tx: Executor,
    ownerType: string,
    ownerIds: string[],
  ): Promise<string[]> {
    const rows = await tx
      .delete(fileReferences)
      .where(
        and(eq(fileReferences.ownerType, ownerType), inArray(fileReferences.ownerId, ownerIds)),
      )
      .returning();
    return rows.map((row) => row.fileId);
  }
}
