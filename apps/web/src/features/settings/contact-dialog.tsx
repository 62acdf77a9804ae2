import { formatPhone } from '@serambi/contracts/auth';
import { type Contact, contactInputSchema } from '@serambi/contracts/estates';
import { SelectField, TextField, toOptions } from '@serambi/ui-web';
import type { ReactElement } from 'react';
import { FormDialog } from '../../common/forms/form-dialog';
import { useApiForm } from '../../common/forms/use-api-form';

export type EstateContact = Contact & { kind: Exclude<Contact['kind'], 'support'> };

export const CONTACT_KIND_LABELS: Record<EstateContact['kind'], string> = {
  management: 'Management',
  guardhouse: 'Guardhouse',
  data_protection: 'Data protection officer',
};

interface ContactDialogProps {
  /** A new contact has only its `kind`. */
  contact: Partial<EstateContact>;
  saveContact: (contact: EstateContact) => Promise<unknown>;
  onClose: () => void;
}

export function ContactDialog({ contact, saveContact, onClose }: ContactDialogProps): ReactElement {
  const form = useApiForm({
    schema: contactInputSchema,
    defaultValues: { name: '', ...contact, phone: contact.phone && formatPhone(contact.phone) },
    sendRequest: saveContact,
    successMessage: 'Contact saved',
    errorMessages: { phone_or_email_required: 'Give a phone number or an email.' },
    onSuccess: onClose,
  });
  return (
    <FormDialog
      form={form}
      title={contact.name ? 'Edit contact' : 'Add a contact'}
      confirmLabel="Save"
      onClose={onClose}
    >
      <SelectField
        label="Kind of contact"
        options={toOptions(CONTACT_KIND_LABELS)}
        {...form.getFieldProps('kind')}
      />
      <TextField label="Name" {...form.getFieldProps('name')} />
      <div className="grid gap-4 sm:grid-cols-2">
        <TextField label="Phone" type="tel" {...form.getFieldProps('phone')} />
        <TextField label="Email" type="email" {...form.getFieldProps('email')} />
      </div>
      <TextField
        label="Note"
        isOptional
        hint="Opening hours, for example."
        {...form.getFieldProps('note')}
      />
    </FormDialog>
  );
}
