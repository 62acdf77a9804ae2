import { flattenPages } from '@serambi/api-client';
import { joinDetails } from '@serambi/contracts/common';
import {
  type Conversation,
  type ConversationSummary,
  type Message,
  sendMessageSchema,
} from '@serambi/contracts/community';
import { radii } from '@serambi/design-tokens';
import { Banner, Skeleton, StackScreen, useIsNarrowLayout } from '@serambi/ui-mobile';
import { useQueryClient } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { z } from 'zod';
import { useInvalidatePaths } from '../../../common/queries/use-invalidate-paths';
import { useApi } from '../../../common/session/session-context';
import { InputBar } from '../../community/drafts/input-bar';
import { useDraftForm } from '../../community/drafts/use-draft-form';
import { ItemScreen } from '../../community/item-screen';
import { ListToolbar } from '../../community/list-toolbar';
import { useMemberText } from '../../community/members/use-member-text';
import { RestrictionBanner } from '../../community/moderation/restriction-banner';
import { findCachedItem } from '../../community/posts/post-cache';
import {
  buildIdParams,
  type PagedQueryResult,
  persistedContentList,
  persistedContentQuery,
} from '../../community/queries';
import { useCanMarkRead } from '../../community/use-can-mark-read';
import { type Outbox, useOutbox } from '../outbox/use-outbox';
import { ConversationMenuButton } from './conversation-menu-button';
import { MessageList } from './message-list';
import { MessageListSkeleton } from './message-list-skeleton';
import { QuickReplies } from './quick-replies';
import { SubjectCard } from './subject-card';

const messageFormSchema = z.object({ body: sendMessageSchema.shape.body });

function MessageBar({
  conversationId,
  outbox,
}: {
  conversationId: string;
  outbox: Outbox;
}): ReactElement {
  const { t } = useTranslation('messages');
  const { form, draft, createSubmitHandler } = useDraftForm(messageFormSchema, {
    draftKey: `message.${conversationId}`,
    namespace: 'messages',
    mode: 'onChange',
    initialValues: { body: '' },
  });
  const submitMessage = createSubmitHandler(({ body }, { photoIds: [photoId = null] }) =>
    outbox.sendMessage({ body, photoId }),
  );
  return (
    <InputBar
      control={form.control}
      name="body"
      label={t('message.placeholder')}
      draft={draft}
      hasContent={form.watch('body').trim() !== ''}
      onSend={submitMessage}
    />
  );
}

/** Moves the read position to the newest message shown, while the screen is in view. */
function useReadPosition({ id, unreadCount }: Conversation, sequence: number | undefined): void {
  const canMarkRead = useCanMarkRead();
  const invalidatePaths = useInvalidatePaths();
  const { mutate } = useApi().useMutation('post', '/community/conversations/{id}/read', {
    onSuccess: () => invalidatePaths('/community/conversations', '/community/summary'),
  });
  useEffect(() => {
    if (canMarkRead && unreadCount > 0 && sequence !== undefined)
      mutate({ ...buildIdParams(id), body: { sequence } });
  }, [canMarkRead, unreadCount, sequence, id, mutate]);
}

function useHeaderText(conversation?: ConversationSummary): { title: string; subtitle?: string } {
  const { t } = useTranslation('messages');
  const { getMemberName, getBlockLabel } = useMemberText();
  if (!conversation) return { title: t('conversation.title') };
  const { peer, isMuted } = conversation;
  return {
    title: getMemberName(peer),
    subtitle: joinDetails(getBlockLabel(peer.block), isMuted && t('conversation.muted')),
  };
}

interface ConversationThreadProps {
  conversation: Conversation;
  query: PagedQueryResult<Message>;
}

function ConversationThread({ conversation, query }: ConversationThreadProps): ReactElement {
  const { t } = useTranslation('messages');
  const headerText = useHeaderText(conversation);
  const { id, peer, canSend } = conversation;
  const messages = useMemo(() => query.data && flattenPages(query.data), [query.data]);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const isNarrow = useIsNarrowLayout();
  const hasSharedUnit = messages?.some(({ type, isMine }) => type === 'unit' && isMine);
  const outbox = useOutbox(id, messages);
  useReadPosition(conversation, messages?.[0]?.sequence);
  const closedNotice = peer.isFormerResident ? (
    <Banner tone="neutral" message={t('errors.conversation_closed')} />
  ) : (
    <RestrictionBanner />
  );

  return (
    <StackScreen
      isScrollable={false}
      {...headerText}
      actions={<ConversationMenuButton conversation={conversation} />}
      footer={canSend ? <MessageBar conversationId={id} outbox={outbox} /> : closedNotice}
    >
      {!isKeyboardVisible && !isNarrow && (
        <ListToolbar>
          <SubjectCard conversation={conversation} />
        </ListToolbar>
      )}
      <MessageList
        conversation={conversation}
        messages={messages ?? []}
        query={query}
        outbox={outbox}
        header={isNarrow && <SubjectCard conversation={conversation} />}
      />
      {canSend && !hasSharedUnit && <QuickReplies conversation={conversation} outbox={outbox} />}
    </StackScreen>
  );
}

export function ConversationScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApi().useQuery(
    'get',
    '/community/conversations/{id}',
    buildIdParams(id),
    persistedContentQuery,
  );
  const messagesQuery = useApi().useInfiniteQuery(
    'get',
    '/community/conversations/{id}/messages',
    buildIdParams(id),
    persistedContentList,
  );
  const headerText = useHeaderText(
    findCachedItem<ConversationSummary>(useQueryClient(), '/community/conversations', id),
  );
  const skeleton = (
    <>
      <Skeleton height={76} radius={radii.card} />
      <MessageListSkeleton />
    </>
  );
  return (
    <ItemScreen {...headerText} query={query} skeleton={skeleton}>
      {(conversation) => <ConversationThread conversation={conversation} query={messagesQuery} />}
    </ItemScreen>
  );
}
