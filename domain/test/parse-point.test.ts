import { expect, test } from 'vitest';
import { parsePoint } from '../src';

test.each([
  '40.9875, 29.025',
  '40,9875 29,025',
  '40,9875, 29,025',
  '(40.9875;29.025)',
  '29.025, 40.9875',
  '40.9875° N, 29.025° E',
  '40,9875° K, 29,025° D',
  `40°59'15.0"N 29°01'30.0"E`,
  'geo:40.9875,29.025?z=17',
  'https://www.google.com/maps/@40.9875,29.025,17z',
  'https://www.google.com/maps/place/Moda/@40.9811,29.0111,17z/data=!3m1!4b1!8m2!3d40.9875!4d29.025',
  'Konum: https://maps.google.com/?q=40.9875%2C+29.025',
  'https://maps.apple.com/?ll=40.9875,29.025&q=Pin',
  'https://www.openstreetmap.org/#map=17/40.98750/29.02500',
  'https://www.openstreetmap.org/?mlat=40.9875&mlon=29.025#map=17/40.9811/29.0111',
  'https://yandex.com.tr/harita/?ll=29.0111%2C40.9811&whatshere%5Bpoint%5D=29.025%2C40.9875',
])('%s is read', (text) => {
  expect(parsePoint(text)).toEqual({ lat: 40.9875, lon: 29.025 });
});

test('in Erzurum, where either order is in Turkey, the source decides', () => {
  const point = { lat: 39.905, lon: 41.265 };
  expect(parsePoint('39.905, 41.265')).toEqual(point);
  expect(parsePoint('https://yandex.com.tr/harita/?ll=41.265%2C39.905&z=17')).toEqual(point);
});

test.each(['', 'https://maps.app.goo.gl/AbC123', 'Lale Sk. 41, 29', '40.9875', '%'])(
  '%j holds no coordinates',
  (text) => expect(parsePoint(text)).toBeNull(),
);
