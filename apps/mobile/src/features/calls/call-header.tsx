import { formatTimeLeft } from '@serambi/contracts/calls';
import { SECOND_MS } from '@serambi/contracts/common';
import { Badge, Column, Text, type Tone } from '@serambi/ui-mobile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { persistedQuery } from '../../common/queries/query-cache';
import { useApi } from '../../common/session/session-context';
import { useNow } from '../../common/time/use-now';
import type { CallState } from './call-reducer';

export type PictureStatus = 'connecting' | 'live' | 'unavailable';

const STATUS_TONES: Record<PictureStatus, Tone> = {
  connecting: 'neutral',
  live: 'success',
  unavailable: 'warning',
};

/** Larger text would extend past the scrim, onto the visitor's face. */
const MAX_TEXT_SCALE = 1.4;

function TimeLeft({ expiresAt }: { expiresAt: string }): ReactElement {
  const { t } = useTranslation('calls');
  const time = formatTimeLeft(expiresAt, useNow(SECOND_MS));
  return (
    <Text align="center" isTabular maxFontSizeMultiplier={MAX_TEXT_SCALE}>
      {t('timeLeft', { time })}
    </Text>
  );
}

/** The server's `unitLabel` is in English, so it is shown only until the profile has loaded. */
function CalledUnit({ unitLabel }: { unitLabel: string }): ReactElement {
  const { t } = useTranslation(['calls', 'common']);
  const { data: profile } = useApi().useQuery('get', '/me', undefined, {
    ...persistedQuery,
    refetchOnMount: false,
  });
  return (
    <Text align="center" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
      {t('calling', { unit: profile ? t('common:unitAddress', profile.unit) : unitLabel })}
    </Text>
  );
}

interface CallHeaderProps {
  state: CallState;
  pictureStatus: PictureStatus;
}

export function CallHeader({ state: { call }, pictureStatus }: CallHeaderProps): ReactElement {
  const { t } = useTranslation('calls');
  return (
    <Column align="center" gap="xs">
      <Badge label={t(`picture.${pictureStatus}`)} tone={STATUS_TONES[pictureStatus]} />
      <Text role="heading" variant="title" align="center">
        {call.panelName}
      </Text>
      {call.claimedBy ? (
        <TimeLeft expiresAt={call.expiresAt} />
      ) : (
        <CalledUnit unitLabel={call.unitLabel} />
      )}
    </Column>
  );
}
