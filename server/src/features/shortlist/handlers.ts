export { listSavedPlaces, savePlace, unsavePlace } from './saved-places';
