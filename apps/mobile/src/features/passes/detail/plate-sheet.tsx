import { type Pass, updatePassSchema } from '@serambi/contracts/passes';
import { useToast } from '@serambi/ui-mobile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../common/forms/form-text-field';
import { useSchemaForm } from '../../../common/forms/use-schema-form';
import { getPlateFieldProps } from '../form/text-field-props';
import { EditSheet } from './edit-sheet';
import { usePassRequests } from './use-pass-requests';

const plateFormSchema = updatePassSchema.pick({ plate: true });

export function PlateSheet({ pass, onClose }: { pass: Pass; onClose(): void }): ReactElement {
  const { t } = useTranslation(['passes', 'common']);
  const { showToast } = useToast();
  const { updatePass } = usePassRequests(pass.id);
  const form = useSchemaForm(plateFormSchema, {
    namespace: 'passes',
    mode: 'onChange',
    defaultValues: { plate: pass.plate ?? '' },
  });
  const { isValid, isSubmitting } = form.formState;

  const submitForm = form.createSubmitHandler(async (changes) => {
    const { plate } = await updatePass(changes);
    showToast({ message: t(plate ? 'changePlate.done' : 'changePlate.removed') });
    onClose();
  });

  return (
    <EditSheet
      title={t(pass.plate ? 'changePlate.action' : 'changePlate.add')}
      error={form.submitError}
      submit={{
        label: t('common:save'),
        isDisabled: !isValid,
        isLoading: isSubmitting,
        onPress: submitForm,
      }}
      onClose={onClose}
    >
      <FormTextField
        autoFocus
        control={form.control}
        name="plate"
        hint={t('changePlate.description')}
        {...getPlateFieldProps(t, form.watch('plate') ?? '')}
      />
    </EditSheet>
  );
}
