export { getDistrictSummary, rankNeighbourhoods } from './district-summary';
export { getPlaceSummary } from './place-summary';
export { listSavedPlaces, savePlace, unsavePlace } from './shortlist';
