const ZERO_WIDTH_SPACE = '\u200B';
/** About the number of characters in one line of a list row at 320 pt. */
const MAX_UNBROKEN_LENGTH = 20;

/**
 * For display only. Lets `email` wrap before the `@`, and before the dots of a long local part or
 * domain, instead of inside a word.
 */
export function formatEmail(email: string): string {
  return email
    .split(/(?=@)/)
    .flatMap((part) => (part.length > MAX_UNBROKEN_LENGTH ? part.split(/(?=\.)/) : part))
    .join(ZERO_WIDTH_SPACE);
}
