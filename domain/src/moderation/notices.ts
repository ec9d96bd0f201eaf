import type { Locale } from '../account';
import { withLatinDigits } from '../text';

export const NOTICE_LENGTH = { min: 20, max: 3000 } as const;

/** Short enough to copy by hand. Moderators see it beside the notice. */
export const noticeReference = (id: string): string =>
  `${id.slice(0, 4)}-${id.slice(4, 8)}`.toUpperCase();

/** A reference as someone copied it: in any case, with any gaps, and with O for 0 or I for 1. */
export const tidyReference = (typed: string): string =>
  withLatinDigits(typed.normalize('NFKD'))
    .toUpperCase()
    .replace(/[^\p{L}\d]/gu, '')
    .replaceAll('O', '0')
    .replace(/[IL]/g, '1')
    .replace(/^.{4}/, '$&-');

/** What became of a notice, in the words that both the app and the mail use. */
export const NOTICE_OUTCOME_TEXTS = {
  open: {
    en: 'Your notice is waiting for a moderator.',
    tr: 'Başvurunuz bir moderatörün incelemesini bekliyor.',
  },
  upheld: {
    en: 'A moderator has read your notice and acted on it.',
    tr: 'Bir moderatör başvurunuzu inceledi ve haklı bularak gereğini yaptı.',
  },
  dismissed: {
    en: 'A moderator has read your notice and found nothing against the community rules.',
    tr: 'Bir moderatör başvurunuzu inceledi ve topluluk kurallarına aykırı bir durum görmedi.',
  },
  deleted: {
    en: 'What you objected to has been deleted by the person who posted it.',
    tr: 'Başvurunuza konu olan içerik, paylaşan kişi tarafından silindi.',
  },
  reversed: {
    en: 'The decision on your notice was looked at again and reversed. What you objected to is published again.',
    tr: 'Başvurunuzla ilgili karar yeniden incelenerek geri alındı. İçerik yeniden yayında.',
  },
} as const satisfies Record<string, Record<Locale, string>>;

export type NoticeOutcome = keyof typeof NOTICE_OUTCOME_TEXTS;
export const NOTICE_OUTCOMES = Object.keys(NOTICE_OUTCOME_TEXTS) as NoticeOutcome[];
