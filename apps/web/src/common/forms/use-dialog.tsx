import { type ComponentType, type ReactElement, useState } from 'react';

interface DialogHost {
  /** The open dialog, which the caller renders. */
  dialog: ReactElement | null;
  openDialog<Props extends { onClose: () => void }>(
    Dialog: ComponentType<Props>,
    props: Omit<Props, 'onClose'>,
  ): void;
}

/** Holds whichever one of a page's dialogs is open. */
export function useDialog(): DialogHost {
  const [dialog, setDialog] = useState<ReactElement | null>(null);
  return {
    dialog,
    openDialog<Props extends { onClose: () => void }>(
      Dialog: ComponentType<Props>,
      props: Omit<Props, 'onClose'>,
    ) {
      setDialog(<Dialog {...(props as Props)} onClose={() => setDialog(null)} />);
    },
  };
}
