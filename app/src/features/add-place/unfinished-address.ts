import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import type { Pin } from '../../data/drafts/draft';
import { tabMemory } from '../../platform/tab-memory';
import type { Address } from './address';
import type { AddressState } from './use-address-form';

// A phone's browser may drop the page while its user copies a link from a map.

const KEY = 'unfinishedAddress';
let formWasShown = false;

/** What the form held when the page was reloaded. Only the first form since then gets it. */
export const addressBeforeReload = (): { place?: Partial<Address>; pin?: Pin } =>
  (!formWasShown && tabMemory.get(KEY)) || {};

/** Keeps the address over a reload, for as long as no draft holds it. */
export function useKeptOverReload({ form, pin }: AddressState, hasDraft: boolean) {
  const place = useWatch({ control: form.control });
  useEffect(() => {
    formWasShown = true;
    if (place.addressText && !hasDraft) tabMemory.set(KEY, { place, pin });
    return () => tabMemory.set(KEY, {});
  }, [place, pin, hasDraft]);
}
