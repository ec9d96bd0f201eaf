export { countDistrictReviews } from './count-reviews';
export { getDistrictSummary, rankNeighbourhoods } from './district-summary';
