export { searchPlaces } from './search-places';
