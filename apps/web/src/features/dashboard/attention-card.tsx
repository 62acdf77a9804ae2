import type { Attention } from '@serambi/contracts/dashboard';
import { Card, IconCircle, Skeleton, Summary } from '@serambi/ui-web';
import { Check, Flag, ShieldAlert, UserCheck, WifiOff } from 'lucide-react';
import type { ReactElement } from 'react';
import { QueryView } from '../../common/data/query-view';
import { formatCount } from '../../common/format';
import { LinkRow } from './link-row';
import { useAttention } from './use-attention';

function AttentionList({ attention }: { attention: Attention }): ReactElement {
  const items = [
    {
      count: attention.offlineDoors.length,
      nouns: ['door is offline', 'doors are offline'],
      detail: attention.offlineDoors.map(({ name }) => name).join(', '),
      href: '/manager/doors',
      leading: <IconCircle icon={WifiOff} tone="warning" />,
    },
    {
      count: attention.pendingResidentCount,
      nouns: ['resident is waiting', 'residents are waiting'],
      detail: 'They can’t use the app until you approve them',
      href: '/manager/approvals',
      leading: <IconCircle icon={UserCheck} />,
    },
    {
      count: attention.openReportCount,
      nouns: ['report to review', 'reports to review'],
      detail: 'Flagged by residents in Community',
      href: '/manager/moderation',
      leading: <IconCircle icon={Flag} />,
    },
    {
      count: attention.openDeletionRequestCount,
      nouns: ['deletion request', 'deletion requests'],
      detail: 'Check any records that you keep elsewhere',
      href: '/manager/residents?tab=deletions',
      leading: <IconCircle icon={ShieldAlert} tone="info" />,
    },
  ] as const;
  const openItems = items.filter(({ count }) => count > 0);
  if (openItems.length === 0) {
    return (
      <Summary
        leading={<IconCircle icon={Check} tone="success" />}
        title="All clear"
        detail="No approvals, offline doors, reports or deletion requests."
      />
    );
  }
  return (
    <ul className="grid gap-3 md:grid-cols-[repeat(auto-fit,minmax(20rem,1fr))]">
      {openItems.map(({ count, nouns: [singular, plural], href, ...summary }) => (
        <LinkRow key={href} href={href}>
          <Summary title={formatCount(count, singular, plural)} {...summary} />
        </LinkRow>
      ))}
    </ul>
  );
}

export function AttentionCard(): ReactElement {
  const query = useAttention();
  return (
    <Card title="Needs attention">
      <QueryView query={query} skeleton={<Skeleton className="h-[70px]" />}>
        {(attention) => <AttentionList attention={attention} />}
      </QueryView>
    </Card>
  );
}
