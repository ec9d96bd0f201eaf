export { createPlace } from './create-place';
export { getPlace, listPlaceReviews } from './get-place';
export { listNearbyPlaces } from './nearby-places';
export { getPlaceSummary } from './place-summary';
