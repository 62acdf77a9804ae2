import {
  emailCodeSchema,
  ONE_TIME_CODE_LENGTH,
  ONE_TIME_CODE_MINUTES,
  requestStaffCodeSchema,
} from '@serambi/contracts/auth';
import { Banner, Button, PageHeader, TextField } from '@serambi/ui-web';
import type { ReactElement } from 'react';
import { api } from '../../common/api/client';
import { useAction } from '../../common/api/use-action';
import { useApiForm } from '../../common/forms/use-api-form';

async function requestCode(body: { email: string }): Promise<string> {
  await api.http.POST('/staff/auth/code', { body });
  return body.email;
}

interface EmailFormProps {
  email: string;
  onCodeSent: (email: string) => void;
}

export function EmailForm({ email, onCodeSent }: EmailFormProps): ReactElement {
  const form = useApiForm({
    schema: requestStaffCodeSchema,
    defaultValues: { email },
    sendRequest: requestCode,
    onSuccess: onCodeSent,
    shouldRefetch: false,
  });
  return (
    <form noValidate onSubmit={form.submitForm} className="flex flex-col gap-5">
      <PageHeader
        overline="Managers and guards"
        title="Sign in"
        description="We’ll email you a code. No password needed."
      />
      <TextField
        label="Work email"
        type="email"
        autoComplete="email"
        autoFocus
        {...form.getFieldProps('email')}
      />
      {form.formError && <Banner tone="accent" message={form.formError} />}
      <Button type="submit" isLoading={form.isSubmitting}>
        Send code
      </Button>
      <p className="text-caption text-secondary">
        No account yet? Ask your estate’s manager to add you. Residents sign in on the Serambi app.
      </p>
    </form>
  );
}

export function CodeForm({ email, onBack }: { email: string; onBack: () => void }): ReactElement {
  const resendAction = useAction({
    sendRequest: requestCode,
    successMessage: 'A new code is on its way',
    shouldRefetch: false,
  });
  const form = useApiForm({
    schema: emailCodeSchema,
    defaultValues: { email, code: '' },
    sendRequest: (body) => api.http.POST('/staff/auth/verify', { body }),
    errorMessages: {
      invalid_code: 'That code isn’t right. Check the email and try again.',
      code_expired: 'That code has expired. Send yourself a new one.',
    },
  });
  return (
    <form noValidate onSubmit={form.submitForm} className="flex flex-col gap-5">
      <PageHeader
        title="Check your email"
        description={`If ${email} has a staff account, we’ve sent it a code that works for ${ONE_TIME_CODE_MINUTES} minutes.`}
      />
      <TextField
        label={`${ONE_TIME_CODE_LENGTH}-digit code`}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        isLarge
        className="[&_input]:font-bold [&_input]:tabular-nums [&_input]:tracking-[0.3em]"
        {...form.getFieldProps('code')}
      />
      {form.formError && <Banner tone="accent" message={form.formError} />}
      <Button type="submit" isLoading={form.isSubmitting}>
        Sign in
      </Button>
      <div className="-mx-3 flex flex-wrap justify-between">
        <Button variant="ghost" size="small" onClick={onBack}>
          Use another email
        </Button>
        <Button
          variant="ghost"
          size="small"
          isLoading={resendAction.isPending}
          onClick={() => resendAction.mutate({ email })}
        >
          Send a new code
        </Button>
      </div>
    </form>
  );
}
