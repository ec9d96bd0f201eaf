import { addTotals, averagesOf, factCountsOf, notFound, TOTALS } from '@rental/domain';
import type { Handler } from '../../http/handler';
import { prepare, type Slots } from '../../infra/database/prepare';
import { STORED_CARD, IS_LISTED, readablePlace } from './place-queries';

const findPlace = prepare((db, { id }: Slots<{ id: string }>) =>
  readablePlace(db, id)
    .innerJoin('placeTotals', 'placeTotals.placeId', 'places.id')
    .select(['places.id', 'type', 'summary', ...TOTALS]),
);

const findOtherUnits = prepare((db, { id }: Slots<{ id: string }>) =>
  db
    .selectFrom('places')
    .innerJoin('placeTotals', 'placeTotals.placeId', 'places.id')
    .select([...STORED_CARD, ...TOTALS])
    .where('buildingId', '=', (eb) =>
      eb.selectFrom('places').select('buildingId').where('id', '=', id),
    )
    .where('places.id', '<>', id)
    .where(IS_LISTED)
    .orderBy('reviewCount', 'desc')
    .orderBy('places.id'),
);

export const getPlaceSummary: Handler<'getPlaceSummary'> = async ({ db }, input, { links }) => {
  const [place] = await findPlace(db, input);
  if (!place) throw notFound();
  const otherUnits = await findOtherUnits(db, { id: place.id });
  if (otherUnits.length === 0) return { building: null, ...place.summary };

  const pooled = addTotals([place, ...otherUnits]);
  const building = {
    otherUnits: otherUnits.map(links.card),
    reviewCount: pooled.reviews,
    avgBuilding: averagesOf(pooled).avgBuilding,
    facts: factCountsOf(pooled.answers, place.type),
  };
  return { building, ...place.summary };
};
