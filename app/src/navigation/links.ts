import { getPathFromState, getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { DISTRICT_PATH, districtSlug, PRIVATE_PATHS, PUBLIC_PATHS } from '@rental/domain';
import { serverUrl } from '../platform/server-url';
import type { StackParams, TabParams } from '../routes';

type ScreenName = keyof TabParams | Exclude<keyof StackParams, 'Tabs'>;

const { Search, Map, Add, Profile, Queue, Ranking, ...stack }: Record<ScreenName, string> = {
  ...PUBLIC_PATHS,
  ...PRIVATE_PATHS,
  NotFound: '*',
};

/** On the way in too, since the links of release 0.1.0 have names. */
const slug = (name?: string) => (name && districtSlug(name)) as string;
const slugs = { city: slug, county: slug, neighbourhood: slug };
const withSlugs = (path: string, ...alias: string[]) => ({
  path,
  alias,
  parse: slugs,
  stringify: slugs,
});

export const links = {
  prefixes: ['rental-reviews://', serverUrl()],
  config: {
    // So that Back leads somewhere from a screen opened by its link.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Search: withSlugs(DISTRICT_PATH.replace(':city', ':city?'), Search),
          Map: withSlugs(Map),
          Add,
          Profile,
          Queue,
        },
      },
      Ranking: withSlugs(Ranking),
      ...stack,
    },
  },
  // The path is written back to the browser, which reads two leading slashes as another host.
  getStateFromPath: (path, config) => getStateFromPath(path.replace(/^\/+/, '/'), config),
  // Absent levels leave a slash before the query, and without any Search is at its alias.
  getPathFromState: (state, config) =>
    getPathFromState(state, config)
      .replace('/?', '?')
      .replace(/^\/city(?=\?|$)/, Search),
} satisfies LinkingOptions<StackParams>;
