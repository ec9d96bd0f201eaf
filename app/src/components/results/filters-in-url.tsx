import { autorun, reaction } from 'mobx';
import { useEffect, useState, type ReactNode } from 'react';
import { filters } from '../../data/filters';
import { useLinkedDistrict } from '../../data/linked-district';
import type { TabProps } from '../../routes';
import { UnknownDistrict } from '../districts/unknown-district';

type Props = (TabProps<'Search'> | TabProps<'Map'>) & { children: ReactNode };

/**
 * Keeps a tab's URL and the filters in step, whichever of them changes. The screen waits until the
 * filters are the link's, or it would first ask for another district's places.
 */
export function FiltersInUrl({ route: { params }, navigation, children }: Props) {
  const linked = useLinkedDistrict(params);
  const district = linked.data;
  const [followed, setFollowed] = useState(
    () => Boolean(district) && !filters.changedBy({ ...params, ...district }),
  );

  useEffect(() => {
    const updateUrl = () => navigation.setParams(filters.params);
    // A wide screen's top bar still works, and leads away from a link that does not.
    if (!district) return reaction(() => [filters.query, filters.params], updateUrl);
    filters.follow({ ...params, ...district });
    return autorun(() => {
      setFollowed(true);
      if (!filters.match(params ?? {})) updateUrl();
    });
  }, [params, district, navigation]);

  return district && followed ? children : <UnknownDistrict query={linked} />;
}
