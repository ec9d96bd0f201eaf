import type { ParseKeys } from 'i18next';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import MapIcon from 'lucide-react-native/icons/map';
import Search from 'lucide-react-native/icons/search';
import UserRound from 'lucide-react-native/icons/user-round';
import { lazy, type ComponentType } from 'react';
import { NotFoundScreen } from '../components/not-found-screen';
import { PlaceScreen } from '../features/place/place-screen';
import { SearchScreen } from '../features/search/search-screen';
import type { ScreenProps, StackParams, TabParams, TabProps } from '../routes';
import type { Glyph } from '../ui/icon';
import type * as Later from './later-screens';

const later = <Name extends keyof typeof Later>(name: Name) =>
  lazy(async () => ({ default: (await import('./later-screens'))[name] }));

interface Entry<Props> {
  path: string;
  component: ComponentType<Props>;
}

export const TABS: {
  [Name in keyof TabParams]: Entry<TabProps<Name>> & { icon: Glyph; moderatorsOnly?: true };
} = {
  Search: { path: '', icon: Search, component: SearchScreen },
  Map: { path: 'map', icon: MapIcon, component: later('MapScreen') },
  Add: { path: 'add', icon: CirclePlus, component: later('AddPlaceScreen') },
  Profile: { path: 'profile', icon: UserRound, component: later('ProfileScreen') },
};

export const SCREENS: {
  [Name in Exclude<keyof StackParams, 'Tabs'>]: Entry<ScreenProps<Name>> & { title: ParseKeys };
} = {
  Place: { path: 'places/:id', title: 'place.title', component: PlaceScreen },
  WriteReview: {
    path: 'places/:placeId/review',
    title: 'write.title',
    component: later('WriteReviewScreen'),
  },
  SignIn: { path: 'sign-in', title: 'signIn.title', component: later('SignInScreen') },
  Info: { path: 'about/:page', title: 'info.title', component: later('InfoScreen') },
  NotFound: { path: '*', title: 'common.appName', component: NotFoundScreen },
};
