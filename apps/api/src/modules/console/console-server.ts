import { readdir, readFile } from 'node:fs/promises';
import { join, relative, sep } from 'node:path';
import { fastifyStatic } from '@fastify/static';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import type { FastifyInstance } from 'fastify';
import { Config } from '../../config';
import { buildContentSecurityPolicy } from './content-security-policy';

const NOT_FOUND_URL_PATH = '404';
const HASHED_ASSET_PREFIX = '_next/static/';

interface ExportedFile {
  filePath: string;
  headers: Record<string, string>;
}

/** Serves the console's static export on every path that no other route handles. */
@Injectable()
export class ConsoleServer implements OnModuleInit {
  constructor(
    private readonly config: Config,
    private readonly adapterHost: HttpAdapterHost,
  ) {}

  async onModuleInit(): Promise<void> {
    const { consoleDirectory } = this.config;
    if (!consoleDirectory) return;
    const files = await this.indexFiles(consoleDirectory);
    const server = this.adapterHost.httpAdapter.getInstance<FastifyInstance>();
    server.register(async (scope) => {
      await scope.register(fastifyStatic, {
        root: consoleDirectory,
        serve: false,
        cacheControl: false,
      });
      scope.get<{ Params: { '*': string } }>('/*', (request, reply) => {
        const urlPath = request.params['*'].replace(/\/$/, '');
        const file = files.get(urlPath) ?? files.get(NOT_FOUND_URL_PATH);
        if (!file || urlPath.startsWith('api/')) return reply.callNotFound();
        if (!files.has(urlPath)) reply.status(404);
        return reply.headers(file.headers).sendFile(file.filePath);
      });
    });
  }

  /** Maps each URL path, without its leading slash, to the file that answers it. */
  private async indexFiles(directory: string): Promise<Map<string, ExportedFile>> {
    const files = new Map<string, ExportedFile>();
    for (const entry of await readdir(directory, { recursive: true, withFileTypes: true })) {
      if (!entry.isFile()) continue;
      const absolutePath = join(entry.parentPath, entry.name);
      const filePath = relative(directory, absolutePath).replaceAll(sep, '/');
      const isImmutable = filePath.startsWith(HASHED_ASSET_PREFIX);
      const headers: ExportedFile['headers'] = {
        'cache-control': isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache',
      };
      if (filePath.endsWith('.html')) {
        const html = await readFile(absolutePath, 'utf8');
        headers['content-security-policy'] = buildContentSecurityPolicy(
          html,
          this.config.publicUrl,
        );
      }
      files.set(filePath.replace(/(^index)?\.html$/, ''), { filePath, headers });
    }
    return files;
  }
}
