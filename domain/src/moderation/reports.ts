export const REPORT_REASONS = ['false', 'personal_data', 'abusive', 'spam', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

/**
 * A signed-in user's report, a notice sent without an account, the server's own flag,
 * or a reader's "Hide this review". Only the first can count toward hiding a review.
 */
export const REPORT_SOURCES = ['user', 'notice', 'flag', 'hidden_reviewer'] as const;
export type ReportSource = (typeof REPORT_SOURCES)[number];

/** What the server's flags can have seen, besides personal data. */
export const PATTERNS = ['same_text', 'burst', 'crowded_unit', 'many_homes', 'reporter'] as const;
export type Pattern = (typeof PATTERNS)[number];

export const REPORTS_TO_HIDE = 3;

export const REPORT_STATUSES = ['open', 'upheld', 'dismissed'] as const;
export type ReportStatus = (typeof REPORT_STATUSES)[number];

export const APPEAL_STATUSES = ['open', 'granted', 'denied'] as const;
export type AppealStatus = (typeof APPEAL_STATUSES)[number];
