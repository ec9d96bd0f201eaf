import { useFocusEffect } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { observer } from 'mobx-react-lite';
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
import { Loaded } from '../../components/loading/loaded';
import { Map } from '../../components/map/map';
import { PIN } from '../../components/map/pin';
import { useAction } from '../../components/actions/use-action';
import { citiesQuery } from '../../data/districts';
import { locate } from '../../data/locate';
import { rememberCard } from '../../data/places';
import { usePorts } from '../../data/ports-context';
import { PUBLIC } from '../../data/query-client';
import { session } from '../../data/session';
import type { ScreenProps } from '../../routes';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { PageTitle, ScrollScreen } from '../../ui/screen';
import { RADIUS } from '../../ui/tokens';
import { NearbySheet } from './nearby-sheet';
import { newPlace, type Entry } from './new-place';
import type { PinnedAddress } from './place-saver';

function PinConfirmation({
  entry: { address, saver },
  moved,
  onDone,
}: {
  entry: Entry;
  moved: Point | undefined;
  onDone: (place: PlaceCard) => void;
}) {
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
  const onMove = (to: Point) => newPlace.movePin(to);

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

      <Button
        label={t(approximate ? 'addPlace.confirmApproximate' : 'addPlace.confirm')}
        disabled={!place}
        busy={confirm.busy}
        onPress={() => place && confirm.run(place)}
      />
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
              markers={[{ ...PIN, ...(moved ?? found), label: t('addPlace.pin'), onMove }]}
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

export const PinScreen = observer(function PinScreen({ navigation }: ScreenProps<'PlacePin'>) {
  const { entry, moved } = newPlace;
  const own = entry?.accountId === session.user?.id ? entry : undefined;

  // A reload forgets the address.
  useFocusEffect(
    useCallback(() => {
      if (!own) navigation.popTo('Tabs', { screen: 'Add' });
    }, [own, navigation]),
  );

  function review(place: PlaceCard) {
    const params = { placeId: place.id };
    rememberCard(place);
    // Someone who went back during the save has left no screen to replace.
    if (navigation.isFocused()) navigation.replace('WriteReview', params);
    else navigation.navigate('WriteReview', params);
    newPlace.finish();
  }

  return own && <PinConfirmation entry={own} moved={moved} onDone={review} />;
});
