import { spacing } from '@serambi/design-tokens';
import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { Modal, Platform, Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../theme/theme-provider';

export interface OverlayProps {
  isOpen: boolean;
  title: string;
  /** Requested by the backdrop, the Android back button or the Escape key. */
  onClose: () => void;
  /** Called once the overlay has left the screen. iOS cannot present another one before then. */
  onDismiss?: () => void;
}

export function Overlay({
  isOpen,
  title,
  onClose,
  onDismiss,
  justifyContent,
  children,
}: OverlayProps & { justifyContent: 'center' | 'flex-end'; children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const wasOpen = useRef(isOpen);
  const reportDismissal = useEffectEvent(() => onDismiss?.());

  useEffect(() => {
    // Modal does not call `onDismiss` on Android.
    if (Platform.OS === 'android' && wasOpen.current && !isOpen) reportDismissal();
    wasOpen.current = isOpen;
  }, [isOpen]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      visible={isOpen}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        onAccessibilityEscape={onClose}
        style={{
          flex: 1,
          justifyContent,
          paddingTop: insets.top + spacing.xxl,
          backgroundColor: colors.scrim,
        }}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, styles.backdrop]}
        />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({ backdrop: { outlineStyle: 'solid', outlineWidth: 0 } });
