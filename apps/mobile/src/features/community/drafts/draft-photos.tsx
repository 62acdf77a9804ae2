import { COMMUNITY_LIMITS } from '@serambi/contracts/community';
import { radii, screenMargin, spacing } from '@serambi/design-tokens';
import { Column, createStyles, FieldMessage, Icon, PressableScale, Text } from '@serambi/ui-mobile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useOpenMenu } from '../dialogs/dialog-host';
import { DraftPhotoTile, PHOTO_TILE_SIZE } from './draft-photo-tile';
import type { DraftController } from './use-draft-form';
import { usePhotoUploads } from './use-photo-uploads';

interface DraftPhotosProps {
  draft: DraftController;
  /** Above 1, the strip starts with a tile that adds photos. */
  maxCount?: number;
}

/** A draft's photos, each with its upload progress, and the reason for a failure. */
export function DraftPhotos({
  draft,
  maxCount = COMMUNITY_LIMITS.photoCount,
}: DraftPhotosProps): ReactElement {
  const { t } = useTranslation('community');
  const styles = useStyles();
  const openMenu = useOpenMenu();
  const { pickerActions, retryUpload } = usePhotoUploads(draft, maxCount);
  const { photos, updateDraft } = draft;
  const failure = photos.map(({ upload }) => upload).find((upload) => upload.status === 'failed');

  return (
    <Column gap="sm">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.strip}
        contentContainerStyle={styles.tiles}
      >
        {maxCount > 1 && (
          <PressableScale
            aria-label={t('photos.add')}
            onPress={() => openMenu(t('photos.add'), pickerActions)}
            style={[styles.addTile, photos.length === 0 && styles.onlyTile]}
          >
            <Icon name="camera-outline" size={26} color="accent" />
            <Text variant="label" color="accent" align="center" maxFontSizeMultiplier={1.2}>
              {t('photos.add')}
            </Text>
            <Text variant="secondary" color="textSecondary" maxFontSizeMultiplier={1.2} isTabular>
              {`${photos.length}/${maxCount}`}
            </Text>
          </PressableScale>
        )}
        {photos.map((photo, index) => (
          <DraftPhotoTile
            key={photo.key}
            photo={photo}
            position={index + 1}
            isCover={index === 0 && photos.length > 1}
            onChooseCover={() => updateDraft({ type: 'coverChosen', photoKey: photo.key })}
            onRetry={() => retryUpload(photo)}
            onRemove={() => updateDraft({ type: 'photoRemoved', photoKey: photo.key })}
          />
        ))}
      </ScrollView>
      {failure && <FieldMessage message={failure.errorText ?? t('photos.interrupted')} />}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  strip: { flexGrow: 0, marginHorizontal: -screenMargin },
  onlyTile: { flexGrow: 1 },
  tiles: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: screenMargin },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    width: PHOTO_TILE_SIZE,
    height: PHOTO_TILE_SIZE,
    borderRadius: radii.input,
    backgroundColor: colors.accentSurface,
  },
}));
