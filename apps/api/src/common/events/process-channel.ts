import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { Injectable, type OnApplicationShutdown, type OnModuleInit } from '@nestjs/common';
import type pg from 'pg';
import { Config } from '../../config';
import { Logger } from '../../ports';
import { createPool } from '../database/create-pool';

const CHANNEL_NAME = 'process_messages';
const LOSS_MESSAGE_NAME = 'messages.lost';
const RECONNECT_DELAY_MS = 500;
/** A notification holds fewer than 8,000 bytes. */
const CHUNK_PATTERN = /.{1,7900}/g;

/**
 * Messages to every other API process, over LISTEN and NOTIFY. One process's messages arrive in
 * order whatever their size, which Socket.IO's PostgreSQL adapter does not guarantee. Those sent
 * while a connection is down are lost.
 */
@Injectable()
export class ProcessChannel implements OnModuleInit, OnApplicationShutdown {
  private readonly processId = randomUUID();
  /** One connection, because a second would reorder messages. */
  private readonly senderPool: pg.Pool;
  private readonly listenerPool: pg.Pool;
  private readonly messages = new EventEmitter();
  private readonly shutdown = new AbortController();
  private isLossUnreported = false;

  constructor(
    { databaseUrl }: Config,
    private readonly logger: Logger,
  ) {
    this.senderPool = createPool(databaseUrl, 1, logger);
    this.listenerPool = createPool(databaseUrl, 1, logger);
  }

  /** Returns a function that calls `handleMessage` in the other processes, with JSON arguments. */
  defineMessage<Values extends unknown[]>(
    name: string,
    handleMessage: (...values: Values) => void,
  ): (...values: Values) => void {
    this.messages.on(name, (values: Values) => handleMessage(...values));
    return (...values) => this.sendMessage(name, values);
  }

  /** Calls `listener` whenever messages may have been lost. */
  subscribeToLoss(listener: () => void): void {
    this.messages.on(LOSS_MESSAGE_NAME, listener);
  }

  /** Resolves when this process receives messages. */
  onModuleInit(): Promise<void> {
    return new Promise((resolve, reject) => {
      void this.listenUntilDropped(resolve)
        .catch(reject)
        .then(() => this.reconnectUntilShutdown());
    });
  }

  async onApplicationShutdown(): Promise<void> {
    this.shutdown.abort();
    // Ending a pool discards its queued statements, and this one runs after them.
    if (this.senderPool.waitingCount > 0) await this.senderPool.query('SELECT').catch(() => {});
    await Promise.all([this.senderPool.end(), this.listenerPool.end()]);
  }

  private sendMessage(name: string, values: unknown[]): void {
    const text = Buffer.from(JSON.stringify([name, values])).toString('base64');
    const payloads = text
      .match(CHUNK_PATTERN)
      ?.map((chunk, index, { length }) => `${this.processId} ${length - 1 - index} ${chunk}`);
    // PostgreSQL delivers the notifications of one transaction consecutively.
    this.senderPool
      .query('SELECT pg_notify($1, unnest($2::text[]))', [CHANNEL_NAME, payloads])
      .catch((error) => this.reportLoss(error));
  }

  private async reportLoss(error: unknown): Promise<void> {
    if (this.isLossUnreported) return;
    this.isLossUnreported = true;
    this.logFailure(error, 'Process message was not sent');
    if (await this.waitToRetry()) this.sendMessage(LOSS_MESSAGE_NAME, []);
    this.isLossUnreported = false;
  }

  private createReceiver(): (notification: pg.Notification) => void {
    const chunks: string[] = [];
    return ({ payload = '' }) => {
      const [senderId, remainingCount, chunk = ''] = payload.split(' ');
      if (senderId === this.processId) return;
      chunks.push(chunk);
      if (remainingCount !== '0') return;
      const [name, values] = JSON.parse(
        Buffer.from(chunks.splice(0).join(''), 'base64').toString(),
      );
      this.messages.emit(name, values);
    };
  }

  private async listenUntilDropped(onListening: () => void): Promise<void> {
    const client = await this.listenerPool.connect();
    try {
      await client.on('notification', this.createReceiver()).query(`LISTEN ${CHANNEL_NAME}`);
      onListening();
      await once(client, 'end', { signal: this.shutdown.signal });
    } finally {
      client.release(true);
    }
  }

  private async reconnectUntilShutdown(): Promise<void> {
    while (await this.waitToRetry()) {
      await this.listenUntilDropped(() => this.messages.emit(LOSS_MESSAGE_NAME)).catch((error) =>
        this.logFailure(error, 'Process channel is not listening'),
      );
    }
  }

  /** Resolves to false at shutdown. */
  private waitToRetry(): Promise<boolean> {
    return setTimeout(RECONNECT_DELAY_MS, true, { signal: this.shutdown.signal }).catch(
      () => false,
    );
  }

  private logFailure(error: unknown, message: string): void {
    if (!this.shutdown.signal.aborted) this.logger.warn({ error }, message);
  }
}
