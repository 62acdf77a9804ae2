import type { ProviderSummary } from '@serambi/contracts/community';
import { type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import {
  buildVisibilityFilter,
  buildVisibleKindFilter,
  CURRENT_VIEWER,
} from '../access/visibility';
import { contents } from '../contents/contents.tables';
import { providers, recommendations } from './providers.tables';

const entry = alias(contents, 'entry');
const sourceComment = alias(contents, 'source_comment');

/** A recommendation's own text, or else that of the visible comment that made it. */
export function buildNote(body: SQLWrapper): SQL<string> {
  return sql<string>`coalesce(nullif(${body}, ''), (
    select ${sourceComment.body} from ${contents} ${sourceComment}
    where ${sourceComment.id} = ${recommendations.commentId}
      and ${buildVisibilityFilter(CURRENT_VIEWER, { content: sourceComment })}), '')`;
}

const note = buildNote(entry.body);

/** Selects `summary`, `household_count` and `last_sequence` of each visible provider in `filter`. */
export function buildProviderSelect(filter: SQL): SQL {
  return sql`
    select count(distinct ${recommendations.unitId})::int as household_count,
      max(${entry.sequence}) as last_sequence,
      json_build_object(
        'id', ${providers.id}, 'phone', ${providers.phone}, 'category', ${providers.category},
        'name', (array_agg(${entry.title} order by ${entry.sequence}))[1],
        'householdCount', count(distinct ${recommendations.unitId}),
        'isRecommendedByMe', bool_or(${entry.authorId} = ${CURRENT_VIEWER.memberId}),
        'latestNote', (array_remove(array_agg(${note} order by ${entry.sequence} desc), ''))[1],
        'lastRecommendedAt', max(${entry.createdAt})) as summary
    from ${providers}
    join ${contents} ${entry} on ${entry.containerId} = ${providers.id}
    join ${recommendations} on ${recommendations.id} = ${entry.id}
    where ${filter} and ${buildVisibleKindFilter('recommendation', entry)}
    group by ${providers.id}`;
}

/** `offset 0` evaluates `providerId` first, so that a null skips the aggregation. */
export function buildProviderSummary(providerId: SQLWrapper): SQL<ProviderSummary | null> {
  return sql`(
    select (select summary from (${buildProviderSelect(sql`${providers.id} = target.id`)}) provider)
    from (select ${providerId} as id offset 0) target where target.id is not null)`;
}
