import { useEffect, useEffectEvent } from 'react';

/** Handles each plain key press on the page, unless a dialog or a menu has the keyboard. */
export function usePageKeyDown(onKeyDown: (event: KeyboardEvent) => void): void {
  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const hasModifier = event.ctrlKey || event.metaKey || event.altKey;
    const isInOverlay =
      event.defaultPrevented || document.querySelector('[role=dialog], [role=menu]');
    if (!event.repeat && !hasModifier && !isInOverlay) onKeyDown(event);
  });
  useEffect(() => {
    const listener = (event: KeyboardEvent): void => handleKeyDown(event);
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, []);
}
