import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { placeTitle, type NearbyPlace } from '@rental/domain';
import { typeAndCount } from '../../components/places/place-card';
import { ListCard } from '../../ui/card';
import { ScoreRow } from '../../ui/list-row';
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
  const rows = (likelySame: boolean) =>
    places
      .filter((place) => place.likelySame === likelySame)
      .map((place) => (
        <ScoreRow
          key={place.id}
          label={placeTitle(place)}
          detail={typeAndCount(place)}
          score={place.avgOverall}
          onPress={() => onChoose(place)}
        />
      ));
  const [likely, others] = [rows(true), rows(false)];
  const nearby = t('addPlace.nearby');

  return (
    <Sheet
      title={likely.length > 0 ? t('addPlace.samePlace') : nearby}
      onClose={onClose}
      footer={children}
    >
      <Text color="muted">{t('addPlace.nearbyHelp')}</Text>
      {likely.length > 0 && <ListCard tone="soft">{likely}</ListCard>}
      {likely.length > 0 && others.length > 0 && <Heading level={3}>{nearby}</Heading>}
      {others.length > 0 && <ListCard tone="paper">{others}</ListCard>}
    </Sheet>
  );
}
