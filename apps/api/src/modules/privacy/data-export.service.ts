import { Injectable } from '@nestjs/common';
import type { DataExport } from '@serambi/contracts/privacy';
import { secondsInHour } from 'date-fns/constants';
import { desc, eq } from 'drizzle-orm';
import type { ResidentActor } from '../../common/access/actor';
import { Database, type Transaction } from '../../common/database/database';
import { EventBus } from '../../common/events/event-bus';
import {
  type RateLimiter,
  RateLimiterFactory,
} from '../../common/rate-limits/rate-limiter-factory';
import { Clock } from '../../ports';
import { estates, units } from '../estates/estates.tables';
import { getPhotoUrl } from '../residents/resident-views';
import { residents } from '../residents/residents.tables';

@Injectable()
export class DataExportService {
  private readonly exportLimiter: RateLimiter;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly eventBus: EventBus,
    factory: RateLimiterFactory,
  ) {
    this.exportLimiter = factory.createLimiter({
      name: 'data-exports',
      limit: 10,
      windowSeconds: secondsInHour,
    });
  }

  async exportData(actor: ResidentActor): Promise<DataExport> {
    await this.exportLimiter.consume(actor.id);
    const [current, ...earlierRegistrations] = await this.database.runTransaction((tx) =>
      this.exportResidencies(tx, actor.id),
    );
    return { exportedAt: this.clock.now().toISOString(), ...current, earlierRegistrations };
  }

  /** The sections of each row of the resident's account, the current one first. */
  private async exportResidencies(tx: Transaction, residentId: string): Promise<DataExport[]> {
    const accountId = tx
      .select({ id: residents.accountId })
      .from(residents)
      .where(eq(residents.id, residentId));
    const rows = await tx
      .select({
        resident: residents,
        estate: estates.name,
        block: units.block,
        unitNumber: units.number,
      })
      .from(residents)
      .innerJoin(units, eq(units.id, residents.unitId))
      .innerJoin(estates, eq(estates.id, residents.estateId))
      .where(eq(residents.accountId, accountId))
      .orderBy(desc(residents.closedAt));
    const residencies: DataExport[] = [];
    for (const { resident, ...address } of rows) {
      const sections: DataExport = {
        profile: { ...resident, ...address, photoUrl: getPhotoUrl(resident) },
      };
      await this.eventBus.dispatch(tx, 'resident.exporting', {
        residentId: resident.id,
        addSection(name, data) {
          sections[name] = data;
        },
      });
      residencies.push(sections);
    }
    return residencies;
  }
}
