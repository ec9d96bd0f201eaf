import { noticeReference, type Locale } from '@rental/domain';
import type { Mail } from '../../infra/mail';
import type { Services } from '../../infra/services';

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

/** Tells those who sent a notice what was decided. A delivery that fails is only logged. */
export async function mailNoticeOutcomes({ db, sendMail, log }: Services) {
  const decided = await db
    .deleteFrom('noticeContacts')
    .using('reports')
    .whereRef('reports.id', '=', 'reportId')
    .where('status', '!=', 'open')
    .returning(['reportId', 'email', 'locale', 'status'])
    .execute();
  for (const { reportId, email, locale, status } of decided) {
    const mail = OUTCOME_MAIL[locale](noticeReference(reportId), status === 'upheld');
    await sendMail({ to: email, ...mail }).catch((err: unknown) =>
      log.warn({ err, reportId }, 'the outcome of a notice could not be mailed'),
    );
  }
}
