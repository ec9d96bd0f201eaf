import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { InfoPage, PlaceType, QueueName, Size } from '@rental/domain';
import type { FilterParams } from './data/filters';

// Features reach each other by these names, and never by import.

export const RIGHTS_TOPICS = [
  'rise',
  'deposit',
  'eviction',
  'repairs',
  'dues',
  'disputes',
  'payments',
] as const;
export type RightsTopic = (typeof RIGHTS_TOPICS)[number];

export type TabParams = {
  Search: FilterParams | undefined;
  Map: FilterParams | undefined;
  Add: { address?: string; draft?: string } | undefined;
  Profile: undefined;
  Queue: { tab?: QueueName } | undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Place: { id: string };
  Building: { id: string };
  AddUnit: { buildingId: string };
  /** `when` is the story with the choice of a month open. */
  WriteReview: { placeId: string; step?: 'ratings' | 'facts' | 'story' | 'when' };
  ReviewSent: { placeId: string };
  SignIn: undefined;
  Info: { page: InfoPage };
  Ranking: { city: string; county: string; type?: PlaceType; size?: Size };
  RiseCheck: undefined;
  RiseResult: undefined;
  Rights: { topic?: RightsTopic } | undefined;
  Shortlist: undefined;
  Checklist: undefined;
  Compare: { ids: string };
  Report: { id: string };
  Notice: { reviewId?: string; placeId?: string } | undefined;
  NoticeOutcome: { reference?: string } | undefined;
  Owner: { placeId?: string; buildingId?: string } | undefined;
  /** `id` is the review's. */
  Answer: { id: string };
  ReportAnswer: { id: string };
  MyReview: { placeId: string };
  Appeal: { placeId: string };
  Inbox: undefined;
  Unsubscribe: { id?: string; signature?: string } | undefined;
  ModerateReview: { id: string };
  ModeratePlace: { id: string };
  CorrectPlace: { id: string };
  ModerateBuilding: { id: string };
  ModerateClaim: { id: string };
  ModerateAnswer: { id: string };
  Suspensions: undefined;
  ModerateAccount: { id: string; reportId?: string };
  NewestReviews: undefined;
  Stats: undefined;
  NotFound: undefined;
};

/** Where a link leads. */
export type Destination = {
  [Name in keyof StackParams]: undefined extends StackParams[Name]
    ? { screen: Name; params?: StackParams[Name] }
    : { screen: Name; params: StackParams[Name] };
}[keyof StackParams];

export const searchWith = (params: FilterParams): Destination => ({
  screen: 'Tabs',
  params: { screen: 'Search', params },
});

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export type TabProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  ScreenProps<'Tabs'>
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation takes route types
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
