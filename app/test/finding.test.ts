import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { gps } from 'expo-location';
import { AccessibilityInfo, DeviceEventEmitter, Platform } from 'react-native';
import { markerOf } from 'react-native-maps';
import { localGeocoder } from '../../dev/geocoder';
import { houseAds } from '../../dev/house-ads';
import { addStreet, findingChecks, mapCounts, reachPin } from '../../test/acceptance/finding';
import { FIRST_STEP } from '../../test/acceptance/steps';
import { store } from '../src/platform/store';
import { returnToApp } from './support/device';
import { phoneTest } from './support/phone';

const mapView = () => screen.getByLabelText('Map of places');

const map = {
  denyLocation: () => void (gps.permission.answer = 'denied'),
  allowLocation(coords) {
    gps.permission.answer = 'granted';
    gps.coords = coords;
  },
  pan() {
    const { region } = mapView().props;
    fireEvent(mapView(), 'pan', {
      ...region,
      longitude: region.longitude + region.longitudeDelta / 4,
    });
  },
  findsCentred: (label, centred = true) =>
    waitFor(() => {
      const { latitude, longitude } = markerOf(screen.getByLabelText(label)).coordinate;
      const { region } = mapView().props;
      expect(region.latitude === latitude && region.longitude === longitude).toBe(centred);
    }),
};

beforeEach(gps.permission.reset);

findingChecks((name, steps) => phoneTest(name, (given) => steps({ ...given, map })), expect);

phoneTest('a deep link opens its district, by slugs or by old names', async ({ user, product }) => {
  await product.addPlace({ addressText: 'Yakın Sk. No:1' });
  await product.addPlace({ addressText: 'Uzak Sk. No:3', neighbourhood: 'Göztepe' });
  await user.open('/city/istanbul/kadikoy/caferaga');
  await user.sees('Yakın Sk. No:1');
  await user.seesNo('Uzak Sk. No:3');
  await user.open(encodeURI('/?city=Konya&county=Meram&neighbourhood=Hatıp'));
  await user.seesLabel('Area: Hatip, Meram');
});

phoneTest('Locate me explains a missing position, and one abroad', async ({ user }) => {
  map.allowLocation(null);
  await user.open('/map');
  await user.tap('Locate me');
  await user.sees(/^Your position could not be found/);
  map.allowLocation({ latitude: 52.5, longitude: 13.4 });
  await user.tap('Locate me');
  await user.sees(/^You seem to be outside Turkey/);
});

phoneTest('Locate me outlasts "Only this time", but not a refusal', async ({ user }) => {
  gps.permission.expire();
  await user.open('/map');
  await user.tap('Locate me');
  await user.seesNoLabel('Locate me');
  await returnToApp();
  expect(screen.queryByLabelText('Locate me')).toBeNull();

  gps.permission.status = 'granted';
  await returnToApp();
  await user.seesLabel('Locate me');
});

phoneTest('VoiceOver reads the pins, and TalkBack gets a list', async ({ user, product }) => {
  await product.addPlace();
  await mapCounts(product, 1);
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true);
  try {
    await user.open('/map');
    if (Platform.OS === 'android') {
      await user.sees('Örnek Sk. No:12');
      await user.tap('Show the map anyway');
    }
    await user.findsEnabled('Home, New');
  } finally {
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(false);
  }
});

phoneTest("the district pickers work without the device's database", async ({ user, product }) => {
  const broken = ['get', 'list', 'set', 'remove'].map((verb) =>
    jest.spyOn(store, verb).mockRejectedValue(new Error('database disk image is malformed')),
  );
  await reachPin(user, product).finally(() => broken.forEach((spy) => spy.mockRestore()));
});

phoneTest('ads come from whichever AdSource the app is given', async ({ user, product }) => {
  await addStreet(product, 8);
  const adSource = houseAds();
  await user.open('/', { ports: { adSource } });
  await user.sees('Tell the next tenant');
  await user.tap('Report this ad');
  await user.tap('Inappropriate');
  await user.sees('Earn the verified badge');
  expect(adSource.reports).toEqual([{ id: '/add', reason: 'inappropriate' }]);
});

phoneTest(
  'a known street fills in the pickers and starts the pin close up',
  async ({ user, product }) => {
    await user.open('/add', { as: await product.member(), ports: { geocoder: localGeocoder } });
    await user.type('Address', 'ornek sk 12');
    await user.tap('Örnek Sk., Caferağa, Kadıköy, İstanbul');
    await user.sees('Will be shown as “Örnek Sk. No:12”');
    await user.sees(/^We found the street/);
    const { region } = (await user.seesLabel('Map for placing the pin')).props;
    expect(region).toMatchObject({ latitude: 40.985, longitude: 29.026 });
    expect(region.longitudeDelta).toBeLessThan(0.01);
  },
);

phoneTest('without a geocoder the pin is placed by hand', async ({ user, product }) => {
  const geocoder = { search: () => Promise.reject(new Error('Down')) };
  await reachPin(user, product, { geocoder });
  await user.dragPin();
  await user.tap('Confirm pin');
  await user.sees(FIRST_STEP);
});

phoneTest(
  "without Google's key Android lists the places, and iOS keeps its map",
  async ({ user, product }) => {
    await product.addPlace();
    const key = jest.replaceProperty(Constants.expoConfig.extra, 'hasAndroidMapsKey', false);
    try {
      await user.open('/map');
      if (Platform.OS === 'android') await user.sees('Örnek Sk. No:12');
      else await user.seesLabel('Map of places');
    } finally {
      key.restore();
    }
  },
);

phoneTest('going back from the review keeps the address and the pin', async ({ user, product }) => {
  await reachPin(user, product);
  await user.dragPin();
  const { coordinate } = markerOf(await user.seesLabel('The pin'));
  await user.tap('Confirm pin');
  await user.sees(FIRST_STEP);
  if (Platform.OS === 'android')
    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  else await user.tap('Back');
  await user.seesNo(FIRST_STEP);
  await user.findsValue('Address', 'Bilinmeyen Sk. No:4');
  expect(markerOf(await user.seesLabel('The pin')).coordinate).toEqual(coordinate);
});
