import { TextField, type TextFieldProps } from '@serambi/ui-mobile';
import type { ReactElement } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';

interface FormTextFieldProps<Input extends FieldValues, Output>
  extends Omit<TextFieldProps, 'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'> {
  control: Control<Input, unknown, Output>;
  name: Path<Input>;
}

export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Input, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={field.ref}
      value={field.value ?? ''}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
    />
  );
}
