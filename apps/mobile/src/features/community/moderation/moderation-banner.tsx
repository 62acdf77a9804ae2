import type { ModerationNotice } from '@serambi/contracts/community';
import { Banner } from '@serambi/ui-mobile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

/** Tells the author why nobody else sees an item. */
export function ModerationBanner({
  notice,
}: {
  notice: ModerationNotice | null;
}): ReactElement | null {
  const { t } = useTranslation('community');
  if (!notice) return null;
  const { status, rule, term } = notice;
  const sentences = [
    term && t('moderation.term', { term }),
    rule && t('moderation.rule', { rule: t(`rules.${rule}.title`) }),
    t(`moderation.${status}.message`),
  ];
  return (
    <Banner
      tone="warning"
      icon="eye-off-outline"
      title={t(`moderation.${status}.title`)}
      message={sentences.filter(Boolean).join(' ')}
    />
  );
}
