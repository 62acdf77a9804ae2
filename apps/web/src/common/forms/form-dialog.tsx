import { ConfirmDialog, type ConfirmDialogProps } from '@serambi/ui-web';
import { type ReactElement, useId } from 'react';
import type { FormSubmission } from './use-api-form';

interface FormDialogProps extends ConfirmDialogProps {
  form: FormSubmission;
}

export function FormDialog({ form, children, ...props }: FormDialogProps): ReactElement {
  const formId = useId();
  return (
    <ConfirmDialog formId={formId} isLoading={form.isSubmitting} error={form.formError} {...props}>
      <form id={formId} noValidate onSubmit={form.submitForm} className="flex flex-col gap-4">
        {children}
      </form>
    </ConfirmDialog>
  );
}
