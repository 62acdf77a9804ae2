export interface WebLink {
  url: string;
  host: string;
}

interface TextSegment {
  /** Index of the segment's first character in the whole text. */
  offset: number;
  text: string;
  link?: WebLink;
}

// ASCII only, so that a look-alike letter cannot enter a host and Chinese text ends a link.
const URL_TAIL = /[\w\-.~:/?#@!$&'*+,;=%]*[\w\-/=]/.source;
/** After a space, a bracket or Chinese text, which excludes the domain of an email address. */
const WORD_START = /(?<![^\s(\u3000-\u9fff\uff00-\uffef])/.source;
/** The top-level domains of link shorteners need a path, because `ok.me too` is not a link. */
const BARE_HOST = /(?:[a-z\d-]+\.)+(?:com|net|org|sg|(?:me|ly|gl|gle)(?=\/))(?![\w@-]|\.\w)/.source;
const LINK_PATTERN = new RegExp(
  `\\b(?:https?://|www\\.)${URL_TAIL}|${WORD_START}${BARE_HOST}(?:/${URL_TAIL})?`,
  'gi',
);

function parseLink(text: string): WebLink | null {
  try {
    const { href, hostname } = new URL(/^https?:/i.test(text) ? text : `https://${text}`);
    return /\.[a-z\d]/i.test(hostname) ? { url: href, host: hostname.toLowerCase() } : null;
  } catch {
    return null;
  }
}

/** Splits `text` into plain segments and web links, each with the host that it really opens. */
export function splitLinks(text: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const { 0: linkText, index } of text.matchAll(LINK_PATTERN)) {
    const link = parseLink(linkText);
    if (!link) continue;
    segments.push(
      { offset, text: text.slice(offset, index) },
      { offset: index, text: linkText, link },
    );
    offset = index + linkText.length;
  }
  return [...segments, { offset, text: text.slice(offset) }].filter(
    (segment) => segment.text !== '',
  );
}
