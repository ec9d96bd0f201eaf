export { getMap } from './get-map';
