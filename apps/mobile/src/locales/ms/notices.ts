import type { notices as source } from '../en/notices';
import type { Translation } from '../translation';

export const notices: Translation<typeof source> = {
  overline: 'Daripada pengurusan',
  title: 'Notis',
  detailTitle: 'Notis',
  latest: 'Notis terkini · {{time}}',
  unread: 'Belum dibaca',
  edited: 'Disunting',
  markAllRead: 'Tandakan semua sebagai dibaca',
  attachments: 'Lampiran',
  attachmentCount_one: '{{count}} lampiran',
  attachmentCount_other: '{{count}} lampiran',
  empty: {
    title: 'Belum ada notis',
    message: 'Notis daripada pihak pengurusan akan muncul di sini sebaik sahaja disiarkan.',
  },
};
