import type { Message } from '@serambi/contracts/community';
import { z } from 'zod';

const storedMessageSchema = z.object({
  /** The idempotency key of every attempt to send the message. */
  key: z.string(),
  conversationId: z.string(),
  body: z.string(),
  photoId: z.string().nullable(),
  /** The server's copy of the message, once it exists, has a greater sequence than this. */
  afterSequence: z.number(),
  status: z.enum(['queued', 'sending', 'failed']),
  errorText: z.string().nullable(),
});
export type OutgoingMessage = z.infer<typeof storedMessageSchema>;

/** Parses the outbox from storage. An attempt that a restart interrupted has failed. */
export const storedOutboxSchema = z.array(
  storedMessageSchema.transform(
    (message): OutgoingMessage =>
      message.status === 'sending' ? { ...message, status: 'failed' } : message,
  ),
);

export type OutboxAction =
  | { type: 'added'; message: Omit<OutgoingMessage, 'status' | 'errorText'> }
  | { type: 'requeued'; key: string }
  | { type: 'attemptStarted'; key: string }
  | { type: 'attemptFailed'; key: string; errorText: string }
  | { type: 'removed'; key: string }
  /** `messages` are the server's, newest first. */
  | { type: 'messagesReceived'; conversationId: string; messages: Message[] };

/** Removes the entry of which `message` is the server's copy. One copy confirms one entry. */
function confirmDelivery(
  outbox: OutgoingMessage[],
  conversationId: string,
  message: Message,
): OutgoingMessage[] {
  const isMatch = (entry: OutgoingMessage): boolean =>
    entry.conversationId === conversationId &&
    entry.afterSequence < message.sequence &&
    entry.body === message.body &&
    entry.photoId === (message.photo?.id ?? null);
  const deliveredEntry = message.isMine && message.type === 'text' && outbox.find(isMatch);
  if (!deliveredEntry) return outbox;
  return outbox
    .filter((entry) => entry !== deliveredEntry)
    .map((entry) => (isMatch(entry) ? { ...entry, afterSequence: message.sequence } : entry));
}

function updateEntry(
  outbox: OutgoingMessage[],
  key: string,
  status: OutgoingMessage['status'],
  errorText: string | null = null,
): OutgoingMessage[] {
  return outbox.map((entry) => (entry.key === key ? { ...entry, status, errorText } : entry));
}

/** The oldest queued message. One attempt runs at a time, which keeps messages in order. */
export function findNextMessage(outbox: OutgoingMessage[]): OutgoingMessage | undefined {
  if (outbox.some(({ status }) => status === 'sending')) return undefined;
  return outbox.find(({ status }) => status === 'queued');
}

/** The outbox holds each message from Send until the server is known to have it. */
export function reduceOutbox(outbox: OutgoingMessage[], action: OutboxAction): OutgoingMessage[] {
  switch (action.type) {
    case 'added':
      return [...outbox, { ...action.message, status: 'queued', errorText: null }];
    case 'requeued':
      return updateEntry(outbox, action.key, 'queued');
    case 'attemptStarted':
      return updateEntry(outbox, action.key, 'sending');
    case 'attemptFailed':
      return updateEntry(outbox, action.key, 'failed', action.errorText);
    case 'removed':
      return outbox.filter(({ key }) => key !== action.key);
    case 'messagesReceived':
      return action.messages.reduceRight(
        (entries, message) => confirmDelivery(entries, action.conversationId, message),
        outbox,
      );
  }
}
