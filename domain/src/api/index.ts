import { accountEndpoints } from './accounts';
import { buildingEndpoints } from './buildings';
import { cpiEndpoints } from './cpi';
import { geoEndpoints } from './geo';
import { districtEndpoints } from './districts';
import { placeSummaryEndpoints } from './place-summary';
import { shortlistEndpoints } from './shortlist';
import { myDataEndpoints } from './my-data';
import { placeEndpoints } from './places';
import { reviewEndpoints } from './reviews';
import { searchEndpoints } from './search';
import { mediaEndpoints } from './media';
import { adEndpoints } from './ads';
import { appealEndpoints } from './appeals';
import { noticeEndpoints } from './notices';
import { ownerEndpoints } from './owners';
import { reportEndpoints } from './reports';
import { sanctionEndpoints } from './sanctions';
import { statsEndpoints } from './stats';
import { voteEndpoints } from './votes';
import { moderationEndpoints } from './moderation';
import { notificationEndpoints } from './notifications';
import { systemEndpoints } from './system';

/** The one contract: the server's routes, the app's calls and OpenAPI all derive from it. */
export const api = {
  ...systemEndpoints,
  ...accountEndpoints,
  ...placeEndpoints,
  ...buildingEndpoints,
  ...reviewEndpoints,
  ...geoEndpoints,
  ...cpiEndpoints,
  ...searchEndpoints,
  ...mediaEndpoints,
  ...adEndpoints,
  ...appealEndpoints,
  ...noticeEndpoints,
  ...ownerEndpoints,
  ...reportEndpoints,
  ...sanctionEndpoints,
  ...voteEndpoints,
  ...moderationEndpoints,
  ...notificationEndpoints,
  ...placeSummaryEndpoints,
  ...districtEndpoints,
  ...shortlistEndpoints,
  ...myDataEndpoints,
  ...statsEndpoints,
};

export type Api = typeof api;
export type EndpointName = keyof Api;
