import { joinDetails } from '@serambi/contracts/common';
import {
  hasPassEnded,
  type Pass,
  parseEstateTime,
  resolveOccurrence,
} from '@serambi/contracts/passes';
import { spacing } from '@serambi/design-tokens';
import { Column, EmptyState } from '@serambi/ui-mobile';
import { useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../../common/adapters-context';
import { useResident } from '../../../common/resident/resident-context';
import { useTimeFormatter } from '../../../common/time/use-time-formatter';
import { type DisplayStatus, getDisplayStatus, PassStatusBadge } from '../pass-status-badge';
import { usePassFormatter } from '../use-pass-formatter';
import { PassCodes } from './pass-codes';
import { Ticket } from './ticket';

const ENDED_ICONS = {
  revoked: 'ban-outline',
  used_up: 'checkmark-done-outline',
  expired: 'time-outline',
} as const;

function EndedMessage({ status }: { status: DisplayStatus }): ReactElement {
  const { t } = useTranslation('passes');
  const reason = status === 'revoked' || status === 'used_up' ? status : 'expired';
  return (
    <Column style={{ paddingHorizontal: spacing.xl }}>
      <EmptyState
        icon={ENDED_ICONS[reason]}
        tone="neutral"
        title={t(`ticket.ended.${reason}`)}
        message={t('ticket.ended.message')}
      />
    </Column>
  );
}

/** Raises the screen's brightness while the QR code is in view. */
function ScannableCodes({ pass }: { pass: Pass }): ReactElement {
  const { brightness } = useAdapters();
  useFocusEffect(useCallback(() => brightness.raiseBrightness(), [brightness]));
  return <PassCodes code={pass.code} shortCode={pass.shortCode} />;
}

export function PassTicket({ pass, now }: { pass: Pass; now: Date }): ReactElement {
  const { t } = useTranslation('passes');
  const { estate } = useResident();
  const { timeZoneLabel, formatDay } = useTimeFormatter();
  const formatter = usePassFormatter();
  const status = getDisplayStatus(pass, now);
  const hasEnded = hasPassEnded(pass, now);
  const { usedEntries, maxEntries, schedule } = resolveOccurrence(pass, now);
  const entryCount = hasEnded ? usedEntries : maxEntries - usedEntries;

  return (
    <Ticket
      overline={estate.name}
      title={formatter.formatName(pass)}
      badge={<PassStatusBadge status={status} />}
      details={[
        {
          label: joinDetails(t('ticket.valid'), timeZoneLabel),
          value: schedule ? formatter.formatSchedule(schedule) : formatter.formatWindow(pass),
        },
        ...(schedule
          ? [{ label: t('form.lastDate'), value: formatDay(parseEstateTime(schedule.lastDate)) }]
          : []),
        {
          label: t(hasEnded ? 'ticket.entriesUsed' : 'ticket.entriesLeft'),
          value: t('ticket.entryCount', { entryCount, maxEntries }),
        },
      ]}
    >
      {hasEnded ? <EndedMessage status={status} /> : <ScannableCodes pass={pass} />}
    </Ticket>
  );
}
