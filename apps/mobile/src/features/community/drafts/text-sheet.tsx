import type { QueryPath } from '@serambi/api-client';
import { COMMUNITY_LIMITS } from '@serambi/contracts/community';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { FormTextField } from '../../../common/forms/form-text-field';
import { useInvalidatePaths } from '../../../common/queries/use-invalidate-paths';
import type { DialogProps } from '../dialogs/dialog-host';
import { FormSheet } from '../dialogs/form-sheet';
import { TextWarnings } from './text-warnings';
import { useDraftForm } from './use-draft-form';

interface TextSheetProps extends DialogProps {
  title: string;
  label: string;
  hint?: string;
  submitLabel: string;
  draftKey: string;
  bodySchema: z.ZodString;
  initialBody: string;
  saveBody(body: string): Promise<unknown>;
  stalePaths: readonly QueryPath[];
}

/** Edits one short public text, such as a comment or a recommendation's note. */
export function TextSheet({
  label,
  hint,
  submitLabel,
  draftKey,
  bodySchema,
  initialBody,
  saveBody,
  stalePaths,
  ...sheetProps
}: TextSheetProps): ReactElement {
  const invalidatePaths = useInvalidatePaths();
  const { form, createSubmitHandler } = useDraftForm(z.object({ body: bodySchema }), {
    draftKey,
    namespace: 'community',
    initialValues: { body: initialBody },
  });
  const submitText = createSubmitHandler(async ({ body }) => {
    await saveBody(body);
    sheetProps.onClose();
    void invalidatePaths(...stalePaths);
  });

  return (
    <FormSheet
      error={form.submitError}
      submit={{ label: submitLabel, isLoading: form.formState.isSubmitting, onPress: submitText }}
      {...sheetProps}
    >
      <FormTextField
        multiline
        control={form.control}
        name="body"
        label={label}
        hint={hint}
        counterLimit={COMMUNITY_LIMITS.commentLength}
      />
      <TextWarnings text={form.watch('body')} />
    </FormSheet>
  );
}
