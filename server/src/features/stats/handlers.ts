export { readStats as getStats } from './read-stats';
