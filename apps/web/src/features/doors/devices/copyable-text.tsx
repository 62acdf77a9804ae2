import { Button } from '@serambi/ui-web';
import { Check, Copy } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { toast } from 'sonner';

export function CopyableText({ label, text }: { label: string; text: string }): ReactElement {
  const [isCopied, setIsCopied] = useState(false);
  async function copyText(): Promise<void> {
    try {
      await navigator.clipboard.writeText(text);
      setIsCopied(true);
    } catch {
      toast.error('Your browser didn’t allow copying. Select the text and copy it yourself.');
    }
  }
  const actionLabel = isCopied ? 'Copied' : 'Copy';
  return (
    <figure className="relative rounded-control border">
      <figcaption className="flex min-h-14 items-center py-3 pl-4 pr-[calc(3.5rem+60px)] text-label">
        {label}
      </figcaption>
      <Button
        variant="secondary"
        size="small"
        icon={isCopied ? Check : Copy}
        aria-label={`${actionLabel} ${label}`}
        className="absolute right-2.5 top-1.5 md:top-2.5"
        onClick={copyText}
      >
        {actionLabel}
      </Button>
      <pre className="whitespace-pre-wrap break-all rounded-b-[inherit] bg-surface-muted p-4 font-mono text-caption">
        <code>{text}</code>
      </pre>
    </figure>
  );
}
