import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import type { Pin } from '../../data/drafts/draft';
import { session } from '../../data/session';
import { tabMemory } from '../../platform/tab-memory';
import type { Address } from './address';
import type { AddressState } from './use-address-form';

// A phone's browser may drop the page while its user copies a link from a map.

/** Like a draft, it belongs to one account. */
const ownKey = () => `unfinishedAddress/${session.user?.id}`;
let formWasShown = false;

/** What the form held when the page was reloaded. Only the first form since then gets it. */
export const addressBeforeReload = (): { place?: Partial<Address>; pin?: Pin } =>
  (!formWasShown && tabMemory.get(ownKey())) || {};

/** Keeps the address over a reload, for as long as no draft holds it. */
export function useKeptOverReload({ form, pin }: AddressState, hasDraft: boolean) {
  const place = useWatch({ control: form.control });
  useEffect(() => {
    const key = ownKey();
    formWasShown = true;
    if (place.addressText && !hasDraft) tabMemory.set(key, { place, pin });
    return () => tabMemory.set(key, {});
  }, [place, pin, hasDraft]);
}
