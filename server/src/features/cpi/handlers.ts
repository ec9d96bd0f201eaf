export { listCpi } from './read-cpi';
