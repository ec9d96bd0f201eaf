import { useFocusEffect } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import {
  districtLabel,
  isCoarse,
  placeTitle,
  strayKilometres,
  ZOOM_FOR,
  type NearbyPlace,
  type PlaceCard,
  type Point,
} from '@rental/domain';
import { Loaded } from '../../components/loaded';
import { Map, Pin } from '../../components/map';
import { useAction } from '../../components/use-action';
import { citiesQuery } from '../../data/districts';
import { locate } from '../../data/locate';
import { usePorts } from '../../data/ports-context';
import { PUBLIC } from '../../data/query-client';
import { onBackButton } from '../../platform/back-button';
import { Button } from '../../ui/button';
import { Row, Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { PageTitle, ScrollScreen } from '../../ui/screen';
import { RADIUS } from '../../ui/tokens';
import type { Address } from './address';
import { NearbySheet } from './nearby-sheet';
import type { PinnedAddress, PlaceSaver } from './place-saver';

interface Props {
  address: Address;
  /** Where the person has put the pin, if they have. */
  moved: Point | undefined;
  saver: PlaceSaver;
  onMove: (to: Point) => void;
  onBack: () => void;
  onDone: (place: PlaceCard) => void;
}

export function PinStep({ address, moved, saver, onMove, onBack, onDone }: Props) {
  const { t } = useTranslation();
  const { geocoder } = usePorts();
  const { height } = useWindowDimensions();
  const { data: cities = [] } = useQuery(citiesQuery);
  const start = useQuery({
    queryKey: [PUBLIC, 'locate', address],
    queryFn: () => locate(geocoder, address, address.addressText),
    staleTime: 'static',
    gcTime: 0,
  });
  const [movedEarlier] = useState(moved && { ...moved, zoom: ZOOM_FOR.street });
  const [mapFailed, setMapFailed] = useState(false);
  const [nearby, setNearby] = useState<NearbyPlace[]>([]);
  useFocusEffect(useCallback(() => onBackButton(onBack), [onBack]));

  const pin = moved ?? start.data;
  const approximate = !moved && (mapFailed || isCoarse(start.data?.precision ?? 'address'));
  const place = pin && { ...address, lat: pin.lat, lon: pin.lon, approximate };
  const kilometres = moved ? strayKilometres(moved, address, cities) : null;

  const create = useAction((pinned: PinnedAddress) => saver.save(pinned).then(onDone));
  const confirm = useAction(async (pinned: PinnedAddress) => {
    const others = await saver.nearby(pinned);
    setNearby(others);
    if (others.length === 0) onDone(await saver.save(pinned));
  });

  function advice() {
    if (approximate) return t(mapFailed ? 'addPlace.noMap' : 'addPlace.pinCoarse');
    return t(
      !moved && start.data?.precision === 'street' ? 'addPlace.pinStreet' : 'addPlace.pinHelp',
    );
  }

  const footer = (
    <>
      {kilometres !== null && (
        <View role="alert">
          <Notice tone="warning">
            {t('addPlace.pinFar', { kilometres, county: address.county })}
          </Notice>
        </View>
      )}
      <Row>
        <Button kind="secondary" label={t('common.back')} onPress={onBack} />
        <Stack fill>
          <Button
            label={t(approximate ? 'addPlace.confirmApproximate' : 'addPlace.confirm')}
            disabled={!place}
            busy={confirm.busy}
            onPress={() => place && confirm.run(place)}
          />
        </Stack>
      </Row>
    </>
  );

  return (
    <ScrollScreen footer={footer}>
      <PageTitle
        title={t('addPlace.pinTitle')}
        lead={`${placeTitle(address)}, ${districtLabel(address)}`}
      />
      <Loaded query={start}>
        {(found) => (
          <>
            <Notice tone={approximate ? 'warning' : 'accent'}>{advice()}</Notice>
            <Map
              label={t('addPlace.map')}
              camera={movedEarlier ?? found}
              markers={[
                {
                  ...(moved ?? found),
                  key: 'pin',
                  label: t('addPlace.pin'),
                  view: <Pin />,
                  onMove,
                },
              ]}
              onPress={onMove}
              onFail={() => setMapFailed(true)}
              style={{ height: height / 2, borderRadius: RADIUS.card }}
            />
          </>
        )}
      </Loaded>
      {place && nearby.length > 0 && (
        <NearbySheet places={nearby} onChoose={onDone} onClose={() => setNearby([])}>
          <Button
            kind="secondary"
            label={t('addPlace.different')}
            busy={create.busy}
            onPress={() => create.run(place)}
          />
        </NearbySheet>
      )}
    </ScrollScreen>
  );
}
