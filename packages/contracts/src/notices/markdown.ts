import MarkdownIt from 'markdown-it';

const ALLOWED_LINK = /^(https?:\/\/|mailto:|tel:)/i;
const SUMMARY_LENGTH = 160;

/**
 * The one Markdown dialect of the app, the console's preview and summaries. HTML stays text, an
 * image becomes its description, and a link is for the web, mail or phone.
 */
function createNoticeParser(): MarkdownIt {
  const parser = new MarkdownIt({ html: false, breaks: true, linkify: true });
  parser.validateLink = (url) => ALLOWED_LINK.test(url);
  parser.core.ruler.push('replace_images', ({ tokens }) => {
    for (const token of tokens.flatMap((block) => block.children ?? [])) {
      if (token.type !== 'image') continue;
      Object.assign(token, { type: 'text', tag: '', attrs: null, children: null });
    }
  });
  return parser;
}

export const noticeParser = createNoticeParser();

export function summarizeNotice(body: string): string {
  const blockTexts = noticeParser
    .parse(body, {})
    .map(({ children, content }) =>
      children
        ? children.map((token) => (token.tag === 'br' ? ' ' : token.content)).join('')
        : content,
    );
  const characters = Array.from(blockTexts.join(' ').replace(/\s+/g, ' ').trim());
  const summary = characters.slice(0, SUMMARY_LENGTH).join('');
  return characters.length > SUMMARY_LENGTH ? `${summary.trimEnd()}…` : summary;
}
