import Pencil from 'lucide-react-native/icons/pencil';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { districtLabel, moneyOfBand, placeTitle, type PlaceCard as Place } from '@rental/domain';
import { linkToPlace } from '../../data/places';
import { i18n } from '../../i18n';
import { formatBand } from '../../i18n/format';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Row, Stack } from '../../ui/layout';
import { ScoreRow } from '../../ui/list-row';
import { ScoreBadge } from '../../ui/score';
import { dotted, Text } from '../../ui/text';
import { themed, useHasLargeText, useIsWide } from '../../ui/theme';
import { RADIUS, SPACE } from '../../ui/tokens';
import { Touch } from '../../ui/touch';
import { FactChips } from '../facts/fact-chips';
import { answerText } from '../facts/fact-texts';
import { useTodaysMoney } from '../facts/todays-money';
import { PhotoFrame, thumbnailOf } from '../photos/photo-frame';
import { VerifiedMark } from '../reviews/verified-mark';
import { isPointedAt, pointAt } from './pointed-place';

const useStyles = themed((colors) => ({
  touch: { borderRadius: RADIUS.card },
  card: { flexDirection: 'row', paddingVertical: SPACE.m },
  pointedAt: { boxShadow: `0 0 0 2px ${colors.accent}` },
  stacked: { flexDirection: 'column-reverse', alignItems: 'stretch' },
  name: { flexGrow: 1, flexShrink: 1 },
}));

export const typeAndCount = ({ type, reviewCount }: Place, district?: string): string =>
  dotted(
    i18n.t(`common.types.${type}`),
    district,
    // The line often wraps just here, and must not part the number from its word.
    i18n.t('common.reviewCount', { count: reviewCount }).replace(' ', '\u00A0'),
  );

function RentAndMark({ place: { size, rentBand, verified } }: { place: Place }) {
  const { t } = useTranslation();
  const today = useTodaysMoney()(rentBand && moneyOfBand(rentBand));
  if (!size && !rentBand && !verified) return null;
  return (
    <Stack gap="none">
      <Row wrap spread>
        {(size || rentBand) && (
          <Text variant="detail" color="muted">
            <Text variant="label">
              {dotted(size && answerText(size), rentBand && formatBand(rentBand))}
            </Text>
            {rentBand && ` (${rentBand.year})`}
          </Text>
        )}
        {verified && <VerifiedMark>{t('search.verified')}</VerifiedMark>}
      </Row>
      {today ? (
        <Text variant="note" color="muted">
          {today}
        </Text>
      ) : null}
    </Stack>
  );
}

interface Props {
  place: Place;
  /** For a list that is all in one city. */
  withoutCity?: boolean;
}

/** A place, and what its tenants say of it. Whatever is missing is left out. */
export const PlaceLink = observer(function PlaceLink({ place, withoutCity }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const wide = useIsWide();
  const largeText = useHasLargeText();
  const picture = place.photo && !largeText && thumbnailOf(place.photo);
  const district = districtLabel(withoutCity ? { ...place, city: null } : place);
  return (
    <Touch
      label={null}
      style={styles.touch}
      {...linkToPlace(place)}
      onHoverIn={() => pointAt(place.id)}
      onHoverOut={() => pointAt()}
    >
      <Card gap="l" style={[styles.card, isPointedAt(place.id) && styles.pointedAt]}>
        <Stack fill gap="s">
          <Row gap="m" backwards style={largeText && styles.stacked}>
            <Stack gap="none" style={styles.name}>
              <Text variant="cardTitle" numberOfLines={largeText ? undefined : 3}>
                {placeTitle(place)}
              </Text>
              <Text variant={wide ? 'detail' : 'note'} color="muted">
                {typeAndCount(place, district)}
              </Text>
            </Stack>
            <ScoreBadge score={place.avgOverall} />
          </Row>
          {place.quote ? (
            <Row spread gap="m">
              <Text variant="quote" numberOfLines={largeText ? undefined : 3}>
                “{place.quote}”
              </Text>
              {picture && !wide && <PhotoFrame picture={picture} size={68} height={52} />}
            </Row>
          ) : null}
          <FactChips answers={place.facts} />
          <RentAndMark place={place} />
          {place.reviewCount === 0 && (
            <Row>
              <Icon glyph={Pencil} size={16} color="accent" />
              <Text variant="label" color="accent">
                {t('search.writeFirst')}
              </Text>
            </Row>
          )}
        </Stack>
        {picture && wide && <PhotoFrame picture={picture} size={124} height="auto" />}
      </Card>
    </Touch>
  );
});

/** A place as one line of another card. */
export function PlaceRow({ place, withDistrict }: { place: Place; withDistrict?: boolean }) {
  return (
    <ScoreRow
      label={placeTitle(place)}
      detail={typeAndCount(place, withDistrict ? districtLabel(place) : undefined)}
      quote={place.quote}
      score={place.avgOverall}
      {...linkToPlace(place)}
    />
  );
}
