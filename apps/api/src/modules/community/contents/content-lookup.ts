import type { ContentKind } from '@serambi/contracts/community';
import { and, eq } from 'drizzle-orm';
import type { Executor, Transaction } from '../../../common/database/database';
import { ProblemError, requireFound } from '../../../common/errors/problem-error';
import type { Viewer } from '../access/viewer';
import { buildVisibilityFilter, CURRENT_VIEWER } from '../access/visibility';
import { type ContentRow, contents } from './contents.tables';

function selectVisibleContent(executor: Executor, id: string) {
  return executor
    .select()
    .from(contents)
    .where(and(eq(contents.id, id), buildVisibilityFilter(CURRENT_VIEWER)));
}

export async function isContentVisible(db: Executor, viewer: Viewer, id: string): Promise<boolean> {
  return (await selectVisibleContent(db, id).execute(viewer)).length > 0;
}

/** Locks a visible item, so that changes to it and to what depends on it run one at a time. */
export async function lockVisibleContent(
  tx: Transaction,
  viewer: Viewer,
  kind: ContentKind,
  id: string,
): Promise<ContentRow> {
  const rows = await selectVisibleContent(tx, id).for('no key update').execute(viewer);
  return requireFound(
    rows.find((row) => row.kind === kind),
    `${kind} ${id}`,
  );
}

export async function lockOwnContent(
  tx: Transaction,
  viewer: Viewer,
  kind: ContentKind,
  id: string,
): Promise<ContentRow> {
  const content = await lockVisibleContent(tx, viewer, kind, id);
  if (content.authorId !== viewer.memberId) {
    throw new ProblemError('forbidden', `Only its author can change ${kind} ${id}`);
  }
  return content;
}
