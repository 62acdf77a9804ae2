import { formatPhone } from '@serambi/contracts/auth';
import { formatUnitLabel } from '@serambi/contracts/estates';
import {
  correctResidentSchema,
  type ManagedResident,
  rejectResidentSchema,
} from '@serambi/contracts/residents';
import { Banner, Button, SelectField, TextAreaField, TextField, toOptions } from '@serambi/ui-web';
import type { ReactElement } from 'react';
import { api } from '../../common/api/client';
import { ActionDialog } from '../../common/forms/action-dialog';
import { FormDialog } from '../../common/forms/form-dialog';
import { useApiForm } from '../../common/forms/use-api-form';
import { RESIDENT_ROLE_LABELS } from './resident-cells';

const COMMON_REJECT_REASONS = {
  'Not on our records':
    'Your name isn’t on our records for this unit. Please contact the management office.',
  'Tenancy agreement needed': 'Please bring your tenancy agreement to the management office.',
  'Wrong unit': 'Please check your block and unit number, then apply again.',
};

export interface ResidentDialogProps {
  resident: ManagedResident;
  onClose: () => void;
}

export function RejectDialog({ resident, onClose }: ResidentDialogProps): ReactElement {
  const form = useApiForm({
    schema: rejectResidentSchema,
    defaultValues: { reason: '' },
    sendRequest: (body) =>
      api.http.POST('/manager/residents/{id}/reject', { params: { path: resident }, body }),
    successMessage: `${resident.name} rejected`,
    errorMessages: { required: 'Give a reason, so that they know what to put right.' },
    onSuccess: onClose,
  });
  return (
    <FormDialog
      form={form}
      title={`Reject ${resident.name}?`}
      description="They see your reason in the app, and can apply again."
      confirmLabel="Reject"
      isDestructive
      onClose={onClose}
    >
      <TextAreaField label="Reason" {...form.getFieldProps('reason')} />
      <div className="flex flex-wrap gap-2">
        {Object.entries(COMMON_REJECT_REASONS).map(([label, reason]) => (
          <Button
            key={label}
            variant="outline"
            size="small"
            className="rounded-full"
            onClick={() => form.setValue('reason', reason, { shouldValidate: true })}
          >
            {label}
          </Button>
        ))}
      </div>
    </FormDialog>
  );
}

export function CorrectionDialog({ resident, onClose }: ResidentDialogProps): ReactElement {
  const { name, mobile, email, role, unit } = resident;
  const form = useApiForm({
    schema: correctResidentSchema,
    defaultValues: {
      name,
      mobile: formatPhone(mobile),
      email,
      role,
      block: unit.block,
      unitNumber: unit.number,
    },
    sendRequest: (body) =>
      api.http.PATCH('/manager/residents/{id}', { params: { path: resident }, body }),
    successMessage: 'Details saved',
    errorMessages: {
      mobile_taken: 'Another account already uses this number.',
    },
    onSuccess: onClose,
  });
  const { dirtyFields } = form.formState;
  const isMoving = resident.status === 'approved' && (dirtyFields.block || dirtyFields.unitNumber);
  return (
    <FormDialog form={form} title="Correct details" confirmLabel="Save" onClose={onClose}>
      <TextField label="Name" {...form.getFieldProps('name')} />
      <TextField label="Email" type="email" {...form.getFieldProps('email')} />
      <div className="grid gap-4 sm:grid-cols-2">
        <TextField label="Mobile number" type="tel" {...form.getFieldProps('mobile')} />
        <SelectField
          label="Role"
          options={toOptions(RESIDENT_ROLE_LABELS)}
          {...form.getFieldProps('role')}
        />
        <TextField label="Block" {...form.getFieldProps('block')} />
        <TextField label="Unit number" {...form.getFieldProps('unitNumber')} />
      </div>
      {dirtyFields.mobile && (
        <Banner
          tone="warning"
          message="They will be signed out, and sign in with the new number."
        />
      )}
      {isMoving && (
        <Banner
          tone="warning"
          message="This moves them out of the old unit, which ends their passes and Community membership."
        />
      )}
    </FormDialog>
  );
}

export function MoveOutDialog({ resident, onClose }: ResidentDialogProps): ReactElement {
  return (
    <ActionDialog
      title={`Move out ${resident.name}?`}
      description={`Their doors, calls, widgets, passes and Community for ${formatUnitLabel(resident.unit)} end straight away. To come back, they must register again.`}
      confirmLabel="Move out"
      isDestructive
      sendRequest={() =>
        api.http.POST('/manager/residents/{id}/move-out', { params: { path: resident } })
      }
      successMessage={`${resident.name} moved out`}
      onClose={onClose}
    />
  );
}
