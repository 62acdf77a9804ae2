import {
  type CreateListingInput,
  createListingSchema,
  type Listing,
  type ListingCategory,
  type ListingCondition,
  type ListingType,
  priceInputSchema,
} from '@serambi/contracts/community';
import { z } from 'zod';
import { formatPriceInput, optionalPriceInputSchema } from '../price-input';

export interface ListingFormValues {
  type: ListingType;
  title: string;
  body?: string;
  price: string;
  category: ListingCategory | null;
  condition?: ListingCondition | null;
}

const { title, body, category, condition } = createListingSchema.shape;
const sharedFields = { title, body, category, condition };

/** A field that the listing's type hides is ignored, whatever it holds. */
export const listingFormSchema: z.ZodType<CreateListingInput, ListingFormValues> = z
  .discriminatedUnion('type', [
    z.object({ ...sharedFields, type: z.literal('sale'), price: priceInputSchema }),
    z.object({
      ...sharedFields,
      type: z.literal('giveaway'),
      price: z.string().transform(() => null),
    }),
    z.object({ ...sharedFields, type: z.literal('request'), price: optionalPriceInputSchema }),
  ])
  .transform(({ price, ...listing }) => ({
    ...listing,
    priceCents: price,
    condition: listing.type === 'request' ? null : listing.condition,
  }));

export function buildListingFormValues(type: ListingType, listing?: Listing): ListingFormValues {
  return {
    type,
    title: listing?.title ?? '',
    body: listing?.body ?? '',
    price: type === 'giveaway' ? '' : formatPriceInput(listing?.priceCents),
    category: listing?.category ?? null,
    condition: listing?.condition ?? null,
  };
}
