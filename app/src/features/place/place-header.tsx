import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AVERAGE_OF,
  districtLabel,
  placeTitle,
  RATING_NAMES,
  type PlaceCard,
} from '@rental/domain';
import { Map, PIN } from '../../components/map/map';
import { SaveButton } from '../../components/places/save-button';
import { Card } from '../../ui/card';
import { Cell, Row, Stack } from '../../ui/layout';
import { Tag } from '../../ui/notice';
import { ScoreBadge, ScoreBar, spokenScore } from '../../ui/score';
import { PageTitle } from '../../ui/screen';
import { Text } from '../../ui/text';
import { RADIUS } from '../../ui/tokens';
import { PlaceMenu } from './place-menu';
import { ShareButton } from './share-button';

function SmallMap({ place, waits }: { place: PlaceCard; waits?: boolean }) {
  const { t } = useTranslation();
  const { lat, lon, approximate } = place;
  const camera = useMemo(
    () => ({ lat, lon, zoom: approximate ? 13 : 16 }),
    [lat, lon, approximate],
  );
  return (
    <Stack gap="xs">
      <Map
        still
        waits={waits}
        label={t('place.map')}
        camera={camera}
        markers={[{ ...PIN, lat, lon, label: placeTitle(place) }]}
        style={{ height: 150, borderRadius: RADIUS.card }}
      />
      {approximate && (
        <Text variant="caption" color="muted">
          {t('place.approximate')}
        </Text>
      )}
    </Stack>
  );
}

function Scores({ place, overall }: { place: PlaceCard; overall: number }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row wrap gap="l">
        <Stack gap="s">
          <Stack
            accessible
            role="img"
            aria-label={`${t('ratings.overall.name')}: ${spokenScore(overall)}`}
            gap="s"
          >
            <Text variant="label" center>
              {t('ratings.overall.name')}
            </Text>
            <ScoreBadge size="large" score={overall} />
          </Stack>
          <Text variant="detail" color="muted" center>
            {t('common.reviewCount', { count: place.reviewCount })}
          </Text>
        </Stack>
        <Cell min={160}>
          <Stack gap="s">
            {RATING_NAMES.slice(1).map((name) => {
              const score = place[AVERAGE_OF[name]];
              return (
                score !== null && (
                  <ScoreBar key={name} label={t(`ratings.${name}.name`)} score={score} />
                )
              );
            })}
          </Stack>
        </Cell>
      </Row>
    </Card>
  );
}

export function PlaceHeader({ place, mapWaits }: { place: PlaceCard; mapWaits?: boolean }) {
  const { t } = useTranslation();
  return (
    <>
      <Stack gap="none">
        <PageTitle title={placeTitle(place)} lead={districtLabel(place)} />
        <Row wrap spread>
          <Row wrap style={{ maxWidth: '100%' }}>
            <Tag tone="accent">{t(`common.types.${place.type}`)}</Tag>
            {place.floor !== null && <Tag>{t('place.floor', { floor: place.floor })}</Tag>}
          </Row>
          <Row gap="none">
            <SaveButton placeId={place.id} />
            <ShareButton place={place} />
            <PlaceMenu place={place} />
          </Row>
        </Row>
      </Stack>
      <SmallMap place={place} waits={mapWaits} />
      {place.avgOverall !== null && <Scores place={place} overall={place.avgOverall} />}
    </>
  );
}
