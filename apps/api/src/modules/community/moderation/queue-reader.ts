import { isDeepStrictEqual } from 'node:util';
import { Injectable } from '@nestjs/common';
import type { PageQuery } from '@serambi/contracts/common';
import type { ModerationCase, ModerationCasePage } from '@serambi/contracts/community';
import { and, eq, inArray, isNotNull, isNull, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { StaffActor } from '../../../common/access/actor';
import { Database, type Executor } from '../../../common/database/database';
import { PAGE_ROW_LIMIT } from '../../../common/pagination/keyset';
import { contents } from '../contents/contents.tables';
import { buildIntegerPage, decodeIntegerCursor } from '../contents/pagination';
import { countReportingHouseholds } from './content-status.service';
import { buildModeratedMember } from './moderated-member';
import {
  moderationActions as actions,
  moderationCases as cases,
  type ReportRow,
  reports,
  type StoredSnapshot,
} from './moderation.tables';
import { captureSnapshots, toSnapshot } from './snapshots';

const earlierCase = alias(cases, 'earlier_case');

const urgencyRank = sql<number>`(not ${cases.isUrgent})::int`;

const firstReportSequence = sql<number>`(
  select min(${reports.sequence}) from ${reports}
  where ${reports.caseId} = ${cases.id} and ${reports.actionId} is null)`;

function selectCases(db: Executor, filter: SQL | undefined) {
  return db
    .select({
      id: cases.id,
      targetType: cases.targetType,
      targetStatus: sql<ModerationCase['targetStatus']>`case
        when ${contents.id} is null and ${cases.targetType} <> 'member' then 'deleted'
        else coalesce(${contents.moderation} ->> 'status', 'published') end`,
      author: buildModeratedMember(cases.authorId),
      earlierRemovalCount: sql<number>`(
        select count(*)::int from ${actions}
        join ${cases} ${earlierCase} on ${earlierCase.id} = ${actions.caseId}
        where ${earlierCase.authorId} = ${cases.authorId}
          and ${actions.decision} = 'remove' and ${actions.undoneAt} is null)`,
      isUrgent: cases.isUrgent,
      openedAt: sql`${cases.openedAt}`.mapWith(cases.openedAt),
      urgencyRank,
      firstReportSequence,
    })
    .from(cases)
    .leftJoin(contents, eq(contents.id, cases.id))
    .where(filter)
    .orderBy(urgencyRank, firstReportSequence)
    .limit(PAGE_ROW_LIMIT);
}

function toCase(
  row: Awaited<ReturnType<typeof selectCases>>[number],
  caseReports: ReportRow[],
  currentVersion: StoredSnapshot | undefined,
): ModerationCase {
  const snapshots = caseReports
    .map((report) => report.snapshot)
    .filter((snapshot, index, all) => !isDeepStrictEqual(snapshot, all[index - 1]));
  const isEdited = currentVersion && !isDeepStrictEqual(currentVersion, snapshots.at(-1));
  return {
    ...row,
    snapshots: snapshots.map(toSnapshot),
    editedVersion: isEdited ? toSnapshot(currentVersion) : null,
    heldFor: caseReports.findLast((report) => report.heldTerm)?.heldTerm ?? null,
    reports: caseReports.flatMap(({ id, reason, note }) => (reason ? { id, reason, note } : [])),
    householdCount: countReportingHouseholds(caseReports),
    openedAt: row.openedAt.toISOString(),
  };
}

/** A case names its author, and none of its reporters. */
@Injectable()
export class QueueReader {
  constructor(private readonly database: Database) {}

  async listOpenCases(
    { estateId }: StaffActor,
    { cursor }: PageQuery,
  ): Promise<ModerationCasePage> {
    const { db } = this.database;
    const position = decodeIntegerCursor(cursor, 2) ?? [0, 0];
    const isOpen = and(eq(cases.estateId, estateId), isNotNull(cases.openedAt));
    const rows = await selectCases(
      db,
      and(isOpen, sql`(${urgencyRank}, ${firstReportSequence}) > ${position}`),
    );
    const caseIds = rows.map(({ id }) => id);
    const [pendingReports, currentVersions, openCount] = await Promise.all([
      db
        .select()
        .from(reports)
        .where(and(inArray(reports.caseId, caseIds), isNull(reports.actionId)))
        .orderBy(reports.sequence),
      captureSnapshots(db, caseIds),
      db.$count(cases, isOpen),
    ]);
    const page = buildIntegerPage(
      rows,
      (row) => [row.urgencyRank, row.firstReportSequence],
      (row) =>
        toCase(
          row,
          pendingReports.filter(({ caseId }) => caseId === row.id),
          currentVersions.get(row.id),
        ),
    );
    return { ...page, openCount };
  }
}
