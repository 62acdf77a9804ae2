import { ActionSheet, type SheetAction } from '@serambi/ui-mobile';
import {
  createContext,
  Fragment,
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useState,
} from 'react';
import { useRequiredContext } from '../../../common/use-required-context';

export interface DialogProps {
  isOpen: boolean;
  onClose(): void;
}

type DialogRenderer = (props: DialogProps) => ReactElement;
type DialogOpener = (renderDialog: DialogRenderer) => void;

const DialogContext = createContext<DialogOpener | null>(null);

/** Shows one sheet or dialog at a time, outside the recycled list rows that open them. */
export function DialogHost({ children }: PropsWithChildren): ReactElement {
  const [dialog, setDialog] = useState<{ key: number; renderDialog: DialogRenderer } | null>(null);
  const [closedKey, setClosedKey] = useState(0);
  const openDialog = useCallback<DialogOpener>(
    (renderDialog) => setDialog((previous) => ({ key: (previous?.key ?? 0) + 1, renderDialog })),
    [],
  );

  return (
    <DialogContext value={openDialog}>
      {children}
      {dialog && (
        <Fragment key={dialog.key}>
          {dialog.renderDialog({
            isOpen: dialog.key > closedKey,
            onClose: () => setClosedKey((previous) => Math.max(previous, dialog.key)),
          })}
        </Fragment>
      )}
    </DialogContext>
  );
}

export function useOpenDialog(): DialogOpener {
  return useRequiredContext(DialogContext, 'DialogContext');
}

/** Returns a function that opens an action sheet, leaving out the actions that are false. */
export function useOpenMenu(): (title: string, actions: (SheetAction | false)[]) => void {
  const openDialog = useOpenDialog();
  return (title, actions) =>
    openDialog((props) => (
      <ActionSheet
        title={title}
        actions={actions.filter((action) => action !== false)}
        {...props}
      />
    ));
}
