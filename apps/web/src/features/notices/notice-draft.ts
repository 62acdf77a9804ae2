import type { NoticeContent } from '@serambi/contracts/notices';

export type NoticeDraft = Pick<NoticeContent, 'title' | 'body' | 'attachments'>;

interface DraftStore {
  readDraft(): NoticeDraft | null;
  writeDraft(draft: NoticeDraft): void;
  clearDraft(): void;
}

/** Keeps unsaved text through a reload or a visit to another page, for as long as the tab is open. */
export function createDraftStore(staffId: string, noticeId = 'new'): DraftStore {
  const key = `notice-draft:${staffId}:${noticeId}`;
  return {
    readDraft: () => JSON.parse(sessionStorage.getItem(key) ?? 'null'),
    writeDraft: (draft) => sessionStorage.setItem(key, JSON.stringify(draft)),
    clearDraft: () => sessionStorage.removeItem(key),
  };
}
