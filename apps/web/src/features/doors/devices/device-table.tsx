import type { HardwareDevice, ManagedDoor } from '@serambi/contracts/doors';
import {
  ActionMenu,
  Badge,
  DataTable,
  IconCircle,
  Summary,
  type TableColumn,
} from '@serambi/ui-web';
import { Ban, Check, FileCode, Pencil, Unplug } from 'lucide-react';
import type { ReactElement } from 'react';
import { api } from '../../../common/api/client';
import { formatCount, formatDate, formatDateTime } from '../../../common/format';
import { ActionDialog } from '../../../common/forms/action-dialog';
import { useDialog } from '../../../common/forms/use-dialog';
import { DeviceDialog } from './device-dialog';
import { DEVICE_KINDS } from './device-kinds';
import { AgentConfigDialog } from './setup-dialogs';

const MAX_LISTED_DOORS = 3;

function renderSummary({ name, kind }: HardwareDevice): ReactElement {
  const { icon, label } = DEVICE_KINDS[kind];
  return <Summary leading={<IconCircle icon={icon} />} title={name} detail={label} />;
}

function renderStatus({ isConnected, lastSeenAt }: HardwareDevice): ReactElement {
  if (isConnected === null) return <Badge label="Registered" />;
  if (isConnected) return <Badge tone="success" icon={Check} label="Connected" />;
  return (
    <div>
      <Badge
        tone="warning"
        icon={Unplug}
        label={lastSeenAt ? 'Unreachable' : 'Not connected yet'}
      />
      {lastSeenAt && (
        <p className="mt-1 text-caption text-secondary">Last seen: {formatDateTime(lastSeenAt)}</p>
      )}
    </div>
  );
}

export function DeviceTable({
  devices,
  doors,
}: {
  devices: HardwareDevice[];
  doors: ManagedDoor[];
}): ReactElement {
  const { dialog, openDialog } = useDialog();

  function formatDoors({ doorIds }: HardwareDevice): string {
    const names = doors.filter(({ id }) => doorIds.includes(id)).map(({ name }) => name);
    return names.length > MAX_LISTED_DOORS
      ? formatCount(names.length, 'door')
      : names.join(', ') || 'None';
  }

  function confirmRevocation({ id, name, kind }: HardwareDevice): void {
    const effect = kind === 'door_agent' ? 'Its doors go offline' : 'It stops working';
    openDialog(ActionDialog, {
      isDestructive: true,
      title: `Revoke ${name}?`,
      description: `${effect} straight away. To use it again, register it for a new token.`,
      confirmLabel: 'Revoke',
      successMessage: `${name} revoked`,
      sendRequest: () =>
        api.http.POST('/manager/hardware-devices/{id}/revoke', { params: { path: { id } } }),
    });
  }

  const columns: TableColumn<HardwareDevice>[] = [
    { header: 'Device', renderCell: renderSummary },
    { header: 'Status', renderCell: renderStatus },
    { header: 'Doors', renderCell: formatDoors },
    { header: 'Added', renderCell: ({ createdAt }) => formatDate(createdAt) },
  ];
  const renderActions = (device: HardwareDevice): ReactElement => (
    <ActionMenu
      label={`Actions for ${device.name}`}
      actions={[
        {
          label: 'Edit',
          icon: Pencil,
          onSelect: () => openDialog(DeviceDialog, { device, doors }),
        },
        {
          label: 'Show configuration',
          icon: FileCode,
          isHidden: device.kind !== 'door_agent',
          onSelect: () => openDialog(AgentConfigDialog, { device, doors }),
        },
        {
          label: 'Revoke',
          icon: Ban,
          isDestructive: true,
          onSelect: () => confirmRevocation(device),
        },
      ]}
    />
  );
  return (
    <>
      <DataTable label="Devices" columns={columns} rows={devices} renderActions={renderActions} />
      {dialog}
    </>
  );
}
