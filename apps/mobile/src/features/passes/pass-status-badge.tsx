import { getPassStatus, hasPassEnded, type PassValidity } from '@serambi/contracts/passes';
import { Badge, type Tone } from '@serambi/ui-mobile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useResident } from '../../common/resident/resident-context';

const STATUS_TONES = {
  active: 'success',
  scheduled: 'info',
  paused: 'warning',
  used_today: 'neutral',
  used_up: 'neutral',
  expired: 'neutral',
  revoked: 'accent',
} satisfies Record<string, Tone>;

export type DisplayStatus = keyof typeof STATUS_TONES;

/** The pass's status, with the two states that only a running series has. */
export function getDisplayStatus(pass: PassValidity, now: Date): DisplayStatus {
  const status = getPassStatus(pass, now);
  if (!pass.schedule || hasPassEnded(pass, now)) return status;
  if (pass.schedule.isPaused) return 'paused';
  return status === 'used_up' ? 'used_today' : status;
}

export function PassStatusBadge({ status }: { status: DisplayStatus }): ReactElement {
  const { t } = useTranslation('passes');
  const isUnitActive = useResident().unit.accessStatus === 'active';
  if (!isUnitActive && (status === 'active' || status === 'scheduled')) {
    return <Badge label={t('status.on_hold')} tone="warning" />;
  }
  return <Badge label={t(`status.${status}`)} tone={STATUS_TONES[status]} />;
}
