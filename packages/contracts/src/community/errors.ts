export const COMMUNITY_ERROR_STATUSES = {
  membership_required: 403,
  posting_restricted: 403,
  poll_closed: 409,
  poll_options_frozen: 409,
  listing_status_changed: 409,
  conversation_closed: 409,
  case_already_decided: 409,
  action_not_undoable: 409,
  /** This and the daily limits carry `limit`. */
  saved_search_limit: 409,
  daily_post_limit: 429,
  daily_listing_limit: 429,
  daily_comment_limit: 429,
  daily_recommendation_limit: 429,
  daily_conversation_limit: 429,
  daily_message_limit: 429,
  daily_report_limit: 429,
} as const;

export type CommunityFieldErrorCode =
  | 'contains_nric'
  | 'display_name_reserved'
  | 'display_name_not_allowed'
  | 'rules_not_accepted'
  | 'invalid_price'
  | 'price_too_high'
  | 'duplicate_option';
