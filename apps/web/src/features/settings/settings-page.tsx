'use client';

import { PageHeader, Tabs } from '@serambi/ui-web';
import type { ReactElement } from 'react';
import { api } from '../../common/api/client';
import { useRefetchOn } from '../../common/api/realtime';
import { QueryView } from '../../common/data/query-view';
import { useTabParameter } from '../../common/use-tab-parameter';
import { ContactsCard } from './contacts-card';
import { EstateDetailsCard } from './estate-details-card';
import { FeaturesCard } from './features-card';
import { StaffTable } from './staff-table';

const TABS = [
  { value: 'estate', label: 'Estate' },
  { value: 'staff', label: 'Staff accounts' },
] as const;

function EstateSettings(): ReactElement {
  const query = api.useQuery('get', '/manager/estate');
  useRefetchOn(['estate.updated'], ['/manager/estate']);
  return (
    <QueryView query={query}>
      {(estate) => (
        <div className="grid grid-cols-1 items-start gap-4 xl:grid-cols-2">
          <div className="flex flex-col gap-4">
            <EstateDetailsCard estate={estate} />
            <ContactsCard estate={estate} />
          </div>
          <FeaturesCard estate={estate} />
        </div>
      )}
    </QueryView>
  );
}

export function SettingsPage(): ReactElement {
  const tabProps = useTabParameter(['estate', 'staff']);
  return (
    <>
      <PageHeader
        overline="Estate"
        title="Settings"
        description="Changes reach residents’ apps as soon as you save them."
      />
      <Tabs label="Settings" tabs={TABS} {...tabProps}>
        {tabProps.value === 'estate' ? <EstateSettings /> : <StaffTable />}
      </Tabs>
    </>
  );
}
