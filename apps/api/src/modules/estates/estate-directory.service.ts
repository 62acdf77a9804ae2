import { Injectable } from '@nestjs/common';
import type { Page } from '@serambi/contracts/common';
import {
  type EstateListing,
  findDataProtectionContact,
  type UnitAddress,
} from '@serambi/contracts/estates';
import { eq, sql } from 'drizzle-orm';
import { Database } from '../../common/database/database';
import {
  type RateLimiter,
  RateLimiterFactory,
} from '../../common/rate-limits/rate-limiter-factory';
import { estateColumns } from './estate-view';
import { estates, units } from './estates.tables';
import { compareBlocks, resolveUnitId } from './unit-queries';

/** What the registration form reads without a credential. */
@Injectable()
export class EstateDirectoryService {
  private readonly requestsPerAddress: RateLimiter;

  constructor(
    private readonly database: Database,
    factory: RateLimiterFactory,
  ) {
    this.requestsPerAddress = factory.createLimiter({
      name: 'estate-directory',
      limit: 600,
      windowSeconds: 60,
      store: 'memory',
    });
  }

  async listEstates(ipAddress: string): Promise<Page<EstateListing>> {
    await this.requestsPerAddress.consume(ipAddress);
    const rows = await this.database.db
      .select({
        ...estateColumns,
        blocks: sql<string[]>`array_remove(array_agg(distinct ${units.block}), null)`,
      })
      .from(estates)
      .leftJoin(units, eq(units.estateId, estates.id))
      .groupBy(estates.id)
      .orderBy(estates.name, estates.id);
    const items = rows.map(({ id, name, address, blocks, contacts }) => ({
      id,
      name,
      address,
      blocks: blocks.sort(compareBlocks),
      dataProtectionContact: findDataProtectionContact(contacts) ?? null,
    }));
    return { items, nextCursor: null };
  }

  async checkUnit(address: UnitAddress, ipAddress: string): Promise<void> {
    await this.requestsPerAddress.consume(ipAddress);
    await resolveUnitId(this.database.db, address);
  }
}
