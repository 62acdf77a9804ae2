import { createStaffAccountSchema, type StaffAccount } from '@serambi/contracts/auth';
import { ChoiceGroup, Radio, TextField } from '@serambi/ui-web';
import type { ReactElement } from 'react';
import { api } from '../../common/api/client';
import type { ErrorMessages } from '../../common/api/error-text';
import { ActionDialog } from '../../common/forms/action-dialog';
import { FormDialog } from '../../common/forms/form-dialog';
import { useApiForm } from '../../common/forms/use-api-form';

const ERROR_MESSAGES: ErrorMessages = {
  last_manager: 'An estate needs at least one manager. Add another manager first.',
  email_taken: 'A staff account already uses this email.',
};

interface StaffDialogProps<Account = StaffAccount> {
  account: Account;
  onClose: () => void;
}

/** Edits `account`, or adds one when it is null. */
export function StaffFormDialog({
  account,
  onClose,
}: StaffDialogProps<StaffAccount | null>): ReactElement {
  const form = useApiForm({
    schema: createStaffAccountSchema,
    defaultValues: account ?? { name: '', email: '', role: 'guard' },
    sendRequest: ({ name, email, role }): Promise<unknown> =>
      account
        ? api.http.PATCH('/manager/staff/{id}', { params: { path: account }, body: { name, role } })
        : api.http.POST('/manager/staff', { body: { name, email, role } }),
    successMessage: account ? 'Account saved' : 'Account added',
    errorMessages: ERROR_MESSAGES,
    onSuccess: onClose,
  });
  return (
    <FormDialog
      form={form}
      title={account ? 'Edit staff account' : 'Add a staff account'}
      confirmLabel={account ? 'Save' : 'Add account'}
      onClose={onClose}
    >
      <TextField label="Name" {...form.getFieldProps('name')} />
      <TextField
        label="Work email"
        type="email"
        readOnly={account !== null}
        hint={
          account ? 'For another email, add a new account.' : 'They sign in with a code sent here.'
        }
        {...form.getFieldProps('email')}
      />
      <ChoiceGroup label="Role" error={form.getError('role')}>
        <Radio
          label="Guard"
          hint="Checks passes and logs visitors. Sees no resident’s contact details."
          value="guard"
          {...form.register('role')}
        />
        <Radio
          label="Manager"
          hint="Can do everything in this console."
          value="manager"
          {...form.register('role')}
        />
      </ChoiceGroup>
    </FormDialog>
  );
}

export function RemoveStaffDialog({ account, onClose }: StaffDialogProps): ReactElement {
  return (
    <ActionDialog
      title={`Remove ${account.name}?`}
      description="The account is signed out straight away. Its entries stay in the audit log."
      confirmLabel="Remove"
      isDestructive
      sendRequest={() => api.http.DELETE('/manager/staff/{id}', { params: { path: account } })}
      successMessage="Account removed"
      errorMessages={ERROR_MESSAGES}
      onClose={onClose}
    />
  );
}
