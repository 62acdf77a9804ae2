import { cursorPagination } from '@serambi/api-client';
import { formatUnitLabel } from '@serambi/contracts/estates';
import { ACCESS_REASON_LABELS } from '@serambi/contracts/logs';
import type { PassAttempt, StaffPass, StaffPassDetail } from '@serambi/contracts/passes';
import { Badge, DetailList, IconCircle, SideSheet, Summary } from '@serambi/ui-web';
import { Ban, Check, WifiOff } from 'lucide-react';
import type { ReactElement } from 'react';
import { api } from '../../common/api/client';
import { useRefetchOn } from '../../common/api/realtime';
import { PagedList } from '../../common/data/paged-list';
import { QueryView } from '../../common/data/query-view';
import { formatDateTime } from '../../common/format';
import {
  formatEntries,
  formatPassWindow,
  formatSchedule,
  formatVisitorName,
  getPassBadge,
  PASS_KINDS,
} from './pass-labels';
import { getRefetchDelayMs } from './refetch-delay';

const RESULT_ICONS = {
  ok: { icon: Check, tone: 'success' },
  denied: { icon: Ban, tone: 'accent' },
  offline: { icon: WifiOff, tone: 'warning' },
} as const;

function renderAttempt({ result, reason, doorName, at }: PassAttempt): ReactElement {
  return (
    <div className="py-2.5">
      <Summary
        leading={<IconCircle {...RESULT_ICONS[result]} />}
        title={reason ? ACCESS_REASON_LABELS[reason] : 'Let in'}
        detail={`${doorName ?? 'Guardhouse'} · ${formatDateTime(at)}`}
      />
    </div>
  );
}

function renderDetails(pass: StaffPassDetail): ReactElement {
  return (
    <DetailList
      details={{
        Status: <Badge {...getPassBadge(pass)} />,
        Unit: formatUnitLabel(pass.unit),
        'Invited by': pass.creatorName,
        Party: pass.groupTitle,
        Valid: formatPassWindow(pass),
        Repeats: pass.schedule && formatSchedule(pass.schedule),
        Entries: formatEntries(pass),
        Vehicle: pass.plate,
        Doors: pass.doorNames.join(', ') || 'Guardhouse only',
        Created: formatDateTime(pass.createdAt),
        Revoked: pass.revokedAt && formatDateTime(pass.revokedAt),
      }}
    />
  );
}

export function PassSheet({
  pass,
  onClose,
}: {
  pass: StaffPass;
  onClose: () => void;
}): ReactElement {
  const params = { path: { id: pass.id } };
  const detail = api.useQuery(
    'get',
    '/manager/passes/{id}',
    { params },
    {
      refetchInterval: ({ state }) => getRefetchDelayMs([state.data ?? pass]),
    },
  );
  const history = api.useInfiniteQuery(
    'get',
    '/manager/passes/{id}/history',
    { params },
    cursorPagination,
  );
  useRefetchOn(['pass.updated'], ['/manager/passes/{id}', '/manager/passes/{id}/history']);
  return (
    <SideSheet
      title={formatVisitorName(pass)}
      description={PASS_KINDS[pass.kind].label}
      onClose={onClose}
    >
      <QueryView query={detail}>{renderDetails}</QueryView>
      <h3 className="text-heading">History</h3>
      <PagedList
        label="History"
        query={history}
        renderItem={renderAttempt}
        emptyState={<p className="text-secondary">Nobody has used this pass.</p>}
      />
    </SideSheet>
  );
}
