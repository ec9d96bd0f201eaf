import { sql } from 'kysely';
import { DAY, NOTICE_OUTCOME_TEXTS, noticeReference, SECOND } from '@rental/domain';
import type { Job } from '../../infra/job-loop';
import { before } from '../../infra/time';
import { queueMail } from '../outbox/outbox';
import { outcomeOf } from './notice-outcomes';

const DAYS_FOR_AN_APPEAL = 90;

// Nobody confirmed the address, so the mail repeats nothing that was typed.
const WORDS = {
  tr: {
    subject: 'Kiracı Yorumları başvurunuz sonuçlandı',
    reference: 'Başvuru numarası',
    kept: `Karar değişirse haber verebilmek için e-posta adresinizi ${DAYS_FOR_AN_APPEAL} gün saklayıp sileceğiz.`,
    erased: 'E-posta adresiniz bu başvurudan silindi.',
  },
  en: {
    subject: 'The outcome of your notice to Rental Reviews',
    reference: 'Reference',
    kept: `We keep your e-mail address for ${DAYS_FOR_AN_APPEAL} days, to tell you if that changes, and then erase it.`,
    erased: 'Your e-mail address has been erased from the notice.',
  },
};

/** Tells those who sent a notice what became of it. Only an upheld one can still be reversed. */
export const mailNoticeOutcomes: Job = {
  name: 'mail-notice-outcomes',
  every: 5 * SECOND,
  run: ({ db, now }) =>
    db.transaction().execute(async (trx) => {
      const outcome = outcomeOf('noticeId');
      const changed = await trx
        .updateTable('noticeContacts')
        .set({ told: outcome, toldAt: now() })
        .where('told', '!=', outcome)
        .returningAll()
        .execute();
      for (const { noticeId, email, locale, told } of changed) {
        const { subject, reference, kept, erased } = WORDS[locale];
        const text = [
          NOTICE_OUTCOME_TEXTS[told][locale],
          `${reference}: ${noticeReference(noticeId)}`,
          told === 'upheld' ? kept : erased,
        ].join('\n\n');
        await queueMail(trx, { to: email, subject, text }, now());
      }
      await trx
        .deleteFrom('noticeContacts')
        .where(
          sql<boolean>`told not in ('open', 'upheld')
            or told_at <= ${before(now(), DAYS_FOR_AN_APPEAL * DAY)}`,
        )
        .execute();
    }),
};
