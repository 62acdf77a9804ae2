import { useTheme } from '@serambi/ui-mobile';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Platform, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface CallWindowProps {
  /** The Android back button was pressed. */
  onRequestClose(): void;
  children: ReactNode;
}

/** Covers the whole screen, including any open sheet or dialog. */
export function CallWindow({ onRequestClose, children }: CallWindowProps): ReactElement {
  const { t } = useTranslation('calls');
  const { colors } = useTheme();
  useEffect(() => Keyboard.dismiss(), []);

  const content = (
    <View style={{ flex: 1, backgroundColor: colors.background }}>
      <StatusBar style="light" />
      {children}
    </View>
  );
  // iOS does not present a Modal while another one is open.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{content}</FullWindowOverlay>
    );
  }
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('title')}
      onRequestClose={onRequestClose}
    >
      {content}
    </Modal>
  );
}
