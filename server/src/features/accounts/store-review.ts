import type { Settings } from '../../infra/settings';

/** The fixed code of the app stores' reviewers, who have no mailbox, if this is their address. */
export const storeReviewCodeFor = (settings: Settings, email: string): string | undefined =>
  email === settings.STORE_REVIEW_EMAIL ? settings.STORE_REVIEW_CODE : undefined;
