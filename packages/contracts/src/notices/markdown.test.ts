import { expect, test } from 'vitest';
import { noticeParser, summarizeNotice } from './markdown';

test.each([
  ['<img src=x onerror=alert(1)>', '&lt;img src=x onerror=alert(1)&gt;'],
  ['![Site plan](https://tracker.example/a.png)', 'Site plan'],
  ['[Open](javascript:alert(1))', '[Open](javascript:alert(1))'],
  ['[Open](serambi://passes/new)', '[Open](serambi://passes/new)'],
  ['[Call](tel:+6561234567)', '<a href="tel:+6561234567">Call</a>'],
])('%s renders as %s', (body, expectedHtml) => {
  expect(noticeParser.renderInline(body)).toBe(expectedHtml);
});

test('a summary holds no Markdown', () => {
  const body =
    '## Water\n**No supply** on [Friday](https://example.com).\nSorry.\n\n- Blk 12\n- Blk 14';
  expect(summarizeNotice(body)).toBe('Water No supply on Friday. Sorry. Blk 12 Blk 14');
});

test('a long summary ends at a whole character', () => {
  expect(summarizeNotice('🧧'.repeat(200))).toBe(`${'🧧'.repeat(160)}…`);
});
