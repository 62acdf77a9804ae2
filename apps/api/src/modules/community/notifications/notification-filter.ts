import { type SQL, sql } from 'drizzle-orm';
import { buildVisibilityFilter, type ViewerTerms } from '../access/visibility';
import { notifications } from './notifications.tables';

/**
 * Selects the viewer's visible notifications, from `notifications` left-joined to `contents`. A
 * removal is about the viewer's own item, and is shown even when that is on an invisible post.
 */
export function buildNotificationFilter(viewer: ViewerTerms): SQL {
  return sql`(${viewer.isMember} and ${notifications.recipientId} = ${viewer.memberId}
    and (${notifications.contentId} is null or ${notifications.type} = 'content_removed'
      or ${buildVisibilityFilter(viewer)}))`;
}
