import type { PassGroup } from '@serambi/contracts/passes';
import { useToast } from '@serambi/ui-mobile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormTextField } from '../../../common/forms/form-text-field';
import { useIdempotencyKey } from '../../../common/forms/use-idempotency-key';
import { useSchemaForm } from '../../../common/forms/use-schema-form';
import { useApi } from '../../../common/session/session-context';
import { EditSheet } from '../detail/edit-sheet';
import { createGuestListSchema } from '../form/guest-list-schema';
import { getGuestNamesFieldProps } from '../form/text-field-props';
import { createIdParams, usePassCache } from '../pass-queries';

interface AddGuestsSheetProps {
  group: PassGroup;
  isOpen: boolean;
  onClose(): void;
}

/** Stays mounted while closed, so that a tap on the backdrop loses no names. */
export function AddGuestsSheet({ group, isOpen, onClose }: AddGuestsSheetProps): ReactElement {
  const { t } = useTranslation(['passes', 'common']);
  const { showToast } = useToast();
  const idempotencyKey = useIdempotencyKey();
  const addGuests = useApi().useMutation('post', '/pass-groups/{id}/guests', {
    onSuccess: usePassCache().storeGroup,
  });
  const schema = z.object({ guestNames: createGuestListSchema(group.guests.length) });
  const form = useSchemaForm(schema, {
    namespace: 'passes',
    mode: 'onChange',
    defaultValues: { guestNames: '' },
  });
  const { isValid, isSubmitting } = form.formState;

  const submitForm = form.createSubmitHandler(async (body) => {
    await addGuests.mutateAsync({
      ...createIdParams(group.id),
      headers: idempotencyKey.getHeaders(body),
      body,
    });
    idempotencyKey.resetKey();
    form.reset();
    showToast({ message: t('party.guestsAdded', { count: body.guestNames.length }) });
    onClose();
  });

  return (
    <EditSheet
      isOpen={isOpen}
      title={t('party.addGuests')}
      error={form.submitError}
      submit={{
        label: t('form.submitGroup'),
        isDisabled: !isValid,
        isLoading: isSubmitting,
        onPress: submitForm,
      }}
      onClose={onClose}
    >
      <FormTextField
        autoFocus
        control={form.control}
        name="guestNames"
        {...getGuestNamesFieldProps(t, form.watch('guestNames'))}
      />
    </EditSheet>
  );
}
