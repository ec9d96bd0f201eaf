import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { districtLabel, placeTitle, type PlaceCard as Place } from '@rental/domain';
import { rememberCard } from '../../data/places';
import { i18n } from '../../i18n';
import { Card } from '../../ui/card';
import { Beside, Row, Stack } from '../../ui/layout';
import { ScoreRow } from '../../ui/list-row';
import { ScoreBadge } from '../../ui/score';
import { Text } from '../../ui/text';
import { useHasLargeText } from '../../ui/theme';
import { RADIUS } from '../../ui/tokens';
import { Touch, type Press, type TouchProps } from '../../ui/touch';
import { PhotoFrame, thumbnailOf } from '../photos/photo-frame';
import { TypeDrawing } from './type-drawing';

const PICTURE_SIZE = 72;

export const typeAndCount = ({ type, reviewCount }: Place): string =>
  `${i18n.t(`common.types.${type}`)} · ${i18n.t('common.reviewCount', { count: reviewCount })}`;

export function PlaceCard({
  place,
  ...touch
}: { place: Place } & Pick<TouchProps, 'onPress' | 'role'>) {
  // A remembered card must still follow a change of language.
  useTranslation();
  const largeText = useHasLargeText();
  const drawing = <TypeDrawing type={place.type} size={PICTURE_SIZE} />;
  const picture = place.photo ? (
    <PhotoFrame picture={thumbnailOf(place.photo)} size={PICTURE_SIZE} placeholder={drawing} />
  ) : (
    drawing
  );
  return (
    <Touch label={null} style={{ borderRadius: RADIUS.card }} {...touch}>
      <Card>
        <Row top gap="m">
          {!largeText && picture}
          <Beside fill top gap="m" end={<ScoreBadge score={place.avgOverall} />}>
            <Stack gap="xs">
              <Text variant="cardTitle" numberOfLines={largeText ? undefined : 3}>
                {placeTitle(place)}
              </Text>
              <Text variant="detail" color="muted">
                {districtLabel(place)}
              </Text>
              <Text variant="detail">{typeAndCount(place)}</Text>
            </Stack>
          </Beside>
        </Row>
      </Card>
    </Touch>
  );
}

/** Leads to Place detail, as a real link on the web. */
const linkTo = (place: Place): Press => ({
  to: { screen: 'Place', params: { id: place.id } },
  onPress: () => rememberCard(place),
});

export const PlaceLink = memo(function PlaceLink({ place }: { place: Place }) {
  return <PlaceCard place={place} {...linkTo(place)} />;
});

/** A place as one line of another card. */
export function PlaceRow({ place, withDistrict }: { place: Place; withDistrict?: boolean }) {
  return (
    <ScoreRow
      label={placeTitle(place)}
      detail={
        withDistrict ? `${districtLabel(place)}\n${typeAndCount(place)}` : typeAndCount(place)
      }
      score={place.avgOverall}
      {...linkTo(place)}
    />
  );
}
