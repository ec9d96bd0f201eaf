export { geocode } from './geocode';
