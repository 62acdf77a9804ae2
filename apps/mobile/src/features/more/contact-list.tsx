import type { Contact } from '@serambi/contracts/estates';
import { IconButton, ListGroup, ListRow, Row } from '@serambi/ui-mobile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatEmail } from '../../common/format-email';
import { useOpenAddress } from './use-open-address';

function ContactRow({ contact: { name, note, phone, email } }: { contact: Contact }): ReactElement {
  const { t } = useTranslation('more');
  const openAddress = useOpenAddress();

  return (
    <ListRow
      title={name}
      subtitle={note ?? (email && formatEmail(email)) ?? phone ?? undefined}
      isTrailingWide
      trailing={
        <Row gap="sm">
          {phone ? (
            <IconButton
              icon="call-outline"
              variant="tinted"
              accessibilityLabel={t('contacts.call', { name })}
              onPress={() => openAddress(`tel:${phone}`, phone)}
            />
          ) : null}
          {email ? (
            <IconButton
              icon="mail-outline"
              variant="tinted"
              accessibilityLabel={t('contacts.email', { name })}
              onPress={() =>
                openAddress(`mailto:${email.split('@').map(encodeURIComponent).join('@')}`, email)
              }
            />
          ) : null}
        </Row>
      }
    />
  );
}

export function ContactList({ contacts }: { contacts: Contact[] }): ReactElement | null {
  if (contacts.length === 0) return null;
  return (
    <ListGroup>
      {contacts.map((contact) => (
        <ContactRow key={`${contact.kind}/${contact.name}/${contact.note}`} contact={contact} />
      ))}
    </ListGroup>
  );
}
