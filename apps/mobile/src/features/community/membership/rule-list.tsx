import { type CommunityRule, communityRuleSchema } from '@serambi/contracts/community';
import { type IconName, ListGroup, ListRow } from '@serambi/ui-mobile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

const RULE_ICONS: Record<CommunityRule, IconName> = {
  respect: 'happy-outline',
  privacy: 'eye-off-outline',
  safety: 'shield-checkmark-outline',
  prohibited_goods: 'ban-outline',
  honesty: 'checkmark-done-outline',
  spam: 'megaphone-outline',
};

export function RuleList(): ReactElement {
  const { t } = useTranslation('community');
  return (
    <ListGroup>
      {communityRuleSchema.options.map((rule) => (
        <ListRow
          key={rule}
          icon={RULE_ICONS[rule]}
          tone="info"
          title={t(`rules.${rule}.title`)}
          subtitle={t(`rules.${rule}.description`)}
        />
      ))}
    </ListGroup>
  );
}
