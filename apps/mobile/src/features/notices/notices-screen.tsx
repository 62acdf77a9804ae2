import { EmptyState, IconButton, PagedList, TabScreen } from '@serambi/ui-mobile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorToast } from '../../common/i18n/use-error-toast';
import { getPagedListProps } from '../../common/queries/paged-list-props';
import { QueryState } from '../../common/queries/query-state';
import { useIsOnline } from '../../common/queries/use-is-online';
import { useApi } from '../../common/session/session-context';
import { NoticeCard } from './notice-card';
import { useNotices, useSetNoticesRead } from './queries';
import { useUnreadNoticeCount } from './use-unread-notice-count';

export function NoticesScreen(): ReactElement {
  const { t } = useTranslation('notices');
  const query = useNotices();
  const isOnline = useIsOnline();
  const hasUnread = useUnreadNoticeCount() > 0;
  const setNoticesRead = useSetNoticesRead();
  const markAllRead = useApi().useMutation('post', '/notices/read-all', {
    onSuccess: () => setNoticesRead(),
    onError: useErrorToast(),
  });

  const markAllButton = hasUnread && (
    <IconButton
      icon="checkmark-done"
      variant="tinted"
      accessibilityLabel={t('markAllRead')}
      isLoading={markAllRead.isPending}
      isDisabled={!isOnline}
      onPress={() => markAllRead.mutate({})}
    />
  );
  return (
    <TabScreen
      overline={t('overline')}
      title={t('title')}
      actions={markAllButton}
      isScrollable={false}
    >
      <PagedList
        {...getPagedListProps(query)}
        getKey={(notice) => notice.id}
        renderItem={(notice) => <NoticeCard notice={notice} />}
        empty={
          <QueryState query={query}>
            <EmptyState
              icon="megaphone-outline"
              title={t('empty.title')}
              message={t('empty.message')}
            />
          </QueryState>
        }
      />
    </TabScreen>
  );
}
