import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { DISTRICT_LEVELS, type District } from '@rental/domain';
import { resolverOf } from '../../components/forms/form';
import type { Pin } from '../../data/drafts/draft';
import { addressFormOf, checkAddress, type Address, type AddressForm } from './address';
import { readAddress } from './read-address';

export interface PlacedPin extends Pin {
  /** It came with a suggested building, and goes when the address changes. */
  suggested?: boolean;
}

/** An address, and the pin if someone has placed it. */
export function useAddressForm(initial: Partial<Address>, initialPin?: Pin) {
  const form = useForm({
    defaultValues: addressFormOf(initial),
    resolver: resolverOf<AddressForm, Address>(checkAddress),
  });
  const [pin, setPin] = useState<PlacedPin | undefined>(initialPin);
  const shouldValidate = form.formState.isSubmitted;

  const set = (name: Exclude<keyof AddressForm, 'type'>, value: string) =>
    form.setValue(name, value, { shouldValidate });

  function setDistrict(district: Partial<District>) {
    if (district.county !== form.getValues('county')) setPin(undefined);
    for (const level of DISTRICT_LEVELS) set(level, district[level] ?? '');
  }

  /** Moves district, floor and unit from the text to their own fields. Only a paste overrules the pickers. */
  async function spread({ pasted }: { pasted: boolean }) {
    const text = form.getValues('addressText');
    const read = await readAddress(text).catch(() => undefined);
    const now = form.getValues();
    if (!read || now.addressText !== text) return;
    const differs = DISTRICT_LEVELS.some((level) => read[level] && read[level] !== now[level]);
    if (differs && (pasted || !now.city)) setDistrict(read);
    for (const name of ['addressText', 'floor', 'unit'] as const)
      set(name, read[name] || now[name]);
  }

  return { form, pin, setPin, set, setDistrict, spread };
}

export type AddressState = ReturnType<typeof useAddressForm>;
