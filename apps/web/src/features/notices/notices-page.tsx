'use client';

import type { ManagedNotice } from '@serambi/contracts/notices';
import { Badge, Button, PageHeader } from '@serambi/ui-web';
import { Megaphone, Plus } from 'lucide-react';
import Link from 'next/link';
import { type ReactElement, useState } from 'react';
import { api } from '../../common/api/client';
import { useRefetchOn } from '../../common/api/realtime';
import { PagedTable, tableQueryOptions } from '../../common/data/paged-table';
import { formatCount, formatDateTime } from '../../common/format';
import { ActionDialog } from '../../common/forms/action-dialog';

function NoticeSummary({ title, summary, attachments }: ManagedNotice): ReactElement {
  const attachmentText =
    attachments.length > 0 && `${formatCount(attachments.length, 'attachment')} · `;
  return (
    <div className="max-w-md md:min-w-44">
      <p className="font-bold">{title}</p>
      <p className="line-clamp-1 text-caption font-normal text-secondary">
        {attachmentText}
        {summary}
      </p>
    </div>
  );
}

function PostingDetails({ postedAt, authorName }: ManagedNotice): ReactElement {
  return (
    <div>
      <p className="xl:whitespace-nowrap">{formatDateTime(postedAt)}</p>
      <p className="text-caption text-secondary">{authorName}</p>
    </div>
  );
}

function ReadCount({ readCount, residentCount }: ManagedNotice): ReactElement {
  return (
    <div className="w-28 md:max-xl:w-20">
      <p className="tabular-nums">
        {readCount} of {residentCount}
      </p>
      <div className="mt-1 h-1.5 overflow-hidden rounded-full bg-surface-muted">
        <div
          className="h-full bg-accent"
          style={{ width: `${(100 * readCount) / (residentCount || 1)}%` }}
        />
      </div>
    </div>
  );
}

function NoticeStatus({ withdrawnAt, editedAt }: ManagedNotice): ReactElement {
  if (withdrawnAt) return <Badge label="Withdrawn" />;
  return <Badge tone="success" label={editedAt ? 'Posted, edited' : 'Posted'} />;
}

export function NoticesPage(): ReactElement {
  const query = api.useInfiniteQuery('get', '/manager/notices', {}, tableQueryOptions);
  useRefetchOn(['notice.posted', 'notices.changed'], ['/manager/notices']);
  const [noticeToWithdraw, setNoticeToWithdraw] = useState<ManagedNotice | null>(null);

  return (
    <>
      <PageHeader
        overline="Community"
        title="Notices"
        description="A notice reaches every resident’s phone as soon as you post it."
        actions={
          <Button asChild icon={Plus}>
            <Link href="/manager/notices/editor">New notice</Link>
          </Button>
        }
      />
      <PagedTable
        label="Notices"
        query={query}
        columns={[
          { header: 'Notice', renderCell: (notice) => <NoticeSummary {...notice} /> },
          { header: 'Posted', renderCell: (notice) => <PostingDetails {...notice} /> },
          { header: 'Read by', renderCell: (notice) => <ReadCount {...notice} /> },
          { header: 'Status', renderCell: (notice) => <NoticeStatus {...notice} /> },
        ]}
        renderActions={(notice) => (
          <>
            <Button asChild variant="outline" size="small">
              <Link href={`/manager/notices/editor?id=${notice.id}`}>
                {notice.withdrawnAt ? 'Use again' : 'Edit'}
              </Link>
            </Button>
            {!notice.withdrawnAt && (
              <Button variant="outline" size="small" onClick={() => setNoticeToWithdraw(notice)}>
                Withdraw
              </Button>
            )}
          </>
        )}
        emptyState={{
          icon: Megaphone,
          title: 'No notices yet',
          message: 'Choose New notice to tell residents about maintenance, meetings or events.',
        }}
      />
      {noticeToWithdraw && (
        <ActionDialog
          title="Withdraw this notice?"
          description={`“${noticeToWithdraw.title}” and its attachments will leave every resident’s app.`}
          confirmLabel="Withdraw notice"
          isDestructive
          successMessage="Notice withdrawn"
          sendRequest={() =>
            api.http.POST('/manager/notices/{id}/withdraw', {
              params: { path: { id: noticeToWithdraw.id } },
            })
          }
          onClose={() => setNoticeToWithdraw(null)}
        />
      )}
    </>
  );
}
