import { createIdempotencyHeaders, flattenPages, NetworkError } from '@serambi/api-client';
import type { Page } from '@serambi/contracts/common';
import type { Message } from '@serambi/contracts/community';
import {
  type InfiniteData,
  onlineManager,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import { type ReactElement, useEffect, useSyncExternalStore } from 'react';
import { useErrorText } from '../../../common/i18n/error-text';
import { useInvalidatePaths } from '../../../common/queries/use-invalidate-paths';
import { useIsOnline } from '../../../common/queries/use-is-online';
import { useApi } from '../../../common/session/session-context';
import { useLoadedLocalState } from '../../community/drafts/local-state';
import type { StoredState } from '../../community/drafts/stored-state';
import { buildIdParams } from '../../community/queries';
import { CONVERSATION_PATHS } from '../invalidations';
import { findNextMessage, type OutgoingMessage } from './outbox-reducer';
import { updateOutbox } from './use-outbox';

function insertMessage(
  data: InfiniteData<Page<Message>> | undefined,
  message: Message,
): InfiniteData<Page<Message>> | undefined {
  const [firstPage, ...laterPages] = data?.pages ?? [];
  if (!data || !firstPage || flattenPages(data).some(({ id }) => id === message.id))
    return undefined;
  const items = [message, ...firstPage.items].sort(
    (first, second) => second.sequence - first.sequence,
  );
  return { ...data, pages: [{ ...firstPage, items }, ...laterPages] };
}

function LoadedOutboxSender({ outbox }: { outbox: StoredState<OutgoingMessage[]> }): null {
  const { http } = useApi();
  const queryClient = useQueryClient();
  const invalidatePaths = useInvalidatePaths();
  const describeError = useErrorText('messages');
  const isOnline = useIsOnline();
  const nextMessage = useSyncExternalStore(outbox.subscribe, () =>
    findNextMessage(outbox.getState()),
  );

  const { mutate: startAttempt } = useMutation({
    mutationFn: ({ key, conversationId, body, photoId }: OutgoingMessage) =>
      http.POST('/community/conversations/{id}/messages', {
        ...buildIdParams(conversationId),
        headers: createIdempotencyHeaders(key),
        body: { body, photoId },
      }),
    onMutate: ({ key }) => updateOutbox(outbox, { type: 'attemptStarted', key }),
    onSuccess({ data: message }, { key, conversationId }) {
      if (message) {
        queryClient.setQueryData<InfiniteData<Page<Message>>>(
          ['get', '/community/conversations/{id}/messages', buildIdParams(conversationId)],
          (data) => insertMessage(data, message),
        );
        updateOutbox(outbox, { type: 'messagesReceived', conversationId, messages: [message] });
      }
      updateOutbox(outbox, { type: 'removed', key });
      void invalidatePaths(...CONVERSATION_PATHS);
    },
    onError: (error, { key }) =>
      updateOutbox(
        outbox,
        error instanceof NetworkError && !onlineManager.isOnline()
          ? { type: 'requeued', key }
          : { type: 'attemptFailed', key, errorText: describeError(error) },
      ),
  });

  useEffect(() => {
    if (isOnline && nextMessage) startAttempt(nextMessage);
  }, [isOnline, nextMessage, startAttempt]);
  return null;
}

/** Sends queued messages whenever the server is reachable, whichever screen is open. */
export function OutboxSender(): ReactElement | null {
  const localState = useLoadedLocalState();
  return localState ? <LoadedOutboxSender outbox={localState.outbox} /> : null;
}
