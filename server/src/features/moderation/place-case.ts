import { sql } from 'kysely';
import {
  DUPLICATE_RADIUS_METRES,
  isSameUnit,
  notFound,
  placeDecisionsFor,
  type PlaceCard,
  type PlaceCase,
} from '@rental/domain';
import type { Handler } from '../../http/handler';
import type { Db } from '../../infra/database/tables';
import { versionOf } from '../cases/cases';
import { placesAround } from '../places/nearby-places';
import { CARD_COLUMNS, survivorOf } from '../places/place-queries';
import { historyOf, reportsOn, type Viewer } from './case-parts';

/** How far apart two people may put the pin for one address. */
const SAME_ADDRESS_METRES = 300;

async function duplicatesOf(db: Db, place: Omit<PlaceCard, 'photo'>) {
  const around = await placesAround(db, place, SAME_ADDRESS_METRES);
  return around
    .filter((other) => other.id !== place.id)
    .filter(
      (other) =>
        other.distanceMetres <= DUPLICATE_RADIUS_METRES || other.buildingId === place.buildingId,
    )
    .map((other) => ({ ...other, likelySame: isSameUnit(other, place) }))
    .sort((a, b) => Number(b.likelySame) - Number(a.likelySame));
}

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
  return {
    ...viewer.links.card(place),
    withdrawn,
    actions: placeDecisionsFor({ withdrawn, openNotices }),
    duplicates: (await duplicatesOf(db, viewer.links.card(place))).map(viewer.links.card),
  };
}

export const getPlaceCase: Handler<'getPlaceCase'> = ({ db, now }, { id }, caller) =>
  readPlaceCase(db, id, { ...caller, now: now() });
