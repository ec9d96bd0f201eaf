import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { runInAction } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { UnlessSuspended } from '../../components/account/cannot-write';
import { SignedInScreen } from '../../components/account/sign-in-prompt';
import { missingAddress } from '../../data/filters';
import { session } from '../../data/session';
import { randomId } from '../../platform/random-id';
import type { TabProps } from '../../routes';
import { Button, ButtonRow } from '../../ui/button';
import { Divider } from '../../ui/card';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { PageTitle, ScrollScreen } from '../../ui/screen';
import { SPACE } from '../../ui/tokens';
import type { Address } from './address';
import { AddressFields } from './address-fields';
import { PinSection, StrayWarning } from './pin-section';
import { addressBeforeReload, useKeptOverReload } from './unfinished-address';
import { TypeChoice } from './unit-fields';
import { useAddressForm, type AddressState } from './use-address-form';
import { unsentDraft, useNewPlace } from './use-new-place';
import { usePin } from './use-pin';

interface FormProps {
  accountId: string;
  placeId: string;
  address: AddressState;
  onDone: () => void;
}

const AddPlaceForm = observer(function AddPlaceForm({ address, ...options }: FormProps) {
  const { t } = useTranslation();
  const { proceed, busy, hasDraft, sheet } = useNewPlace(options);
  const map = usePin(address);
  useKeptOverReload(address, hasDraft);
  const scroller = useRef<ScrollView>(null);
  const hasMap = map.pin !== undefined;
  const hadMap = useRef(hasMap);

  const showFields = () => scroller.current?.scrollTo({ y: 0 });
  const submit = (purpose: 'review' | 'list') => () =>
    address.form.handleSubmit(
      (valid) => proceed(purpose, valid, map.finalPin(valid)),
      showFields,
    )();

  /** Nobody should confirm a pin that is still below the screen's edge. */
  function showNewMap({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (hasMap && !hadMap.current) scroller.current?.scrollTo({ y: layout.y - SPACE.s });
    hadMap.current = hasMap;
  }

  const confirmLabel = map.pin?.approximate ? 'addPlace.confirmApproximate' : 'addPlace.confirm';
  return (
    <ScrollScreen
      white
      ref={scroller}
      footer={
        <>
          <StrayWarning {...address} />
          <Button
            label={t(hasMap ? confirmLabel : 'write.next')}
            endIcon={ArrowRight}
            busy={busy}
            onPress={submit('review')}
          />
        </>
      }
    >
      <PageTitle title={t('addPlace.question')} lead={t('addPlace.lead')} />
      {hasDraft && (
        <Stack gap="none">
          <Notice tone="neutral">{t('addPlace.ofDraft')}</Notice>
          <ButtonRow>
            <Button kind="plain" label={t('addPlace.another')} onPress={options.onDone} />
          </ButtonRow>
        </Stack>
      )}
      <TypeChoice control={address.form.control} />
      <Stack gap="l" onLayout={showNewMap}>
        <AddressFields {...address} />
        <PinSection {...map} address={address} />
      </Stack>
      {hasMap && (
        <Stack gap="xs">
          <Divider />
          <Button
            kind="quiet"
            label={t('addPlace.list')}
            disabled={busy}
            onPress={submit('list')}
          />
        </Stack>
      )}
      {sheet}
    </ScrollScreen>
  );
});

interface Props {
  suggested: Partial<Address>;
  /** The place of a draft whose address is to be corrected. */
  draftPlaceId?: string;
  onDone: () => void;
}

/** Holds the address above the sign-in gate, so that it outlasts a lapsed sign-in. */
function AddPlace({ suggested, draftPlaceId, onDone }: Props) {
  const { t } = useTranslation();
  const [draft] = useState(() => unsentDraft(session.user?.id ?? '', draftPlaceId));
  const [placeId] = useState(() => draft?.place.id ?? randomId());
  const [begun] = useState(() => draft ?? (suggested.addressText ? {} : addressBeforeReload()));
  const address = useAddressForm(begun.place ?? suggested, begun.pin);

  const readSuggestion = useEffectEvent(() => !draft && address.spread({ pasted: true }));
  useEffect(() => void readSuggestion(), []);

  return (
    <SignedInScreen reason={t('addPlace.signIn')}>
      {(user) => (
        <UnlessSuspended>
          <AddPlaceForm accountId={user.id} {...{ placeId, address, onDone }} />
        </UnlessSuspended>
      )}
    </SignedInScreen>
  );
}

export const AddPlaceScreen = observer(function AddPlaceScreen({
  route,
  navigation,
}: TabProps<'Add'>) {
  const { address, draft } = route.params ?? {};
  const suggested = typeof address === 'string' ? { addressText: address } : missingAddress.get();
  const [round, setRound] = useState(0);
  const [lastAccountId, setLastAccountId] = useState(session.user?.id);
  if (session.user && session.user.id !== lastAccountId) setLastAccountId(session.user.id);

  function startAgain() {
    runInAction(() => missingAddress.set({}));
    navigation.setParams({ address: undefined, draft: undefined });
    setRound(round + 1);
  }

  // A new key gives a fresh form: after each place, for each link, and for another person.
  const key = JSON.stringify([round, suggested, draft, lastAccountId]);
  return <AddPlace key={key} suggested={suggested} draftPlaceId={draft} onDone={startAgain} />;
});
