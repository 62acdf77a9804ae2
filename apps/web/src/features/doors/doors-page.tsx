'use client';

import type { ManagedDoor } from '@serambi/contracts/doors';
import {
  ActionMenu,
  Banner,
  Button,
  Counter,
  CounterRow,
  DataTable,
  EmptyState,
  PageHeader,
  TableCard,
} from '@serambi/ui-web';
import {
  Check,
  DoorOpen,
  KeyRound,
  Pencil,
  Plus,
  Power,
  PowerOff,
  Trash2,
  Unplug,
} from 'lucide-react';
import Link from 'next/link';
import type { ReactElement } from 'react';
import { QueryView } from '../../common/data/query-view';
import { formatCount } from '../../common/format';
import { useDialog } from '../../common/forms/use-dialog';
import { MarkDoorDialog, RemoveDoorDialog } from './door-action-dialogs';
import { doorColumns } from './door-columns';
import { DoorDialog } from './door-dialog';
import { GrantsDialog } from './grants-dialog';
import { useDoors } from './use-doors';

function DoorOverview({ doors }: { doors: ManagedDoor[] | undefined }): ReactElement {
  const offlineCount = doors?.filter((door) => !door.isOnline).length;
  const unassignedCount = doors?.filter((door) => !door.agent).length ?? 0;
  return (
    <>
      <CounterRow>
        <Counter label="Doors" singularLabel="Door" icon={DoorOpen} value={doors?.length} />
        <Counter
          label="Online"
          icon={Check}
          tone="success"
          value={doors?.filter((door) => door.isOnline).length}
        />
        <Counter
          label="Offline"
          icon={Unplug}
          tone={offlineCount ? 'warning' : 'neutral'}
          value={offlineCount}
        />
      </CounterRow>
      {unassignedCount > 0 && (
        <Banner
          tone="info"
          message={
            <>
              {formatCount(unassignedCount, 'door')} can’t open without a door agent.{' '}
              <Link href="/manager/devices" className="font-bold underline">
                Set one up in Devices
              </Link>
            </>
          }
        />
      )}
    </>
  );
}

export function DoorsPage(): ReactElement {
  const query = useDoors();
  const { dialog, openDialog } = useDialog();
  const openGrants = (door: ManagedDoor): void => openDialog(GrantsDialog, { door });

  const renderActions = (door: ManagedDoor): ReactElement => (
    <>
      <Button
        variant="outline"
        size="small"
        icon={KeyRound}
        aria-label={`Access to ${door.name}`}
        onClick={() => openGrants(door)}
      >
        Access
      </Button>
      <ActionMenu
        label={`Actions for ${door.name}`}
        actions={[
          { label: 'Edit', icon: Pencil, onSelect: () => openDialog(DoorDialog, { door }) },
          {
            label: door.isMarkedOffline ? 'Mark online' : 'Mark offline',
            icon: door.isMarkedOffline ? Power : PowerOff,
            onSelect: () => openDialog(MarkDoorDialog, { door }),
          },
          {
            label: 'Remove',
            icon: Trash2,
            isDestructive: true,
            onSelect: () => openDialog(RemoveDoorDialog, { door }),
          },
        ]}
      />
    </>
  );
  return (
    <>
      <PageHeader
        overline="Access"
        title="Doors"
        description="The gates, lobbies, lifts and barriers that residents open from the app."
        actions={
          <Button icon={Plus} onClick={() => openDialog(DoorDialog, { onSaved: openGrants })}>
            Add door
          </Button>
        }
      />
      {!query.isLoadingError && <DoorOverview doors={query.data?.items} />}
      <TableCard>
        <QueryView query={query}>
          {({ items }) =>
            items.length > 0 ? (
              <DataTable
                label="Doors"
                columns={doorColumns}
                rows={items}
                renderActions={renderActions}
              />
            ) : (
              <EmptyState
                icon={DoorOpen}
                title="No doors yet"
                message="Add your main gate first, choose who can open it, then register its door agent in Devices."
              />
            )
          }
        </QueryView>
      </TableCard>
      {dialog}
    </>
  );
}
