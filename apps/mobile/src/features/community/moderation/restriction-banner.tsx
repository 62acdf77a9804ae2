import { Banner } from '@serambi/ui-mobile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTimeFormatter } from '../../../common/time/use-time-formatter';
import { useMembership } from '../membership/membership-context';

/** Renders nothing unless a manager has paused the member's posting. */
export function RestrictionBanner(): ReactElement | null {
  const { t } = useTranslation('community');
  const { formatDateTime } = useTimeFormatter();
  const { restriction } = useMembership();
  if (!restriction) return null;
  return (
    <Banner
      tone="warning"
      icon="pause-circle-outline"
      title={t('moderation.restrictedUntil', { time: formatDateTime(restriction.endsAt) })}
      message={`${t('moderation.rule', { rule: t(`rules.${restriction.rule}.title`) })} ${t('moderation.restrictionScope')}`}
    />
  );
}
