import { StackActions, useLinkProps } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { districtLabel, placeTitle, type PlaceCard as Place } from '@rental/domain';
import { rememberCard } from '../data/places';
import { formatScore } from '../i18n/format';
import { Card } from '../ui/card';
import { Row, Stack } from '../ui/layout';
import { ScoreBadge } from '../ui/score';
import { Text } from '../ui/text';
import { RADIUS } from '../ui/tokens';
import { Touch, type TouchProps } from '../ui/touch';
import { PhotoFrame, thumbnailOf } from './photo-frame';
import { TypeDrawing } from './type-drawing';

const PICTURE_SIZE = 72;

export function PlaceCard({
  place,
  ...touch
}: { place: Place } & Pick<TouchProps, 'onPress' | 'role'>) {
  const { t } = useTranslation();
  const facts = `${t(`common.types.${place.type}`)} · ${t('common.reviewCount', { count: place.reviewCount })}`;
  const score =
    place.avgOverall === null
      ? t('common.unrated')
      : t('common.outOfFive', { score: formatScore(place.avgOverall) });
  const drawing = <TypeDrawing type={place.type} size={PICTURE_SIZE} />;
  return (
    <Touch
      label={[placeTitle(place), districtLabel(place), facts, score].join('. ')}
      style={{ borderRadius: RADIUS.card }}
      {...touch}
    >
      <Card>
        <Row top gap="m">
          {place.photo ? (
            <PhotoFrame
              picture={thumbnailOf(place.photo)}
              size={PICTURE_SIZE}
              placeholder={drawing}
            />
          ) : (
            drawing
          )}
          <Stack fill gap="xs">
            <Text variant="cardTitle" numberOfLines={3}>
              {placeTitle(place)}
            </Text>
            <Text variant="detail" color="muted">
              {districtLabel(place)}
            </Text>
            <Text variant="detail">{facts}</Text>
          </Stack>
          <ScoreBadge score={place.avgOverall} />
        </Row>
      </Card>
    </Touch>
  );
}

/** A card that leads to Place detail, as a real link on the web. */
export const PlaceLink = memo(function PlaceLink({ place }: { place: Place }) {
  const params = { id: place.id };
  // Pushed, so that Back also works between two places.
  const action = StackActions.push('Place', params);
  const { onPress, ...link } = useLinkProps({ screen: 'Place', params, action });
  function open(...event: Parameters<typeof onPress>) {
    rememberCard(place);
    onPress(...event);
  }
  return <PlaceCard place={place} {...link} onPress={open} />;
});
