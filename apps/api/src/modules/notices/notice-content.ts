import type { CursorPosition } from '../../common/pagination/cursor';
import { type NoticeRow, notices } from './notices.tables';

export const contentColumns = {
  id: notices.id,
  title: notices.title,
  body: notices.body,
  summary: notices.summary,
  attachments: notices.attachments,
  postedAt: notices.postedAt,
  editedAt: notices.editedAt,
};

type NoticeTimes = Pick<NoticeRow, 'postedAt' | 'editedAt'>;

export function serializeTimes<Row extends NoticeTimes>(
  row: Row,
): Omit<Row, keyof NoticeTimes> & { postedAt: string; editedAt: string | null } {
  return {
    ...row,
    postedAt: row.postedAt.toISOString(),
    editedAt: row.editedAt?.toISOString() ?? null,
  };
}

export function getNoticePosition({
  postedAt,
  id,
}: Pick<NoticeRow, 'postedAt' | 'id'>): CursorPosition {
  return { at: postedAt, id };
}
