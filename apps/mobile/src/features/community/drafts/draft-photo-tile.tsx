import { getFileUrl } from '@serambi/contracts/files';
import { minTouchTarget, radii, spacing } from '@serambi/design-tokens';
import { Badge, createStyles, IconButton, IconCircle, PressableScale } from '@serambi/ui-mobile';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AuthenticatedImage } from '../../../common/images/authenticated-image';
import type { DraftPhoto } from './draft-reducer';

export const PHOTO_TILE_SIZE = 104;

interface DraftPhotoTileProps {
  photo: DraftPhoto;
  /** Starts at 1. */
  position: number;
  isCover: boolean;
  onChooseCover(): void;
  onRetry(): void;
  onRemove(): void;
}

export function DraftPhotoTile({
  photo: { source, upload },
  position,
  isCover,
  onChooseCover,
  onRetry,
  onRemove,
}: DraftPhotoTileProps): ReactElement {
  const { t } = useTranslation('community');
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      {upload.status === 'uploaded' ? (
        <PressableScale
          aria-label={t('photos.makeCover', { position })}
          onPress={onChooseCover}
          style={StyleSheet.absoluteFill}
        >
          <AuthenticatedImage
            path={getFileUrl(upload.photoId, 'thumbnail')}
            accessibilityLabel=""
            style={StyleSheet.absoluteFill}
          />
          {isCover && (
            <View style={styles.cover}>
              <Badge label={t('photos.cover')} />
            </View>
          )}
        </PressableScale>
      ) : (
        <Image
          source={source?.uri}
          accessibilityLabel=""
          style={[StyleSheet.absoluteFill, styles.pendingImage]}
        />
      )}
      {upload.status === 'uploading' && (
        <View
          accessible
          role="progressbar"
          aria-label={t('photos.uploading', { position })}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(upload.progress * 100)}
          style={styles.track}
        >
          <View style={[styles.progress, { width: `${upload.progress * 100}%` }]} />
        </View>
      )}
      {upload.status === 'failed' && (
        <View style={styles.retry}>
          <IconButton
            variant="primary"
            icon="refresh"
            accessibilityLabel={t('photos.retry', { position })}
            onPress={onRetry}
          />
        </View>
      )}
      <PressableScale
        aria-label={t('photos.remove', { position })}
        onPress={onRemove}
        style={styles.remove}
      >
        <IconCircle icon="close" tone="neutral" size={28} />
      </PressableScale>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    justifyContent: 'flex-end',
    width: PHOTO_TILE_SIZE,
    height: PHOTO_TILE_SIZE,
    borderRadius: radii.input,
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
  pendingImage: { opacity: 0.5 },
  cover: { position: 'absolute', left: 6, bottom: 6 },
  track: {
    height: 6,
    margin: spacing.md,
    borderRadius: radii.full,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  progress: { height: '100%', minWidth: 6, backgroundColor: colors.accent },
  retry: { margin: spacing.sm },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    width: minTouchTarget,
    height: minTouchTarget,
  },
}));
