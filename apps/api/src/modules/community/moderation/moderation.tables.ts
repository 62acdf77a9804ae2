import {
  type CommunityRule,
  type HeldTerm,
  moderationActionTypeSchema,
  reportReasonSchema,
  reportTargetTypeSchema,
} from '@serambi/contracts/community';
import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createEnum, createIdColumn, createInstantColumn } from '../../../common/database/columns';
import { createEstateForeignKey } from '../../estates/estates.tables';
import { staffAccounts } from '../../staff/staff.tables';
import type { ContentRow } from '../contents/contents.tables';
import { members } from '../members/members.tables';

export type StoredSnapshot = Pick<ContentRow, 'title' | 'body' | 'photos'>;

export const targetTypeEnum = createEnum('community_target_type', reportTargetTypeSchema);
export const reportReasonEnum = createEnum('community_report_reason', reportReasonSchema);
export const decisionEnum = createEnum('community_decision', moderationActionTypeSchema);

/** One row for each item or member that was ever reported or held. A new report reopens it. */
export const moderationCases = pgTable(
  'community_cases',
  {
    /** The id of the content or member. A case outlives content that its author deletes. */
    id: uuid().primaryKey(),
    estateId: uuid().notNull(),
    targetType: targetTypeEnum().notNull(),
    authorId: uuid().notNull(),
    /** Null while the case is not in the queue. */
    openedAt: createInstantColumn(),
    isUrgent: boolean().notNull().default(false),
    digestSentAt: createInstantColumn(),
    escalatedAt: createInstantColumn(),
    /** The decision that can be undone. */
    lastActionId: uuid(),
    /** When the case is deleted with its snapshots. */
    purgeAt: createInstantColumn().notNull(),
  },
  (table) => [
    createEstateForeignKey('community_cases_author_fk', [table.estateId, table.authorId], members),
    index('community_cases_queue_index').on(table.estateId, table.openedAt),
    index('community_cases_author_index').on(table.authorId),
  ],
);
export type CaseRow = typeof moderationCases.$inferSelect;

const createCaseIdColumn = () =>
  uuid()
    .notNull()
    .references(() => moderationCases.id, { onDelete: 'cascade' });

export const moderationActions = pgTable(
  'community_actions',
  {
    id: createIdColumn(),
    caseId: createCaseIdColumn(),
    staffId: uuid()
      .notNull()
      .references(() => staffAccounts.id),
    decision: decisionEnum().notNull(),
    rule: text().$type<CommunityRule>(),
    restrictedUntil: createInstantColumn(),
    /** Whether the content was already kept, which an undo restores. */
    wasKept: boolean().notNull(),
    createdAt: createInstantColumn().notNull(),
    liftedAt: createInstantColumn(),
    undoneAt: createInstantColumn(),
  },
  (table) => [
    index('community_actions_case_index').on(table.caseId),
    check(
      'community_actions_rule_check',
      sql`(${table.decision} = 'remove') = (${table.rule} is not null)`,
    ),
  ],
);
export type ActionRow = typeof moderationActions.$inferSelect;

/** A member's report has `reason`; the word filter's has `heldTerm`. */
export const reports = pgTable(
  'community_reports',
  {
    id: createIdColumn(),
    sequence: integer().generatedAlwaysAsIdentity(),
    caseId: createCaseIdColumn(),
    reporterId: uuid().references(() => members.id),
    unitId: uuid(),
    reason: reportReasonEnum(),
    note: text().notNull().default(''),
    isUrgent: boolean().notNull().default(false),
    heldTerm: jsonb().$type<HeldTerm>(),
    snapshot: jsonb().$type<StoredSnapshot>().notNull(),
    /** The decision that settled the report, or null while it is pending. */
    actionId: uuid().references(() => moderationActions.id, { onDelete: 'cascade' }),
    createdAt: createInstantColumn().notNull(),
  },
  (table) => [
    index('community_reports_case_index').on(table.caseId),
    index('community_reports_reporter_index').on(table.reporterId, table.caseId),
    check(
      'community_reports_source_check',
      sql`num_nonnulls(${table.reason}, ${table.heldTerm}) = 1`,
    ),
  ],
);
export type ReportRow = typeof reports.$inferSelect;
