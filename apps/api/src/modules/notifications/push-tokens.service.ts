import { Injectable } from '@nestjs/common';
import type { RegisterPushTokenInput } from '@serambi/contracts/notifications';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import type { ResidentActor } from '../../common/access/actor';
import { Database } from '../../common/database/database';
import { EventBus } from '../../common/events/event-bus';
import { devices } from '../auth/auth.tables';
import { pushTokens } from './notifications.tables';

@Injectable()
export class PushTokensService {
  constructor(
    private readonly database: Database,
    eventBus: EventBus,
  ) {
    eventBus.subscribe('devices.revoked', (tx, { deviceIds }) =>
      tx.delete(pushTokens).where(inArray(pushTokens.deviceId, deviceIds)),
    );
    eventBus.subscribe('resident.replaced', (tx, { previousId, residentId }) =>
      tx.update(pushTokens).set({ residentId }).where(eq(pushTokens.residentId, previousId)),
    );
  }

  /** A device has one token, and a token that another account had registered leaves that account. */
  registerToken(
    { id: residentId, deviceId }: ResidentActor,
    input: RegisterPushTokenInput,
  ): Promise<void> {
    return this.database.runTransaction(async (tx) => {
      // The row lock orders this with a concurrent registration or revocation.
      const [device] = await tx
        .select({ id: devices.id })
        .from(devices)
        .where(and(eq(devices.id, deviceId), isNull(devices.revokedAt)))
        .for('no key update');
      if (!device) return;
      const values = { ...input, deviceId, residentId };
      await tx.delete(pushTokens).where(eq(pushTokens.deviceId, deviceId));
      await tx
        .insert(pushTokens)
        .values(values)
        .onConflictDoUpdate({ target: pushTokens.token, set: values });
    });
  }
}
