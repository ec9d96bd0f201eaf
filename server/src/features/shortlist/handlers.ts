export { listSavedPlaces, savePlace, unsavePlace } from './saved-places';
export { listSavedBuildings, saveBuilding, unsaveBuilding } from './saved-buildings';
export { listSavedAddresses, saveAddress, unsaveAddress } from './saved-addresses';
