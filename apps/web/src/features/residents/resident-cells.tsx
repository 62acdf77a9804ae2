import { formatPhone } from '@serambi/contracts/auth';
import { formatUnitLabel } from '@serambi/contracts/estates';
import type { ManagedResident, ResidentRole } from '@serambi/contracts/residents';
import { Avatar, Badge, EmailAddress, Summary, type TableColumn } from '@serambi/ui-web';
import type { ReactElement } from 'react';

export const RESIDENT_ROLE_LABELS: Record<ResidentRole, string> = {
  owner: 'Owner',
  tenant: 'Tenant',
};

export function ResidentSummary({ resident }: { resident: ManagedResident }): ReactElement {
  const isPending = resident.status === 'pending';
  return (
    <Summary
      leading={<Avatar name={resident.name} />}
      title={resident.name}
      detail={
        <span className="flex flex-wrap gap-x-3">
          <span className="whitespace-nowrap">{formatPhone(resident.mobile)}</span>
          <EmailAddress email={resident.email} />
          {isPending && resident.rejectReason && (
            <span className="w-full text-warning">Rejected before: {resident.rejectReason}</span>
          )}
          {isPending && resident.legacyAccountId && (
            <span className="w-full text-info">From the earlier app</span>
          )}
        </span>
      }
    />
  );
}

export function HouseholdList({
  members,
}: {
  members: ManagedResident['household'];
}): ReactElement {
  if (members.length === 0) return <span className="text-secondary">Nobody yet</span>;
  return (
    <ul>
      {members.map(({ id, name, role }) => (
        <li key={id}>
          {name}{' '}
          <span className="whitespace-nowrap text-caption text-secondary">
            ({RESIDENT_ROLE_LABELS[role]})
          </span>
        </li>
      ))}
    </ul>
  );
}

export const unitColumn: TableColumn<ManagedResident> = {
  header: 'Unit',
  className: 'whitespace-nowrap',
  renderCell: ({ unit, role }) => (
    <div>
      <div className="font-semibold">{formatUnitLabel(unit)}</div>
      <div className="text-caption text-secondary">{RESIDENT_ROLE_LABELS[role]}</div>
      {unit.accessStatus === 'suspended' && <Badge tone="warning" label="Unit suspended" />}
    </div>
  ),
};
