import type { Contact } from '@serambi/contracts/estates';
import { ListGroup, ListRow, Section } from '@serambi/ui-mobile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactList } from '../more/contact-list';

const TOPICS = [
  ['collected', 'document-text-outline'],
  ['access', 'eye-outline'],
  ['retention', 'time-outline'],
  ['choices', 'options-outline'],
] as const;

export interface PrivacyDetailsProps {
  dataProtectionContact: Contact | null | undefined;
}

export function PrivacyDetails({ dataProtectionContact }: PrivacyDetailsProps): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <>
      <ListGroup>
        {TOPICS.map(([topic, icon]) => (
          <ListRow
            key={topic}
            icon={icon}
            tone="info"
            title={t(`privacy.${topic}.title`)}
            subtitle={t(`privacy.${topic}.message`)}
          />
        ))}
      </ListGroup>
      {dataProtectionContact && (
        <Section title={t('privacy.contact')}>
          <ContactList contacts={[dataProtectionContact]} />
        </Section>
      )}
    </>
  );
}
