import { mobileSchema } from '@serambi/contracts/auth';
import { applicationSchema } from '@serambi/contracts/residents';
import type { z } from 'zod';
import { type SchemaForm, useSchemaForm } from '../../common/forms/use-schema-form';

const registrationFormSchema = applicationSchema.extend({ mobile: mobileSchema });

type RegistrationInput = z.input<typeof registrationFormSchema>;
export type RegistrationValues = z.output<typeof registrationFormSchema>;
export type RegistrationForm = SchemaForm<RegistrationInput, RegistrationValues>;

export function useRegistrationForm(initialValues: Partial<RegistrationInput>): RegistrationForm {
  return useSchemaForm(registrationFormSchema, {
    namespace: 'auth',
    defaultValues: {
      estateId: '',
      block: '',
      unitNumber: '',
      role: undefined,
      name: '',
      mobile: '',
      email: '',
      ...initialValues,
    },
  });
}
