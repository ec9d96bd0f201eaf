import { noticeReference, SECOND, type Locale } from '@rental/domain';
import type { Job } from '../../infra/job-loop';
import type { Mail } from '../../infra/mail';
import { queueMail } from '../outbox/outbox';

// Nobody confirmed the address, so the mail repeats nothing that was typed.
const OUTCOME_MAIL: Record<Locale, (reference: string, upheld: boolean) => Omit<Mail, 'to'>> = {
  tr: (reference, upheld) => ({
    subject: 'Kiracı Yorumları başvurunuz sonuçlandı',
    text: `Bir moderatör başvurunuzu inceledi ve ${upheld ? 'haklı bularak gereğini yaptı' : 'topluluk kurallarına aykırı bir durum görmedi'}.\n\nBaşvuru numarası: ${reference}\n\nE-posta adresiniz bu başvurudan silindi.`,
  }),
  en: (reference, upheld) => ({
    subject: 'The outcome of your notice to Rental Reviews',
    text: `A moderator has read your notice and ${upheld ? 'acted on it' : 'found nothing against the community rules'}.\n\nReference: ${reference}\n\nYour e-mail address has been erased from the notice.`,
  }),
};

/** Tells those who sent a notice what was decided. */
export const mailNoticeOutcomes: Job = {
  name: 'mail-notice-outcomes',
  every: 5 * SECOND,
  run: ({ db, now }) =>
    db.transaction().execute(async (trx) => {
      const decided = await trx
        .deleteFrom('noticeContacts')
        .using('reports')
        .whereRef('reports.id', '=', 'reportId')
        .where('status', '!=', 'open')
        .returning(['reportId', 'email', 'locale', 'status'])
        .execute();
      for (const { reportId, email, locale, status } of decided) {
        const mail = OUTCOME_MAIL[locale](noticeReference(reportId), status === 'upheld');
        await queueMail(trx, { to: email, ...mail }, now());
      }
    }),
};
