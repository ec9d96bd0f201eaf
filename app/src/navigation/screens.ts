import type { ParseKeys } from 'i18next';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import MapIcon from 'lucide-react-native/icons/map';
import Search from 'lucide-react-native/icons/search';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ComponentType } from 'react';
import type { PublicScreen } from '@rental/domain';
import { NotFoundScreen } from '../components/info/not-found-screen';
import { BuildingScreen } from '../features/building/building-screen';
import { PlaceScreen } from '../features/place/place-screen';
import { SearchScreen } from '../features/search/search-screen';
import type { ScreenProps, StackParams, TabParams, TabProps } from '../routes';
import type { Glyph } from '../ui/icon';
import { screensIn, type Chunk } from './screens-in';

const account = screensIn('account', () => import('./chunks/account'));
const checklist = screensIn('checklist', () => import('./chunks/checklist'));
const info = screensIn('info', () => import('./chunks/info'));
const map = screensIn('map', () => import('./chunks/map'));
const moderation = screensIn('moderation', () => import('./chunks/moderation'));
const owner = screensIn('owner', () => import('./chunks/owner'));
const ranking = screensIn('ranking', () => import('./chunks/ranking'));
const reporting = screensIn('reporting', () => import('./chunks/reporting'));
const rights = screensIn('rights', () => import('./chunks/rights'));
const rise = screensIn('rise', () => import('./chunks/rise'));
const shortlist = screensIn('shortlist', () => import('./chunks/shortlist'));
const writing = screensIn('writing', () => import('./chunks/writing'));

interface Entry<Props> {
  component: ComponentType<Props>;
  /** Absent where the screen is part of the first script. */
  chunk?: Chunk;
  moderatorsOnly?: true;
}

export const TABS: {
  [Name in keyof TabParams]: Entry<TabProps<Name>> & { icon: Glyph };
} = {
  Search: { icon: Search, component: SearchScreen },
  Map: { icon: MapIcon, ...map('MapScreen') },
  Add: { icon: CirclePlus, ...writing('AddPlaceScreen') },
  Profile: { icon: UserRound, ...account('ProfileScreen') },
  Queue: {
    icon: ShieldCheck,
    ...moderation('QueueScreen'),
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
  Place: { title: 'place.title', component: PlaceScreen, bar: 'own' },
  Building: {
    title: 'building.kinds.building',
    component: BuildingScreen,
    bar: 'own',
  },
  AddUnit: {
    title: 'write.title',
    ...writing('AddUnitScreen'),
  },
  WriteReview: {
    title: 'write.title',
    bar: 'own',
    ...writing('WriteReviewScreen'),
  },
  ReviewSent: {
    title: 'profile.myReview',
    bar: 'own',
    ...writing('ReviewSentScreen'),
  },
  SignIn: { title: 'signIn.title', ...account('SignInScreen'), bar: 'own' },
  Info: { title: 'info.title', ...info('InfoScreen'), bar: 'own' },
  Ranking: {
    title: 'insights.district.ranking',
    bar: 'own',
    ...ranking('RankingScreen'),
  },
  Shortlist: {
    title: 'shortlist.title',
    ...shortlist('ShortlistScreen'),
  },
  Checklist: { title: 'viewing.title', ...checklist('ChecklistScreen') },
  Compare: {
    title: 'shortlist.compare',
    ...shortlist('CompareScreen'),
  },
  RiseCheck: {
    title: 'rise.title',
    bar: 'own',
    ...rise('RiseCheckScreen'),
  },
  RiseResult: {
    title: 'rise.title',
    bar: 'own',
    ...rise('RiseResultScreen'),
  },
  Rights: {
    title: 'rise.rights',
    bar: 'own',
    ...rights('RightsScreen'),
  },
  Report: { title: 'report.title', ...reporting('ReportScreen') },
  Notice: { title: 'community.notice', ...reporting('NoticeScreen') },
  NoticeOutcome: {
    title: 'notices.title',
    ...reporting('NoticeOutcomeScreen'),
  },
  Owner: { title: 'owners.title', ...owner('OwnerScreen'), bar: 'own' },
  Answer: { title: 'owners.answer', ...owner('AnswerScreen') },
  ReportAnswer: {
    title: 'owners.reportAnswer',
    ...reporting('ReportScreen'),
  },
  MyReview: {
    title: 'profile.myReview',
    ...account('MyReviewScreen'),
  },
  Appeal: {
    title: 'appeal.title',
    ...account('AppealScreen'),
  },
  Inbox: { title: 'inbox.title', ...account('InboxScreen') },
  Unsubscribe: {
    title: 'inbox.settings',
    ...account('UnsubscribeScreen'),
  },
  ModerateReview: {
    title: 'community.moderateReview',
    ...moderation('ModerateReviewScreen'),
    bar: 'wide',
    moderatorsOnly: true,
  },
  ModeratePlace: {
    title: 'community.moderatePlace',
    ...moderation('ModeratePlaceScreen'),
    bar: 'wide',
    moderatorsOnly: true,
  },
  CorrectPlace: {
    title: 'community.correctPlace',
    ...moderation('CorrectPlaceScreen'),
    moderatorsOnly: true,
  },
  ModerateBuilding: {
    title: 'building.moderate',
    ...moderation('ModerateBuildingScreen'),
    bar: 'wide',
    moderatorsOnly: true,
  },
  ModerateClaim: {
    title: 'owners.moderateClaim',
    ...moderation('ModerateClaimScreen'),
    bar: 'wide',
    moderatorsOnly: true,
  },
  ModerateAnswer: {
    title: 'owners.moderateAnswer',
    ...moderation('ModerateAnswerScreen'),
    bar: 'wide',
    moderatorsOnly: true,
  },
  Suspensions: {
    title: 'community.suspensions',
    ...moderation('SuspensionsScreen'),
    moderatorsOnly: true,
  },
  ModerateAccount: {
    title: 'community.account',
    ...moderation('ModerateAccountScreen'),
    bar: 'wide',
    moderatorsOnly: true,
  },
  NewestReviews: {
    title: 'community.newest',
    ...moderation('NewestReviewsScreen'),
    moderatorsOnly: true,
  },
  Stats: {
    title: 'community.stats',
    ...moderation('StatsScreen'),
    moderatorsOnly: true,
  },
  NotFound: { title: 'common.appName', component: NotFoundScreen },
};

export const chunkOf = (screen: PublicScreen) => ({ ...TABS, ...SCREENS })[screen].chunk;
