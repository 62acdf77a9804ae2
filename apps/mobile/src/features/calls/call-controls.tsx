import { spacing } from '@serambi/design-tokens';
import { Row } from '@serambi/ui-mobile';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CallButton } from './call-button';
import type { CallState } from './call-reducer';
import type { CallActions } from './use-call-actions';
import type { CallMediaState } from './use-call-media';
import { useTimeout } from './use-timeout';

/** A tap meant for the screen that the call has just covered must not open the door. */
const ACTIVATION_DELAY_MS = 700;

interface CallControlsProps {
  state: CallState;
  media: CallMediaState;
  actions: CallActions;
}

export function CallControls({
  state: { call, phase, door },
  media,
  actions,
}: CallControlsProps): ReactElement {
  const { t } = useTranslation('calls');
  const [isLocked, setIsLocked] = useState(true);
  useTimeout(() => setIsLocked(false), ACTIVATION_DELAY_MS);
  const isSilent = media.isMuted || media.isMicrophoneRefused;

  return (
    <Row align="flex-start" style={{ marginTop: spacing.md }}>
      <CallButton
        label={t(call.claimedBy ? 'end' : 'decline')}
        icon="close"
        variant="decline"
        isDisabled={isLocked}
        onPress={actions.hangUp}
      />
      <CallButton
        label={t(`door.${door}`)}
        icon={door === 'opened' ? 'checkmark' : 'lock-open-outline'}
        variant="light"
        isBusy={door === 'opening'}
        isDisabled={isLocked}
        isComplete={door === 'opened'}
        onPress={actions.openDoor}
      />
      {phase === 'talking' ? (
        <CallButton
          label={t(isSilent ? 'unmute' : 'mute')}
          icon={isSilent ? 'mic-off' : 'mic-outline'}
          variant={isSilent ? 'light' : 'dark'}
          isDisabled={media.isMicrophoneRefused}
          onPress={media.toggleMute}
        />
      ) : (
        <CallButton
          label={t('answer')}
          icon="call"
          variant="answer"
          isBusy={phase === 'answering'}
          isDisabled={isLocked || door === 'opened'}
          onPress={actions.answerCall}
        />
      )}
    </Row>
  );
}
