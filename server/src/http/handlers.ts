import * as accounts from '../features/accounts/handlers';
import * as geo from '../features/geo/handlers';
import * as places from '../features/places/handlers';
import * as reviews from '../features/reviews/handlers';
import * as search from '../features/search/handlers';
import type { Handlers } from './handler';
import * as system from './system';

export const handlers: Handlers = {
  ...system,
  ...accounts,
  ...places,
  ...reviews,
  ...search,
  ...geo,
};
