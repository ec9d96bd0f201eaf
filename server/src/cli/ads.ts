import { Command } from 'commander';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { currentDay } from '@rental/domain';
import { AD_OPTIONS, addAd, type NewAd } from '../features/ads/add-ad';
import { OperatorError } from '../infra/operator-error';
import type { Services } from '../infra/services';
import { withServices } from './with-services';

async function removeAd({ db }: Services, id: string) {
  const { title } = await db
    .deleteFrom('ads')
    .where(sql`id::text`, '=', id.toLowerCase())
    .returning('title')
    .executeTakeFirstOrThrow(
      () => new OperatorError(`No ad has the id ${id}. "rental-reviews ads list" shows the ids.`),
    );
  console.log(`Removed "${title}".`);
}

async function printAds({ db, now }: Services) {
  const ads = await db
    .selectFrom('ads')
    .select(['id', 'title', 'text', 'link', 'locale', 'city', 'lastDay'])
    .select((eb) =>
      jsonArrayFrom(
        eb
          .selectFrom('adReports')
          .select(['reason', 'count'])
          .whereRef('adId', '=', 'ads.id')
          .orderBy('count', 'desc'),
      ).as('reports'),
    )
    .orderBy('createdAt', 'desc')
    .orderBy('locale')
    .execute();

  const entries = ads.map(({ id, title, text, link, locale, city, lastDay, reports }) => {
    const end = lastDay
      ? `${lastDay < currentDay(now()) ? 'ended' : 'until'} ${lastDay}`
      : 'no end';
    const reported = reports.map(({ reason, count }) => `${count} ${reason}`).join(', ');
    const audience = [locale, city ?? 'every city', end].join(', ');
    return [`${id}  ${audience}`, title, text, link, reported && `Reports: ${reported}`]
      .filter(Boolean)
      .join('\n  ');
  });
  console.log(entries.join('\n\n') || 'There are no ads.');
}

export const adsCommand = new Command('ads').description('manage the ads in result lists');

adsCommand
  .command('add')
  .description('start showing an ad')
  .requiredOption('--title <text>', AD_OPTIONS.title)
  .requiredOption('--link <url>', AD_OPTIONS.link)
  .option('--text <text>', AD_OPTIONS.text)
  .option('--image <file>', AD_OPTIONS.image)
  .option('--locale <language>', AD_OPTIONS.locale, 'tr')
  .option('--city <name>', AD_OPTIONS.city)
  .option('--until <day>', AD_OPTIONS.until)
  .action((ad: NewAd) =>
    withServices(async (services) => console.log(`Added the ad ${await addAd(services, ad)}`)),
  );

adsCommand
  .command('remove')
  .description('delete an ad and its reports')
  .argument('<id>', 'as "ads list" shows it')
  .action((id: string) => withServices((services) => removeAd(services, id)));

adsCommand
  .command('list')
  .description("show every ad, with readers' reports")
  .action(() => withServices(printAds));
