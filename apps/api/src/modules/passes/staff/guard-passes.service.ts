import { Injectable } from '@nestjs/common';
import { DAY_MS, type Page, type PageQuery } from '@serambi/contracts/common';
import {
  type GuardAdmission,
  PASS_LIMITS,
  type PassLookup,
  type PassLookupInput,
  parseEstateTime,
  parsePassCode,
  parseShortCode,
  type StaffPass,
  toEstateDate,
} from '@serambi/contracts/passes';
import { and, asc, desc, eq, gt, lt, ne, or, sql } from 'drizzle-orm';
import type { StaffActor } from '../../../common/access/actor';
import { type CursorPosition, decodeCursor } from '../../../common/pagination/cursor';
import { buildPage, PAGE_ROW_COUNT } from '../../../common/pagination/keyset';
import { RateLimiterFactory } from '../../../common/rate-limits/rate-limiter-factory';
import { Clock } from '../../../ports';
import { AdmissionService } from '../admission/admission.service';
import { PassCredentials } from '../pass-credentials';
import { passes } from '../passes.tables';
import { StaffPassReader } from './staff-pass-reader';

const MAX_LOOKUP_MATCHES = 8;
const SHORT_CODE_MISS_LIMIT = { name: 'short-code-misses', limit: 20, windowSeconds: 300 };

function getExpectedPosition(pass: StaffPass): CursorPosition {
  return { at: new Date(pass.endsAt), id: pass.id };
}

function comparePositions(first: CursorPosition, second: CursorPosition): number {
  return first.at.getTime() - second.at.getTime() || first.id.localeCompare(second.id, 'en');
}

function getEstateDay(now: Date): { dayStart: Date; dayEnd: Date } {
  const startMs = parseEstateTime(toEstateDate(now));
  return { dayStart: new Date(startMs), dayEnd: new Date(startMs + DAY_MS) };
}

@Injectable()
export class GuardPassesService {
  private readonly missLimiter;

  constructor(
    private readonly clock: Clock,
    private readonly reader: StaffPassReader,
    private readonly credentials: PassCredentials,
    private readonly admission: AdmissionService,
    rateLimiterFactory: RateLimiterFactory,
  ) {
    this.missLimiter = rateLimiterFactory.createLimiter(SHORT_CODE_MISS_LIMIT);
  }

  /** Lists the passes that are valid for some of the rest of today, ending soonest first. */
  async listExpectedVisitors(actor: StaffActor, { cursor }: PageQuery): Promise<Page<StaffPass>> {
    const now = this.clock.now();
    const { dayEnd } = getEstateDay(now);
    const after = cursor ? decodeCursor(cursor) : undefined;
    const isOpenToday = and(gt(passes.closesAt, now), lt(passes.startsAt, dayEnd));
    const isAfterCursor =
      after && sql`(${passes.endsAt}, ${passes.id}) > (${after.at}, ${after.id})`;
    // A series has its window in its schedule, so it is filtered and merged here.
    const [singlePasses, series] = await Promise.all([
      this.reader.listPasses(actor, and(isOpenToday, ne(passes.kind, 'recurring'), isAfterCursor), {
        orderBy: [asc(passes.endsAt), asc(passes.id)],
        limit: PAGE_ROW_COUNT,
      }),
      this.reader.listPasses(actor, and(isOpenToday, eq(passes.kind, 'recurring'))),
    ]);
    const occurrences = series.filter(
      (pass) =>
        !pass.schedule?.isPaused &&
        new Date(pass.startsAt) < dayEnd &&
        (!after || comparePositions(getExpectedPosition(pass), after) > 0),
    );
    const expectedPasses = [...singlePasses, ...occurrences].sort((first, second) =>
      comparePositions(getExpectedPosition(first), getExpectedPosition(second)),
    );
    return buildPage(expectedPasses, getExpectedPosition, (pass) => pass);
  }

  /** Changes nothing. A code finds its pass at any time; a search covers only today's passes. */
  async lookUpPasses(actor: StaffActor, { query }: PassLookupInput): Promise<PassLookup> {
    const code = parsePassCode(query);
    if (code) {
      const items = await this.reader.listPasses(
        actor,
        eq(passes.codeHash, this.credentials.hashCode(code)),
      );
      return { method: 'code', items, hasMore: false };
    }
    const shortCode = parseShortCode(query);
    if (shortCode) {
      await this.missLimiter.consume(actor.id);
      const shortCodeHash = this.credentials.hashShortCode(actor.estateId, shortCode);
      const items = await this.reader.listPasses(actor, eq(passes.shortCodeHash, shortCodeHash));
      if (items.length > 0) await this.missLimiter.refund(actor.id);
      return { method: 'short_code', items, hasMore: false };
    }
    return this.searchPasses(actor, query.slice(0, PASS_LIMITS.searchLength));
  }

  async admitVisitor(
    actor: StaffActor,
    passId: string,
    attemptId: string,
  ): Promise<GuardAdmission> {
    await this.reader.getPass(actor, passId);
    const outcome = await this.admission.admitByGuard(actor, passId, attemptId);
    return { ...outcome, pass: await this.reader.getPass(actor, passId) };
  }

  private async searchPasses(actor: StaffActor, query: string): Promise<PassLookup> {
    const now = this.clock.now();
    const { dayStart, dayEnd } = getEstateDay(now);
    const queryFilter = or(
      await this.reader.buildQueryFilter(actor, query),
      // A delivery pass has no name, so the guardhouse lists it by its kind.
      query.trim().toLowerCase() === 'delivery' ? eq(passes.kind, 'delivery') : undefined,
    );
    const filter = and(
      gt(passes.closesAt, dayStart),
      lt(passes.startsAt, dayEnd),
      // IS TRUE keeps the planner off the search index, which covers every day's passes.
      sql`(${queryFilter}) is true`,
    );
    const matches = await this.reader.listPasses(actor, filter, {
      orderBy: [desc(gt(passes.closesAt, now)), asc(passes.endsAt), asc(passes.id)],
      limit: MAX_LOOKUP_MATCHES + 1,
    });
    return {
      method: 'search',
      items: matches.slice(0, MAX_LOOKUP_MATCHES),
      hasMore: matches.length > MAX_LOOKUP_MATCHES,
    };
  }
}
