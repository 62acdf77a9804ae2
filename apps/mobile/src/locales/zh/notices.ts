import type { notices as source } from '../en/notices';
import type { Translation } from '../translation';

export const notices: Translation<typeof source> = {
  overline: '管理处发布',
  title: '通告',
  detailTitle: '通告',
  latest: '最新通告 · {{time}}',
  unread: '未读',
  edited: '已修改',
  markAllRead: '全部标为已读',
  attachments: '附件',
  attachmentCount_one: '{{count}} 个附件',
  attachmentCount_other: '{{count}} 个附件',
  empty: { title: '暂无通告', message: '管理处发布通告后，会立即显示在这里。' },
};
