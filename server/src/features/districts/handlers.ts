export { getDistrictSummary, rankNeighbourhoods } from './district-summary';
