import { useMemo } from 'react';
import shipped from '@rental/data/cpi.json';
import { HOUR, inflationOf, mergeCpi, type Cpi } from '@rental/domain';
import { readApi, useApi } from './queries';

const SINCE_SHIPPING = { from: shipped.at(-1)?.month };

export const prefetchCpi = () => readApi('listCpi', SINCE_SHIPPING);

/** The price index: at once as it shipped with the app, and then with the server's later months. */
export function useCpi(): Cpi {
  const { data } = useApi('listCpi', SINCE_SHIPPING, { staleTime: HOUR });
  return useMemo(() => (data ? mergeCpi(shipped, data.items) : shipped), [data]);
}

export function useInflation() {
  const cpi = useCpi();
  return useMemo(() => inflationOf(cpi), [cpi]);
}
