import { sql } from 'kysely';
import { notFound, placeDecisionsFor, type PlaceCase } from '@rental/domain';
import type { Handler } from '../../http/handler';
import type { Db } from '../../infra/database/tables';
import { versionOf } from '../cases/cases';
import { findNearbyPlaces } from '../places/nearby-places';
import { CARD_COLUMNS, survivorOf } from '../places/place-queries';
import { historyOf, reportsOn, type Viewer } from './case-parts';

export async function readPlaceCase(db: Db, id: string, viewer: Viewer): Promise<PlaceCase> {
  const { id: placeId } = await survivorOf(db, id).executeTakeFirstOrThrow(notFound);
  const place = await db
    .selectFrom('places')
    .select(CARD_COLUMNS)
    .select([
      'withdrawnAt',
      sql<boolean>`exists (select from place_buildings where place_id = places.id and moved_to is not null)`.as(
        'moved',
      ),
      versionOf('places.id').as('version'),
      reportsOn(db, placeId, viewer).as('notices'),
      historyOf(db, placeId, viewer).as('history'),
    ])
    .where('id', '=', placeId)
    .executeTakeFirstOrThrow(notFound);
  const withdrawn = place.withdrawnAt !== null;
  const openNotices = place.notices.filter(({ status }) => status === 'open').length;
  const card = viewer.links.card(place);
  const nearby = await findNearbyPlaces(db, card, card);
  return {
    ...card,
    withdrawn,
    actions: placeDecisionsFor({ withdrawn, openNotices }),
    duplicates: nearby.filter((other) => other.id !== placeId).map(viewer.links.card),
  };
}

export const getPlaceCase: Handler<'getPlaceCase'> = ({ db, now }, { id }, caller) =>
  readPlaceCase(db, id, { ...caller, now: now() });
