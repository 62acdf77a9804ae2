import { type SQL, sql } from 'drizzle-orm';
import { passes } from './passes.tables';

const MAX_TERM_LENGTH = 40;
const MAX_QUERY_TERMS = 8;
const WORD = /\p{Script=Han}+|(?:(?!\p{Script=Han})[\p{L}\p{M}\p{N}])+/gu;
const LATIN_ACCENTS = /[\u0300-\u036f]/g;

/** Words hold only letters, marks and digits, so they need no escaping inside quotes. */
function splitWords(text: string): string[] {
  return text.normalize('NFKD').replace(LATIN_ACCENTS, '').toLowerCase().match(WORD) ?? [];
}

function quoteTerm(term: string): string {
  return `'${Array.from(term).slice(0, MAX_TERM_LENGTH).join('')}'`;
}

/** A Chinese name has no spaces, so each of its suffixes is a term. */
function expandWord(word: string): string[] {
  if (!/^\p{Script=Han}/u.test(word)) return [word];
  return Array.from(word).map((_, index, characters) => characters.slice(index).join(''));
}

/** Returns the tsvector literal of a pass. A plate is also found by its digits alone. */
export function buildSearchTerms(
  { visitorName, plate }: { visitorName?: string | null; plate?: string | null },
  groupTitle?: string | null,
): string {
  const text = [visitorName, groupTitle, plate, plate?.replace(/^\D+/, '')].join(' ');
  return splitWords(text).flatMap(expandWord).map(quoteTerm).join(' ');
}

/**
 * Matches passes that have every typed word, or all of them joined. Only the last word can be
 * incomplete, because the index reads every pass that a prefix covers.
 */
export function buildSearchFilter(query: string): SQL {
  const words = splitWords(query).slice(0, MAX_QUERY_TERMS);
  if (words.length === 0) return sql`false`;
  const alternatives = new Set(
    [words, [words.join('')]].map((terms) => `${terms.map(quoteTerm).join(' & ')}:*`),
  );
  return sql`${passes.searchTerms} @@ ${[...alternatives].join(' | ')}::tsquery`;
}
