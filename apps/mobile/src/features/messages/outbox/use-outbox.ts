import type { Message } from '@serambi/contracts/community';
import { randomUUID } from 'expo-crypto';
import { useLayoutEffect, useSyncExternalStore } from 'react';
import { useLocalState } from '../../community/drafts/local-state';
import type { StoredState } from '../../community/drafts/stored-state';
import { type OutboxAction, type OutgoingMessage, reduceOutbox } from './outbox-reducer';

export interface Outbox {
  /** The conversation's messages that the server is not known to have, oldest first. */
  pendingMessages: OutgoingMessage[];
  sendMessage(content: Pick<OutgoingMessage, 'body' | 'photoId'>): void;
  retryMessage(message: OutgoingMessage): void;
  removeMessage(message: OutgoingMessage): void;
}

export function updateOutbox(outbox: StoredState<OutgoingMessage[]>, action: OutboxAction): void {
  outbox.updateState((state) => reduceOutbox(state, action));
}

/** `messages` are the conversation's loaded messages, newest first, or undefined before they load. */
export function useOutbox(conversationId: string, messages: Message[] | undefined): Outbox {
  const { outbox } = useLocalState();
  const entries = useSyncExternalStore(outbox.subscribe, outbox.getState);

  // A layout effect, so that a message and its outbox entry are never drawn together.
  useLayoutEffect(() => {
    if (messages) updateOutbox(outbox, { type: 'messagesReceived', conversationId, messages });
  }, [outbox, conversationId, messages]);

  // Without loaded messages, an old one with the same text could be taken for the server's copy.
  const afterSequence = messages ? (messages[0]?.sequence ?? 0) : Number.MAX_SAFE_INTEGER;
  return {
    pendingMessages: entries.filter((entry) => entry.conversationId === conversationId),
    sendMessage: (content) =>
      updateOutbox(outbox, {
        type: 'added',
        message: { ...content, key: randomUUID(), conversationId, afterSequence },
      }),
    retryMessage: ({ key }) => updateOutbox(outbox, { type: 'requeued', key }),
    removeMessage: ({ key }) => updateOutbox(outbox, { type: 'removed', key }),
  };
}
