export { createPlace } from './create-place';
export { listNearbyPlaces } from './nearby-places';
