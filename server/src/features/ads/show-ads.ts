import { sql } from 'kysely';
import { currentDay, DAY, notFound, SECOND } from '@rental/domain';
import type { Handler } from '../../http/handler';
import { wholeList } from '../../infra/database/paging';
import { apiUrlOf } from '../../infra/signed-links';
import { resolveDistrict } from '../places/districts';

export const listAds: Handler<'listAds'> = async (services, input, { request }) => {
  const { city = null } = resolveDistrict(input);
  const ads = await services.db
    .selectFrom('ads')
    .select((eb) => ['id', 'title', 'text', 'link', eb('image', 'is not', null).as('hasImage')])
    .where('locale', '=', input.locale ?? 'tr')
    .where((eb) => eb('city', 'is', null).or('city', '=', city))
    .where((eb) => eb('lastDay', 'is', null).or('lastDay', '>=', currentDay(services.now())))
    .orderBy('city', (order) => order.nullsLast())
    .orderBy('createdAt', 'desc')
    .execute();
  const base = apiUrlOf(services, request);
  return wholeList(
    ads.map((ad) => ({ ...ad, imageUrl: ad.hasImage ? `${base}/ads/${ad.id}/image` : null })),
  );
};

export const getAdImage: Handler<'getAdImage'> = async ({ db }, { id }, { reply }) => {
  const ad = await db.selectFrom('ads').select('image').where('id', '=', id).executeTakeFirst();
  if (!ad?.image) throw notFound();
  reply.header('cache-control', `public, max-age=${DAY / SECOND}, immutable`);
  return Buffer.from(ad.image);
};

export const reportAd: Handler<'reportAd'> = ({ db }, { id, reason }) =>
  db.transaction().execute(async (trx) => {
    await trx
      .selectFrom('ads')
      .select('id')
      .where('id', '=', id)
      .forKeyShare()
      .executeTakeFirstOrThrow(notFound);
    await trx
      .insertInto('adReports')
      .values({ adId: id, reason, count: 1 })
      .onConflict((conflict) =>
        conflict.columns(['adId', 'reason']).doUpdateSet({ count: sql`ad_reports.count + 1` }),
      )
      .execute();
  });

export const countAdTap: Handler<'countAdTap'> = ({ counters }) => counters.count('adTaps');
