import { type Listing, type ListingType, listingTypeSchema } from '@serambi/contracts/community';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '../../../common/go-back';
import { useInvalidatePaths } from '../../../common/queries/use-invalidate-paths';
import { useApi } from '../../../common/session/session-context';
import { DraftScreen } from '../../community/drafts/draft-screen';
import { useDraftForm } from '../../community/drafts/use-draft-form';
import { ItemScreen } from '../../community/item-screen';
import { buildIdParams } from '../../community/queries';
import { useFocusedNavigation } from '../../community/use-focused-navigation';
import { LISTING_PATHS } from '../invalidations';
import { useListing } from '../use-listing';
import { ListingFields } from './listing-fields';
import { buildListingFormValues, listingFormSchema } from './listing-form-schema';

function ListingForm({
  initialType,
  listing,
}: {
  initialType: ListingType;
  listing?: Listing;
}): ReactElement {
  const { t } = useTranslation(['market', 'common']);
  const api = useApi();
  const invalidatePaths = useInvalidatePaths();
  const navigateIfFocused = useFocusedNavigation();
  const creation = api.useMutation('post', '/community/listings');
  const { form, draft, createSubmitHandler } = useDraftForm(listingFormSchema, {
    draftKey: `listing.${listing?.id ?? 'new'}`,
    namespace: 'market',
    initialValues: buildListingFormValues(initialType, listing),
    initialPhotos: listing?.photos,
  });
  const { isSubmitting, isSubmitted, errors } = form.formState;
  const hasFieldErrors = isSubmitted && Object.keys(errors).length > 0;

  const submitListing = createSubmitHandler(async (values, { photoIds, headers }) => {
    const body = { ...values, photoIds };
    if (listing) {
      await api.http.PATCH('/community/listings/{id}', { ...buildIdParams(listing.id), body });
      await invalidatePaths(...LISTING_PATHS);
      navigateIfFocused(goBack);
    } else {
      const { id } = await creation.mutateAsync({ headers, body });
      void invalidatePaths(...LISTING_PATHS);
      navigateIfFocused(() => router.replace(`/community/listings/${id}`));
    }
  });

  return (
    <DraftScreen
      title={t(listing ? 'form.editTitle' : 'form.newTitle')}
      draft={draft}
      error={hasFieldErrors ? t('common:errors.invalid_input') : form.submitError}
      submit={{
        label: t(listing ? 'common:save' : 'form.submit'),
        isLoading: isSubmitting,
        onPress: submitListing,
      }}
    >
      <ListingFields control={form.control} draft={draft} />
    </DraftScreen>
  );
}

export function NewListingScreen(): ReactElement {
  return (
    <ListingForm initialType={listingTypeSchema.catch('sale').parse(useLocalSearchParams().type)} />
  );
}

export function EditListingScreen(): ReactElement {
  const { t } = useTranslation('market');
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ItemScreen title={t('form.editTitle')} query={useListing(id)}>
      {(listing) => <ListingForm initialType={listing.type} listing={listing} />}
    </ItemScreen>
  );
}
