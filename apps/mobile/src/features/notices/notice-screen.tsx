import { joinDetails } from '@serambi/contracts/common';
import type { Notice } from '@serambi/contracts/notices';
import { Card, Column, ListGroup, Section, StackScreen, Text } from '@serambi/ui-mobile';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { createRefreshHandler } from '../../common/queries/paged-list-props';
import { QueryState } from '../../common/queries/query-state';
import { useIsOnline } from '../../common/queries/use-is-online';
import { useApi } from '../../common/session/session-context';
import { useTimeFormatter } from '../../common/time/use-time-formatter';
import { AttachmentImage } from './attachment-image';
import { AttachmentRow } from './attachment-row';
import { NoticeBody } from './notice-body';
import { useNotice, useSetNoticesRead } from './queries';

/** A notice that is opened offline is marked if it is still open when the connection returns. */
function useMarkRead({ id, isRead }: Notice): void {
  const isOnline = useIsOnline();
  const setNoticesRead = useSetNoticesRead();
  const { mutate } = useApi().useMutation('post', '/notices/{id}/read', {
    onSuccess: (_data, { params }) => setNoticesRead(params.path.id),
  });
  useEffect(() => {
    if (!isRead && isOnline) mutate({ params: { path: { id } } });
  }, [id, isRead, isOnline, mutate]);
}

function NoticeDetail({ notice }: { notice: Notice }): ReactElement {
  const { t } = useTranslation('notices');
  const { formatDateTime, timeZoneLabel } = useTimeFormatter();
  useMarkRead(notice);
  const details = [formatDateTime(notice.postedAt), timeZoneLabel, notice.editedAt && t('edited')];
  return (
    <>
      <Column gap="xs">
        <Text variant="overline" color="accent">
          {t('overline')}
        </Text>
        <Text role="heading" variant="subtitle">
          {notice.title}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {joinDetails(...details)}
        </Text>
      </Column>
      <Card>
        <NoticeBody markdown={notice.body} />
      </Card>
      {notice.attachments
        .filter(({ contentType }) => contentType.startsWith('image/'))
        .map((attachment) => (
          <AttachmentImage key={attachment.id} attachment={attachment} />
        ))}
      {notice.attachments.length > 0 && (
        <Section title={t('attachments')}>
          <ListGroup>
            {notice.attachments.map((attachment) => (
              <AttachmentRow key={attachment.id} attachment={attachment} />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}

export function NoticeScreen(): ReactElement {
  const { t } = useTranslation('notices');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useNotice(id);
  return (
    <StackScreen title={t('detailTitle')} onRefresh={createRefreshHandler(query.refetch)}>
      <QueryState query={query}>{(notice) => <NoticeDetail notice={notice} />}</QueryState>
    </StackScreen>
  );
}
