import type { Server, ServerResponse } from 'node:http';
import { Injectable, type OnModuleDestroy } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import { InFlightSet } from './in-flight-set';

const DRAIN_TIMEOUT_MS = 15_000;

function disableKeepAlive(response: ServerResponse): void {
  if (!response.headersSent) response.setHeader('connection', 'close');
}

/**
 * Stops listening and lets requests finish. It runs in the first phase of a shutdown, because a
 * request can need the sockets, which close in the second, and the database, which closes last.
 */
@Injectable()
export class RequestDrain implements OnModuleDestroy {
  private readonly server: Server;
  private readonly responses = new InFlightSet<ServerResponse>();

  constructor({ httpAdapter }: HttpAdapterHost) {
    this.server = httpAdapter.getHttpServer();
    this.server.prependListener('request', (_request, response) => {
      if (!this.server.listening) disableKeepAlive(response);
      this.responses.add(response);
      response.on('close', () => this.responses.delete(response));
    });
  }

  async onModuleDestroy(): Promise<void> {
    this.server.close();
    for (const response of this.responses) disableKeepAlive(response);
    await this.responses.waitUntilEmpty(DRAIN_TIMEOUT_MS);
  }
}
