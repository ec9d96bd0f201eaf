import type { ParseKeys } from 'i18next';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import MapIcon from 'lucide-react-native/icons/map';
import Search from 'lucide-react-native/icons/search';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRound from 'lucide-react-native/icons/user-round';
import { lazy, type ComponentType } from 'react';
import { NotFoundScreen } from '../components/info/not-found-screen';
import { BuildingScreen } from '../features/building/building-screen';
import { PlaceScreen } from '../features/place/place-screen';
import { SearchScreen } from '../features/search/search-screen';
import type { ScreenProps, StackParams, TabParams, TabProps } from '../routes';
import type { Glyph } from '../ui/icon';
import type * as Later from './later-screens';
import type * as ForModerators from './moderator-screens';

const later = <Name extends Extract<keyof typeof Later, `${string}Screen`>>(name: Name) =>
  lazy(async () => ({ default: (await import('./later-screens'))[name] }));

const forModerators = <Name extends keyof typeof ForModerators>(name: Name) =>
  lazy(async () => ({ default: (await import('./moderator-screens'))[name] }));

interface Entry<Props> {
  path: string;
  component: ComponentType<Props>;
  moderatorsOnly?: true;
}

export const TABS: {
  [Name in keyof TabParams]: Entry<TabProps<Name>> & { icon: Glyph };
} = {
  Search: { path: '', icon: Search, component: SearchScreen },
  Map: { path: 'map', icon: MapIcon, component: later('MapScreen') },
  Add: { path: 'add', icon: CirclePlus, component: later('AddPlaceScreen') },
  Profile: { path: 'profile', icon: UserRound, component: later('ProfileScreen') },
  Queue: {
    path: 'queue',
    icon: ShieldCheck,
    component: forModerators('QueueScreen'),
    moderatorsOnly: true,
  },
};

export const SCREENS: {
  [Name in Exclude<keyof StackParams, 'Tabs'>]: Entry<ScreenProps<Name>> & {
    title: ParseKeys;
    /** The screen draws its `own` title bar, or has a `wide` one that lines up with two columns. */
    bar?: 'own' | 'wide';
  };
} = {
  Place: { path: 'places/:id', title: 'place.title', component: PlaceScreen, bar: 'own' },
  Building: {
    path: 'buildings/:id',
    title: 'building.kinds.building',
    component: BuildingScreen,
    bar: 'own',
  },
  AddUnit: {
    path: 'buildings/:buildingId/review',
    title: 'write.title',
    component: later('AddUnitScreen'),
  },
  WriteReview: {
    path: 'places/:placeId/review',
    title: 'write.title',
    bar: 'own',
    component: later('WriteReviewScreen'),
  },
  ReviewSent: {
    path: 'places/:placeId/review/sent',
    title: 'profile.myReview',
    bar: 'own',
    component: later('ReviewSentScreen'),
  },
  SignIn: { path: 'sign-in', title: 'signIn.title', component: later('SignInScreen'), bar: 'own' },
  Info: { path: 'about/:page', title: 'info.title', component: later('InfoScreen'), bar: 'own' },
  Ranking: {
    path: 'districts/:city/:county',
    title: 'insights.district.ranking',
    bar: 'own',
    component: later('RankingScreen'),
  },
  Shortlist: {
    path: 'shortlist',
    title: 'shortlist.title',
    component: later('ShortlistScreen'),
  },
  Checklist: { path: 'checklist', title: 'viewing.title', component: later('ChecklistScreen') },
  Compare: {
    path: 'compare/:ids',
    title: 'shortlist.compare',
    component: later('CompareScreen'),
  },
  RiseCheck: {
    path: 'rent-rise',
    title: 'rise.title',
    bar: 'own',
    component: later('RiseCheckScreen'),
  },
  RiseResult: {
    path: 'rent-rise/result',
    title: 'rise.title',
    bar: 'own',
    component: later('RiseResultScreen'),
  },
  Rights: {
    path: 'rights/:topic?',
    title: 'rise.rights',
    bar: 'own',
    component: later('RightsScreen'),
  },
  Report: { path: 'reviews/:id/report', title: 'report.title', component: later('ReportScreen') },
  Notice: { path: 'notice', title: 'community.notice', component: later('NoticeScreen') },
  NoticeOutcome: {
    path: 'notices/:reference?',
    title: 'notices.lookUp',
    component: later('NoticeOutcomeScreen'),
  },
  Owner: { path: 'owner', title: 'owners.title', component: later('OwnerScreen'), bar: 'own' },
  Answer: { path: 'reviews/:id/answer', title: 'owners.answer', component: later('AnswerScreen') },
  ReportAnswer: {
    path: 'answers/:id/report',
    title: 'owners.reportAnswer',
    component: later('ReportScreen'),
  },
  MyReview: {
    path: 'places/:placeId/my-review',
    title: 'profile.myReview',
    component: later('MyReviewScreen'),
  },
  Appeal: {
    path: 'places/:placeId/appeal',
    title: 'appeal.title',
    component: later('AppealScreen'),
  },
  Inbox: { path: 'notifications', title: 'inbox.title', component: later('InboxScreen') },
  Unsubscribe: {
    path: 'unsubscribe',
    title: 'inbox.settings',
    component: later('UnsubscribeScreen'),
  },
  ModerateReview: {
    path: 'moderation/reviews/:id',
    title: 'community.moderateReview',
    component: forModerators('ModerateReviewScreen'),
    bar: 'wide',
    moderatorsOnly: true,
  },
  ModeratePlace: {
    path: 'moderation/places/:id',
    title: 'community.moderatePlace',
    component: forModerators('ModeratePlaceScreen'),
    bar: 'wide',
    moderatorsOnly: true,
  },
  CorrectPlace: {
    path: 'moderation/places/:id/correct',
    title: 'community.correctPlace',
    component: forModerators('CorrectPlaceScreen'),
    moderatorsOnly: true,
  },
  ModerateBuilding: {
    path: 'moderation/buildings/:id',
    title: 'building.moderate',
    component: forModerators('ModerateBuildingScreen'),
    bar: 'wide',
    moderatorsOnly: true,
  },
  ModerateClaim: {
    path: 'moderation/claims/:id',
    title: 'owners.moderateClaim',
    component: forModerators('ModerateClaimScreen'),
    bar: 'wide',
    moderatorsOnly: true,
  },
  ModerateAnswer: {
    path: 'moderation/answers/:id',
    title: 'owners.moderateAnswer',
    component: forModerators('ModerateAnswerScreen'),
    bar: 'wide',
    moderatorsOnly: true,
  },
  Suspensions: {
    path: 'moderation/suspensions',
    title: 'community.suspensions',
    component: forModerators('SuspensionsScreen'),
    moderatorsOnly: true,
  },
  ModerateAccount: {
    path: 'moderation/cases/:id/account',
    title: 'community.account',
    component: forModerators('ModerateAccountScreen'),
    bar: 'wide',
    moderatorsOnly: true,
  },
  NewestReviews: {
    path: 'moderation/reviews',
    title: 'community.newest',
    component: forModerators('NewestReviewsScreen'),
    moderatorsOnly: true,
  },
  Stats: {
    path: 'moderation/stats',
    title: 'community.stats',
    component: forModerators('StatsScreen'),
    moderatorsOnly: true,
  },
  NotFound: { path: '*', title: 'common.appName', component: NotFoundScreen },
};
