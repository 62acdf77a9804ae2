import { zodResolver } from '@hookform/resolvers/zod';
import { isApiError } from '@serambi/api-client';
import { getFieldIssue } from '@serambi/contracts/common';
import { useRef, useState } from 'react';
import {
  type FieldValues,
  get,
  type Path,
  type UseFormProps,
  type UseFormReturn,
  useForm,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import type { Namespace } from '../../locales';
import { getErrorText, getFieldErrorText } from '../i18n/error-text';

interface SchemaFormOptions<Input extends FieldValues, Output>
  extends Omit<UseFormProps<Input, unknown, Output>, 'resolver'> {
  /** The namespace whose `errors` and `fieldErrors` take precedence. */
  namespace: Namespace;
}

export interface SchemaForm<Input extends FieldValues, Output>
  extends UseFormReturn<Input, unknown, Output> {
  /** Why the last save failed, when no field is the cause. */
  submitError: string | null;
  /** Shows the server's field errors beside their fields, and any other in `submitError`. */
  showServerError(error: unknown): void;
  /** Like `handleSubmit`, and passes a rejection of `save` to `showServerError`. */
  createSubmitHandler(save: (values: Output) => Promise<unknown>): () => Promise<void>;
}

/** A form that validates with the schema the server uses, and translates the errors of both. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  { namespace, ...options }: SchemaFormOptions<NoInfer<Input>, NoInfer<Output>>,
): SchemaForm<Input, Output> {
  const { i18n } = useTranslation();
  // Not a root error of the form, which would clear isValid and disable the button for a retry.
  const [submitError, setSubmitError] = useState<string | null>(null);
  const isSubmittingRef = useRef(false);
  const form = useForm<Input, unknown, Output>({
    mode: 'onTouched',
    ...options,
    resolver: zodResolver(schema, {
      error: (issue) =>
        getFieldErrorText(i18n, namespace, issue.path?.join('.') ?? '', getFieldIssue(issue)),
    }),
  });

  function showServerError(error: unknown): void {
    const fieldErrors = (isApiError(error) ? error.fieldErrors : []).filter(
      ({ path }) => get(form.getValues(), path) !== undefined,
    );
    for (const [index, { path, ...issue }] of fieldErrors.entries()) {
      const message = getFieldErrorText(i18n, namespace, path, issue);
      form.setError(path as Path<Input>, { type: 'server', message }, { shouldFocus: index === 0 });
    }
    if (fieldErrors.length === 0) setSubmitError(getErrorText(i18n, namespace, error));
  }

  function createSubmitHandler(save: (values: Output) => Promise<unknown>): () => Promise<void> {
    return async () => {
      if (isSubmittingRef.current) return;
      isSubmittingRef.current = true;
      setSubmitError(null);
      await form
        .handleSubmit((values) => save(values))()
        .catch(showServerError);
      isSubmittingRef.current = false;
    };
  }

  return { ...form, submitError, showServerError, createSubmitHandler };
}
