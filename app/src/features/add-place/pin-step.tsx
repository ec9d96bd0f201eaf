import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import {
  districtLabel,
  placeTitle,
  type NearbyPlace,
  type PlaceCard,
  type Point,
} from '@rental/domain';
import { Loaded } from '../../components/loaded';
import { Map, Pin } from '../../components/map';
import { useAction } from '../../components/use-action';
import { call } from '../../data/call';
import { usePorts } from '../../data/ports-context';
import { PUBLIC, refetch } from '../../data/query-client';
import { randomId } from '../../platform/random-id';
import { Button } from '../../ui/button';
import { Row, Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { PageTitle, ScrollScreen } from '../../ui/screen';
import { RADIUS } from '../../ui/tokens';
import type { Address } from './address';
import { locate } from './locate';
import { NearbySheet } from './nearby-sheet';

interface Props {
  address: Address;
  onBack: () => void;
  onDone: (place: PlaceCard) => void;
}

export function PinStep({ address, onBack, onDone }: Props) {
  const { t } = useTranslation();
  const { geocoder } = usePorts();
  const { height } = useWindowDimensions();
  const start = useQuery({
    queryKey: [PUBLIC, 'locate', address],
    queryFn: () => locate(geocoder, address),
    staleTime: 'static',
    gcTime: 0,
  });
  const [idempotencyKey] = useState(randomId);
  const [moved, setMoved] = useState<Point>();
  const [mapFailed, setMapFailed] = useState(false);
  const [nearby, setNearby] = useState<NearbyPlace[]>([]);

  const pin = moved ?? start.data;
  const approximate = !moved && (mapFailed || start.data?.coarse === true);

  async function createAt({ lat, lon }: Point) {
    const place = await call('createPlace', { ...address, lat, lon, approximate, idempotencyKey });
    void refetch();
    onDone(place);
  }
  const create = useAction(createAt);
  const confirm = useAction(async ({ lat, lon }: Point) => {
    const { items } = await call('listNearbyPlaces', {
      lat,
      lon,
      type: address.type,
      unit: address.unit,
    });
    setNearby(items);
    if (items.length === 0) await createAt({ lat, lon });
  });

  const footer = (
    <Row>
      <Button kind="secondary" label={t('common.back')} onPress={onBack} />
      <Stack fill>
        <Button
          label={t(approximate ? 'addPlace.confirmApproximate' : 'addPlace.confirm')}
          disabled={!pin}
          busy={confirm.busy}
          onPress={() => pin && confirm.run(pin)}
        />
      </Stack>
    </Row>
  );

  return (
    <ScrollScreen footer={footer}>
      <PageTitle
        title={t('addPlace.pinTitle')}
        lead={`${placeTitle(address)}, ${districtLabel(address)}`}
      />
      <Loaded query={start}>
        {(camera) => (
          <>
            <Notice tone={approximate ? 'warning' : 'accent'}>
              {t(
                mapFailed
                  ? 'addPlace.noMap'
                  : approximate
                    ? 'addPlace.pinCoarse'
                    : 'addPlace.pinHelp',
              )}
            </Notice>
            <Map
              label={t('addPlace.map')}
              camera={camera}
              markers={[
                {
                  ...(moved ?? camera),
                  key: 'pin',
                  label: t('addPlace.pin'),
                  view: <Pin />,
                  onMove: setMoved,
                },
              ]}
              onPress={setMoved}
              onFail={() => setMapFailed(true)}
              style={{ height: height / 2, borderRadius: RADIUS.card }}
            />
          </>
        )}
      </Loaded>
      {pin && nearby.length > 0 && (
        <NearbySheet places={nearby} onChoose={onDone} onClose={() => setNearby([])}>
          <Button
            kind="secondary"
            label={t('addPlace.different')}
            busy={create.busy}
            onPress={() => create.run(pin)}
          />
        </NearbySheet>
      )}
    </ScrollScreen>
  );
}
