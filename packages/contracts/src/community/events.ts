/** Events carry ids only, and go to the members who can see the item. Clients refetch. */
export interface CommunityEvents {
  /** Not sent to the author. */
  'community.post.created': { postId: string };
  /** The post, its comments or its poll changed, or it is no longer visible. */
  'community.post.changed': { postId: string };
  'community.listing.changed': { listingId: string };
  'community.provider.changed': { providerId: string };
  /** A message arrived or was deleted, or another device read or muted the conversation. */
  'community.conversation.changed': { conversationId: string };
  'community.notifications.changed': Record<string, never>;
  /** The member's own profile, restriction or blocked list changed, or a neighbour has left. */
  'community.membership.changed': Record<string, never>;
  /** To managers. */
  'community.moderation.changed': Record<string, never>;
}
