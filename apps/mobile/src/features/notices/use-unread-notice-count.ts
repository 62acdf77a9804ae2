import { useNotices } from './queries';

export function useUnreadNoticeCount(): number {
  return useNotices().data?.pages[0]?.unreadCount ?? 0;
}
