export const notices = {
  overline: 'From management',
  title: 'Notices',
  detailTitle: 'Notice',
  latest: 'Latest notice · {{time}}',
  unread: 'Unread',
  edited: 'Edited',
  markAllRead: 'Mark all as read',
  attachments: 'Attachments',
  attachmentCount_one: '{{count}} attachment',
  attachmentCount_other: '{{count}} attachments',
  empty: {
    title: 'No notices yet',
    message: 'When management posts a notice, it appears here straight away.',
  },
} as const;
