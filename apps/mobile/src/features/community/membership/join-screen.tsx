import {
  Button,
  Column,
  FormScreen,
  IconCircle,
  Row,
  Section,
  Text,
  useIsNarrowLayout,
} from '@serambi/ui-mobile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '../../../common/go-back';
import { useResident } from '../../../common/resident/resident-context';
import { ProfileFields } from './profile-fields';
import { RuleList } from './rule-list';
import { useMembershipForm } from './use-membership-form';

const BENEFITS = [
  { name: 'feed', icon: 'chatbubbles-outline', tone: 'accent' },
  { name: 'market', icon: 'pricetags-outline', tone: 'warning' },
  { name: 'recommendations', icon: 'ribbon-outline', tone: 'success' },
] as const;

function BenefitList(): ReactElement {
  const { t } = useTranslation('community');
  const isNarrow = useIsNarrowLayout();
  const [List, Item] = isNarrow ? [Column, Row] : [Row, Column];
  return (
    <List gap="sm" align="stretch">
      {BENEFITS.map(({ name, icon, tone }) => (
        <Item key={name} flex={isNarrow ? undefined : 1} align="center" gap="sm">
          <IconCircle icon={icon} tone={tone} size={52} />
          <Text variant="secondary" align={isNarrow ? 'left' : 'center'}>
            {t(`join.benefits.${name}`)}
          </Text>
        </Item>
      ))}
    </List>
  );
}

export function JoinScreen({ memberCount }: { memberCount: number }): ReactElement {
  const { t } = useTranslation('community');
  const { estate } = useResident();
  const { form, saveMembership } = useMembershipForm(null);

  return (
    <FormScreen
      title={t('title')}
      error={form.submitError}
      submit={{
        label: t('join.agree'),
        isLoading: form.formState.isSubmitting,
        onPress: saveMembership,
      }}
      actions={<Button variant="text" size="small" label={t('join.decline')} onPress={goBack} />}
    >
      <Column gap="xs">
        <Text variant="overline" color="accent">
          {estate.name}
        </Text>
        <Text role="heading" variant="title">
          {memberCount > 0 ? t('join.invitation', { count: memberCount }) : t('join.firstMember')}
        </Text>
      </Column>
      <BenefitList />
      <ProfileFields control={form.control} />
      <Section title={t('rulesTitle')}>
        <RuleList />
      </Section>
      <Text variant="secondary" color="textSecondary">
        {t('join.terms')}
      </Text>
    </FormScreen>
  );
}
