const PAGE_URL = /^\/p\/([0-9a-f]*)[.,;:!)/]*(?=\?|$)/i;
const UNKNOWN_TOKEN = 'unknown';

/** Drops the punctuation that a link collects in a message. Any other `url` is unchanged. */
export function normalizeVisitorUrl(url: string): string {
  return url.replace(PAGE_URL, (_, token: string) => `/p/${token.toLowerCase() || UNKNOWN_TOKEN}`);
}
