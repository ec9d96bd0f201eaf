import { useState } from 'react';
import { OPEN_FREE_MAP } from '@rental/domain';
import { useApi } from '../../data/queries';
import { HAS_BUILT_IN_MAP } from '../../platform/map/built-in';
import { setStreetsWanted, useStreetsWanted } from '../../platform/map/streets-choice';
import { useIsDark } from '../../ui/theme';

/** The web map's streets: the operator's, or else OpenFreeMap's once the reader asks for them. */
export function useStreets() {
  const dark = useIsDark();
  const { data: config, isPending } = useApi('getConfig', {}, { staleTime: 'static' });
  const offered = !HAS_BUILT_IN_MAP && config?.mapStyleUrl === null;
  const wanted = useStreetsWanted() && offered;
  const url = wanted
    ? `${OPEN_FREE_MAP}/styles/${dark ? 'dark' : 'liberty'}`
    : (config?.[dark ? 'mapDarkStyleUrl' : 'mapStyleUrl'] ?? null);

  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  if (failedUrl && failedUrl !== url) setFailedUrl(null);
  const usableUrl = failedUrl ? null : url;

  return {
    styleUrl: isPending ? undefined : usableUrl,
    offered,
    wanted,
    failed: failedUrl !== null,
    toggle: () => setStreetsWanted(!wanted),
    fail: () => setFailedUrl(url),
    retry: () => setFailedUrl(null),
  };
}

export type Streets = ReturnType<typeof useStreets>;
