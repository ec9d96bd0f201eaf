import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { NearbyPlace } from '@rental/domain';
import { PlaceCard } from '../../components/places/place-card';
import { Sheet } from '../../ui/sheet';
import { Heading, Text } from '../../ui/text';

interface Props {
  places: NearbyPlace[];
  onChoose: (place: NearbyPlace) => void;
  onClose: () => void;
  /** The way on when none of them is the one. */
  children: ReactNode;
}

export function NearbySheet({ places, onChoose, onClose, children }: Props) {
  const { t } = useTranslation();
  const cards = (likelySame: boolean) =>
    places
      .filter((place) => place.likelySame === likelySame)
      .map((place) => <PlaceCard key={place.id} place={place} onPress={() => onChoose(place)} />);
  const [likely, others] = [cards(true), cards(false)];
  const nearby = t('addPlace.nearby');

  return (
    <Sheet
      title={likely.length > 0 ? t('addPlace.samePlace') : nearby}
      onClose={onClose}
      footer={children}
    >
      <Text color="muted">{t('addPlace.nearbyHelp')}</Text>
      {likely}
      {likely.length > 0 && others.length > 0 && <Heading level={3}>{nearby}</Heading>}
      {others}
    </Sheet>
  );
}
