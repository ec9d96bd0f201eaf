import type { LinkingOptions } from '@react-navigation/native';
import { serverUrl } from '../platform/server-url';
import type { StackParams } from '../routes';
import { SCREENS, TABS } from './screens';

const pathsOf = (screens: Record<string, { path: string }>) =>
  Object.fromEntries(Object.entries(screens).map(([name, { path }]) => [name, path]));

export const links: LinkingOptions<StackParams> = {
  prefixes: ['rental-reviews://', serverUrl()],
  config: {
    // So that Back leads somewhere from a screen opened by its link.
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: pathsOf(TABS) }, ...pathsOf(SCREENS) },
  },
};
