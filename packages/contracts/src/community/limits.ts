export const COMMUNITY_LIMITS = {
  displayNameLength: 30,
  titleLength: 80,
  postLength: 3000,
  /** Also the limit of a message, a recommendation's note and a report's note. */
  commentLength: 1000,
  searchLength: 80,
  photoCount: 8,
  minPollOptionCount: 2,
  maxPollOptionCount: 6,
  pollDurationDays: 30,
  priceCents: 9_999_999,
  listingLifetimeDays: 30,
  savedSearchCount: 20,
} as const;

/** What one member can create in one Singapore day. */
export const DAILY_LIMITS = {
  post: 20,
  listing: 30,
  comment: 200,
  recommendation: 30,
  conversation: 30,
  message: 1000,
  report: 20,
} as const;
export type DailyLimitName = keyof typeof DAILY_LIMITS;
