import {
  ABUSIVE_TERMS,
  ALLOWED_PHRASES,
  PROHIBITED_GOODS_TERMS,
  TRADE_TERMS,
} from './filter-terms';
import type { CommunityRule } from './rules';

export type TextWarning = 'unit_number' | 'vehicle_plate' | 'phone_number';

export interface HeldTerm {
  rule: Extract<CommunityRule, 'respect' | 'prohibited_goods'>;
  term: string;
}

// Fails only between two Latin letters or digits, because Chinese has no spaces between words.
const WORD_BOUNDARY = '(?:(?<![a-z0-9])|(?![a-z0-9]))';

function compileTerms(terms: string[], flags = ''): RegExp {
  return new RegExp(`${WORD_BOUNDARY}(?:${terms.join('|')})${WORD_BOUNDARY}`, flags);
}

const ABUSE = compileTerms(ABUSIVE_TERMS);
const PROHIBITED_GOODS = compileTerms(PROHIBITED_GOODS_TERMS);
const ALLOWED = compileTerms(ALLOWED_PHRASES, 'g');
const TRADE = compileTerms(TRADE_TERMS);
const NRIC = /\b[stfgm]-?\d{7}-?[a-z]\b|\b[stfgm] \d{7} [a-z]\b/;

const WARNING_PATTERNS: [TextWarning, RegExp][] = [
  ['unit_number', /(?:# ?|\bunit #?)b?\d{1,2} ?[-–—] ?\d{1,4}[a-z]?\b/],
  [
    'vehicle_plate',
    /\b(?!sgd)(?:s[b-z][a-z]|[fg]b[a-z]) ?\d{1,4}[a-z]\b|\b(?!sgd)s[b-n][a-z] \d{4} [b-z]\b/,
  ],
  ['phone_number', /(?:\+65 ?|\b)[689]\d{3}[ -]?\d{4}\b/],
];

function normalizeText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ');
}

export function containsNric(text: string): boolean {
  return NRIC.test(normalizeText(text));
}

/**
 * Returns the term for which public text is held for review. Outside a listing, goods count only
 * beside a word of trade, so that "Found a kitten" and "Lost my access card" are published.
 */
export function findHeldTerm(text: string, { isListing = false } = {}): HeldTerm | null {
  const normalizedText = normalizeText(text);
  const abusiveTerm = ABUSE.exec(normalizedText)?.[0];
  if (abusiveTerm) return { rule: 'respect', term: abusiveTerm };
  if (!isListing && !TRADE.test(normalizedText)) return null;
  const goodsTerm = PROHIBITED_GOODS.exec(normalizedText.replace(ALLOWED, ' '))?.[0];
  return goodsTerm ? { rule: 'prohibited_goods', term: goodsTerm } : null;
}

/** Personal details that a composer points out before public text is sent. */
export function findTextWarnings(text: string): TextWarning[] {
  const normalizedText = normalizeText(text);
  return WARNING_PATTERNS.filter(([, pattern]) => pattern.test(normalizedText)).map(
    ([warning]) => warning,
  );
}
