import {
  formatUnitLabel,
  type ManagedUnit,
  suspendUnitSchema,
  unitInputSchema,
} from '@serambi/contracts/estates';
import { TextAreaField, TextField } from '@serambi/ui-web';
import type { ReactElement } from 'react';
import { api } from '../../common/api/client';
import { ActionDialog } from '../../common/forms/action-dialog';
import { FormDialog } from '../../common/forms/form-dialog';
import { useApiForm } from '../../common/forms/use-api-form';

interface UnitDialogProps<Unit = ManagedUnit> {
  unit: Unit;
  onClose: () => void;
}

/** Edits `unit`, or adds one when it is null. */
export function UnitFormDialog({
  unit,
  onClose,
}: UnitDialogProps<ManagedUnit | null>): ReactElement {
  const form = useApiForm({
    schema: unitInputSchema,
    defaultValues: { block: unit?.block ?? '', number: unit?.number ?? '' },
    sendRequest: (body): Promise<unknown> =>
      unit
        ? api.http.PATCH('/manager/units/{id}', { params: { path: unit }, body })
        : api.http.POST('/manager/units', { body }),
    successMessage: unit ? 'Unit saved' : 'Unit added',
    errorMessages: { unit_exists: 'This unit is already in the list.' },
    onSuccess: onClose,
  });
  return (
    <FormDialog
      form={form}
      title={unit ? `Edit ${formatUnitLabel(unit)}` : 'Add a unit'}
      description="A unit can open every door granted to its block or to the whole estate."
      confirmLabel={unit ? 'Save' : 'Add unit'}
      onClose={onClose}
    >
      <div className="grid gap-4 sm:grid-cols-2">
        <TextField label="Block" hint="Like 12 or 12A" {...form.getFieldProps('block')} />
        <TextField label="Unit number" hint="Like 05-12" {...form.getFieldProps('number')} />
      </div>
    </FormDialog>
  );
}

export function SuspendDialog({ unit, onClose }: UnitDialogProps): ReactElement {
  const form = useApiForm({
    schema: suspendUnitSchema,
    defaultValues: { reason: '' },
    sendRequest: (body) =>
      api.http.POST('/manager/units/{id}/suspend', { params: { path: unit }, body }),
    successMessage: 'Unit suspended',
    onSuccess: onClose,
  });
  return (
    <FormDialog
      form={form}
      title={`Suspend ${formatUnitLabel(unit)}?`}
      description="Until you restore it, its residents can’t open doors or take calls with Serambi, and their visitors’ passes are refused."
      confirmLabel="Suspend"
      isDestructive
      onClose={onClose}
    >
      <TextAreaField
        label="Reason"
        hint="The unit’s residents see this in the app."
        {...form.getFieldProps('reason')}
      />
    </FormDialog>
  );
}

export function DeleteUnitDialog({ unit, onClose }: UnitDialogProps): ReactElement {
  return (
    <ActionDialog
      title={`Delete ${formatUnitLabel(unit)}?`}
      description="Use this for a unit that was added by mistake."
      confirmLabel="Delete"
      isDestructive
      sendRequest={() => api.http.DELETE('/manager/units/{id}', { params: { path: unit } })}
      successMessage="Unit deleted"
      errorMessages={{ unit_in_use: 'This unit has residents or history. Suspend it instead.' }}
      onClose={onClose}
    />
  );
}
