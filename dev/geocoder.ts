import cities from '@rental/data/cities.json';
import neighbourhoods from '@rental/data/neighbourhoods.json';
import {
  districtLabel,
  districtResult,
  findDistricts,
  indexDistricts,
  parseAddress,
  streetResult,
  toTerm,
  type GeoResult,
} from '@rental/domain';

export const SAMPLE_AREAS = [
  { city: 'İstanbul', county: 'Kadıköy', neighbourhood: 'Caferağa', lat: 40.985, lon: 29.026 },
  { city: 'İstanbul', county: 'Kadıköy', neighbourhood: 'Göztepe', lat: 40.979, lon: 29.063 },
  { city: 'İstanbul', county: 'Kadıköy', neighbourhood: 'Acıbadem', lat: 41.002, lon: 29.044 },
  { city: 'İstanbul', county: 'Şişli', neighbourhood: 'Teşvikiye', lat: 41.051, lon: 28.995 },
  { city: 'Ankara', county: 'Çankaya', neighbourhood: 'Kavaklıdere', lat: 39.909, lon: 32.857 },
  { city: 'İzmir', county: 'Karşıyaka', neighbourhood: 'Bostanlı', lat: 38.459, lon: 27.098 },
  { city: 'Eskişehir', county: 'Tepebaşı', neighbourhood: 'Eskibağlar', lat: 39.782, lon: 30.512 },
  { city: 'Antalya', county: 'Muratpaşa', neighbourhood: 'Fener', lat: 36.853, lon: 30.755 },
];

export const SAMPLE_STREET_NAMES = [
  'Örnek Sk.',
  'Örnek Ihlamur Sk.',
  'Örnek Martı Sk.',
  'Örnek Erguvan Sk.',
  'Örnek Çınaraltı Sk.',
  'Örnek Papatya Sk.',
];

/** Invented streets: the same few in each area, one block apart. */
export const SAMPLE_STREETS = SAMPLE_AREAS.flatMap((area) =>
  SAMPLE_STREET_NAMES.map((name, index) => ({ ...area, name, lat: area.lat + index * 0.0005 })),
);

const index = indexDistricts(cities, neighbourhoods);
const streetTerm = (text: string) => toTerm(parseAddress(text).street?.words ?? []);

/** The app's `Geocoder` without a server: the sample streets, then the District list. */
export const localGeocoder = {
  search(text: string): Promise<GeoResult[]> {
    const districts = findDistricts(index, text);
    const streets = SAMPLE_STREETS.filter(
      (street) =>
        streetTerm(street.name) === streetTerm(text) &&
        (districts.length === 0 ||
          districts.some((district) => districtLabel(street).endsWith(districtLabel(district)))),
    );
    return Promise.resolve([...streets.map(streetResult), ...districts.map(districtResult)]);
  },
};
