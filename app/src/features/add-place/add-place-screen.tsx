import { runInAction } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { districtLabel, type PlaceCard, type Point } from '@rental/domain';
import { SignedInScreen } from '../../components/sign-in-prompt';
import { missingAddress } from '../../data/filters';
import { rememberCard } from '../../data/places';
import type { TabProps } from '../../routes';
import { PageTitle } from '../../ui/screen';
import type { Address } from './address';
import { AddressStep } from './address-step';
import { PinStep } from './pin-step';
import { placeSaver } from './place-saver';

const buildingOf = (address: Address) => `${address.addressText}, ${districtLabel(address)}`;

/** Holds the address and pin above the sign-in gate, so that they outlast a lapsed sign-in. */
function Steps({
  suggested,
  onDone,
}: {
  suggested: Partial<Address>;
  onDone: (place: PlaceCard) => void;
}) {
  const { t } = useTranslation();
  const [saver] = useState(placeSaver);
  const [entered, setEntered] = useState<{ by: string; address: Address; moved?: Point }>();
  const [pinning, setPinning] = useState(false);

  function pin(address: Address, by: string) {
    const same = entered?.by === by && buildingOf(entered.address) === buildingOf(address);
    setEntered({ by, address, moved: same ? entered.moved : undefined });
    setPinning(true);
  }

  return (
    <SignedInScreen
      reason={t('addPlace.signIn')}
      header={<PageTitle title={t('addPlace.title')} />}
    >
      {(user) => {
        const own = entered?.by === user.id ? entered : undefined;
        return pinning && own ? (
          <PinStep
            address={own.address}
            moved={own.moved}
            saver={saver}
            onMove={(moved) => setEntered({ ...own, moved })}
            onBack={() => setPinning(false)}
            onDone={onDone}
          />
        ) : (
          <AddressStep
            initial={own?.address ?? suggested}
            onDone={(valid) => pin(valid, user.id)}
          />
        );
      }}
    </SignedInScreen>
  );
}

export const AddPlaceScreen = observer(function AddPlaceScreen({
  route,
  navigation,
}: TabProps<'Add'>) {
  const [added, setAdded] = useState(0);
  const suggested = { ...route.params, addressText: missingAddress.get() };

  function review(place: PlaceCard) {
    rememberCard(place);
    setAdded(added + 1);
    runInAction(() => missingAddress.set(''));
    navigation.replaceParams({});
    navigation.navigate('WriteReview', { placeId: place.id });
  }

  // A new key gives a fresh form after each place, and for each suggestion from Search.
  return <Steps key={JSON.stringify([added, suggested])} suggested={suggested} onDone={review} />;
});
