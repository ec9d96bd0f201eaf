import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { UnlessSuspended } from '../../components/account/cannot-write';
import { SignedInScreen } from '../../components/account/sign-in-prompt';
import { missingAddress } from '../../data/filters';
import type { Address } from './address';
import { AddressForm } from './address-form';
import { newPlace, type Entry } from './new-place';
import { placeSaver } from './place-saver';

/** Holds the address above the sign-in gate, so that it outlasts a lapsed sign-in. */
function AddPlace({ suggested }: { suggested: Partial<Address> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [saver] = useState(placeSaver);
  const [entered, setEntered] = useState<Entry>();

  function pin(entry: Entry) {
    setEntered(entry);
    newPlace.enter(entry);
    navigation.navigate('PlacePin');
  }

  return (
    <SignedInScreen reason={t('addPlace.signIn')}>
      {(user) => (
        <UnlessSuspended>
          <AddressForm
            initial={entered?.accountId === user.id ? entered.address : suggested}
            onDone={(address) => pin({ accountId: user.id, address, saver })}
          />
        </UnlessSuspended>
      )}
    </SignedInScreen>
  );
}

export const AddPlaceScreen = observer(function AddPlaceScreen() {
  const suggested = missingAddress.get();
  // A new key gives a fresh form after each place, and for each suggestion from Search.
  const key = JSON.stringify([newPlace.finishedCount, suggested]);
  return <AddPlace key={key} suggested={suggested} />;
});
