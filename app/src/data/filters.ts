import { autorun, makeAutoObservable, observable, observableRef } from 'mobx';
import {
  districtIn,
  PLACE_SORTS,
  PLACE_TYPES,
  ROOMS,
  type District,
  type PlaceSort,
  type PlaceType,
  type Rooms,
} from '@rental/domain';
import { servedPage, whenHydrated } from '../platform/served-page';
import { tabMemory } from '../platform/tab-memory';

export const MINIMUM_RATINGS = [2, 3, 4, 4.5];

type Choices = Pick<Filters, 'query' | 'district' | 'type' | 'rooms' | 'minRating' | 'sort'>;

export const NO_FILTERS: Choices = {
  query: '',
  district: {},
  type: undefined,
  rooms: undefined,
  minRating: undefined,
  sort: 'newest',
};

/** Typed text is left out: it may be an address, and histories and proxies record URLs. */
const toParams = ({ district, type, rooms, minRating, sort }: Choices) => ({
  city: district.city,
  county: district.county,
  neighbourhood: district.neighbourhood,
  type,
  rooms,
  minRating: minRating?.toString(),
  sort: sort === NO_FILTERS.sort ? undefined : sort,
});

export type FilterParams = Partial<Record<keyof ReturnType<typeof toParams>, string>>;

/** Anyone can write a URL, so whatever is not a known choice is dropped. */
function fromParams(params: FilterParams): Choices {
  return {
    query: NO_FILTERS.query,
    district: districtIn(params),
    type: PLACE_TYPES.find((type) => type === params.type),
    rooms: ROOMS.find((rooms) => rooms === params.rooms),
    minRating: MINIMUM_RATINGS.find((rating) => rating === Number(params.minRating)),
    sort: PLACE_SORTS.find((sort) => sort === params.sort) ?? NO_FILTERS.sort,
  };
}

const agree = (a: Choices, b: Choices) =>
  JSON.stringify(toParams(a)) === JSON.stringify(toParams(b));

/** What Search and Map both show. */
class Filters {
  query: string = NO_FILTERS.query;
  district: Partial<District> = NO_FILTERS.district;
  type: PlaceType | undefined = NO_FILTERS.type;
  rooms: Rooms | undefined = NO_FILTERS.rooms;
  minRating: number | undefined = NO_FILTERS.minRating;
  sort: PlaceSort = NO_FILTERS.sort;

  constructor() {
    Object.assign(this, servedPage?.filters);
    makeAutoObservable(this, { district: observableRef });
    whenHydrated(() => {
      const linked = this.params;
      this.set(tabMemory.get('filters') ?? {});
      this.follow(linked);
      autorun(() => tabMemory.set('filters', { ...this }));
    });
  }

  get narrowed(): boolean {
    return this.type !== undefined || this.minRating !== undefined;
  }

  get params(): FilterParams {
    return toParams(this);
  }

  match(params: FilterParams): boolean {
    return agree(this, fromParams(params));
  }

  /** A link that makes no choice, as a tab's does, leaves the present ones. */
  changedBy(params: FilterParams): boolean {
    return !agree(fromParams(params), NO_FILTERS) && !this.match(params);
  }

  /** Takes a link's choices, with its district's names in place of slugs. */
  follow(params: FilterParams) {
    if (this.changedBy(params)) this.set(fromParams(params));
  }

  set(changes: Partial<Choices>) {
    Object.assign(this, changes);
    if (this.type !== 'home') this.rooms = undefined;
  }
}

export const filters = new Filters();

/** What "Add this place" hands to Add place, past the URL. */
export const missingAddress = observable.box<
  Partial<District & { type: PlaceType; addressText: string }>
>({}, { deep: false });
