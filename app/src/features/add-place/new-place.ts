import { makeAutoObservable, observableRef } from 'mobx';
import { districtLabel, type Point } from '@rental/domain';
import { missingAddress } from '../../data/filters';
import type { Address } from './address';
import type { PlaceSaver } from './place-saver';

export interface Entry {
  accountId: string;
  address: Address;
  saver: PlaceSaver;
}

const buildingOf = (address: Address) => `${address.addressText}, ${districtLabel(address)}`;

/** Carries an address from its form to the pin's screen, past the URL. */
class NewPlace {
  entry: Entry | undefined = undefined;
  /** Where the person has put the pin, if they have. */
  moved: Point | undefined = undefined;
  finishedCount = 0;

  constructor() {
    makeAutoObservable(this, { entry: observableRef, moved: observableRef });
  }

  enter(entry: Entry) {
    const same =
      this.entry?.accountId === entry.accountId &&
      buildingOf(this.entry.address) === buildingOf(entry.address);
    if (!same) this.moved = undefined;
    this.entry = entry;
  }

  movePin(to: Point) {
    this.moved = to;
  }

  finish() {
    this.entry = undefined;
    this.finishedCount++;
    missingAddress.set({});
  }
}

export const newPlace = new NewPlace();
