import type { FieldErrors } from 'react-hook-form';
import type { PassFormValues } from './pass-form-values';

/** The props of a group of fields that are picked rather than typed. */
export interface FieldGroupProps {
  values: PassFormValues;
  errors: FieldErrors<PassFormValues>;
  onChange(changes: Partial<PassFormValues>): void;
}
