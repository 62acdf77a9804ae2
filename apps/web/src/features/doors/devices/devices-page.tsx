'use client';

import { hardwareKindSchema, type ManagedDoor } from '@serambi/contracts/doors';
import { Button, Counter, CounterRow, EmptyState, PageHeader, TableCard } from '@serambi/ui-web';
import { Cpu, DoorOpen, Plus } from 'lucide-react';
import Link from 'next/link';
import type { ReactElement } from 'react';
import { api } from '../../../common/api/client';
import { useRefetchOn } from '../../../common/api/realtime';
import { QueryView } from '../../../common/data/query-view';
import { useDialog } from '../../../common/forms/use-dialog';
import { useDoors } from '../use-doors';
import { DeviceDialog } from './device-dialog';
import { DEVICE_KINDS } from './device-kinds';
import { DeviceTable } from './device-table';
import { TokenDialog } from './setup-dialogs';

function NoDevices({ hasDoors }: { hasDoors: boolean }): ReactElement {
  if (hasDoors) {
    return (
      <EmptyState
        icon={Cpu}
        title="No devices yet"
        message="Register a door agent first. Your installer needs its token to connect the doors."
      />
    );
  }
  return (
    <EmptyState
      icon={DoorOpen}
      title="Add a door first"
      message="Every device belongs to a door."
      action={
        <Button asChild variant="secondary">
          <Link href="/manager/doors">Go to Doors</Link>
        </Button>
      }
    />
  );
}

export function DevicesPage(): ReactElement {
  useRefetchOn(['doors.updated'], ['/manager/hardware-devices']);
  const deviceQuery = api.useQuery('get', '/manager/hardware-devices');
  const doorQuery = useDoors();
  const doors: ManagedDoor[] = doorQuery.data?.items ?? [];
  const { dialog, openDialog } = useDialog();
  const openRegistration = (): void =>
    openDialog(DeviceDialog, {
      doors,
      onRegistered: (device) => openDialog(TokenDialog, { device, doors }),
    });

  return (
    <>
      <PageHeader
        overline="Access"
        title="Devices"
        description="Each device has its own token, which works only for its doors."
        actions={
          <Button icon={Plus} disabled={doors.length === 0} onClick={openRegistration}>
            Register device
          </Button>
        }
      />
      {!deviceQuery.isLoadingError && (
        <CounterRow>
          {hardwareKindSchema.options.map((kind) => (
            <Counter
              key={kind}
              label={`${DEVICE_KINDS[kind].label}s`}
              singularLabel={DEVICE_KINDS[kind].label}
              icon={DEVICE_KINDS[kind].icon}
              value={deviceQuery.data?.items.filter((device) => device.kind === kind).length}
            />
          ))}
        </CounterRow>
      )}
      <TableCard>
        <QueryView query={doorQuery}>
          {() => (
            <QueryView query={deviceQuery}>
              {({ items }) =>
                items.length > 0 ? (
                  <DeviceTable devices={items} doors={doors} />
                ) : (
                  <NoDevices hasDoors={doors.length > 0} />
                )
              }
            </QueryView>
          )}
        </QueryView>
      </TableCard>
      {dialog}
    </>
  );
}
