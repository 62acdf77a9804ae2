import { createIdempotencyHeaders } from '@serambi/api-client';
import { createGuardLogSchema, type GuardLogType } from '@serambi/contracts/guard-logs';
import { TextField } from '@serambi/ui-web';
import { type ReactElement, useState } from 'react';
import { api } from '../../common/api/client';
import { FormDialog } from '../../common/forms/form-dialog';
import { useApiForm } from '../../common/forms/use-api-form';
import { LOG_TYPES } from './log-types';

export function LogDialog({
  type,
  onClose,
}: {
  type: GuardLogType;
  onClose: () => void;
}): ReactElement {
  const { label, noteHint } = LOG_TYPES[type];
  const [headers] = useState(() => createIdempotencyHeaders(crypto.randomUUID()));
  const form = useApiForm({
    schema: createGuardLogSchema,
    defaultValues: { type, block: '', unitNumber: '', note: '' },
    sendRequest: (body) => api.http.POST('/guard/logs', { body, headers }),
    successMessage: `${label} logged`,
    onSuccess: onClose,
  });
  return (
    <FormDialog
      form={form}
      title={`Log a ${type}`}
      description="The unit’s residents see it in the app straight away."
      confirmLabel="Save"
      onClose={onClose}
    >
      <div className="grid grid-cols-[2fr_3fr] gap-3">
        <TextField
          isLarge
          label="Block"
          placeholder="12"
          autoComplete="off"
          {...form.getFieldProps('block')}
        />
        <TextField
          isLarge
          label="Unit"
          placeholder="05-12"
          autoComplete="off"
          {...form.getFieldProps('unitNumber')}
        />
      </div>
      <TextField
        isLarge
        isOptional
        label="Note"
        hint={noteHint}
        autoComplete="off"
        {...form.getFieldProps('note')}
      />
    </FormDialog>
  );
}
