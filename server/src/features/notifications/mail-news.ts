import { sql, type NotNull } from 'kysely';
import {
  api,
  API_PREFIX,
  NEWS,
  PRIVATE_PATHS,
  SECOND,
  type Locale,
  type NotifiedAction,
} from '@rental/domain';
import type { Db } from '../../infra/database/tables';
import type { Job } from '../../infra/job-loop';
import type { Mail } from '../../infra/mail';
import type { Services } from '../../infra/services';
import { cancelAllMail, queueMail } from '../outbox/outbox';
import { currentNews, IS_MUTED } from './inbox';
import { unsubscribeQuery } from './unsubscribe';

const NEWS_PER_RUN = 500;

const WORDS = {
  tr: {
    subject: 'Kiracı Yorumları: yeni bir bildiriminiz var',
    details: 'Ayrıntılar',
    unsubscribe: 'Bu e-postaları almak istemiyorsanız',
  },
  en: {
    subject: 'Rental Reviews: you have a new notification',
    details: 'Details',
    unsubscribe: 'To stop these e-mails',
  },
} satisfies Record<Locale, unknown>;

interface Recipient {
  userId: string;
  email: string;
  locale: Locale;
}

/** It leaves out the decision's reason, since a moderator's own words could name the place. */
function newsMail(
  services: Services,
  { userId, email, locale }: Recipient,
  action: NotifiedAction,
): Mail {
  const { PUBLIC_URL, HOST, PORT } = services.settings;
  const origin = PUBLIC_URL ?? `http://${HOST}:${PORT}`;
  const unsubscribe = `${api.unsubscribe.path}?${new URLSearchParams(unsubscribeQuery(services, userId)).toString()}`;
  const words = WORDS[locale];
  return {
    to: email,
    subject: words.subject,
    text: [
      NEWS[action][locale],
      `${words.details}: ${origin}${PRIVATE_PATHS[action === 'queue_waiting' ? 'Queue' : 'Inbox']}`,
      // A screen with a button: mail scanners fetch every link, and must unsubscribe nobody.
      `${words.unsubscribe}: ${origin}${unsubscribe}`,
    ].join('\n\n'),
    unsubscribeUrl: origin + API_PREFIX + unsubscribe,
  };
}

/** Takes notifications that await their mail, and gives those whose readers want one. */
async function claimNews(trx: Db) {
  const claimed = await trx
    .selectFrom('notifications')
    .select('id')
    .where(sql<boolean>`awaits_mail`)
    .orderBy('createdAt')
    .limit(sql.lit(NEWS_PER_RUN))
    .forNoKeyUpdate()
    .skipLocked()
    .execute();
  if (claimed.length === 0) return [];
  const ids = sql<string>`any(${claimed.map(({ id }) => id)})`;
  await trx.updateTable('notifications').set({ awaitsMail: false }).where('id', '=', ids).execute();
  return (
    currentNews(trx)
      .innerJoin('users', 'users.id', 'item.userId')
      .select(['item.userId', 'email', 'locale', 'action'])
      .where('item.id', '=', ids)
      .where(sql<boolean>`email is not null and settings.mail is not false and not ${IS_MUTED}`)
      .orderBy('item.createdAt')
      // Holds off the deletion of an account, which then finds this mail and cancels it.
      .forKeyShare('users')
      .$narrowType<{ email: NotNull }>()
      .execute()
  );
}

export async function discardUnsentMail(trx: Db) {
  await trx
    .updateTable('notifications')
    .set({ awaitsMail: false })
    .where(sql<boolean>`awaits_mail`)
    .execute();
  await cancelAllMail(trx);
}

export const mailNews: Job = {
  name: 'mail-news',
  every: 5 * SECOND,
  run: (services) =>
    services.db.transaction().execute(async (trx) => {
      const lastTold = new Map<string, NotifiedAction>();
      for (const { action, ...recipient } of await claimNews(trx)) {
        const { userId } = recipient;
        // The same news about several reviews would make identical mails.
        if (lastTold.get(userId) === action) continue;
        lastTold.set(userId, action);
        await queueMail(trx, { userId, ...newsMail(services, recipient, action) }, services.now());
      }
    }),
};
