import { requireFound } from '@serambi/api/common/errors/problem-error';
import { SocketServer } from '@serambi/api/common/sockets/socket-server';
import { doorColumns } from '@serambi/api/modules/doors/door-sql';
import { doors } from '@serambi/api/modules/doors/doors.tables';
import { publishDoorsUpdated } from '@serambi/api/modules/doors/publish-doors-updated';
import { idSchema } from '@serambi/contracts/common';
import type { Door } from '@serambi/contracts/doors';
import { and, eq, isNull } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { RelayState } from '../../stand-ins/stand-in-relay';
import type { DevContext } from '../dev-context';
import { parseIdParam, parseRequest } from './parse-request';

const doorQuerySchema = z.object({ estateId: idSchema });
const doorBodySchema = z.object({ isOnline: z.boolean() });

export function registerDoorRoutes(
  server: FastifyInstance,
  { application, db, relay }: DevContext,
): void {
  async function listDoorStates(estateId: string): Promise<(Door & RelayState)[]> {
    const rows = await db
      .select(doorColumns)
      .from(doors)
      .where(and(eq(doors.estateId, estateId), isNull(doors.removedAt)))
      .orderBy(doors.createdAt, doors.id);
    return rows.map((door) => ({ ...door, ...relay.getState(door.id) }));
  }

  server.get('/dev/doors', async (request) => {
    const { estateId } = parseRequest(request, 'query', doorQuerySchema);
    return { items: await listDoorStates(estateId) };
  });

  server.put('/dev/doors/:id', async (request) => {
    const { isOnline } = parseRequest(request, 'body', doorBodySchema);
    const [door] = await db
      .update(doors)
      .set({ isMarkedOffline: !isOnline })
      .where(eq(doors.id, parseIdParam(request)))
      .returning();
    publishDoorsUpdated(application.get(SocketServer), requireFound(door, 'Door').estateId);
    return { isOnline };
  });
}
