import { Injectable } from '@nestjs/common';
import type { Page, PageQuery } from '@serambi/contracts/common';
import type {
  CommunityRule,
  ModerationAction,
  RestrictedMember,
} from '@serambi/contracts/community';
import { and, desc, eq, gt, ne, type SQL, sql } from 'drizzle-orm';
import type { StaffActor } from '../../../common/access/actor';
import { Database, type Executor } from '../../../common/database/database';
import { requireFound } from '../../../common/errors/problem-error';
import {
  buildCursorFilter,
  buildPage,
  getCursorValues,
  PAGE_ROW_LIMIT,
} from '../../../common/pagination/keyset';
import { Clock } from '../../../ports';
import { staffAccounts } from '../../staff/staff.tables';
import { EXCERPT_LENGTH } from '../contents/content-views';
import { getCreationPosition } from '../contents/pagination';
import { members } from '../members/members.tables';
import { buildModeratedMember } from './moderated-member';
import { moderationActions as actions, moderationCases, reports } from './moderation.tables';

function selectActions(db: Executor, estateId: string, filter: SQL) {
  return db
    .select({
      id: actions.id,
      decision: actions.decision,
      rule: actions.rule,
      restrictionDays: sql<
        number | null
      >`extract(day from ${actions.restrictedUntil} - ${actions.createdAt})::int`,
      targetType: moderationCases.targetType,
      excerpt: sql<string>`coalesce((
        select left(coalesce(nullif(${reports.snapshot} ->> 'title', ''), ${reports.snapshot} ->> 'body'), ${EXCERPT_LENGTH})
        from ${reports}
        where ${reports.caseId} = ${actions.caseId} and ${reports.createdAt} <= ${actions.createdAt}
        order by ${reports.sequence} desc limit 1), '')`,
      author: buildModeratedMember(moderationCases.authorId),
      managerName: staffAccounts.name,
      createdAt: actions.createdAt,
      liftedAt: actions.liftedAt,
      undoneAt: actions.undoneAt,
      canUndo: sql<boolean>`${moderationCases.lastActionId} is not distinct from ${actions.id}`,
    })
    .from(actions)
    .innerJoin(moderationCases, eq(moderationCases.id, actions.caseId))
    .innerJoin(staffAccounts, eq(staffAccounts.id, actions.staffId))
    .where(and(eq(moderationCases.estateId, estateId), filter))
    .orderBy(desc(actions.createdAt), desc(actions.id))
    .limit(PAGE_ROW_LIMIT);
}

function toAction(row: Awaited<ReturnType<typeof selectActions>>[number]): ModerationAction {
  return {
    ...row,
    createdAt: row.createdAt.toISOString(),
    liftedAt: row.liftedAt?.toISOString() ?? null,
    undoneAt: row.undoneAt?.toISOString() ?? null,
  };
}

/** Reads managers' decisions, and the restrictions that are in force because of them. */
@Injectable()
export class ActionLogReader {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async listActions(
    { estateId }: StaffActor,
    { cursor }: PageQuery,
  ): Promise<Page<ModerationAction>> {
    const isAfterCursor = buildCursorFilter(actions.createdAt, actions.id, getCursorValues(cursor));
    return buildPage(
      await selectActions(this.database.db, estateId, isAfterCursor),
      getCreationPosition,
      toAction,
    );
  }

  async getAction({ estateId }: StaffActor, id: string): Promise<ModerationAction> {
    const [row] = await selectActions(this.database.db, estateId, eq(actions.id, id));
    return toAction(requireFound(row, 'Action'));
  }

  async listRestrictedMembers(
    { estateId }: StaffActor,
    { cursor }: PageQuery,
  ): Promise<Page<RestrictedMember>> {
    const rows = await this.database.db
      .select({
        member: buildModeratedMember(members.id),
        rule: sql<CommunityRule>`${members.restrictionRule}`,
        endsAt: sql`${members.restrictedUntil}`.mapWith(members.restrictedUntil),
      })
      .from(members)
      .where(
        and(
          eq(members.estateId, estateId),
          ne(members.status, 'moved_out'),
          gt(members.restrictedUntil, this.clock.now()),
          buildCursorFilter(members.restrictedUntil, members.id, getCursorValues(cursor)),
        ),
      )
      .orderBy(desc(members.restrictedUntil), desc(members.id))
      .limit(PAGE_ROW_LIMIT);
    return buildPage(
      rows,
      ({ member, endsAt }) => ({ at: endsAt, id: member.id }),
      ({ member, rule, endsAt }) => ({ ...member, rule, endsAt: endsAt.toISOString() }),
    );
  }
}
