import type { Door } from '@serambi/contracts/doors';
import { Badge, type BadgeProps, Banner, Card, IconCircle, Switch } from '@serambi/ui-web';
import { QueryView } from '@serambi/web/src/common/data/query-view';
import { formatCount, formatTime } from '@serambi/web/src/common/format';
import { DOOR_KIND_ICONS } from '@serambi/web/src/features/doors/door-kinds';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { RelayState } from '../../../stand-ins/stand-in-relay';
import { callDevRoute, useDevQuery } from '../dev-routes';

type DoorState = Door & RelayState;

function getStatusBadge({ isOpen, isOnline }: DoorState): BadgeProps {
  if (!isOnline) return { label: 'Offline', tone: 'warning' };
  return isOpen ? { label: 'Open', tone: 'success' } : { label: 'Locked', tone: 'neutral' };
}

function RelayRow({ door, onChange }: { door: DoorState; onChange(): unknown }): ReactElement {
  const mutation = useMutation({
    mutationFn: (isOnline: boolean) => callDevRoute('PUT', `/doors/${door.id}`, { isOnline }),
    onSuccess: () => onChange(),
  });
  const badge = getStatusBadge(door);
  return (
    <li className="py-1.5">
      <div className="flex items-center gap-3">
        <IconCircle
          icon={DOOR_KIND_ICONS[door.kind]}
          tone={badge.tone}
          className="transition-colors"
        />
        <div className="min-w-0 flex-1">
          <p className="text-label">{door.name}</p>
          {door.lastPulseAt && (
            <p className="text-caption text-secondary">
              {formatCount(door.pulseCount, 'pulse')} · {formatTime(door.lastPulseAt)}
            </p>
          )}
        </div>
        <Badge {...badge} />
        <Switch
          isLabelHidden
          label={`${door.name} online`}
          checked={mutation.isPending ? mutation.variables : door.isOnline}
          onChange={(event) => mutation.mutate(event.target.checked)}
        />
      </div>
      {mutation.isError && <Banner tone="accent" message="That was not saved. Try again." />}
    </li>
  );
}

export function RelaysCard({ estateId }: { estateId: string }): ReactElement {
  const query = useDevQuery<{ items: DoorState[] }>(`/doors?estateId=${estateId}`);
  return (
    <Card title="Door relays" description="Switch one off to make its door unreachable.">
      <QueryView query={query}>
        {({ items }) => (
          <ul className="-my-1.5 divide-y">
            {items.map((door) => (
              <RelayRow key={door.id} door={door} onChange={query.refetch} />
            ))}
          </ul>
        )}
      </QueryView>
    </Card>
  );
}
