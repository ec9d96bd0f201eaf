import Briefcase from 'lucide-react-native/icons/briefcase';
import House from 'lucide-react-native/icons/house';
import Store from 'lucide-react-native/icons/store';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { districtLabel, placeTitle, type PlaceCard } from '@rental/domain';
import { DistrictTrail } from '../../components/districts/district-trail';
import { answerText } from '../../components/facts/fact-texts';
import { MapCard, SmallMap } from '../../components/map/small-map';
import { SaveButton } from '../../components/places/save-button';
import { ShareButton } from '../../components/places/share-button';
import { Hero } from '../../ui/hero';
import { Icon } from '../../ui/icon';
import { Beside, Row, Stack } from '../../ui/layout';
import { dotted, Heading, Text } from '../../ui/text';
import { RADIUS } from '../../ui/tokens';
import { PlaceMenu } from './place-menu';
import { PlaceScores } from './place-scores';
import { WriteButton } from './write-button';

interface Props {
  place: PlaceCard;
}

const TYPE_ICONS = { home: House, business: Store, office: Briefcase };

const styles = StyleSheet.create({
  square: { width: 108, height: 108, borderRadius: RADIUS.card },
});

function Kind({ place: { type, size, floor } }: Props) {
  const { t } = useTranslation();
  return (
    <Row gap="s">
      <Icon glyph={TYPE_ICONS[type]} size={16} color="text" />
      <Text variant="label">
        {dotted(
          t(`common.types.${type}`),
          size && answerText(size),
          floor !== null && t('place.floor', { floor }),
        )}
      </Text>
    </Row>
  );
}

export function PlaceActions({ place }: Props) {
  return (
    <>
      <SaveButton kind="place" id={place.id} />
      <ShareButton title={placeTitle(place)} path={`/places/${place.id}`} />
      <PlaceMenu place={place} />
    </>
  );
}

export const PhoneHeader = memo(function PhoneHeader({ place }: Props) {
  return (
    <>
      <Beside
        top
        gap="m"
        end={<SmallMap name={placeTitle(place)} at={place} style={styles.square} />}
      >
        <Stack gap="xs">
          <Heading level={1}>{placeTitle(place)}</Heading>
          <Text variant="detail" color="muted">
            {districtLabel(place)}
          </Text>
          <Kind place={place} />
        </Stack>
      </Beside>
      <PlaceScores place={place} />
    </>
  );
});

export function WideHeader({ place, wroteOne }: Props & { wroteOne: boolean }) {
  return (
    <Hero
      wide
      scene="corner"
      above={<DistrictTrail district={place} />}
      title={placeTitle(place)}
      actions={
        <>
          <PlaceActions place={place} />
          <WriteButton kind="lamp" placeId={place.id} wroteOne={wroteOne} />
        </>
      }
    >
      <Kind place={place} />
    </Hero>
  );
}

export function MapAndScores({ place }: Props) {
  return (
    <MapCard name={placeTitle(place)} at={place}>
      {place.reviewCount > 0 && <PlaceScores place={place} />}
    </MapCard>
  );
}
