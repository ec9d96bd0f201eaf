export { listBuildingPlaces } from './building-places';
export { listBuildingReviews } from './building-reviews';
export { getBuilding } from './get-building';
