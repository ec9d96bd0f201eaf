import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PlaceCard } from '@rental/domain';
import { SignedInScreen } from '../../components/sign-in-prompt';
import { rememberCard } from '../../data/places';
import type { TabProps } from '../../routes';
import { PageTitle } from '../../ui/screen';
import type { Address } from './address';
import { AddressStep } from './address-step';
import { PinStep } from './pin-step';

/** Holds the address above the sign-in gate, so that it outlasts a lapsed sign-in. */
function Steps({
  suggested,
  onDone,
}: {
  suggested: Partial<Address>;
  onDone: (place: PlaceCard) => void;
}) {
  const { t } = useTranslation();
  const [entered, setEntered] = useState<{ address: Address; by: string }>();
  const [pinning, setPinning] = useState(false);

  function pin(address: Address, by: string) {
    setEntered({ address, by });
    setPinning(true);
  }

  return (
    <SignedInScreen
      reason={t('addPlace.signIn')}
      header={<PageTitle title={t('addPlace.title')} />}
    >
      {(user) => {
        const address = entered?.by === user.id ? entered.address : undefined;
        return pinning && address ? (
          <PinStep address={address} onBack={() => setPinning(false)} onDone={onDone} />
        ) : (
          <AddressStep initial={address ?? suggested} onDone={(valid) => pin(valid, user.id)} />
        );
      }}
    </SignedInScreen>
  );
}

export function AddPlaceScreen({ route, navigation }: TabProps<'Add'>) {
  const [added, setAdded] = useState(0);

  function review(place: PlaceCard) {
    rememberCard(place);
    setAdded(added + 1);
    navigation.replaceParams({});
    navigation.navigate('WriteReview', { placeId: place.id });
  }

  // A new key gives a fresh form after each place, and for each suggestion from Search.
  return (
    <Steps
      key={JSON.stringify([added, route.params])}
      suggested={route.params ?? {}}
      onDone={review}
    />
  );
}
