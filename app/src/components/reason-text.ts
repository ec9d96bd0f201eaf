import { i18n } from '../i18n';
import { reasons } from '../i18n/reasons';

const isReasonCode = (reason: string): reason is keyof typeof reasons.en =>
  Object.hasOwn(reasons.en, reason);

/** A ready-made reason in the reader's language, or a moderator's own words as they are. */
export const reasonText = (reason: string): string =>
  isReasonCode(reason) ? i18n.t(`reasons.${reason}`) : reason;
