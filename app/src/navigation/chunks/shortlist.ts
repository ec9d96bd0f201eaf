export { CompareScreen } from '../../features/shortlist/compare-screen';
export { ShortlistScreen } from '../../features/shortlist/shortlist-screen';
