import { useQuery } from '@tanstack/react-query';
import Link from 'lucide-react-native/icons/link';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { strayKilometres, ZOOM_FOR, type Point } from '@rental/domain';
import { Map } from '../../components/map/map';
import { PIN } from '../../components/map/pin';
import { useLocateMe } from '../../components/map/use-locate-me';
import { citiesQuery } from '../../data/districts';
import { Button, ButtonRow } from '../../ui/button';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Heading, Text } from '../../ui/text';
import { toast } from '../../ui/toast';
import { RADIUS } from '../../ui/tokens';
import { CoordinatesSheet } from './coordinates-sheet';
import type { AddressState } from './use-address-form';
import type { usePin } from './use-pin';

export function StrayWarning({ form, pin }: AddressState) {
  const { t } = useTranslation();
  const { data: cities = [] } = useQuery(citiesQuery);
  const { city = '', county = '' } = form.getValues();
  const kilometres = pin ? strayKilometres(pin, { city, county }, cities) : null;
  if (kilometres === null) return null;
  return (
    <View role="alert">
      <Notice tone="warning">{t('addPlace.pinFar', { kilometres, county })}</Notice>
    </View>
  );
}

interface Props extends ReturnType<typeof usePin> {
  address: AddressState;
}

export function PinSection({ found, pin, mapFailed, onMapFail, address }: Props) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const [typing, setTyping] = useState(false);
  // Where the pin last jumped to. A drag must not move the map under the finger.
  const [jump, setJump] = useState<Point | undefined>(
    address.pin?.approximate ? undefined : address.pin,
  );
  const followed = address.pin && (address.pin.suggested ? address.pin : jump);
  const camera = useMemo(
    () => (followed ? { lat: followed.lat, lon: followed.lon, zoom: ZOOM_FOR.address } : found),
    [followed, found],
  );
  if (jump && !address.pin) setJump(undefined);

  const onMove = ({ lat, lon }: Point) => address.setPin({ lat, lon, approximate: false });
  function jumpTo(point: Point) {
    onMove(point);
    setJump(point);
  }
  const locateMe = useLocateMe({ onFound: jumpTo, onDenied: () => toast(t('addPlace.denied')) });

  if (!pin || !camera) return null;
  const onStreet = !address.pin && found?.precision === 'street';
  const roughAdvice = mapFailed ? 'noMap' : 'pinCoarse';
  const advice = pin.approximate
    ? roughAdvice
    : mapFailed
      ? 'pinSet'
      : onStreet
        ? 'pinStreet'
        : 'pinHelp';
  return (
    <Stack gap="xs">
      <Heading variant="cardTitle">{t('addPlace.pinTitle')}</Heading>
      <Text variant="detail" color={pin.approximate ? 'warning' : 'muted'}>
        {t(`addPlace.${advice}`)}
      </Text>
      <Map
        label={t('addPlace.map')}
        camera={camera}
        markers={[{ ...PIN, ...pin, label: t('addPlace.pin'), onMove }]}
        onPress={onMove}
        onFail={onMapFail}
        style={{ height: Math.max(200, height / 3), borderRadius: RADIUS.card }}
      />
      <ButtonRow>
        {locateMe.offered && (
          <Button
            kind="plain"
            icon={LocateFixed}
            label={t('addPlace.useLocation')}
            busy={locateMe.busy}
            onPress={locateMe.run}
          />
        )}
        <Button
          kind="plain"
          icon={Link}
          label={t('addPlace.coordinates')}
          onPress={() => setTyping(true)}
        />
      </ButtonRow>
      {typing && <CoordinatesSheet onPoint={jumpTo} onClose={() => setTyping(false)} />}
    </Stack>
  );
}
