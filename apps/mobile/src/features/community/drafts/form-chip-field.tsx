import { ChipGroup, type ChipOption, Field } from '@serambi/ui-mobile';
import type { ReactElement } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

interface FormChipFieldProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: Path<Input>;
  label: string;
  options: ChipOption<string | number>[];
  isLabelHidden?: boolean;
  isScrollable?: boolean;
  /** Tapping the selected chip sets the field to null. */
  isOptional?: boolean;
}

export function FormChipField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  isLabelHidden,
  isOptional,
  ...groupProps
}: FormChipFieldProps<Input, Output>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  return (
    <Field
      label={label}
      labelSuffix={isOptional ? t('optional') : undefined}
      isLabelHidden={isLabelHidden}
      error={fieldState.error?.message}
    >
      <ChipGroup
        accessibilityLabel={label}
        value={field.value}
        onChange={(value) => field.onChange(isOptional && value === field.value ? null : value)}
        {...groupProps}
      />
    </Field>
  );
}
