import { verifyCodeSchema } from '@serambi/contracts/auth';
import { Banner, Button, CodeField, Sheet, Text } from '@serambi/ui-mobile';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../common/forms/use-schema-form';

const codeFormSchema = verifyCodeSchema.pick({ code: true });

interface CodeSheetProps {
  destination: string;
  hint?: string;
  onVerify(code: string): Promise<void>;
  onResend(): Promise<unknown>;
  onClose(): void;
}

export function CodeSheet({
  destination,
  hint,
  onVerify,
  onResend,
  onClose,
}: CodeSheetProps): ReactElement {
  const { t } = useTranslation('auth');
  const form = useSchemaForm(codeFormSchema, {
    namespace: 'auth',
    defaultValues: { code: '' },
    mode: 'onSubmit',
    reValidateMode: 'onSubmit',
  });
  const { field, fieldState } = useController({ control: form.control, name: 'code' });
  const submitCode = form.createSubmitHandler(({ code }) => onVerify(code));
  const resend = useMutation({
    mutationFn: onResend,
    onSuccess: () => form.reset(),
    onError: form.showServerError,
  });

  return (
    <Sheet
      isOpen
      title={t('code.title')}
      onClose={onClose}
      footer={
        <>
          {form.submitError ? <Banner tone="error" message={form.submitError} /> : null}
          <Button
            label={t('code.confirm')}
            isLoading={form.formState.isSubmitting}
            onPress={submitCode}
          />
          <Button
            variant="text"
            label={t('code.resend')}
            isLoading={resend.isPending}
            onPress={() => resend.mutate()}
          />
        </>
      }
    >
      <Text color="textSecondary">{t('code.sent', { destination })}</Text>
      <CodeField
        autoFocus
        isLabelHidden
        ref={field.ref}
        label={t('code.label')}
        hint={resend.isSuccess ? t('code.resent') : hint}
        error={fieldState.error?.message}
        value={field.value}
        onChangeText={(code) => {
          form.clearErrors();
          field.onChange(code);
        }}
        onComplete={submitCode}
      />
    </Sheet>
  );
}
