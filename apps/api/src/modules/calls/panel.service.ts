import { Injectable } from '@nestjs/common';
import type {
  CurrentPanelCall,
  PanelCall,
  PanelSettings,
  StartCallInput,
} from '@serambi/contracts/calls';
import { eq, sql } from 'drizzle-orm';
import type { HardwareActor } from '../../common/access/actor';
import { Database } from '../../common/database/database';
import { getOnlyRow } from '../../common/database/query-helpers';
import { requireFound } from '../../common/errors/problem-error';
import {
  type RateLimiter,
  RateLimiterFactory,
} from '../../common/rate-limits/rate-limiter-factory';
import { Clock } from '../../ports';
import { hardwareDevices } from '../doors/doors.tables';
import { estates, units } from '../estates/estates.tables';
import { compareBlocks, resolveUnitId } from '../estates/unit-queries';
import { buildActiveFilter, findCall } from './call-queries';
import { CallTransitions } from './call-transitions';
import { toPanelCall } from './call-views';
import { calls } from './calls.tables';

const CALL_RATE_LIMIT = {
  name: 'panel-calls',
  limit: 12,
  windowSeconds: 60,
  store: 'memory',
} as const;

const unitLetters = sql<string>`string_agg(distinct regexp_replace(${units.number}, '[^A-Z]', '', 'g'), '')`;

/** What the intercom panel at a door does. */
@Injectable()
export class PanelService {
  private readonly callLimiter: RateLimiter;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly transitions: CallTransitions,
    rateLimiterFactory: RateLimiterFactory,
  ) {
    this.callLimiter = rateLimiterFactory.createLimiter(CALL_RATE_LIMIT);
  }

  async getSettings({ id, estateId, enabledFeatures }: HardwareActor): Promise<PanelSettings> {
    const { db } = this.database;
    const names = await db
      .select({ name: hardwareDevices.name, estateName: estates.name })
      .from(hardwareDevices)
      .innerJoin(estates, eq(estates.id, hardwareDevices.estateId))
      .where(eq(hardwareDevices.id, id));
    const rows = await db
      .select({ name: units.block, letters: unitLetters })
      .from(units)
      .where(eq(units.estateId, estateId))
      .groupBy(units.block);
    const blocks = rows
      .map(({ name, letters }) => ({ name, letters: [...new Set(letters)].sort() }))
      .sort((first, second) => compareBlocks(first.name, second.name));
    return { ...getOnlyRow(names), enabledFeatures, blocks };
  }

  async startCall(panel: HardwareActor, id: string, input: StartCallInput): Promise<PanelCall> {
    const { id: panelId, estateId } = panel;
    await this.callLimiter.consume(panelId);
    const doorId = requireFound(panel.doorIds[0], 'Door');
    const unitId = await resolveUnitId(this.database.db, { ...input, estateId });
    const call = await this.database.runTransaction((tx) =>
      this.transitions.startCall(tx, { id, estateId, unitId, panelId, doorId }),
    );
    return toPanelCall(call);
  }

  async getCurrentCall(panel: HardwareActor): Promise<CurrentPanelCall> {
    const isActive = buildActiveFilter(this.clock.now());
    const call = await findCall(this.database.db, eq(calls.panelId, panel.id), isActive);
    return { call: call ? toPanelCall(call) : null };
  }

  endCall(panel: HardwareActor, callId: string): Promise<PanelCall> {
    const conditions = [eq(calls.id, callId), eq(calls.panelId, panel.id)] as const;
    return this.database.runTransaction(async (tx) => {
      await this.transitions.endCalls(tx, [...conditions]);
      return toPanelCall(requireFound(await findCall(tx, ...conditions), 'Call'));
    });
  }
}
