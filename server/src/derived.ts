import { SECOND } from '@rental/domain';
import { buildingTotals } from './features/building-pages/building-totals';
import { buildingsByCounty } from './features/buildings/assign-buildings';
import { queueItems } from './features/cases/queue-items';
import { districtTotals } from './features/districts/district-totals';
import { mapCells } from './features/map/map-cells';
import { addressIndex } from './features/places/index-place';
import { placeTotals } from './features/places/recalc-place';
import { savedAddressIndex } from './features/shortlist/saved-address-keys';
import { recomputeMarked, type Derivation } from './infra/derived/derivation';
import type { Job } from './infra/job-loop';

/** Everything that is derived, each after what it is computed from. */
export const DERIVED: Derivation[] = [
  buildingsByCounty,
  placeTotals,
  addressIndex,
  buildingTotals,
  mapCells,
  districtTotals,
  queueItems,
  savedAddressIndex,
];

export const recomputeJobs = DERIVED.map((derivation): Job => ({
  name: `recompute-${derivation.name}`,
  every: derivation.every ?? SECOND,
  run: ({ db }) => recomputeMarked(db, derivation),
}));
