import { zodResolver } from '@hookform/resolvers/zod';
import { isApiError } from '@serambi/api-client';
import { getFieldIssue } from '@serambi/contracts/common';
import type { BaseSyntheticEvent } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  type RegisterOptions,
  type UseFormRegisterReturn,
  type UseFormReturn,
  useForm,
} from 'react-hook-form';
import type { z } from 'zod';
import { getErrorText, getFieldErrorText } from '../api/error-text';
import { type ActionOptions, useAction } from '../api/use-action';

interface ApiFormOptions<Input, Output, Result> extends ActionOptions<NoInfer<Output>, Result> {
  schema: z.ZodType<Output, Input>;
  defaultValues: NoInfer<DefaultValues<Input>>;
}

export interface FormSubmission {
  submitForm: (event?: BaseSyntheticEvent) => Promise<void>;
  isSubmitting: boolean;
  /** A failure that belongs to no field. */
  formError: string | undefined;
}

export interface ApiForm<Input extends FieldValues, Output = Input>
  extends UseFormReturn<Input, unknown, Output>,
    FormSubmission {
  /** Props that bind a field to `name` and show its error. */
  getFieldProps(
    name: Path<Input>,
    options?: RegisterOptions<Input>,
  ): UseFormRegisterReturn & { error: string | undefined };
  getError(name: Path<Input>): string | undefined;
}

/** A form over a shared schema. The server's field errors appear like the schema's own. */
export function useApiForm<Input extends FieldValues, Output, Result>({
  schema,
  defaultValues,
  ...actionOptions
}: ApiFormOptions<Input, Output, Result>): ApiForm<Input, Output> {
  const { errorMessages } = actionOptions;
  const action = useAction({ ...actionOptions, isErrorInline: true });
  const form = useForm<Input, unknown, Output>({
    defaultValues,
    resolver: zodResolver(schema, {
      error: (issue) => getFieldErrorText(getFieldIssue(issue), errorMessages),
    }),
  });
  const { errors, isSubmitting } = form.formState;

  function showFailure(error: unknown): void {
    const fieldErrors = isApiError(error) ? error.fieldErrors : [];
    if (fieldErrors.length === 0) {
      form.setError('root', { message: getErrorText(error, errorMessages) });
    }
    for (const fieldError of fieldErrors.toReversed()) {
      const name = fieldError.path as Path<Input>;
      const message = getFieldErrorText(fieldError, errorMessages);
      const hasField = form.getValues(name) !== undefined;
      form.setError(hasField ? name : 'root', { message }, { shouldFocus: true });
    }
  }

  const getError = (name: Path<Input>): string | undefined =>
    form.getFieldState(name, form.formState).error?.message;
  const submitForm = form.handleSubmit(async (values) => {
    await action.mutateAsync(values).catch(showFailure);
  });
  return {
    ...form,
    submitForm,
    isSubmitting,
    formError: errors.root?.message,
    getError,
    getFieldProps: (name, options) => ({ ...form.register(name, options), error: getError(name) }),
  };
}
