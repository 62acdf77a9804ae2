import { type CreateSavedSearchInput, createSavedSearchSchema } from '@serambi/contracts/community';
import { Badge, Text, useToast } from '@serambi/ui-mobile';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../common/forms/form-text-field';
import { useSchemaForm } from '../../../common/forms/use-schema-form';
import { useInvalidatePaths } from '../../../common/queries/use-invalidate-paths';
import { useApi } from '../../../common/session/session-context';
import type { DialogProps } from '../../community/dialogs/dialog-host';
import { FormSheet } from '../../community/dialogs/form-sheet';
import { useListingText } from '../use-listing-text';

export function SavedSearchSheet({
  criteria,
  ...dialog
}: DialogProps & { criteria: CreateSavedSearchInput }): ReactElement {
  const { t } = useTranslation(['market', 'common']);
  const { showToast } = useToast();
  const { http } = useApi();
  const invalidatePaths = useInvalidatePaths();
  const filterText = useListingText().describeCriteria(criteria);
  const form = useSchemaForm(createSavedSearchSchema, {
    namespace: 'market',
    defaultValues: { query: '', ...criteria },
  });

  const saveSearch = form.createSubmitHandler(async (body) => {
    await http.POST('/community/saved-searches', { body });
    dialog.onClose();
    showToast({
      message: t('savedSearch.saved'),
      action: {
        label: t('savedSearch.view'),
        onPress: () => router.navigate('/community/me/alerts'),
      },
    });
    void invalidatePaths('/community/saved-searches');
  });

  return (
    <FormSheet
      title={t('savedSearch.action')}
      error={form.submitError}
      submit={{
        label: t('savedSearch.submit'),
        isLoading: form.formState.isSubmitting,
        onPress: saveSearch,
      }}
      {...dialog}
    >
      <Text color="textSecondary">{t('savedSearch.explanation')}</Text>
      <FormTextField
        control={form.control}
        name="query"
        label={t('savedSearch.keywords')}
        labelSuffix={t('common:optional')}
        placeholder={t('savedSearch.placeholder')}
        autoCapitalize="none"
        onSubmitEditing={saveSearch}
      />
      {filterText !== '' && <Badge tone="info" icon="options-outline" label={filterText} />}
    </FormSheet>
  );
}
