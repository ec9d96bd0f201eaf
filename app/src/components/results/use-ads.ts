import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { Ad, Locale } from '@rental/domain';
import { usePorts } from '../../data/ports-context';
import { PUBLIC, queryClient } from '../../data/query-client';
import { vault } from '../../platform/vault';

const ADS = [PUBLIC, 'ads'];
const HIDDEN = 'hiddenAds';
/** The keychain holds only short values. */
const MOST_HIDDEN = 50;

const hiddenIds = () => vault.get(HIDDEN)?.split(' ') ?? [];

function withoutHidden(ads: Ad[]) {
  const hidden = hiddenIds();
  return ads.filter(({ id }) => !hidden.includes(id));
}

/** Keeps an ad off this device from now on. */
export function hideAd(id: string) {
  vault.set(HIDDEN, [id, ...hiddenIds()].slice(0, MOST_HIDDEN).join(' '));
  queryClient.setQueriesData<Ad[]>({ queryKey: ADS }, (ads) => ads && withoutHidden(ads));
}

/** None while they load, and none if they cannot. */
export function useAds(city: string | undefined): Ad[] {
  const { adSource } = usePorts();
  const audience = { city, locale: useTranslation().i18n.language as Locale };
  const { data = [] } = useQuery({
    queryKey: [...ADS, audience],
    queryFn: () => adSource.load(audience).then(withoutHidden),
  });
  return data;
}
