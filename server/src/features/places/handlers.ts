export { createPlace } from './create-place';
export { listNearbyPlaces } from './nearby-places';
export { getPlaceSummary } from './place-summary';
