import type { DistrictChoice } from './list';

const inIstanbul = (county: string, neighbourhood?: string) => ({
  city: 'İstanbul',
  county,
  neighbourhood,
});

/** Names in everyday use that are on no official list, with the district that each means. */
export const DISTRICT_ALIASES: [alias: string, district: DistrictChoice][] = [
  ['Afyon', { city: 'Afyonkarahisar' }],
  ['Antep', { city: 'Gaziantep' }],
  ['Dersim', { city: 'Tunceli' }],
  ['İçel', { city: 'Mersin' }],
  ['Maraş', { city: 'Kahramanmaraş' }],
  ['Urfa', { city: 'Şanlıurfa' }],
  ['Ondokuzmayıs', { city: 'Samsun', county: '19 Mayıs' }],
  ['Eyüp', inIstanbul('Eyüpsultan')],
  ['GOP', inIstanbul('Gaziosmanpaşa')],
  ['Bahariye', inIstanbul('Kadıköy', 'Osmanağa')],
  ['Kalamış', inIstanbul('Kadıköy', 'Fenerbahçe')],
  ['Moda', inIstanbul('Kadıköy', 'Caferağa')],
  ['Yeldeğirmeni', inIstanbul('Kadıköy', 'Rasimpaşa')],
  ['Galata', inIstanbul('Beyoğlu', 'Bereketzade')],
  ['Taksim', inIstanbul('Beyoğlu', 'Gümüşsuyu')],
  ['Bomonti', inIstanbul('Şişli', 'Cumhuriyet')],
  ['Nişantaşı', inIstanbul('Şişli', 'Teşvikiye')],
  ['Tunalı', { city: 'Ankara', county: 'Çankaya', neighbourhood: 'Kavaklıdere' }],
];
