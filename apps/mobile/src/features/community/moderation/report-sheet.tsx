import {
  type CreateReportInput,
  createReportSchema,
  reportReasonSchema,
} from '@serambi/contracts/community';
import { Banner, RadioRow, Text, useToast } from '@serambi/ui-mobile';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormTextField } from '../../../common/forms/form-text-field';
import { useSchemaForm } from '../../../common/forms/use-schema-form';
import { useInvalidatePaths } from '../../../common/queries/use-invalidate-paths';
import { useApi } from '../../../common/session/session-context';
import type { DialogProps } from '../dialogs/dialog-host';
import { FormSheet } from '../dialogs/form-sheet';
import { COMMUNITY_PATHS } from '../invalidations';

interface ReportSheetProps extends DialogProps, Pick<CreateReportInput, 'targetType' | 'targetId'> {
  onReported?(): void;
}

export function ReportSheet({
  targetType,
  targetId,
  onReported,
  ...dialog
}: ReportSheetProps): ReactElement {
  const { t } = useTranslation(['community', 'common']);
  const { showToast } = useToast();
  const { http } = useApi();
  const invalidatePaths = useInvalidatePaths();
  const form = useSchemaForm(createReportSchema, {
    namespace: 'community',
    defaultValues: { targetType, targetId, note: '' },
  });
  const { field: reason } = useController({ control: form.control, name: 'reason' });

  const submitReport = form.createSubmitHandler(async (body) => {
    await http.POST('/community/reports', { body });
    dialog.onClose();
    showToast({ message: t('report.sent') });
    onReported?.();
    void invalidatePaths(...COMMUNITY_PATHS);
  });

  return (
    <FormSheet
      title={t('report.title')}
      error={form.submitError}
      submit={{
        label: t('report.submit'),
        isDisabled: !reason.value,
        isLoading: form.formState.isSubmitting,
        onPress: submitReport,
      }}
      {...dialog}
    >
      <Text variant="secondary" color="textSecondary">
        {t(targetType === 'message' ? 'report.messagePrivacy' : 'report.privacy')}
      </Text>
      <View role="radiogroup" aria-label={t('report.title')}>
        {reportReasonSchema.options.map((value) => (
          <RadioRow
            key={value}
            label={t(`report.reasons.${value}`)}
            isSelected={reason.value === value}
            onPress={() => reason.onChange(value)}
          />
        ))}
      </View>
      {reason.value === 'threat' && <Banner tone="warning" message={t('report.emergency')} />}
      <FormTextField
        multiline
        control={form.control}
        name="note"
        label={t('report.note')}
        labelSuffix={t('common:optional')}
        style={{ minHeight: 72 }}
      />
    </FormSheet>
  );
}
