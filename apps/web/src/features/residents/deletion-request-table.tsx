import { formatUnitLabel } from '@serambi/contracts/estates';
import type { DeletionRequest } from '@serambi/contracts/privacy';
import { Badge, Banner, Summary, type TableColumn } from '@serambi/ui-web';
import { ShieldCheck } from 'lucide-react';
import type { ReactElement } from 'react';
import { api } from '../../common/api/client';
import { useRefetchOn } from '../../common/api/realtime';
import { PagedTable, tableQueryOptions } from '../../common/data/paged-table';
import { formatDate } from '../../common/format';

const columns: TableColumn<DeletionRequest>[] = [
  {
    header: 'Resident',
    renderCell: ({ resident }) => (
      <Summary
        title={resident?.name ?? 'Former resident'}
        detail={resident && formatUnitLabel(resident)}
      />
    ),
  },
  { header: 'Requested', renderCell: (request) => formatDate(request.requestedAt) },
  {
    header: 'Status',
    renderCell: ({ status }) =>
      status === 'open' ? (
        <Badge tone="warning" label="Account closed" />
      ) : (
        <Badge tone="success" label="Data erased" />
      ),
  },
  {
    header: 'Erasure date',
    renderCell: (request) => formatDate(request.completedAt ?? request.purgesAt),
  },
];

export function DeletionRequestTable(): ReactElement {
  const query = api.useInfiniteQuery('get', '/manager/deletion-requests', {}, tableQueryOptions);
  useRefetchOn(['residents.changed'], ['/manager/deletion-requests']);
  return (
    <>
      <Banner
        tone="info"
        message="Serambi closes the account at once and erases its data automatically. Remember any copies you keep elsewhere, such as exported logs."
      />
      <PagedTable
        label="Deletion requests"
        query={query}
        columns={columns}
        emptyState={{
          icon: ShieldCheck,
          title: 'No deletion requests',
          message: 'Residents can ask for their data to be deleted under Account in the app.',
        }}
      />
    </>
  );
}
