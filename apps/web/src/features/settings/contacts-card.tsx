import { formatPhone } from '@serambi/contracts/auth';
import { joinDetails } from '@serambi/contracts/common';
import type { Estate } from '@serambi/contracts/estates';
import {
  ActionMenu,
  Banner,
  Button,
  Card,
  EmailAddress,
  IconCircle,
  Summary,
} from '@serambi/ui-web';
import { Briefcase, LockKeyhole, Pencil, Plus, Shield, Trash2 } from 'lucide-react';
import type { ReactElement } from 'react';
import { api } from '../../common/api/client';
import { ActionDialog } from '../../common/forms/action-dialog';
import { useDialog } from '../../common/forms/use-dialog';
import { CONTACT_KIND_LABELS, ContactDialog, type EstateContact } from './contact-dialog';

const KIND_ICONS = { management: Briefcase, guardhouse: Shield, data_protection: LockKeyhole };

function getOwnContacts(contacts: Estate['contacts']): EstateContact[] {
  return contacts.filter((contact): contact is EstateContact => contact.kind !== 'support');
}

/**
 * Replaces `previous` with `replacements` in the current list, which another manager may have
 * edited. They are appended if `previous` is not in it.
 */
async function replaceContact(
  previous: EstateContact | null,
  replacements: EstateContact[],
): Promise<unknown> {
  const { data } = await api.http.GET('/manager/estate');
  if (!data) throw new Error('GET /manager/estate returned no body');
  const current = getOwnContacts(data.contacts);
  const index = current.findIndex(
    (contact) => JSON.stringify(contact) === JSON.stringify(previous),
  );
  const contacts = current.toSpliced(index < 0 ? current.length : index, 1, ...replacements);
  return api.http.PATCH('/manager/estate', { body: { contacts } });
}

function ContactSummary({ kind, name, phone, email, note }: EstateContact): ReactElement {
  const kindLabel = CONTACT_KIND_LABELS[kind];
  return (
    <Summary
      leading={<IconCircle icon={KIND_ICONS[kind]} tone="info" className="max-sm:hidden" />}
      title={name}
      detail={
        <>
          <p>{joinDetails(!name.startsWith(kindLabel) && kindLabel, note)}</p>
          <p className="flex flex-wrap gap-x-3">
            {phone && <span>{formatPhone(phone)}</span>}
            {email && <EmailAddress email={email} />}
          </p>
        </>
      }
    />
  );
}

export function ContactsCard({ estate }: { estate: Estate }): ReactElement {
  const { dialog, openDialog } = useDialog();
  const contacts = getOwnContacts(estate.contacts);
  const hasOfficer = contacts.some(({ kind }) => kind === 'data_protection');

  const addContact = (): void =>
    openDialog(ContactDialog, {
      contact: { kind: hasOfficer ? 'management' : 'data_protection' },
      saveContact: (newContact) => replaceContact(null, [newContact]),
    });

  const editContact = (contact: EstateContact): void =>
    openDialog(ContactDialog, {
      contact,
      saveContact: (editedContact) => replaceContact(contact, [editedContact]),
    });

  const removeContact = (contact: EstateContact): void =>
    openDialog(ActionDialog, {
      title: `Remove ${contact.name}?`,
      description: 'Residents will no longer see this contact.',
      confirmLabel: 'Remove',
      isDestructive: true,
      sendRequest: () => replaceContact(contact, []),
      successMessage: 'Contact removed',
    });

  return (
    <Card
      title="Contacts"
      description="Residents tap these to call or email you."
      actions={
        <Button variant="secondary" size="small" icon={Plus} onClick={addContact}>
          Add contact
        </Button>
      }
    >
      {!hasOfficer && (
        <Banner
          tone="warning"
          message="Add your data protection officer. Residents and visitors must be able to reach them."
        />
      )}
      <ul className="divide-y empty:hidden">
        {[...contacts.entries()].map(([index, contact]) => (
          <li
            key={index}
            className="flex items-center justify-between gap-3 py-3 first:pt-0 last:pb-0"
          >
            <ContactSummary {...contact} />
            <ActionMenu
              label={`Actions for ${contact.name}`}
              actions={[
                { label: 'Edit', icon: Pencil, onSelect: () => editContact(contact) },
                {
                  label: 'Remove',
                  icon: Trash2,
                  isDestructive: true,
                  onSelect: () => removeContact(contact),
                },
              ]}
            />
          </li>
        ))}
      </ul>
      {dialog}
    </Card>
  );
}
