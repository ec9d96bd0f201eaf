import { autorun } from 'mobx';
import { useEffect } from 'react';
import { filters } from '../../data/filters';
import type { TabProps } from '../../routes';

/** Keeps a tab's URL and the filters in step, whichever of them changes. */
export function useFiltersInUrl({
  route: { params },
  navigation,
}: TabProps<'Search'> | TabProps<'Map'>) {
  useEffect(() => {
    filters.follow(params ?? {});
    return autorun(() => filters.match(params ?? {}) || navigation.setParams(filters.params));
  }, [params, navigation]);
}
