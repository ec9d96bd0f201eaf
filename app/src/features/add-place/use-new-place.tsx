import { useNavigation } from '@react-navigation/native';
import { computed, reaction } from 'mobx';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { placeTitle, type NearbyPlace, type PlaceCard } from '@rental/domain';
import { useAction } from '../../components/actions/use-action';
import { withCarriedTenancy } from '../../data/carried-tenancy';
import { change } from '../../data/change';
import { newDraft, type Pin } from '../../data/drafts/draft';
import { changeDraft, draftsOf, moveDraft } from '../../data/drafts/drafts';
import { rememberCard } from '../../data/places';
import { Button } from '../../ui/button';
import { confirm } from '../../ui/confirm';
import type { Address } from './address';
import { placesNear } from './nearby';
import { NearbySheet } from './nearby-sheet';

type Purpose = 'review' | 'list';

interface Entry {
  purpose: Purpose;
  address: Address;
  pin: Pin;
}

/** A draft whose address has not left the device. */
export const unsentDraft = (accountId: string, placeId: string | undefined) =>
  draftsOf(accountId).find(({ place, pin, reviewId }) => place.id === placeId && pin && !reviewId);

interface Options {
  accountId: string;
  /** The device's own id for the place, under which its draft is kept. */
  placeId: string;
  /** Asks about no other unit, for someone who came from the building's own page. */
  sameUnitOnly?: boolean;
  /** The address is sent, discarded or found to be listed, so that its form has done its job. */
  onDone: () => void;
}

/** Takes a finished address on, past the places that it may be. For an `observer` component. */
export function useNewPlace({ accountId, placeId, sameUnitOnly, onDone }: Options) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [asking, setAsking] = useState<Entry & { places: NearbyPlace[] }>();
  const hasDraft = computed(() => unsentDraft(accountId, placeId) !== undefined).get();

  const onDraftGone = useEffectEvent(onDone);
  useEffect(
    () =>
      reaction(
        () => unsentDraft(accountId, placeId) === undefined,
        (gone) => gone && onDraftGone(),
      ),
    [accountId, placeId],
  );

  async function open(place: PlaceCard, purpose: Purpose) {
    const draft = unsentDraft(accountId, placeId);
    setAsking(undefined);
    rememberCard(place);
    const moved = draft && moveDraft(draft, place);
    if (purpose === 'review') navigation.navigate('WriteReview', { placeId: place.id });
    else navigation.navigate('Place', { id: place.id });
    onDone();
    await moved;
  }

  async function review({ address, pin }: Entry) {
    const blank = newDraft(accountId, { ...address, id: placeId });
    const draft = unsentDraft(accountId, placeId) ?? {
      ...blank,
      payload: withCarriedTenancy(blank.payload),
    };
    const correction = placeTitle(draft.place) !== placeTitle(address) && {
      corrected: true,
      shows: undefined,
    };
    await changeDraft(draft, () => ({ place: blank.place, pin, ...correction }));
    navigation.navigate('WriteReview', { placeId });
  }

  async function list({ address, pin }: Entry) {
    const wanted = await confirm({
      title: t('addPlace.listTitle'),
      body: t('addPlace.listBody', { title: placeTitle(address) }),
      yes: t('addPlace.listNow'),
    });
    if (wanted)
      await open(
        await change('createPlace', { ...address, ...pin, idempotencyKey: placeId }),
        'list',
      );
  }

  const add = (entry: Entry) => ({ review, list })[entry.purpose](entry);
  const addAnyway = useAction(add);
  const proceed = useAction(
    async (purpose: Purpose, address: Address, finalPin: Pin | Promise<Pin>) => {
      const entry = { purpose, address, pin: await finalPin };
      const near = await placesNear(address, entry.pin);
      const places = near.filter(({ likelySame }) => likelySame || !sameUnitOnly);
      if (places.length > 0) setAsking({ ...entry, places });
      else await add(entry);
    },
  );

  const sheet = asking && (
    <NearbySheet
      places={asking.places}
      onChoose={(place) => void open(place, asking.purpose)}
      onClose={() => setAsking(undefined)}
    >
      <Button
        kind="secondary"
        label={t('addPlace.different')}
        onPress={() => {
          setAsking(undefined);
          addAnyway.run(asking);
        }}
      />
    </NearbySheet>
  );
  return { proceed: proceed.run, busy: proceed.busy || addAnyway.busy, hasDraft, sheet };
}
