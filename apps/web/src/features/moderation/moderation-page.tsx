'use client';

import { cursorPagination } from '@serambi/api-client';
import { PageHeader, Tabs } from '@serambi/ui-web';
import type { ReactElement } from 'react';
import { api } from '../../common/api/client';
import { useRefetchOn } from '../../common/api/realtime';
import { useTabParameter } from '../../common/use-tab-parameter';
import { ActionTable } from './action-table';
import { CaseList } from './case-list';
import { RestrictedMemberTable } from './restricted-member-table';

export function ModerationPage(): ReactElement {
  const tabProps = useTabParameter(['queue', 'actions', 'restricted']);
  const query = api.useInfiniteQuery('get', '/manager/moderation/cases', {}, cursorPagination);
  useRefetchOn(
    ['community.moderation.changed'],
    [
      '/manager/moderation/cases',
      '/manager/moderation/actions',
      '/manager/moderation/restricted-members',
    ],
  );
  return (
    <>
      <PageHeader
        overline="Community"
        title="Moderation"
        description="What residents have reported and what the word filter has held. Every decision can be undone."
      />
      <Tabs
        label="Moderation"
        tabs={[
          { value: 'queue', label: 'Queue', count: query.data?.pages[0]?.openCount },
          { value: 'actions', label: 'Action log' },
          { value: 'restricted', label: 'Paused' },
        ]}
        {...tabProps}
      >
        {tabProps.value === 'queue' && <CaseList query={query} />}
        {tabProps.value === 'actions' && <ActionTable />}
        {tabProps.value === 'restricted' && <RestrictedMemberTable />}
      </Tabs>
    </>
  );
}
