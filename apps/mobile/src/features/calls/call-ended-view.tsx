import { screenMargin, spacing } from '@serambi/design-tokens';
import {
  Button,
  Column,
  FadeIn,
  IconCircle,
  type IconName,
  Text,
  type Tone,
  useIsNarrowLayout,
} from '@serambi/ui-mobile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { type CallEnding, type CallState, getEnding } from './call-reducer';
import { useTimeout } from './use-timeout';

const ENDINGS: Record<CallEnding, { icon: IconName; tone: Tone; durationMs: number }> = {
  missed: { icon: 'call-outline', tone: 'warning', durationMs: 6000 },
  answeredElsewhere: { icon: 'phone-portrait-outline', tone: 'info', durationMs: 6000 },
  doorOpened: { icon: 'lock-open-outline', tone: 'success', durationMs: 2000 },
  ended: { icon: 'call-outline', tone: 'neutral', durationMs: 3000 },
};

interface CallEndedViewProps {
  state: CallState;
  onClose(): void;
}

export function CallEndedView({ state, onClose }: CallEndedViewProps): ReactElement {
  const { t } = useTranslation(['calls', 'common']);
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrowLayout();
  const ending = getEnding(state);
  const { icon, tone, durationMs } = ENDINGS[ending];
  const values = { door: state.call.doorName, panel: state.call.panelName };
  useTimeout(onClose, durationMs);

  return (
    <FadeIn style={{ flex: 1, padding: screenMargin, paddingBottom: insets.bottom + spacing.xxxl }}>
      <Column role="alert" aria-live="assertive" flex={1} align="center" justify="center" gap="md">
        {!isNarrow && <IconCircle icon={icon} tone={tone} size={104} />}
        <Text role="heading" variant="title" align="center" style={{ marginTop: spacing.md }}>
          {t(`endings.${ending}.title`, values)}
        </Text>
        <Text color="textSecondary" align="center">
          {t(`endings.${ending}.message`, values)}
        </Text>
      </Column>
      <Button label={t('common:close')} variant="neutral" onPress={onClose} />
    </FadeIn>
  );
}
