import { Injectable } from '@nestjs/common';
import { signalMessageSchema } from '@serambi/contracts/calls';
import { and, eq, or, sql } from 'drizzle-orm';
import type { Actor, HardwareActor, ResidentActor } from '../../common/access/actor';
import { Database } from '../../common/database/database';
import { getRoom } from '../../common/sockets/rooms';
import { SocketServer } from '../../common/sockets/socket-server';
import { Config } from '../../config';
import { Clock, Logger } from '../../ports';
import { devices } from '../auth/auth.tables';
import { units } from '../estates/estates.tables';
import { residents } from '../residents/residents.tables';
import { buildActiveFilter, isCallableDevice } from './call-queries';
import { calls } from './calls.tables';
import { createIceServers } from './turn-credentials';

/**
 * Relays WebRTC signals between a call's panel and a phone: any phone of the unit while it rings,
 * and afterwards only the one that claimed it. Any other signal is dropped.
 */
@Injectable()
export class SignalingGateway {
  private readonly selectRoute;

  constructor(
    { db }: Database,
    private readonly socketServer: SocketServer,
    private readonly clock: Clock,
    private readonly config: Config,
    logger: Logger,
  ) {
    const { panelId, videoSessionId, startedAt, hasAudio } = calls;
    this.selectRoute = db
      .select({ panelId, peerId: devices.id, videoSessionId, startedAt, hasAudio })
      .from(calls)
      .innerJoin(units, eq(units.id, calls.unitId))
      .innerJoin(residents, eq(residents.unitId, calls.unitId))
      .innerJoin(devices, eq(devices.residentId, residents.id))
      .where(
        and(
          eq(videoSessionId, sql.placeholder('videoSessionId')),
          eq(devices.id, sql.placeholder('peerId')),
          buildActiveFilter(sql`${sql.placeholder('now')}`),
          isCallableDevice,
          eq(units.accessStatus, 'active'),
          or(eq(calls.outcome, 'ringing'), eq(calls.deviceId, devices.id)),
        ),
      )
      .prepare('select_signal_route');

    socketServer.io.on('connection', (socket) => {
      const actor: Actor = socket.data.actor;
      if (actor.kind !== 'resident' && actor.kind !== 'panel') return;
      // A candidate must not overtake its description.
      let queue = Promise.resolve();
      socket.on('call.signal', (payload: unknown) => {
        queue = queue
          .then(() => this.relaySignal(actor, payload))
          .catch((error) => logger.warn({ error }, 'Relaying a call signal failed'));
      });
    });
  }

  private async relaySignal(
    sender: ResidentActor | HardwareActor,
    payload: unknown,
  ): Promise<void> {
    const { data: message } = signalMessageSchema.safeParse(payload);
    if (!message) return;
    const isFromPhone = sender.kind === 'resident';
    const [route] = await this.selectRoute.execute({
      videoSessionId: message.videoSessionId,
      peerId: isFromPhone ? sender.deviceId : (message.peerId ?? null),
      now: this.clock.now().toISOString(),
    });
    if (!route || (!isFromPhone && route.panelId !== sender.id)) return;

    const room = isFromPhone ? getRoom('hardware', route.panelId) : getRoom('device', route.peerId);
    this.socketServer.publishEvent([room], 'call.signal', {
      ...message,
      peerId: route.peerId,
      iceServers: createIceServers(this.config.turnServer, route),
      isAudioAllowed: route.hasAudio,
    });
  }
}
