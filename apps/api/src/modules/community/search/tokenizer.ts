import { type SQL, sql } from 'drizzle-orm';
import { stemmer } from 'stemmer';

// PostgreSQL's parser does not split Chinese, and refuses a token over 2,046 bytes.
const SEGMENT = /\p{Script=Han}+|(?:(?!\p{Script=Han})[\p{L}\p{N}]\p{M}{0,4}){1,64}/gu;
const HAN = /^\p{Script=Han}/u;
const ENGLISH_WORD = /^[a-z]+$/;

function splitSegments(text: string): string[] {
  const normalizedText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/(?<=\p{Script=Latin})\p{M}+/gu, '')
    .normalize('NFC');
  return normalizedText.match(SEGMENT) ?? [];
}

function listAdjacentPairs(segment: string): string[] {
  const characters = Array.from(segment);
  return characters.slice(1).map((character, index) => characters[index] + character);
}

function getStem(word: string): string {
  return ENGLISH_WORD.test(word) ? stemmer(word) : word;
}

/** Whole words and their English stems, and for Han text every character and adjacent pair. */
export function tokenizeText(text: string): string[] {
  const tokens = splitSegments(text).flatMap((segment) =>
    HAN.test(segment) ? [...segment, ...listAdjacentPairs(segment)] : [segment, getStem(segment)],
  );
  return [...new Set(tokens)];
}

export function buildSearchVector(text: string): SQL {
  return sql`array_to_tsvector(${sql.param(tokenizeText(text))}::text[])`;
}

function buildTerms(segment: string): string[] {
  const pairs = listAdjacentPairs(segment);
  if (pairs.length === 0) return [`'${segment}'`];
  if (HAN.test(segment)) return pairs.map((pair) => `'${pair}'`);
  return [`('${segment}':* | '${getStem(segment)}')`];
}

/**
 * Returns tsquery text that needs every word of `query`, by prefix or stem, or null when `query`
 * has no words. A segment has only letters, digits and marks, so it needs no escaping.
 */
export function buildTextQuery(query: string): string | null {
  return splitSegments(query).flatMap(buildTerms).join(' & ') || null;
}
