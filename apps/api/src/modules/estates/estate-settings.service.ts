import { isDeepStrictEqual } from 'node:util';
import { Injectable } from '@nestjs/common';
import { type Estate, featureSchema, type UpdateEstateInput } from '@serambi/contracts/estates';
import { eq } from 'drizzle-orm';
import type { StaffActor } from '../../common/access/actor';
import { AuditLog } from '../../common/audit/audit-log';
import { Database } from '../../common/database/database';
import { getOnlyRow } from '../../common/database/query-helpers';
import { getRoom, getStaffRooms } from '../../common/sockets/rooms';
import { SocketServer } from '../../common/sockets/socket-server';
import { estateColumns } from './estate-view';
import { estates } from './estates.tables';

function describeChanges(previous: Estate, current: Estate): string[] {
  const fieldChanges = (['name', 'address', 'contacts'] as const)
    .filter((field) => !isDeepStrictEqual(previous[field], current[field]))
    .map((field) => `Changed the estate’s ${field}`);
  const featureChanges = featureSchema.options.flatMap((feature) => {
    const isEnabled = current.enabledFeatures.includes(feature);
    if (isEnabled === previous.enabledFeatures.includes(feature)) return [];
    return `Turned ${feature} ${isEnabled ? 'on' : 'off'}`;
  });
  return [...fieldChanges, ...featureChanges];
}

/** The settings hold the estate's own contacts, without the support contact. */
@Injectable()
export class EstateSettingsService {
  constructor(
    private readonly database: Database,
    private readonly auditLog: AuditLog,
    private readonly socketServer: SocketServer,
  ) {}

  async getSettings({ estateId }: StaffActor): Promise<Estate> {
    return getOnlyRow(
      await this.database.db.select(estateColumns).from(estates).where(eq(estates.id, estateId)),
    );
  }

  updateSettings(actor: StaffActor, input: UpdateEstateInput): Promise<Estate> {
    const { estateId } = actor;
    const isOwnEstate = eq(estates.id, estateId);
    return this.database.runTransaction(async (tx) => {
      const previous = getOnlyRow(
        await tx.select(estateColumns).from(estates).where(isOwnEstate).for('no key update'),
      );
      const current = { ...previous, ...input };
      const descriptions = describeChanges(previous, current);
      if (descriptions.length === 0) return previous;
      await tx.update(estates).set(input).where(isOwnEstate);
      for (const description of descriptions) {
        await this.auditLog.recordAction(tx, actor, { action: 'estate.updated', description });
      }
      const rooms = [getRoom('estate', estateId), ...getStaffRooms(estateId)];
      tx.afterCommit(() => this.socketServer.publishEvent(rooms, 'estate.updated', { estateId }));
      return current;
    });
  }
}
