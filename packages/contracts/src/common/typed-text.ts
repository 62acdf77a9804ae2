/**
 * Undoes what keyboards and the clipboard add to a typed value: full-width characters, invisible
 * direction marks, typographic dashes and surrounding space.
 */
export function normalizeTypedText(input: string): string {
  return input
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/[\p{Pd}\u2212]/gu, '-')
    .trim();
}
