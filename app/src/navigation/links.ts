import type { LinkingOptions } from '@react-navigation/native';
import { PRIVATE_PATHS, PUBLIC_PATHS } from '@rental/domain';
import { serverUrl } from '../platform/server-url';
import type { StackParams, TabParams } from '../routes';

type ScreenName = keyof TabParams | Exclude<keyof StackParams, 'Tabs'>;

const { Search, Map, Add, Profile, Queue, ...stack }: Record<ScreenName, string> = {
  ...PUBLIC_PATHS,
  ...PRIVATE_PATHS,
  NotFound: '*',
};

export const links = {
  prefixes: ['rental-reviews://', serverUrl()],
  config: {
    // So that Back leads somewhere from a screen opened by its link.
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: { Search, Map, Add, Profile, Queue } }, ...stack },
  },
} satisfies LinkingOptions<StackParams>;
