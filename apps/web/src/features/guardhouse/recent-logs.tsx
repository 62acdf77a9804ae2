import { cursorPagination } from '@serambi/api-client';
import { formatUnitLabel } from '@serambi/contracts/estates';
import type { GuardLog } from '@serambi/contracts/guard-logs';
import { Card, EmptyState, IconCircle, Summary } from '@serambi/ui-web';
import { ClipboardList } from 'lucide-react';
import type { ReactElement } from 'react';
import { api } from '../../common/api/client';
import { useRefetchOn } from '../../common/api/realtime';
import { PagedList } from '../../common/data/paged-list';
import { formatDateTime } from '../../common/format';
import { LOG_TYPES } from './log-types';

function renderLog({ type, unit, note, guardName, at }: GuardLog): ReactElement {
  const { label, icon, tone } = LOG_TYPES[type];
  const detail = (
    <>
      <p className="font-semibold text-primary">{note}</p>
      {formatDateTime(at)} · {guardName}
    </>
  );
  return (
    <div className="px-4 py-3 md:px-5">
      <Summary
        leading={<IconCircle icon={icon} tone={tone} />}
        title={`${label} for ${formatUnitLabel(unit)}`}
        detail={detail}
      />
    </div>
  );
}

export function RecentLogs(): ReactElement {
  const query = api.useInfiniteQuery('get', '/guard/logs', {}, cursorPagination);
  useRefetchOn(['guardlog.created'], ['/guard/logs']);
  return (
    <Card className="p-0">
      <PagedList
        label="Logged visitors and deliveries"
        query={query}
        renderItem={renderLog}
        emptyState={
          <EmptyState
            icon={ClipboardList}
            tone="info"
            title="Nothing logged in the last day"
            message="Log a visitor or a delivery that comes without a pass."
          />
        }
      />
    </Card>
  );
}
