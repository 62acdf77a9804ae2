import { formatPhone } from '@serambi/contracts/auth';
import { Card, EmptyState, IconCircle } from '@serambi/ui-web';
import { QueryView } from '@serambi/web/src/common/data/query-view';
import { formatTime } from '@serambi/web/src/common/format';
import { Bell, Inbox, Mail, MessageSquare } from 'lucide-react';
import { type ReactElement, useEffect, useRef } from 'react';
import { toast } from 'sonner';
import type { OutboxMessage } from '../../../stand-ins/outbox';
import { useDevQuery } from '../dev-routes';

const MAX_MESSAGE_COUNT = 30;
const CODE_TOAST_DURATION_MS = 30_000;
const CODE_PATTERN = /^(.*?)\b(\d{6})\b(.*)$/s;

const CHANNELS = {
  sms: {
    icon: MessageSquare,
    tone: 'success',
    formatHeading: (to: string) => `SMS to ${formatPhone(to)}`,
  },
  mail: { icon: Mail, tone: 'info', formatHeading: (to: string) => `Mail to ${to}` },
  push: { icon: Bell, tone: 'warning', formatHeading: () => 'Push notification' },
} as const;

function MessageRow({ channel, to, subject, text, sentAt }: OutboxMessage): ReactElement {
  const { icon, tone, formatHeading } = CHANNELS[channel];
  const [, prefix = text, code, suffix] = CODE_PATTERN.exec(text) ?? [];
  return (
    <li className="flex gap-3 py-3">
      <IconCircle icon={icon} tone={tone} />
      <div className="min-w-0 flex-1 text-caption [overflow-wrap:anywhere]">
        <p className="flex justify-between gap-2">
          <span className="text-label">{formatHeading(to)}</span>
          <span className="shrink-0 text-secondary">{formatTime(sentAt)}</span>
        </p>
        {subject && <p className="mt-1">{subject}</p>}
        <p className="mt-1 text-secondary">
          {prefix}
          {code && (
            <mark className="select-all rounded bg-accent-surface px-1 text-body font-bold text-accent tabular-nums">
              {code}
            </mark>
          )}
          {suffix}
        </p>
      </div>
    </li>
  );
}

/** The card is often below the fold, so each code that arrives also shows as a toast. */
function useCodeToasts(messages: OutboxMessage[] | undefined): void {
  const previousMessages = useRef(messages);
  useEffect(() => {
    const knownIds = (previousMessages.current ?? messages)?.map(({ id }) => id);
    previousMessages.current = messages;
    const message = messages?.find(
      ({ id, text }) => !knownIds?.includes(id) && CODE_PATTERN.test(text),
    );
    if (!message) return;
    const heading = CHANNELS[message.channel].formatHeading(message.to);
    toast(`${heading}: the code is ${CODE_PATTERN.exec(message.text)?.[2]}`, {
      id: 'code',
      duration: CODE_TOAST_DURATION_MS,
    });
  }, [messages]);
}

export function OutboxCard(): ReactElement {
  const query = useDevQuery<{ items: OutboxMessage[] }>('/messages');
  useCodeToasts(query.data?.items);
  return (
    <Card title="Outbox" description="SMS, mail and pushes stay on this computer.">
      <QueryView query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon={Inbox}
              tone="neutral"
              title="Nothing sent yet"
              message="Ask for a sign-in code and it appears here."
            />
          ) : (
            <ul className="-my-3 divide-y">
              {items.slice(0, MAX_MESSAGE_COUNT).map((message) => (
                <MessageRow key={message.id} {...message} />
              ))}
            </ul>
          )
        }
      </QueryView>
    </Card>
  );
}
