import {
  type CreateProviderInput,
  createProviderSchema,
  type ProviderCategory,
} from '@serambi/contracts/community';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { FormTextField } from '../../common/forms/form-text-field';
import { FormChipField } from '../community/drafts/form-chip-field';
import { useProviderCategoryOptions } from './provider-categories';

export interface ProviderFormValues extends Omit<CreateProviderInput, 'category'> {
  category: ProviderCategory | null;
}

export const providerFormSchema: z.ZodType<CreateProviderInput, ProviderFormValues> =
  createProviderSchema;

export function ProviderFields({
  control,
}: {
  control: Control<ProviderFormValues, unknown, CreateProviderInput>;
}): ReactElement {
  const { t } = useTranslation('recommendations');
  const categoryOptions = useProviderCategoryOptions();
  return (
    <>
      <FormTextField control={control} name="name" label={t('form.name')} autoCapitalize="words" />
      <FormTextField
        control={control}
        name="phone"
        label={t('form.phone')}
        hint={t('form.phoneHint')}
        inputMode="tel"
      />
      <FormChipField
        control={control}
        name="category"
        label={t('form.category')}
        options={categoryOptions}
      />
    </>
  );
}
