import { formatPrice, priceInputSchema } from '@serambi/contracts/community';
import { z } from 'zod';

/** A price field that can be left empty, whose output is cents or null. */
export const optionalPriceInputSchema = z
  .string()
  .transform((input) => (input.trim() === '' ? null : input))
  .pipe(priceInputSchema.nullable());

/** The text of a price field, which shows the currency beside it. */
export function formatPriceInput(priceCents: number | null | undefined): string {
  return typeof priceCents === 'number' ? formatPrice(priceCents).replace(/S\$|,/g, '') : '';
}
