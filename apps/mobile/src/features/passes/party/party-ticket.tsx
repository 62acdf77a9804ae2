import { joinDetails } from '@serambi/contracts/common';
import { getPassStatus, type PassGroup, type PassStatus } from '@serambi/contracts/passes';
import { spacing } from '@serambi/design-tokens';
import { Column } from '@serambi/ui-mobile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useResident } from '../../../common/resident/resident-context';
import { useTimeFormatter } from '../../../common/time/use-time-formatter';
import { PassStatusBadge } from '../pass-status-badge';
import { Ticket } from '../ticket/ticket';
import { UsageMeter } from '../usage-meter';
import { usePassFormatter } from '../use-pass-formatter';

/** A party takes the first of these statuses that any guest has. */
const STATUS_PRECEDENCE: PassStatus[] = ['active', 'scheduled', 'expired', 'used_up'];

export function PartyTicket({ group, now }: { group: PassGroup; now: Date }): ReactElement {
  const { t } = useTranslation('passes');
  const formatter = usePassFormatter();
  const { estate } = useResident();
  const { timeZoneLabel } = useTimeFormatter();
  const statuses = group.guests.map((guest) => getPassStatus(guest, now));
  const status = STATUS_PRECEDENCE.find((candidate) => statuses.includes(candidate)) ?? 'revoked';
  const guests = group.guests.filter((guest) => status === 'revoked' || !guest.revokedAt);
  const guestCount = guests.length;
  const arrivedCount = guests.filter((guest) => guest.usedEntries > 0).length;
  const sentCount = guests.filter((guest) => guest.sharedAt || guest.usedEntries > 0).length;

  return (
    <Ticket
      overline={estate.name}
      title={group.title ?? t('kinds.group')}
      badge={<PassStatusBadge status={status} />}
      details={[
        {
          label: joinDetails(t('ticket.valid'), timeZoneLabel),
          value: formatter.formatWindow(group),
        },
        {
          label: t('party.guestStates.sent'),
          value: t('party.sentCount', { sentCount, guestCount }),
        },
      ]}
    >
      <Column style={{ padding: spacing.xl }}>
        <UsageMeter
          value={arrivedCount}
          max={guestCount}
          label={t('party.arrived', { arrivedCount, guestCount })}
        />
      </Column>
    </Ticket>
  );
}
