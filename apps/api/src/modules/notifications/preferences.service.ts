import { Injectable } from '@nestjs/common';
import type { NotificationPrefs, UpdatePrefsInput } from '@serambi/contracts/notifications';
import { eq } from 'drizzle-orm';
import { Database, type Executor } from '../../common/database/database';
import { getOnlyRow } from '../../common/database/query-helpers';
import { EventBus } from '../../common/events/event-bus';
import { notificationPrefs } from './notifications.tables';

const DEFAULT_PREFS: NotificationPrefs = {
  calls: true,
  notices: true,
  visitorsDeliveries: true,
  passUsed: true,
};

@Injectable()
export class PreferencesService {
  constructor(
    private readonly database: Database,
    eventBus: EventBus,
  ) {
    eventBus.subscribe('resident.replaced', (tx, { previousId, residentId }) =>
      tx
        .update(notificationPrefs)
        .set({ residentId })
        .where(eq(notificationPrefs.residentId, previousId)),
    );
    eventBus.subscribe('resident.exporting', async (tx, { residentId, addSection }) =>
      addSection('notificationPreferences', await this.getPrefs(residentId, tx)),
    );
  }

  async getPrefs(
    residentId: string,
    executor: Executor = this.database.db,
  ): Promise<NotificationPrefs> {
    const [row] = await executor
      .select()
      .from(notificationPrefs)
      .where(eq(notificationPrefs.residentId, residentId));
    return row ?? DEFAULT_PREFS;
  }

  async updatePrefs(residentId: string, input: UpdatePrefsInput): Promise<NotificationPrefs> {
    const values = { ...input, residentId };
    return getOnlyRow(
      await this.database.db
        .insert(notificationPrefs)
        .values(values)
        .onConflictDoUpdate({ target: notificationPrefs.residentId, set: values })
        .returning(),
    );
  }
}
