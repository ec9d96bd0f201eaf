import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { isCoarse, type District } from '@rental/domain';
import { useSettled } from '../../components/forms/use-settled';
import type { Pin } from '../../data/drafts/draft';
import { locate } from '../../data/locate';
import { usePorts } from '../../data/ports-context';
import { PUBLIC, queryClient } from '../../data/query-client';
import { tidied, type Address } from './address';
import type { AddressState } from './use-address-form';

type Found = Awaited<ReturnType<typeof locate>>;

/** Where the pin stands: where it was put, or else where the address is found. */
export function usePin({ form, pin: placed }: AddressState) {
  const { geocoder } = usePorts();
  const [mapFailed, setMapFailed] = useState(false);
  const address = tidied(useWatch({ control: form.control }));

  const queryOf = ({ city, county, neighbourhood }: District, text: string) => ({
    queryKey: [PUBLIC, 'locate', city, county, neighbourhood, text],
    queryFn: () => locate(geocoder, { city, county, neighbourhood }, text),
  });
  const { data } = useQuery({
    ...queryOf(address, useSettled(address.addressText ?? '')),
    enabled: Boolean(address.neighbourhood),
    placeholderData: keepPreviousData,
  });
  const found = address.neighbourhood ? data : undefined;

  const pinAt = ({ lat, lon, precision }: Found): Pin =>
    placed
      ? { lat: placed.lat, lon: placed.lon, approximate: placed.approximate }
      : { lat, lon, approximate: mapFailed || isCoarse(precision) };

  return {
    found,
    pin: found && pinAt(found),
    mapFailed,
    onMapFail: () => setMapFailed(true),
    /** The map may be a moment behind the typing. */
    finalPin: async (final: Address) =>
      pinAt(await queryClient.fetchQuery(queryOf(final, final.addressText))),
  };
}
