import { makeAutoObservable, observableRef } from 'mobx';
import type { District, PlaceSort, PlaceType } from '@rental/domain';

/** What Search and Map both show. */
class Filters {
  district: Partial<District> = {};
  type: PlaceType | undefined = undefined;
  minRating: number | undefined = undefined;
  sort: PlaceSort = 'newest';

  constructor() {
    makeAutoObservable(this, { district: observableRef });
  }

  get narrowed(): boolean {
    return this.type !== undefined || this.minRating !== undefined;
  }

  set(changes: Partial<Pick<Filters, 'district' | 'type' | 'minRating' | 'sort'>>) {
    Object.assign(this, changes);
  }
}

export const filters = new Filters();
