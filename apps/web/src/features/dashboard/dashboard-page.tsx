'use client';

import { MINUTE_MS } from '@serambi/contracts/common';
import { Counter, CounterRow, PageHeader, Skeleton } from '@serambi/ui-web';
import { Ban, DoorOpen, Package, Ticket } from 'lucide-react';
import type { ReactElement } from 'react';
import { api } from '../../common/api/client';
import { useRefetchOn } from '../../common/api/realtime';
import { QueryView } from '../../common/data/query-view';
import { useStaffSession } from '../auth/staff-session';
import { AttentionCard } from './attention-card';
import { EntriesChart } from './entries-chart';
import { SetupChecklist } from './setup-checklist';

const skeleton = (
  <div role="status" aria-label="Loading" className="flex flex-col gap-6">
    <Skeleton className="h-36 rounded-card" />
    <Skeleton className="h-24 rounded-card" />
    <Skeleton className="h-80 rounded-card" />
  </div>
);

export function DashboardPage(): ReactElement {
  const { estate } = useStaffSession();
  const query = api.useQuery('get', '/manager/dashboard', {}, { refetchInterval: MINUTE_MS });
  useRefetchOn(['access.recorded', 'guardlog.created', 'doors.updated'], ['/manager/dashboard']);
  const today = query.data?.days.at(-1);
  return (
    <>
      <PageHeader overline={estate.name} title="Dashboard" />
      <QueryView query={query} skeleton={skeleton}>
        {({ setup, days }) => (
          <>
            <SetupChecklist progress={setup} />
            <AttentionCard />
            <CounterRow>
              <Counter
                label="Resident entries today"
                singularLabel="Resident entry today"
                icon={DoorOpen}
                tone="info"
                value={today?.residentCount}
              />
              <Counter
                label="Visitors today"
                singularLabel="Visitor today"
                icon={Ticket}
                value={today?.visitorCount}
              />
              <Counter
                label="Guard entries today"
                singularLabel="Guard entry today"
                icon={Package}
                tone="success"
                value={today?.guardLogCount}
              />
              <Counter label="Refused today" icon={Ban} tone="warning" value={today?.deniedCount} />
            </CounterRow>
            <EntriesChart days={days} />
          </>
        )}
      </QueryView>
    </>
  );
}
