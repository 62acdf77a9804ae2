import type { SearchResultType } from '@serambi/contracts/community';
import { sql } from 'drizzle-orm';
import type { Executor } from '../../../common/database/database';
import type { Statement } from '../../../common/database/prepare-list';
import type { CursorPosition } from '../../../common/pagination/cursor';
import {
  buildCursorFilter,
  cursorPlaceholders,
  PAGE_ROW_LIMIT,
} from '../../../common/pagination/keyset';
import { buildVisibilityFilter, CURRENT_VIEWER } from '../access/visibility';
import { contents } from '../contents/contents.tables';

/** A provider, listing or post, with the time of its newest matching text. */
export interface SearchMatch extends CursorPosition {
  type: SearchResultType;
  matchedComment: string | null;
}

const isVisible = buildVisibilityFilter(CURRENT_VIEWER, { checkPost: false });

/**
 * Selects a page of each result type. The matches are materialized before they are ordered: for a
 * rare word, following the time index instead would read the whole estate. `offset 0` defers the
 * check of a matching comment's post until after the sort, so that it runs for one page only.
 */
export function prepareMatchStatement(db: Executor): Statement<SearchMatch> {
  const pages = sql`
    with matches as materialized (
      select ${contents.containerId} as id, max(${contents.createdAt}) as at,
        case min(${contents.kind})
          when 'listing' then 'listing' when 'recommendation' then 'provider' else 'post'
        end as type,
        case min(${contents.kind}) when 'comment' then max(${contents.sequence}) end as comment_sequence
      from ${contents}
      where ${contents.searchVector} @@ ${sql.placeholder('textQuery')}::tsquery
        and (${contents.kind} <> 'listing' or ${contents.createdAt} > ${sql.placeholder('expiryCutoff')})
        and ${isVisible}
      group by ${contents.containerId})
    select page.* from unnest(array['provider', 'listing', 'post']) as result_type, lateral (
      select * from (
        select * from matches
        where type = result_type and ${buildCursorFilter(sql`at`, sql`id`, cursorPlaceholders)}
        order by at desc, id desc offset 0) candidate
      where comment_sequence is null
        or (select ${isVisible} from ${contents} where ${contents.id} = candidate.id)
      order by at desc, id desc limit ${PAGE_ROW_LIMIT}) page`;
  return db
    .select({
      id: sql<string>`match.id`,
      at: sql`match.at`.mapWith(contents.createdAt),
      type: sql<SearchResultType>`match.type`,
      matchedComment: sql<string | null>`(
        select body from ${contents}
        where container_id = match.id and kind = 'comment' and sequence = match.comment_sequence)`,
    })
    .from(sql`(${pages}) match`)
    .orderBy(sql`match.at desc, match.id desc`)
    .prepare('search_community');
}
