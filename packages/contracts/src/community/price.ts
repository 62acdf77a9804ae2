import { createParsedSchema } from '../common';
import { COMMUNITY_LIMITS } from './limits';

const PRICE = /^(?:s?\$|sgd)?\s*(\d{1,9}|[1-9]\d{0,2}(?:,\d{3}){1,2})(?:\.(\d{1,2}))?$/i;

/** Converts a typed amount, such as `S$ 1,200.50`, to cents. An ambiguous one gives null. */
export function parsePrice(input: string): number | null {
  // Only full-width forms are normalized: NFKC would also turn `5²` into `52`.
  const asciiInput = input.replace(/[\uff01-\uff5e]/g, (character) => character.normalize('NFKC'));
  const [, dollars, cents = ''] = PRICE.exec(asciiInput.trim()) ?? [];
  if (dollars === undefined) return null;
  return Number(dollars.replaceAll(',', '')) * 100 + Number(cents.padEnd(2, '0'));
}

/** Formats cents as `S$1,200` or `S$19.90`. */
export function formatPrice(priceCents: number): string {
  const dollars = String(Math.floor(priceCents / 100)).replace(/\B(?=(\d{3})+$)/g, ',');
  const cents = priceCents % 100;
  return cents === 0 ? `S$${dollars}` : `S$${dollars}.${String(cents).padStart(2, '0')}`;
}

/** A form's price field, whose output is cents. */
export const priceInputSchema = createParsedSchema(parsePrice, 'invalid_price').refine(
  (priceCents) => priceCents <= COMMUNITY_LIMITS.priceCents,
  { params: { code: 'price_too_high', limit: COMMUNITY_LIMITS.priceCents / 100 } },
);
