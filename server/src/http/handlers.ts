import * as accounts from '../features/accounts/handlers';
import * as buildingPages from '../features/building-pages/handlers';
import * as cpi from '../features/cpi/handlers';
import * as geo from '../features/geo/handlers';
import * as districts from '../features/districts/handlers';
import * as shortlist from '../features/shortlist/handlers';
import * as myData from '../features/my-data/handlers';
import * as places from '../features/places/handlers';
import * as reviews from '../features/reviews/handlers';
import * as search from '../features/search/handlers';
import * as media from '../features/media/handlers';
import * as map from '../features/map/handlers';
import * as stats from '../features/stats/handlers';
import * as ads from '../features/ads/handlers';
import * as appeals from '../features/appeals/handlers';
import * as notices from '../features/notices/handlers';
import * as owners from '../features/owners/handlers';
import * as reports from '../features/reports/handlers';
import * as votes from '../features/votes/handlers';
import * as moderation from '../features/moderation/handlers';
import * as notifications from '../features/notifications/handlers';
import type { Handlers } from './handler';
import * as system from './system';

export const handlers: Handlers = {
  ...system,
  ...accounts,
  ...places,
  ...buildingPages,
  ...reviews,
  ...search,
  ...geo,
  ...cpi,
  ...media,
  ...map,
  ...ads,
  ...stats,
  ...appeals,
  ...notices,
  ...owners,
  ...reports,
  ...votes,
  ...moderation,
  ...notifications,
  ...districts,
  ...shortlist,
  ...myData,
};
