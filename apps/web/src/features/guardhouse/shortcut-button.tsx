import { Button } from '@serambi/ui-web';
import { type ComponentProps, type ReactElement, useRef } from 'react';
import { usePageKeyDown } from './keyboard';

interface ShortcutButtonProps extends ComponentProps<typeof Button> {
  /** A key that a scanner never types, so that scanning cannot press the button. */
  shortcut: `F${number}` | 'Escape';
}

export function ShortcutButton({
  shortcut,
  children,
  ...props
}: ShortcutButtonProps): ReactElement {
  const button = useRef<HTMLButtonElement>(null);
  usePageKeyDown((event) => {
    if (event.key !== shortcut) return;
    event.preventDefault();
    button.current?.click();
  });
  return (
    <Button ref={button} size="large" aria-keyshortcuts={shortcut} {...props}>
      {children}
      <span
        aria-hidden
        className="ml-1 rounded-md border border-current px-1.5 text-xs font-bold leading-5 max-md:hidden"
      >
        {shortcut === 'Escape' ? 'Esc' : shortcut}
      </span>
    </Button>
  );
}
