import {
  addressFromText,
  findDistricts,
  indexDistricts,
  loosePhrases,
  parseAddress,
  tidyAddress,
  type Areas,
  type City,
  type Neighbourhoods,
} from '@rental/domain';
import { citiesQuery } from '../../data/districts';

/** Indexing every neighbourhood would stall a cheap phone, and most texts name their city or county. */
function citiesMeant(cities: City[], text: string): City[] {
  const named = findDistricts(indexDistricts(cities, {}), text).map(({ city }) => city);
  return named.length > 0 ? cities.filter(({ name }) => named.includes(name)) : cities;
}

/** Splits a whole address into the form's fields. It needs no server. */
export async function readAddress(text: string): Promise<ReturnType<typeof addressFromText>> {
  if (loosePhrases(parseAddress(text)).length === 0) return tidyAddress({ addressText: text });
  const [cities, neighbourhoods, areas] = await Promise.all([
    citiesQuery.queryFn(),
    import('@rental/data/neighbourhoods.json').then((list): Neighbourhoods => list.default),
    import('@rental/data/areas.json').then((list): Areas => list.default),
  ]);
  return addressFromText(indexDistricts(citiesMeant(cities, text), neighbourhoods, areas), text);
}
