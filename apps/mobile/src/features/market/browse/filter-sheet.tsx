import { type ListingQuery, listingCategorySchema } from '@serambi/contracts/community';
import { Button, Column, Row } from '@serambi/ui-mobile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSchemaForm } from '../../../common/forms/use-schema-form';
import type { DialogProps } from '../../community/dialogs/dialog-host';
import { FormSheet } from '../../community/dialogs/form-sheet';
import { FormChipField } from '../../community/drafts/form-chip-field';
import { PriceField } from '../form/price-field';
import { formatPriceInput, optionalPriceInputSchema } from '../price-input';
import { useListingCategoryOptions } from '../use-listing-text';

export type MarketFilters = Pick<ListingQuery, 'category' | 'minPriceCents' | 'maxPriceCents'>;

const filterFormSchema = z
  .object({
    category: listingCategorySchema.nullable(),
    minPrice: optionalPriceInputSchema,
    maxPrice: optionalPriceInputSchema,
  })
  .refine(
    ({ minPrice, maxPrice }) => minPrice === null || maxPrice === null || minPrice <= maxPrice,
    {
      path: ['maxPrice'],
      params: { code: 'below_minimum' },
    },
  );

interface FilterSheetProps extends DialogProps {
  filters: MarketFilters;
  onChange(filters: MarketFilters): void;
}

export function FilterSheet({ filters, onChange, ...dialog }: FilterSheetProps): ReactElement {
  const { t } = useTranslation('market');
  const categoryOptions = useListingCategoryOptions();
  const { control, handleSubmit } = useSchemaForm(filterFormSchema, {
    namespace: 'market',
    defaultValues: {
      category: filters.category ?? null,
      minPrice: formatPriceInput(filters.minPriceCents),
      maxPrice: formatPriceInput(filters.maxPriceCents),
    },
  });

  function applyFilters(nextFilters: MarketFilters): void {
    onChange(nextFilters);
    dialog.onClose();
  }

  const submitFilters = handleSubmit(({ category, minPrice, maxPrice }) =>
    applyFilters({
      category: category ?? undefined,
      minPriceCents: minPrice ?? undefined,
      maxPriceCents: maxPrice ?? undefined,
    }),
  );

  return (
    <FormSheet
      title={t('filters.title')}
      submit={{ label: t('filters.apply'), onPress: submitFilters }}
      footer={<Button variant="text" label={t('filters.clear')} onPress={() => applyFilters({})} />}
      {...dialog}
    >
      <FormChipField
        isOptional
        control={control}
        name="category"
        label={t('form.category')}
        options={categoryOptions}
      />
      <Row gap="md" align="flex-start">
        <Column flex={1}>
          <PriceField control={control} name="minPrice" label={t('filters.minPrice')} />
        </Column>
        <Column flex={1}>
          <PriceField control={control} name="maxPrice" label={t('filters.maxPrice')} />
        </Column>
      </Row>
    </FormSheet>
  );
}
