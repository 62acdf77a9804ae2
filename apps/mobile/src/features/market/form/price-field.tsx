import { Text } from '@serambi/ui-mobile';
import type { ComponentProps, ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormTextField } from '../../../common/forms/form-text-field';

export function PriceField<Input extends FieldValues, Output>(
  props: ComponentProps<typeof FormTextField<Input, Output>>,
): ReactElement {
  return (
    <FormTextField
      inputMode="decimal"
      leading={
        <Text color="textSecondary" style={{ flexShrink: 0 }}>
          S$
        </Text>
      }
      {...props}
    />
  );
}
