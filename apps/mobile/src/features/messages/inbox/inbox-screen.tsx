import {
  Button,
  IconButton,
  SegmentedControl,
  StackScreen,
  useIsNarrowLayout,
} from '@serambi/ui-mobile';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListToolbar } from '../../community/list-toolbar';
import { useCommunitySummary } from '../../community/queries';
import { ConversationList } from './conversation-list';
import { NotificationList, useMarkNotificationsRead } from './notification-list';

const TABS = ['conversations', 'notifications'] as const;

function MarkAllReadButton(): ReactElement {
  const { t } = useTranslation('messages');
  const markRead = useMarkNotificationsRead();
  const label = t('notifications.markAllRead');
  return useIsNarrowLayout() ? (
    <IconButton icon="checkmark-done" accessibilityLabel={label} onPress={() => markRead()} />
  ) : (
    <Button variant="text" size="small" label={label} onPress={() => markRead()} />
  );
}

export function InboxScreen(): ReactElement {
  const { t } = useTranslation(['messages', 'community']);
  const summary = useCommunitySummary().data;
  const unreadCounts = {
    conversations: summary?.unreadMessageCount ?? 0,
    notifications: summary?.unreadNotificationCount ?? 0,
  };
  const [tab, setTab] = useState<(typeof TABS)[number]>(
    unreadCounts.conversations === 0 && unreadCounts.notifications > 0
      ? 'notifications'
      : 'conversations',
  );
  const options = TABS.map((value) => {
    const label = t(`inbox.tabs.${value}`);
    const unreadCount = unreadCounts[value];
    return { value, label: unreadCount > 0 ? t('inbox.tabUnread', { label, unreadCount }) : label };
  });

  return (
    <StackScreen
      title={t('community:inbox')}
      isScrollable={false}
      actions={tab === 'notifications' && unreadCounts.notifications > 0 && <MarkAllReadButton />}
    >
      <ListToolbar>
        <SegmentedControl
          accessibilityLabel={t('community:inbox')}
          options={options}
          value={tab}
          onChange={setTab}
        />
      </ListToolbar>
      {tab === 'conversations' ? <ConversationList /> : <NotificationList />}
    </StackScreen>
  );
}
