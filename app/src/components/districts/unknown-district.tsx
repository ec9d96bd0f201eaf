import type { ReactNode } from 'react';
import type { useLinkedDistrict } from '../../data/linked-district';
import { ScrollScreen } from '../../ui/screen';
import { Skeleton } from '../../ui/states';
import { NotFound } from '../info/not-found-screen';
import { Loaded } from '../loading/loaded';

interface Props {
  query: ReturnType<typeof useLinkedDistrict>;
  bar?: ReactNode;
}

/** Stands in for a screen while its link's district is looked up, and if there is none. */
export function UnknownDistrict({ query, bar }: Props) {
  return (
    <ScrollScreen bar={bar}>
      <Loaded query={query}>{(district) => (district ? <Skeleton /> : <NotFound />)}</Loaded>
    </ScrollScreen>
  );
}
