import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AVERAGE_OF,
  FACT_NAMES,
  MAX_COMPARED_PLACES,
  placeTitle,
  RATING_NAMES,
  type FactName,
  type PlaceCard,
  type PlaceSummary,
} from '@rental/domain';
import { answerText, factName, withShare } from '../../components/facts';
import { Loaded } from '../../components/loaded';
import { call } from '../../data/call';
import { PUBLIC } from '../../data/query-client';
import type { ScreenProps } from '../../routes';
import { Card } from '../../ui/card';
import { Row, Stack } from '../../ui/layout';
import { ScoreBadge } from '../../ui/score';
import { ScrollScreen } from '../../ui/screen';
import { Heading, Text } from '../../ui/text';
import { themed } from '../../ui/theme';
import { SPACE } from '../../ui/tokens';
import { Touch } from '../../ui/touch';

type Compared = PlaceCard & PlaceSummary;

async function load(id: string): Promise<Compared> {
  const [place, summary] = await Promise.all([
    call('getPlace', { id }),
    call('getPlaceSummary', { id }),
  ]);
  return { ...place, ...summary };
}

const dated = (amount: PlaceSummary['rent'] | undefined) =>
  amount && `${answerText(amount)} (${amount.year})`;

function factCell({ facts, amounts }: Compared, name: FactName) {
  const counted = facts.find(({ fact }) => fact === name);
  return counted
    ? withShare(answerText(counted.answer), counted)
    : dated(amounts.find(({ fact }) => fact === name));
}

const useStyles = themed((colors) => ({
  line: { paddingTop: SPACE.m, borderTopWidth: 1, borderColor: colors.divider },
  cell: { alignItems: 'flex-start' },
}));

/** The name goes above its values, so that three places fit a phone's width. */
function Line({ label, cells }: { label: string; cells: ReactNode[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!cells.some(Boolean)) return null;
  return (
    <Stack gap="xs" style={styles.line}>
      <Heading variant="label">{label}</Heading>
      <Row top>
        {cells.map((cell, index) => (
          <Stack key={index} fill style={styles.cell}>
            {cell && typeof cell === 'object' ? (
              cell
            ) : (
              <Text variant="detail" color={cell ? 'text' : 'muted'}>
                {cell ?? t('insights.shortlist.unknown')}
              </Text>
            )}
          </Stack>
        ))}
      </Row>
    </Stack>
  );
}

export function CompareScreen({ route, navigation }: ScreenProps<'Compare'>) {
  const { t } = useTranslation();
  const ids = route.params.ids.split(',').slice(0, MAX_COMPARED_PLACES);
  const compared = useQuery({
    queryKey: [PUBLIC, 'compare', ids],
    queryFn: () => Promise.all(ids.map(load)),
  });

  return (
    <ScrollScreen>
      <Loaded query={compared}>
        {(places) => (
          <Card>
            <Row top>
              {places.map((place) => (
                <Stack key={place.id} fill gap="none">
                  <Touch
                    label={placeTitle(place)}
                    onPress={() => navigation.navigate('Place', { id: place.id })}
                  >
                    <Text variant="label" color="accent">
                      {placeTitle(place)}
                    </Text>
                  </Touch>
                  <Text
                    variant="caption"
                    color="muted"
                  >{`${t(`common.types.${place.type}`)} · ${place.neighbourhood}`}</Text>
                  <Text variant="caption" color="muted">
                    {t('common.reviewCount', { count: place.reviewCount })}
                  </Text>
                </Stack>
              ))}
            </Row>
            {RATING_NAMES.map((name) => (
              <Line
                key={name}
                label={t(`ratings.${name}.name`)}
                cells={places.map((place) => (
                  <ScoreBadge
                    key={place.id}
                    size={name === 'overall' ? 'medium' : 'small'}
                    score={place[AVERAGE_OF[name]]}
                  />
                ))}
              />
            ))}
            <Line label={t('insights.lastRent')} cells={places.map(({ rent }) => dated(rent))} />
            {FACT_NAMES.map((name) => (
              <Line
                key={name}
                label={factName(name)}
                cells={places.map((place) => factCell(place, name))}
              />
            ))}
          </Card>
        )}
      </Loaded>
    </ScrollScreen>
  );
}
