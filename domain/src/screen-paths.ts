import type { Locale } from './account';
import type { DistrictChoice } from './districts/list';
import { districtSlugs } from './districts/slugs';

// The screens' addresses, for the app's links and for the server that answers them.

/** The same for every reader, so the server renders them and search engines may keep them. */
export const PUBLIC_PATHS = {
  Search: '/',
  Place: '/places/:id',
  Building: '/buildings/:id',
  Ranking: '/districts/:city/:county',
  RiseCheck: '/rent-rise',
  Rights: '/rights/:topic?',
  Checklist: '/checklist',
  Info: '/about/:page',
} as const;

export const INFO_PAGES = ['rules', 'privacy', 'scores', 'contact', 'licences'] as const;
export type InfoPage = (typeof INFO_PAGES)[number];

/** Search, once a district is chosen. */
export const DISTRICT_PATH = '/city/:city/:county?/:neighbourhood?';

export const districtPagePath = (district: DistrictChoice): string =>
  district.city ? `/city/${districtSlugs(district)}` : PUBLIC_PATHS.Search;

export const rankingPath = ({ city, county }: DistrictChoice): string =>
  `/districts/${districtSlugs({ city, county })}`;

export const SHARE_PICTURE = { width: 1200, height: 630 };

/** What a chat shows for a link to the public page at `path`. */
export const sharePicturePath = (path: string, locale: Locale): string =>
  `/pictures/${locale}${path === PUBLIC_PATHS.Search ? '/home' : path}.png`;

export const PRIVATE_PATHS = {
  Map: '/map',
  Add: '/add',
  Profile: '/profile',
  Queue: '/queue',
  AddUnit: '/buildings/:buildingId/review',
  WriteReview: '/places/:placeId/review',
  ReviewSent: '/places/:placeId/review/sent',
  SignIn: '/sign-in',
  Shortlist: '/shortlist',
  Compare: '/compare/:ids',
  RiseResult: '/rent-rise/result',
  Report: '/reviews/:id/report',
  Notice: '/notice',
  NoticeOutcome: '/notices/:reference?',
  Owner: '/owner',
  Answer: '/reviews/:id/answer',
  ReportAnswer: '/answers/:id/report',
  MyReview: '/places/:placeId/my-review',
  Appeal: '/places/:placeId/appeal',
  Inbox: '/notifications',
  Unsubscribe: '/unsubscribe',
  ModerateReview: '/moderation/reviews/:id',
  ModeratePlace: '/moderation/places/:id',
  CorrectPlace: '/moderation/places/:id/correct',
  ModerateBuilding: '/moderation/buildings/:id',
  ModerateClaim: '/moderation/claims/:id',
  ModerateAnswer: '/moderation/answers/:id',
  Suspensions: '/moderation/suspensions',
  ModerateAccount: '/moderation/cases/:id/account',
  NewestReviews: '/moderation/reviews',
  Stats: '/moderation/stats',
} as const;

export type PublicScreen = keyof typeof PUBLIC_PATHS;
