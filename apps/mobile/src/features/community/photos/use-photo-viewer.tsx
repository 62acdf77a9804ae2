import type { Photo } from '@serambi/contracts/files';
import { palettes, spacing } from '@serambi/design-tokens';
import { IconButton, Row, Text, ThemeProvider } from '@serambi/ui-mobile';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { type DialogProps, useOpenDialog } from '../dialogs/dialog-host';
import { ZoomablePhoto } from './zoomable-photo';

interface PhotoViewerProps extends DialogProps {
  photos: Photo[];
  initialIndex: number;
}

function PhotoViewer({ photos, initialIndex, isOpen, onClose }: PhotoViewerProps): ReactElement {
  const { t } = useTranslation(['community', 'common']);
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  const photo = photos[index];
  const label = t('photos.position', { position: index + 1, total: photos.length });

  function moveBy(step: number): void {
    if (photos[index + step]) setIndex(index + step);
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('photos.viewer')}
      visible={isOpen}
      animationType="fade"
      onRequestClose={onClose}
    >
      <ThemeProvider colorScheme="dark">
        <StatusBar style="light" />
        <GestureHandlerRootView
          style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
        >
          <Row justify="flex-end" style={styles.toolbar}>
            <IconButton icon="close" accessibilityLabel={t('common:close')} onPress={onClose} />
          </Row>
          {photo && (
            <ZoomablePhoto
              key={photo.id}
              photo={photo}
              accessibilityLabel={label}
              onSwipe={moveBy}
            />
          )}
          <Row gap="lg" justify="center" style={styles.toolbar}>
            {photos.length > 1 && (
              <>
                <IconButton
                  icon="chevron-back"
                  accessibilityLabel={t('photos.previous')}
                  isDisabled={index === 0}
                  onPress={() => moveBy(-1)}
                />
                <Text variant="label" aria-live="polite" isTabular>
                  {label}
                </Text>
                <IconButton
                  icon="chevron-forward"
                  accessibilityLabel={t('photos.next')}
                  isDisabled={index === photos.length - 1}
                  onPress={() => moveBy(1)}
                />
              </>
            )}
          </Row>
        </GestureHandlerRootView>
      </ThemeProvider>
    </Modal>
  );
}

/** Returns a function that shows `photos` on the full screen, starting at `index`. */
export function usePhotoViewer(): (photos: Photo[], index: number) => void {
  const openDialog = useOpenDialog();
  return (photos, index) =>
    openDialog((props) => <PhotoViewer photos={photos} initialIndex={index} {...props} />);
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: palettes.dark.background },
  toolbar: { minHeight: 68, padding: spacing.md },
});
