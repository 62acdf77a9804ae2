export interface NoticeEvents {
  'notice.posted': { noticeId: string };
  /** Edited or withdrawn; or, sent to one resident's devices, read. */
  'notices.changed': Record<string, never>;
}
