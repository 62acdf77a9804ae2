import { Banner, Button, type ButtonProps, Sheet } from '@serambi/ui-mobile';
import type { ComponentProps, ReactElement } from 'react';

interface FormSheetProps extends ComponentProps<typeof Sheet> {
  submit: ButtonProps;
  error?: string | null;
}

/** A sheet whose footer holds the submit button. `footer` is rendered under the button. */
export function FormSheet({ submit, error, footer, ...props }: FormSheetProps): ReactElement {
  const actions = (
    <>
      {error ? <Banner tone="error" message={error} /> : null}
      <Button {...submit} />
      {footer}
    </>
  );
  return <Sheet footer={actions} {...props} />;
}
