import { ConfirmDialog } from '@serambi/ui-mobile';
import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

interface DiscardGuard {
  /** Render it anywhere in the screen. */
  discardDialog: ReactElement;
  /** Call after a successful save, before navigating away. */
  allowNavigation(): void;
}

/** Asks before the screen is left, by button or gesture, while it has unsaved input. */
export function useDiscardGuard(hasUnsavedInput: boolean): DiscardGuard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNavigationAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isNavigationAllowed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function discardInput(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return {
    allowNavigation() {
      isNavigationAllowed.current = true;
    },
    discardDialog: (
      <ConfirmDialog
        isDestructive
        isOpen={blockedAction !== null}
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.confirm')}
        cancelLabel={t('discard.cancel')}
        onConfirm={discardInput}
        onClose={() => setBlockedAction(null)}
      />
    ),
  };
}
