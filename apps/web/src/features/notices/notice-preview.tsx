import { noticeParser } from '@serambi/contracts/notices';
import type { ReactElement } from 'react';

const BODY_CLASSES = [
  'mt-4 flex flex-col gap-3 rounded-card border bg-surface p-4',
  '[&_:is(h1,h2)]:text-heading [&_:is(h3,h4,h5,h6,th)]:text-left [&_:is(h3,h4,h5,h6)]:font-bold',
  '[&_a]:font-semibold [&_a]:text-accent [&_a]:underline',
  '[&_:is(ul,ol)]:pl-5 [&_ol]:list-decimal [&_ul]:list-disc',
  '[&_blockquote]:rounded-control [&_blockquote]:bg-accent-surface [&_blockquote]:p-3',
  '[&_:is(td,th)]:py-2 [&_pre]:whitespace-pre-wrap [&_tr]:border-b',
].join(' ');

/** The notice as the app lays it out. */
export function NoticePreview({ title, body }: { title: string; body: string }): ReactElement {
  const html = noticeParser.render(body.trim() || 'Your message appears here as you type.');
  return (
    <section
      aria-label="Preview"
      className="rounded-[2rem] border-2 border-dashed p-5 [overflow-wrap:anywhere]"
    >
      <p className="text-overline uppercase text-accent">Preview</p>
      <p className="mt-1 text-subtitle">{title.trim() || 'Notice title'}</p>
      {/* biome-ignore lint/security/noDangerouslySetInnerHtml: noticeParser escapes all HTML. */}
      <div className={BODY_CLASSES} dangerouslySetInnerHTML={{ __html: html }} />
    </section>
  );
}
