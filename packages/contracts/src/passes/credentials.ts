export const PASS_CODE_PREFIX = 'VP1';

const PASS_CODE = new RegExp(`^${PASS_CODE_PREFIX}[0-9A-F]{32}$`, 'i');

/** Returns the canonical QR payload, or null when `input` is not one. */
export function parsePassCode(input: string): string | null {
  const code = input.trim();
  return PASS_CODE.test(code) ? code.toUpperCase() : null;
}

/** Returns the 8 digits of a short code, typed with or without a separator in the middle. */
export function parseShortCode(input: string): string | null {
  return /^(\d{4})[\s-]?(\d{4})$/.exec(input.trim())?.slice(1).join('') ?? null;
}

export function formatShortCode(shortCode: string): string {
  return `${shortCode.slice(0, 4)} ${shortCode.slice(4)}`;
}
