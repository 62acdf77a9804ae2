import { Injectable } from '@nestjs/common';
import { DAY_MS } from '@serambi/contracts/common';
import type { Socket } from 'socket.io';
import type { Actor } from '../../common/access/actor';
import { Authenticator } from '../../common/access/authenticator';
import { ProcessChannel } from '../../common/events/process-channel';
import { getRoom, type Room } from '../../common/sockets/rooms';
import { SocketServer } from '../../common/sockets/socket-server';
import { Clock } from '../../ports';

const MAX_PACKETS_PER_SECOND = 60;
/** A console has one socket for each tab, and a phone's dropped sockets linger until they time out. */
const MAX_SOCKETS_PER_DEVICE = 32;

/** The first room is the device's own. An actor with no rooms may not connect. */
function getActorRooms(actor: Actor): Room[] {
  switch (actor.kind) {
    case 'resident': {
      const ownRooms = [getRoom('device', actor.deviceId), getRoom('resident', actor.id)];
      if (actor.status !== 'approved') return ownRooms;
      return [...ownRooms, getRoom('unit', actor.unitId), getRoom('estate', actor.estateId)];
    }
    case 'manager':
    case 'guard':
      return [getRoom('device', actor.deviceId), getRoom(actor.kind, actor.estateId)];
    case 'panel':
      return [getRoom('hardware', actor.id)];
    default:
      return [];
  }
}

/** Admits apps, consoles and panels to the main namespace. `socket.data.actor` is the actor. */
@Injectable()
export class RealtimeGateway {
  constructor(
    private readonly authenticator: Authenticator,
    private readonly clock: Clock,
    { io, floodGuard }: SocketServer,
    channel: ProcessChannel,
  ) {
    floodGuard.admitNamespace(io.sockets, MAX_PACKETS_PER_SECOND);
    io.use((socket, next) => {
      this.findActor(socket).then(
        (actor) => {
          if (!actor || getActorRooms(actor).length === 0)
            return next(new Error('unauthenticated'));
          socket.data.actor = actor;
          next();
        },
        () => next(new Error('service_unavailable')),
      );
    });
    io.on('connection', (socket) => {
      this.joinRooms(socket, socket.data.actor).catch(() => socket.disconnect(true));
    });
    channel.subscribeToLoss(() => {
      io.emit('sync.required', {});
      for (const socket of io.sockets.sockets.values()) void this.verifyRooms(socket);
    });
  }

  private findActor({ handshake }: Socket): Promise<Actor | null> {
    return handshake.auth.token
      ? this.authenticator.authenticateToken(handshake.auth.token)
      : this.authenticator.authenticateHeaders(handshake.headers);
  }

  private async joinRooms(socket: Socket, actor: Actor): Promise<void> {
    const rooms = getActorRooms(actor);
    const [deviceRoom = ''] = rooms;
    if ((socket.nsp.adapter.rooms.get(deviceRoom)?.size ?? 0) >= MAX_SOCKETS_PER_DEVICE) {
      return void socket.disconnect(true);
    }
    await socket.join(rooms);
    if ('sessionExpiresAt' in actor) {
      const remainingMs = Math.min(
        actor.sessionExpiresAt.getTime() - this.clock.now().getTime(),
        DAY_MS,
      );
      const timer = setTimeout(() => socket.disconnect(true), remainingMs).unref();
      socket.once('disconnect', () => clearTimeout(timer));
    }
    // A revocation or approval between the handshake and the join found no socket to close.
    await this.verifyRooms(socket);
  }

  /** Closes `socket` unless its credential still gives the rooms that it joined. */
  private async verifyRooms(socket: Socket): Promise<void> {
    const actor = await this.findActor(socket).catch(() => null);
    if (!actor || getActorRooms(actor).join() !== getActorRooms(socket.data.actor).join()) {
      socket.disconnect(true);
    }
  }
}
