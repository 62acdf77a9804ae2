import { Badge, Banner, Button } from '@serambi/ui-web';
import type { ReactElement, ReactNode } from 'react';
import type { FormSubmission } from '../../common/forms/use-api-form';

interface SettingsFormProps {
  form: FormSubmission & { formState: { isDirty: boolean } };
  saveLabel: string;
  children: ReactNode;
}

export function SettingsForm({ form, saveLabel, children }: SettingsFormProps): ReactElement {
  const { isDirty } = form.formState;
  return (
    <form noValidate onSubmit={form.submitForm} className="flex flex-col gap-4">
      {children}
      {form.formError && <Banner tone="accent" message={form.formError} />}
      <div
        className={`-my-3 flex items-center justify-end gap-3 bg-surface py-3 ${isDirty ? 'sticky bottom-0' : ''}`}
      >
        {isDirty && <Badge tone="warning" label="Not saved yet" />}
        <Button type="submit" isLoading={form.isSubmitting} className="max-sm:grow">
          {saveLabel}
        </Button>
      </div>
    </form>
  );
}
