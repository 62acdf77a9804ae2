import type { EstateListing } from '@serambi/contracts/estates';
import { residentRoleSchema } from '@serambi/contracts/residents';
import { ChipGroup, type ChipOption, Field } from '@serambi/ui-mobile';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../common/forms/form-text-field';
import { QueryState } from '../../common/queries/query-state';
import { useApi } from '../../common/session/session-context';
import { EstatePicker } from './estate-picker';
import { PurposeNotice } from './purpose-notice';
import type { RegistrationForm } from './registration-form';

interface RegistrationFieldsProps {
  form: RegistrationForm;
  hasMobileField?: boolean;
}

interface ChoiceFieldProps extends Pick<RegistrationForm, 'control'> {
  name: 'block' | 'role';
  label: string;
  options: ChipOption<string>[];
}

function ChoiceField({ control, name, label, options }: ChoiceFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} error={fieldState.error?.message}>
      <ChipGroup
        accessibilityLabel={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}

function LoadedFields({
  form,
  hasMobileField,
  estates,
}: RegistrationFieldsProps & { estates: EstateListing[] }): ReactElement {
  const { t } = useTranslation('auth');
  const { control } = form;
  const { field, fieldState } = useController({ control, name: 'estateId' });
  const estate = estates.find(({ id }) => id === field.value);
  const isEstateUnknown = field.value !== '' && !estate;

  return (
    <>
      <EstatePicker
        estates={estates}
        selectedEstate={estate}
        error={isEstateUnknown ? t('fieldErrors.unknown_estate') : fieldState.error?.message}
        onSelect={({ id }) => {
          field.onChange(id);
          form.setValue('block', '');
        }}
      />
      {estate && (
        <ChoiceField
          control={control}
          name="block"
          label={t('register.block')}
          options={estate.blocks.map((block) => ({ value: block, label: block }))}
        />
      )}
      <FormTextField
        control={control}
        name="unitNumber"
        label={t('register.unitNumber')}
        hint={t('register.unitNumberHint')}
        keyboardType="numbers-and-punctuation"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <ChoiceField
        control={control}
        name="role"
        label={t('register.role')}
        options={residentRoleSchema.options.map((role) => ({
          value: role,
          label: t(`roles.${role}`),
        }))}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('register.name')}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus(hasMobileField ? 'mobile' : 'email')}
      />
      {hasMobileField && (
        <FormTextField
          control={control}
          name="mobile"
          label={t('register.mobile')}
          hint={t('register.mobileHint')}
          inputMode="tel"
          autoComplete="tel"
        />
      )}
      <FormTextField
        control={control}
        name="email"
        label={t('register.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <PurposeNotice dataProtectionContact={estate?.dataProtectionContact} />
    </>
  );
}

export function RegistrationFields(props: RegistrationFieldsProps): ReactElement {
  const query = useApi().useQuery('get', '/estates');
  return (
    <QueryState query={query}>
      {({ items }) => <LoadedFields {...props} estates={items} />}
    </QueryState>
  );
}
