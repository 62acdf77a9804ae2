import type { ManagedDoor } from '@serambi/contracts/doors';
import { Badge, IconCircle, Summary, type TableColumn } from '@serambi/ui-web';
import { Check, PowerOff, TriangleAlert, Unplug } from 'lucide-react';
import type { ReactNode } from 'react';
import { formatCount, formatDateTime } from '../../common/format';
import { DOOR_KIND_ICONS, DOOR_KIND_LABELS } from './door-kinds';

const MAX_LISTED_BLOCKS = 4;

function renderStatus({ isOnline, isMarkedOffline, agent }: ManagedDoor): ReactNode {
  if (isOnline) return <Badge tone="success" icon={Check} label="Online" />;
  if (isMarkedOffline) return <Badge icon={PowerOff} label="Marked offline" />;
  if (!agent) return <Badge tone="warning" icon={TriangleAlert} label="No door agent" />;
  return (
    <div>
      <Badge tone="warning" icon={Unplug} label="Unreachable" />
      <p className="mt-1 text-caption text-secondary">
        {agent.lastSeenAt
          ? `Last seen: ${formatDateTime(agent.lastSeenAt)}`
          : `Waiting for ${agent.name}`}
      </p>
    </div>
  );
}

function renderGrants({ grants: { isEstateWide, blocks, unitCount } }: ManagedDoor): ReactNode {
  if (isEstateWide) return 'Every unit';
  const blockText =
    blocks.length > MAX_LISTED_BLOCKS
      ? formatCount(blocks.length, 'block')
      : `Blk ${blocks.join(', ')}`;
  const parts = [blocks.length > 0 && blockText, unitCount > 0 && formatCount(unitCount, 'unit')];
  return (
    parts.filter(Boolean).join(' and ') || (
      <Badge tone="warning" icon={TriangleAlert} label="Nobody yet" />
    )
  );
}

export const doorColumns: TableColumn<ManagedDoor>[] = [
  {
    header: 'Door',
    renderCell: ({ name, kind, isPerimeter }) => (
      <Summary
        leading={<IconCircle icon={DOOR_KIND_ICONS[kind]} />}
        title={name}
        detail={`${DOOR_KIND_LABELS[kind]} · ${isPerimeter ? 'Perimeter' : 'Inside'}`}
      />
    ),
  },
  { header: 'Status', renderCell: renderStatus },
  { header: 'Who can open it', renderCell: renderGrants },
  {
    header: 'Visitor passes',
    renderCell: (door) => (door.isVisitorAccessible ? 'Allowed' : 'Residents only'),
  },
];
