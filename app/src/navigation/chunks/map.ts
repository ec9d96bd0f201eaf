export { MapScreen } from '../../features/map/map-screen';
