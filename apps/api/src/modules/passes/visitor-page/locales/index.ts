import { en, type VisitorTexts } from './en';
import { ms } from './ms';
import { ta } from './ta';
import { zh } from './zh';

export type { VisitorTexts };

export const TEXTS_BY_LANGUAGE = new Map(Object.entries({ en, zh, ms, ta }));

/** Picks the chosen language, else the browser's first one that the page has, else English. */
export function selectTexts(chosenLanguage: unknown, acceptLanguage = ''): VisitorTexts {
  const browserLanguages = acceptLanguage
    .split(',')
    .map((range) => range.trim().split(/[-;]/)[0]?.toLowerCase());
  return (
    [chosenLanguage, ...browserLanguages]
      .map((language) => TEXTS_BY_LANGUAGE.get(String(language)))
      .find(Boolean) ?? en
  );
}
