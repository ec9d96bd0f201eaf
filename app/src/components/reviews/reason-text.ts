import { isReasonCode } from '@rental/domain';
import { i18n } from '../../i18n';

/** A ready-made reason in the reader's language, or a moderator's own words as they are. */
export const reasonText = (reason: string): string =>
  isReasonCode(reason) ? i18n.t(`reasons.${reason}`) : reason;

export const labelledReason = (reason: string): string =>
  i18n.t('profile.reason', { reason: reasonText(reason) });
