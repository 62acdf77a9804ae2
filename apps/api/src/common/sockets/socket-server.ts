import {
  type BeforeApplicationShutdown,
  Injectable,
  type OnApplicationShutdown,
} from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import { type ServerEventName, type ServerEvents, SOCKET_PATH } from '@serambi/contracts/events';
import { Server } from 'socket.io';
import { Config } from '../../config';
import { ProcessChannel } from '../events/process-channel';
import { FloodGuard } from './flood-guard';
import type { Room } from './rooms';

const MAX_MESSAGE_BYTES = 64 * 1024;
const HANDSHAKE_TIMEOUT_MS = 15_000;
const FORWARD_DELAY_MS = 10;

type RoomOperation =
  | { type: 'emit'; rooms: Room[]; name: string; payload: unknown }
  | { type: 'disconnect'; rooms: Room[] };

/**
 * The Socket.IO server. An operation applies to this process's sockets at once, and reaches the
 * other processes in a batch, so that a busy process sends one NOTIFY for many events.
 */
@Injectable()
export class SocketServer implements BeforeApplicationShutdown, OnApplicationShutdown {
  /** Holds this process's sockets only. */
  readonly io: Server;
  readonly floodGuard: FloodGuard;
  private readonly sendOperations: (operations: RoomOperation[]) => void;
  private pendingOperations: RoomOperation[] = [];
  private closing?: Promise<void>;

  constructor(config: Config, channel: ProcessChannel, { httpAdapter }: HttpAdapterHost) {
    this.io = new Server(httpAdapter.getHttpServer(), {
      path: SOCKET_PATH,
      addTrailingSlash: false,
      serveClient: false,
      // Without long polling, a load balancer needs no sticky sessions.
      transports: ['websocket'],
      maxHttpBufferSize: MAX_MESSAGE_BYTES,
      connectTimeout: HANDSHAKE_TIMEOUT_MS,
    });
    this.floodGuard = new FloodGuard(this.io, config.rateLimitMultiplier);
    this.sendOperations = channel.defineMessage(
      'room.operations',
      (operations: RoomOperation[]) => {
        for (const operation of operations) this.applyOperation(operation);
      },
    );
  }

  /** Sends an event to `rooms`. Inside a transaction, call it from `tx.afterCommit`. */
  publishEvent<Name extends ServerEventName>(
    rooms: Room[],
    name: Name,
    payload: ServerEvents[Name],
  ): void {
    this.runOperation({ type: 'emit', rooms, name, payload });
  }

  /** Closes the sockets in `rooms`. A client that is still entitled rejoins its current rooms. */
  disconnectRooms(rooms: Room[]): void {
    this.runOperation({ type: 'disconnect', rooms });
  }

  beforeApplicationShutdown(): void {
    this.forwardOperations();
    // It resolves only after Nest has closed the remaining TCP connections.
    this.closing = this.io.close();
  }

  async onApplicationShutdown(): Promise<void> {
    await this.closing;
  }

  private runOperation(operation: RoomOperation): void {
    // Socket.IO reads an empty room list as every socket.
    if (operation.rooms.length === 0) return;
    this.applyOperation(operation);
    if (this.pendingOperations.push(operation) === 1) {
      setTimeout(() => this.forwardOperations(), FORWARD_DELAY_MS);
    }
  }

  private applyOperation(operation: RoomOperation): void {
    const sockets = this.io.to(operation.rooms);
    if (operation.type === 'emit') sockets.emit(operation.name, operation.payload);
    else sockets.disconnectSockets(true);
  }

  private forwardOperations(): void {
    if (this.pendingOperations.length === 0) return;
    this.sendOperations(this.pendingOperations);
    this.pendingOperations = [];
  }
}
