export const NOTICE_ERROR_STATUSES = { notice_withdrawn: 409 } as const;

export type NoticeFieldErrorCode = 'too_many_attachments';
