import { Injectable } from '@nestjs/common';
import type { WidgetCredential, WidgetInput } from '@serambi/contracts/widgets';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { ResidentActor } from '../../common/access/actor';
import { generateToken, hashToken } from '../../common/access/tokens';
import { Database } from '../../common/database/database';
import { createFieldError } from '../../common/errors/problem-error';
import { EventBus } from '../../common/events/event-bus';
import { devices } from '../auth/auth.tables';
import { DoorsService } from '../doors/doors.service';
import { doors } from '../doors/doors.tables';
import { widgetCredentials } from './widgets.tables';

@Injectable()
export class WidgetsService {
  constructor(
    private readonly database: Database,
    private readonly doorsService: DoorsService,
    eventBus: EventBus,
  ) {
    eventBus.subscribe('devices.revoked', (tx, { deviceIds }) =>
      tx.delete(widgetCredentials).where(inArray(widgetCredentials.deviceId, deviceIds)),
    );
    // A move-out revokes no device.
    eventBus.subscribe('resident.deactivated', (tx, { residentId }) =>
      tx.delete(widgetCredentials).where(eq(widgetCredentials.residentId, residentId)),
    );
    // Devices follow a new application, but doors that were chosen for the previous one do not.
    eventBus.subscribe('resident.replaced', (tx, { previousId }) =>
      tx.delete(widgetCredentials).where(eq(widgetCredentials.residentId, previousId)),
    );
    eventBus.subscribe('resident.exporting', async (tx, { residentId, addSection }) => {
      const rows = await tx
        .select({ deviceName: devices.name, doorName: doors.name })
        .from(widgetCredentials)
        .innerJoin(devices, eq(devices.id, widgetCredentials.deviceId))
        .innerJoin(doors, sql`${doors.id} = any(${widgetCredentials.doorIds})`)
        .where(eq(widgetCredentials.residentId, residentId))
        .orderBy(devices.createdAt, doors.name);
      addSection('widgetDoors', rows);
    });
  }

  /** Sets the doors of the device's credential. Any token but its current one is replaced. */
  async saveWidget(actor: ResidentActor, input: WidgetInput): Promise<WidgetCredential> {
    const { db } = this.database;
    const { id: residentId, deviceId } = actor;
    const values = { residentId, doorIds: await this.validateDoorIds(actor, input.doorIds) };

    if (input.token) {
      const { rowCount } = await db
        .update(widgetCredentials)
        .set(values)
        .where(
          and(
            eq(widgetCredentials.deviceId, deviceId),
            eq(widgetCredentials.tokenHash, hashToken(input.token)),
          ),
        );
      if (rowCount) return { token: input.token };
    }

    const { token, tokenHash } = generateToken('widget');
    await db
      .insert(widgetCredentials)
      .values({ ...values, deviceId, tokenHash })
      .onConflictDoUpdate({ target: widgetCredentials.deviceId, set: { ...values, tokenHash } });
    return { token };
  }

  async deleteWidget({ deviceId }: ResidentActor): Promise<void> {
    await this.database.db
      .delete(widgetCredentials)
      .where(eq(widgetCredentials.deviceId, deviceId));
  }

  /** Returns `doorIds` without repeats. Each must be granted to the actor's unit. */
  private async validateDoorIds(actor: ResidentActor, doorIds: string[]): Promise<string[]> {
    const { items } = await this.doorsService.listDoors(actor);
    if (!doorIds.every((id) => items.some((door) => door.id === id))) {
      throw createFieldError('doorIds', 'door_not_granted');
    }
    return [...new Set(doorIds)];
  }
}
