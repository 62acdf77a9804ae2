import type { Photo } from '@serambi/contracts/files';
import { radii, spacing } from '@serambi/design-tokens';
import { Badge, createStyles, PressableScale } from '@serambi/ui-mobile';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AuthenticatedImage } from '../../../common/images/authenticated-image';
import { usePhotoViewer } from './use-photo-viewer';

export const CAROUSEL_ASPECT_RATIO = 1.15;

/** Large photos to swipe through, which open the viewer. */
export function PhotoCarousel({ photos }: { photos: Photo[] }): ReactElement {
  const { t } = useTranslation('community');
  const styles = useStyles();
  const openViewer = usePhotoViewer();
  const [width, setWidth] = useState(0);
  const [pageIndex, setPageIndex] = useState(0);

  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} style={styles.frame}>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          width > 0 && setPageIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {photos.map((photo, index) => (
          <PressableScale
            key={photo.id}
            aria-label={t('photos.position', { position: index + 1, total: photos.length })}
            onPress={() => openViewer(photos, index)}
          >
            {/* The thumbnail is usually cached, and shows until the full photo covers it. */}
            <AuthenticatedImage
              path={photo.thumbnailUrl}
              accessibilityLabel=""
              style={StyleSheet.absoluteFill}
            />
            <AuthenticatedImage
              path={photo.url}
              accessibilityLabel=""
              style={{ width, height: width / CAROUSEL_ASPECT_RATIO }}
            />
          </PressableScale>
        ))}
      </ScrollView>
      {photos.length > 1 && (
        <View aria-hidden style={styles.counter}>
          <Badge icon="images-outline" label={`${pageIndex + 1}/${photos.length}`} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    aspectRatio: CAROUSEL_ASPECT_RATIO,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
  counter: { position: 'absolute', right: spacing.md, bottom: spacing.md, pointerEvents: 'none' },
}));
