import type { ModerationAction } from '@serambi/contracts/community';
import { Badge, type BadgeProps, Button, Summary, type TableColumn } from '@serambi/ui-web';
import { History, Undo2 } from 'lucide-react';
import type { ReactElement } from 'react';
import { api } from '../../common/api/client';
import { PagedTable, tableQueryOptions } from '../../common/data/paged-table';
import { formatCount, formatDateTime } from '../../common/format';
import { RULE_LABELS, TARGET_LABELS } from './moderation-labels';
import { useUndo } from './moderation-requests';

function getDecisionBadge({ decision, undoneAt }: ModerationAction): BadgeProps {
  const label = decision === 'keep' ? 'Kept' : 'Removed';
  if (undoneAt) return { label: `${label}, then undone` };
  return { label, tone: decision === 'keep' ? 'success' : 'accent' };
}

const columns: TableColumn<ModerationAction>[] = [
  {
    header: 'Item',
    className: 'md:max-w-sm',
    renderCell: ({ targetType, author, excerpt }) => (
      <Summary
        title={`${TARGET_LABELS[targetType]} · ${author.residentName ?? author.displayName}`}
        detail={<span className="line-clamp-2 [overflow-wrap:anywhere]">{excerpt}</span>}
      />
    ),
  },
  { header: 'Decision', renderCell: (action) => <Badge {...getDecisionBadge(action)} /> },
  {
    header: 'Rule',
    renderCell: ({ rule, restrictionDays, liftedAt }) =>
      rule && (
        <div>
          {RULE_LABELS[rule]}
          {restrictionDays && (
            <p className="text-caption text-secondary">
              Paused for {formatCount(restrictionDays, 'day')}
              {liftedAt && ', ended early'}
            </p>
          )}
        </div>
      ),
  },
  {
    header: 'Decided',
    renderCell: ({ createdAt, managerName }) => (
      <div>
        {formatDateTime(createdAt)}
        <p className="text-caption text-secondary">{managerName}</p>
      </div>
    ),
  },
];

export function ActionTable(): ReactElement {
  const query = api.useInfiniteQuery('get', '/manager/moderation/actions', {}, tableQueryOptions);
  const undo = useUndo();
  return (
    <PagedTable
      label="Action log"
      query={query}
      columns={columns}
      renderActions={({ id, canUndo, author }) =>
        canUndo && (
          <Button
            variant="outline"
            size="small"
            icon={Undo2}
            aria-label={`Undo the decision about ${author.displayName}`}
            isLoading={undo.isPending && undo.variables === id}
            onClick={() => undo.mutate(id)}
          >
            Undo
          </Button>
        )
      }
      emptyState={{
        icon: History,
        title: 'No decisions yet',
        message: 'Everything that you keep or remove is listed here, and can be undone.',
      }}
    />
  );
}
