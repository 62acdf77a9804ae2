import { palettes, radii, screenMargin, spacing } from '@serambi/design-tokens';
import { Banner, Column, IconButton, IconCircle } from '@serambi/ui-mobile';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAdapters } from '../../common/adapters-context';
import type { Size } from '../../ports/call-media';
import { CallControls } from './call-controls';
import { CallHeader, type PictureStatus } from './call-header';
import type { CallState } from './call-reducer';
import { CallScrim } from './call-scrim';
import type { CallActions } from './use-call-actions';
import type { CallMediaState } from './use-call-media';

interface CallScreenProps {
  state: CallState;
  media: CallMediaState;
  actions: CallActions;
}

/** Only a picture that is wider than the view can fill it without losing any of its height. */
function isWiderThan(picture: Size, view: Size): boolean {
  return picture.width * view.height > view.width * picture.height;
}

function getPictureStatus({ status, hasVideo }: CallMediaState, hasFrame: boolean): PictureStatus {
  if (status === 'failed' || (status === 'connected' && !hasVideo)) return 'unavailable';
  return status === 'connected' && hasFrame ? 'live' : 'connecting';
}

export function CallScreen({ state, media, actions }: CallScreenProps): ReactElement {
  const { t } = useTranslation('calls');
  const { Video } = useAdapters().callMedia;
  const insets = useSafeAreaInsets();
  const [viewSize, setViewSize] = useState<Size>({ width: 0, height: 0 });
  const [pictureSize, setPictureSize] = useState<Size | null>(null);
  const [isZoomedOut, setIsZoomedOut] = useState(false);
  const canFill = pictureSize !== null && isWiderThan(pictureSize, viewSize);
  const pictureStatus = getPictureStatus(media, pictureSize !== null);
  const hasPicture = media.hasVideo && pictureSize !== null;
  const padding = {
    paddingTop: insets.top + spacing.xxl,
    paddingBottom: insets.bottom + spacing.xxxl,
  };

  return (
    <>
      {media.stream && (
        <View
          accessible
          role="img"
          aria-label={t('video')}
          style={StyleSheet.absoluteFill}
          onLayout={({ nativeEvent }) => setViewSize(nativeEvent.layout)}
        >
          <Video
            stream={media.stream}
            fit={canFill && !isZoomedOut ? 'cover' : 'contain'}
            onSizeChange={setPictureSize}
          />
        </View>
      )}
      <CallScrim />
      <View style={[styles.content, padding]}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.details}>
          <CallHeader state={state} pictureStatus={pictureStatus} />
          <Column flex={1} align="center" justify="center">
            {!hasPicture && (
              <IconCircle
                icon={pictureStatus === 'unavailable' ? 'videocam-off-outline' : 'person'}
                tone="neutral"
                size={120}
              />
            )}
          </Column>
          {hasPicture && canFill && (
            <Column style={styles.zoomButton}>
              <IconButton
                icon={isZoomedOut ? 'expand-outline' : 'contract-outline'}
                accessibilityLabel={t(isZoomedOut ? 'fillScreen' : 'showWholePicture')}
                onPress={() => setIsZoomedOut(!isZoomedOut)}
              />
            </Column>
          )}
          {pictureStatus === 'unavailable' && state.door !== 'opened' && (
            <Banner
              tone="warning"
              message={t(media.status === 'failed' ? 'notes.mediaFailed' : 'notes.noCamera')}
            />
          )}
          {media.isMicrophoneRefused && (
            <Banner tone="warning" icon="mic-off-outline" message={t('notes.microphoneRefused')} />
          )}
        </ScrollView>
        {state.errorText && <Banner tone="error" message={state.errorText} />}
        {state.door === 'opened' && (
          <Banner
            tone="success"
            title={t('endings.doorOpened.title', { door: state.call.doorName })}
            message={t('endings.doorOpened.message')}
          />
        )}
        <CallControls state={state} media={media} actions={actions} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.sm, paddingHorizontal: screenMargin },
  zoomButton: {
    alignSelf: 'flex-end',
    borderRadius: radii.full,
    backgroundColor: palettes.light.scrim,
  },
  details: { flexGrow: 1, gap: spacing.sm },
});
