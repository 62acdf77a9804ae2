import { Section, StackScreen, Text } from '@serambi/ui-mobile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useResident } from '../../../common/resident/resident-context';
import { ContactList } from '../../more/contact-list';
import { RuleList } from './rule-list';

export function RulesScreen(): ReactElement {
  const { t } = useTranslation('community');
  const contacts = useResident().estate.contacts.filter(
    ({ kind }) => kind === 'management' || kind === 'support',
  );
  return (
    <StackScreen title={t('rulesTitle')}>
      <RuleList />
      <Section title={t('moderation.contactTitle')}>
        <Text color="textSecondary">{t('moderation.contactMessage')}</Text>
        <ContactList contacts={contacts} />
      </Section>
    </StackScreen>
  );
}
