import type { CommunityRule, ReportReason, ReportTargetType } from '@serambi/contracts/community';
import type { ErrorMessages } from '../../common/api/error-text';

export const RULE_LABELS: Record<CommunityRule, string> = {
  respect: 'Be respectful',
  privacy: 'Respect privacy',
  safety: 'Keep everyone safe',
  prohibited_goods: 'No prohibited goods',
  honesty: 'Be honest',
  spam: 'No spam',
};

/** Each reason, and the rule that a removal for it usually cites. */
export const REPORT_REASONS: Record<ReportReason, { label: string; rule?: CommunityRule }> = {
  threat: { label: 'Threat', rule: 'safety' },
  doxxing: { label: 'Shares personal details', rule: 'privacy' },
  harassment: { label: 'Harassment', rule: 'respect' },
  scam: { label: 'Scam', rule: 'honesty' },
  prohibited_goods: { label: 'Prohibited goods', rule: 'prohibited_goods' },
  spam: { label: 'Spam', rule: 'spam' },
  other: { label: 'Something else' },
};

export const TARGET_LABELS: Record<ReportTargetType, string> = {
  post: 'Post',
  listing: 'Listing',
  comment: 'Comment',
  recommendation: 'Recommendation',
  message: 'Private message',
  member: 'Profile',
};

export const MODERATION_ERROR_MESSAGES: ErrorMessages = {
  case_already_decided: 'This has already been settled, by another manager or by its author.',
  action_not_undoable: 'This was already undone, or a later decision replaced it.',
};
