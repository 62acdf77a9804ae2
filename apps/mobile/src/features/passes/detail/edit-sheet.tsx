import { Banner, Button, type ButtonProps, Sheet } from '@serambi/ui-mobile';
import type { ReactElement, ReactNode } from 'react';
import { useCanGrantAccess } from '../../../common/resident/resident-context';

interface EditSheetProps {
  title: string;
  submit: ButtonProps;
  error: string | null;
  isOpen?: boolean;
  onClose(): void;
  children: ReactNode;
}

export function EditSheet({
  submit,
  error,
  isOpen = true,
  ...sheetProps
}: EditSheetProps): ReactElement {
  const canGrantAccess = useCanGrantAccess();
  return (
    <Sheet
      isOpen={isOpen}
      footer={
        <>
          {error ? <Banner tone="error" message={error} /> : null}
          <Button {...submit} isDisabled={submit.isDisabled || !canGrantAccess} />
        </>
      }
      {...sheetProps}
    />
  );
}
