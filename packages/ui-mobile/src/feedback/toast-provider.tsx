import { radii, screenMargin, spacing } from '@serambi/design-tokens';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FadeIn } from '../primitives/fade-in';
import { Icon, type IconName } from '../primitives/icon';
import { Text } from '../primitives/text';
import { createStyles } from '../theme/create-styles';
import { type Action, InlineAction } from './inline-action';

const TOAST_ICONS = {
  success: 'checkmark-circle',
  error: 'alert-circle',
  info: 'information-circle',
} satisfies Record<string, IconName>;
const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;
/** Clears the tab bar or a screen's footer. */
const BOTTOM_OFFSET = 92;

interface Toast {
  message: string;
  /** Defaults to `success`. */
  tone?: keyof typeof TOAST_ICONS;
  action?: Action;
}

interface ToastController {
  showToast: (toast: Toast) => void;
}

const ToastContext = createContext<ToastController | null>(null);

/** Shows one toast at a time; a new toast replaces the current one. */
export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);
  const controller = useMemo(() => ({ showToast: setToast }), []);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs =
      toast.action || toast.tone === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  function runAction(): void {
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <ToastContext value={controller}>
      {children}
      {toast && (
        <View
          style={[
            styles.container,
            !toast.action && styles.passive,
            { bottom: insets.bottom + BOTTOM_OFFSET },
          ]}
        >
          <KeyboardStickyView offset={{ opened: insets.bottom }}>
            <FadeIn
              key={toast.message}
              role={toast.tone === 'error' ? 'alert' : 'status'}
              style={styles.toast}
            >
              <Icon
                name={TOAST_ICONS[toast.tone ?? 'success']}
                color={toast.tone === 'error' ? 'inverseAccent' : 'onInverse'}
              />
              <Text variant="label" color="onInverse" style={styles.message}>
                {toast.message}
              </Text>
              {toast.action && (
                <InlineAction
                  label={toast.action.label}
                  color="inverseAccent"
                  onPress={runAction}
                />
              )}
            </FadeIn>
          </KeyboardStickyView>
        </View>
      )}
    </ToastContext>
  );
}

export function useToast(): ToastController {
  const controller = use(ToastContext);
  if (!controller) throw new Error('useToast must be called inside ToastProvider');
  return controller;
}

const useStyles = createStyles(({ colors, shadows }) => ({
  container: { position: 'absolute', left: screenMargin, right: screenMargin },
  passive: { pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingVertical: spacing.lg },
}));
