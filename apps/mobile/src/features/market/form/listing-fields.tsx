import {
  COMMUNITY_LIMITS,
  type CreateListingInput,
  listingConditionSchema,
  listingTypeSchema,
} from '@serambi/contracts/community';
import { SegmentedControl } from '@serambi/ui-mobile';
import type { ReactElement } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../common/forms/form-text-field';
import { DraftPhotos } from '../../community/drafts/draft-photos';
import { FormChipField } from '../../community/drafts/form-chip-field';
import { TextWarnings } from '../../community/drafts/text-warnings';
import type { DraftController } from '../../community/drafts/use-draft-form';
import { useListingCategoryOptions } from '../use-listing-text';
import type { ListingFormValues } from './listing-form-schema';
import { PriceField } from './price-field';

interface ListingFieldsProps {
  control: Control<ListingFormValues, unknown, CreateListingInput>;
  draft: DraftController;
}

export function ListingFields({ control, draft }: ListingFieldsProps): ReactElement {
  const { t } = useTranslation(['market', 'common']);
  const categoryOptions = useListingCategoryOptions();
  const { field: typeField } = useController({ control, name: 'type' });
  const texts = useWatch({ control, name: ['title', 'body'] });
  const type = typeField.value;

  return (
    <>
      <SegmentedControl
        accessibilityLabel={t('form.type')}
        options={listingTypeSchema.options.map((value) => ({ value, label: t(`types.${value}`) }))}
        value={type}
        onChange={typeField.onChange}
      />
      <DraftPhotos draft={draft} />
      <FormTextField
        control={control}
        name="title"
        label={t('form.title')}
        placeholder={t(`form.titlePlaceholders.${type}`)}
        counterLimit={COMMUNITY_LIMITS.titleLength}
      />
      <TextWarnings isListing text={texts.join('\n')} />
      {type !== 'giveaway' && (
        <PriceField
          control={control}
          name="price"
          label={t(type === 'sale' ? 'form.price' : 'form.budget')}
          labelSuffix={type === 'sale' ? undefined : t('common:optional')}
        />
      )}
      <FormChipField
        control={control}
        name="category"
        label={t('form.category')}
        options={categoryOptions}
      />
      {type !== 'request' && (
        <FormChipField
          isOptional
          control={control}
          name="condition"
          label={t('form.condition')}
          options={listingConditionSchema.options.map((value) => ({
            value,
            label: t(`conditions.${value}`),
          }))}
        />
      )}
      <FormTextField
        multiline
        control={control}
        name="body"
        label={t('form.description')}
        labelSuffix={t('common:optional')}
        placeholder={t('form.descriptionPlaceholder')}
        counterLimit={COMMUNITY_LIMITS.postLength}
      />
    </>
  );
}
