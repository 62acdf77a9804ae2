import { z } from 'zod';
import { createPageSchema, createTextSchema, idSchema, timestampSchema } from '../common';
import { attachmentSchema } from '../files';

export const NOTICE_LIMITS = { titleLength: 120, bodyLength: 10_000, attachmentCount: 5 } as const;

export const noticeInputSchema = z.object({
  title: createTextSchema(NOTICE_LIMITS.titleLength),
  /** Markdown. */
  body: createTextSchema(NOTICE_LIMITS.bodyLength),
  attachmentIds: z
    .array(idSchema)
    .refine((ids) => ids.length <= NOTICE_LIMITS.attachmentCount, {
      params: { code: 'too_many_attachments', limit: NOTICE_LIMITS.attachmentCount },
    })
    .default([]),
});
export type NoticeInput = z.infer<typeof noticeInputSchema>;

const noticeContentSchema = z.object({
  id: idSchema,
  title: z.string(),
  body: z.string(),
  /** The start of the body as plain text. */
  summary: z.string(),
  attachments: z.array(attachmentSchema),
  postedAt: timestampSchema,
  editedAt: timestampSchema.nullable(),
});
export type NoticeContent = z.infer<typeof noticeContentSchema>;

export const noticeSchema = noticeContentSchema
  .extend({ isRead: z.boolean() })
  .meta({ id: 'Notice' });
export type Notice = z.infer<typeof noticeSchema>;

/** `unreadCount` covers every page. */
export const noticePageSchema = createPageSchema(noticeSchema).extend({ unreadCount: z.int() });
export type NoticePage = z.infer<typeof noticePageSchema>;

export const managedNoticeSchema = noticeContentSchema
  .extend({
    authorName: z.string(),
    withdrawnAt: timestampSchema.nullable(),
    /** Both count the residents who are approved now. */
    readCount: z.int(),
    residentCount: z.int(),
  })
  .meta({ id: 'ManagedNotice' });
export type ManagedNotice = z.infer<typeof managedNoticeSchema>;

export const managedNoticePageSchema = createPageSchema(managedNoticeSchema);
