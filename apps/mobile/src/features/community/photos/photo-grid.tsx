import type { Photo } from '@serambi/contracts/files';
import { radii } from '@serambi/design-tokens';
import { createStyles, PressableScale, Row, Text } from '@serambi/ui-mobile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AuthenticatedImage } from '../../../common/images/authenticated-image';
import { usePhotoViewer } from './use-photo-viewer';

const MAX_TILE_COUNT = 3;

/** Photos in one row, which open the viewer. The last tile counts those that do not fit. */
export function PhotoGrid({ photos }: { photos: Photo[] }): ReactElement | null {
  const { t } = useTranslation('community');
  const styles = useStyles();
  const openViewer = usePhotoViewer();
  if (photos.length === 0) return null;
  const isSingle = photos.length === 1;
  const hiddenCount = photos.length - MAX_TILE_COUNT;

  return (
    <Row gap="xs" style={styles.grid}>
      {photos.slice(0, MAX_TILE_COUNT).map((photo, index) => (
        <PressableScale
          key={photo.id}
          aria-label={t('photos.position', { position: index + 1, total: photos.length })}
          onPress={() => openViewer(photos, index)}
          style={[
            styles.tile,
            { aspectRatio: isSingle ? Math.min(Math.max(photo.width / photo.height, 1), 2) : 1 },
          ]}
        >
          <AuthenticatedImage
            path={isSingle ? photo.url : photo.thumbnailUrl}
            accessibilityLabel=""
            style={StyleSheet.absoluteFill}
          />
          {hiddenCount > 0 && index === MAX_TILE_COUNT - 1 && (
            <View style={styles.scrim}>
              <Text variant="subtitle" color="onInverse">{`+${hiddenCount}`}</Text>
            </View>
          )}
        </PressableScale>
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { borderRadius: radii.input, overflow: 'hidden' },
  tile: { flex: 1, backgroundColor: colors.surfaceMuted },
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
}));
