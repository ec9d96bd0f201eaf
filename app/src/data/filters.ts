import { autorun, makeAutoObservable, observable, observableRef } from 'mobx';
import type { District, PlaceSort, PlaceType } from '@rental/domain';
import { tabMemory } from '../platform/tab-memory';

type Choices = Pick<Filters, 'query' | 'district' | 'type' | 'minRating' | 'sort'>;

export const NO_FILTERS: Choices = {
  query: '',
  district: {},
  type: undefined,
  minRating: undefined,
  sort: 'newest',
};

/** What Search and Map both show. It stays out of the URL, which histories and proxies record. */
class Filters {
  query: string = NO_FILTERS.query;
  district: Partial<District> = NO_FILTERS.district;
  type: PlaceType | undefined = NO_FILTERS.type;
  minRating: number | undefined = NO_FILTERS.minRating;
  sort: PlaceSort = NO_FILTERS.sort;

  constructor() {
    Object.assign(this, tabMemory.get('filters'));
    makeAutoObservable(this, { district: observableRef });
    autorun(() => tabMemory.set('filters', { ...this }));
  }

  get narrowed(): boolean {
    return this.type !== undefined || this.minRating !== undefined;
  }

  set(changes: Partial<Choices>) {
    Object.assign(this, changes);
  }
}

export const filters = new Filters();

/** What "Add this place" hands to Add place, likewise past the URL. */
export const missingAddress = observable.box<
  Partial<District & { type: PlaceType; addressText: string }>
>({}, { deep: false });
