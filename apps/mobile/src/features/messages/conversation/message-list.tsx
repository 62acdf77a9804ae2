import type { Conversation, Message } from '@serambi/contracts/community';
import { screenMargin, spacing } from '@serambi/design-tokens';
import { EmptyState, Spinner, Text } from '@serambi/ui-mobile';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { QueryState } from '../../../common/queries/query-state';
import { useTimeFormatter } from '../../../common/time/use-time-formatter';
import { useMemberText } from '../../community/members/use-member-text';
import type { PagedQueryResult } from '../../community/queries';
import type { OutgoingMessage } from '../outbox/outbox-reducer';
import type { Outbox } from '../outbox/use-outbox';
import { MessageListSkeleton } from './message-list-skeleton';
import { MessageRow } from './message-row';
import { PendingMessageRow } from './pending-message-row';

type Entry = Message | OutgoingMessage;

interface MessageListProps {
  conversation: Conversation;
  /** Newest first. */
  messages: Message[];
  query: PagedQueryResult<Message>;
  outbox: Outbox;
  /** Scrolls with the list, above the oldest message. */
  header: ReactNode;
}

export function MessageList({
  conversation,
  messages,
  query,
  outbox,
  header,
}: MessageListProps): ReactElement {
  const { t } = useTranslation('messages');
  const { formatDay } = useTimeFormatter();
  const { getMemberName } = useMemberText();
  const listRef = useRef<FlatList<Entry>>(null);
  const entries: Entry[] = [...[...outbox.pendingMessages].reverse(), ...messages];
  const newestPendingKey = outbox.pendingMessages.at(-1)?.key;

  useEffect(() => {
    if (newestPendingKey) listRef.current?.scrollToOffset({ offset: 0 });
  }, [newestPendingKey]);

  function renderEntry(entry: Entry, previousEntry: Entry | undefined): ReactElement {
    if ('key' in entry) return <PendingMessageRow message={entry} outbox={outbox} />;
    const day = formatDay(entry.createdAt);
    const isSameDay =
      previousEntry && 'createdAt' in previousEntry && formatDay(previousEntry.createdAt) === day;
    return (
      <>
        {!isSameDay && (
          <Text variant="overline" color="textSecondary" align="center" style={styles.day}>
            {day}
          </Text>
        )}
        <MessageRow message={entry} conversation={conversation} />
      </>
    );
  }

  if (entries.length === 0) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.empty}>
        {header}
        <QueryState query={query} skeleton={<MessageListSkeleton />}>
          <EmptyState
            icon="lock-closed-outline"
            tone="success"
            title={t('conversation.emptyTitle', { name: getMemberName(conversation.peer) })}
            message={t('conversation.emptyMessage')}
          />
        </QueryState>
      </ScrollView>
    );
  }
  return (
    <FlatList
      inverted
      ref={listRef}
      data={entries}
      keyExtractor={(entry) => ('key' in entry ? entry.key : entry.id)}
      renderItem={({ item, index }) => (
        <View style={styles.entry}>{renderEntry(item, entries[index + 1])}</View>
      )}
      onEndReached={() => query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage()}
      ListFooterComponent={
        query.isFetchingNextPage ? <Spinner /> : <View style={styles.header}>{header}</View>
      }
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // The list is inverted, so `flex-end` starts a short conversation at the top.
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingHorizontal: screenMargin },
  header: { gap: spacing.sm },
  empty: { gap: spacing.sm, paddingHorizontal: screenMargin },
  entry: { gap: spacing.xs, paddingBottom: spacing.sm },
  day: { paddingVertical: spacing.sm },
});
