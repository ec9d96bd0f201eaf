import { expect, test } from 'vitest';
import { addressIn, LENGTHS, namesOnly, searchText } from '../src';

const CAFERAGA = { city: 'İstanbul', county: 'Kadıköy', neighbourhood: 'Caferağa' };
const PRAISE = 'Metroya yakın, geniş ve aydınlık, masrafsız, hemen taşınmaya hazır. '.repeat(6);

test.each([
  ['lale sk 7 d 3 kadikoy', 'Lale Sk. No:7', '3'],
  ['Adres: Caferağa Mah. Lale Sk. No:7 Kadıköy', 'Lale Sk. No:7', null],
  ['Kiralık 2+1 geniş daire Lale Sk. No:7', 'Lale Sk. No:7', null],
  [
    'https://example.com/ilan/emlak-konut-kiralik-balkonlu-lale-sokak-no-7-1234567890/detay',
    'Lale Sk. No:7',
    null,
  ],
  [`${PRAISE} Adres: Lale Sk. No:7 D:2, Kadıköy. ${PRAISE}`, 'Lale Sk. No:7', '2'],
  ['ferah sk 2', 'Ferah Sk. No:2', null],
  ['vadi sitesi c blok', 'Vadi Sitesi C Blok', null],
  ['caferağa kadıköy', '', null],
])('the address in %s', (pasted, addressText, unit) => {
  const text = searchText(pasted);
  expect(text.length).toBeLessThanOrEqual(LENGTHS.query.max);
  expect(addressIn(text, CAFERAGA)).toMatchObject({ addressText, unit });
});

test.each([
  ['cafer', true],
  ['moda', true],
  ['caferaga mah kadi', true],
  ['lale caferağa', false],
  ['Lale Sk. 7 Caferağa', false],
])('%s names only the district: %s', (text, only) => {
  expect(namesOnly(CAFERAGA, text)).toBe(only);
});
