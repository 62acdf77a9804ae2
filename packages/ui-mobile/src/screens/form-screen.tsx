import type { ReactElement } from 'react';
import { Button, type ButtonProps } from '../buttons/button';
import { Banner } from '../feedback/banner';
import { StackScreen, type StackScreenProps } from './stack-screen';

interface FormScreenProps extends StackScreenProps {
  submit: ButtonProps;
  /** A failed submission, shown above the submit button where scrolling cannot hide it. */
  error?: string | null;
}

/** A stack screen whose footer holds the submit button. `footer` is rendered under the button. */
export function FormScreen({ submit, error, footer, ...props }: FormScreenProps): ReactElement {
  return (
    <StackScreen
      footer={
        <>
          {error ? <Banner tone="error" message={error} /> : null}
          <Button {...submit} />
          {footer}
        </>
      }
      {...props}
    />
  );
}
