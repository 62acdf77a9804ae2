import { cursorPagination } from '@serambi/api-client';
import type { StaffPass } from '@serambi/contracts/passes';
import { Card, EmptyState } from '@serambi/ui-web';
import { CalendarClock } from 'lucide-react';
import type { ReactElement } from 'react';
import { api } from '../../common/api/client';
import { useRefetchOn } from '../../common/api/realtime';
import { PagedList } from '../../common/data/paged-list';
import { getPagesRefetchDelayMs } from '../passes/refetch-delay';
import { PassRow } from './pass-row';

const queryOptions = { ...cursorPagination, refetchInterval: getPagesRefetchDelayMs };

export function ExpectedVisitors({
  onSelect,
}: {
  onSelect: (pass: StaffPass) => void;
}): ReactElement {
  const query = api.useInfiniteQuery('get', '/guard/passes', {}, queryOptions);
  useRefetchOn(['pass.updated'], ['/guard/passes']);
  return (
    <Card className="overflow-hidden p-0">
      <PagedList
        label="Expected visitors"
        query={query}
        renderItem={(pass) => <PassRow pass={pass} onClick={() => onSelect(pass)} />}
        emptyState={
          <EmptyState
            icon={CalendarClock}
            tone="info"
            title="Nobody else is expected today"
            message="A visitor appears here as soon as a resident creates their pass."
          />
        }
      />
    </Card>
  );
}
