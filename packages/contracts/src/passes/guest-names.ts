const NAME_SEPARATORS = /[\r\n\t,;，；、]/;
const LIST_MARKER = /^(?:\d{1,2}[.)]|[-*•])\s*/;
// WhatsApp pads the items of a copied list with word joiners and direction marks.
const INVISIBLE_CHARACTERS = /[\u200b\u200e\u200f\u2060]/g;

/** Splits typed or pasted text into names. Repeats stay, because two guests can share a name. */
export function parseGuestNames(text: string): string[] {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .split(NAME_SEPARATORS)
    .map((name) => name.trim().replace(LIST_MARKER, ''))
    .filter((name) => name !== '');
}
