'use client';

import { useSearchParams } from 'next/navigation';
import { type ReactElement, Suspense } from 'react';
import { api } from '../../common/api/client';
import { QueryView } from '../../common/data/query-view';
import { NoticeEditor } from './notice-editor';

function StoredNoticeEditor({ id }: { id: string }): ReactElement {
  const query = api.useQuery(
    'get',
    '/manager/notices/{id}',
    { params: { path: { id } } },
    { gcTime: 0 },
  );
  return <QueryView query={query}>{(notice) => <NoticeEditor notice={notice} />}</QueryView>;
}

function RoutedEditor(): ReactElement {
  const id = useSearchParams().get('id');
  return id ? <StoredNoticeEditor key={id} id={id} /> : <NoticeEditor />;
}

export function NoticeEditorPage(): ReactElement {
  return (
    <Suspense>
      <RoutedEditor />
    </Suspense>
  );
}
