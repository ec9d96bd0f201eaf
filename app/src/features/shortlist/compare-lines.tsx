import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AVERAGE_OF,
  FACT_NAMES,
  factOf,
  RATING_NAMES,
  type FactCount,
  type FactName,
  type PlaceCard,
  type PlaceSummary,
} from '@rental/domain';
import { FactIcon } from '../../components/facts/fact-counts';
import { answerText, factName, tenantsText } from '../../components/facts/fact-texts';
import { Section } from '../../ui/card';
import { Figures } from '../../ui/figure';
import { Row, Stack } from '../../ui/layout';
import { ScoreBadge } from '../../ui/score';
import { Text } from '../../ui/text';

export type Compared = PlaceCard & PlaceSummary;

const figure = (value: string, label: string) => <Figures small figures={[{ value, label }]} />;

const dated = (amount: PlaceSummary['rent'] | undefined) =>
  amount && figure(answerText(amount), String(amount.year));

/** As a percentage, because the places have different numbers of answers. */
function Counted({ counted }: { counted: FactCount }) {
  const { t } = useTranslation();
  const { fact, answer, count, total } = counted;
  if (!factOf(fact).headline) return figure(answerText(answer), tenantsText(counted));
  return (
    <Row top gap="xs">
      <FactIcon counted={counted} />
      <Stack fill>
        {figure(
          t('insights.percent', { value: Math.round((100 * count) / total) }),
          t('insights.answerCount', { count: total }),
        )}
      </Stack>
    </Row>
  );
}

function factCell({ facts, amounts }: Compared, name: FactName) {
  const counted = facts.find(({ fact }) => fact === name);
  return counted ? <Counted counted={counted} /> : dated(amounts.find(({ fact }) => fact === name));
}

/** The name goes above its values, so that three places fit a phone's width. */
function Line({ label, cells }: { label: string; cells: ReactNode[] }) {
  const { t } = useTranslation();
  if (!cells.some(Boolean)) return null;
  return (
    <Section title={label}>
      <Row top>
        {cells.map((cell, index) => (
          <Stack key={index} fill>
            {cell ?? (
              <Text variant="detail" color="muted">
                {t('insights.shortlist.unknown')}
              </Text>
            )}
          </Stack>
        ))}
      </Row>
    </Section>
  );
}

export function CompareLines({ places }: { places: Compared[] }) {
  const { t } = useTranslation();
  return (
    <>
      {RATING_NAMES.map((name) => (
        <Line
          key={name}
          label={t(`ratings.${name}.name`)}
          cells={places.map((place) => (
            <Row key={place.id}>
              <ScoreBadge
                size={name === 'overall' ? 'medium' : 'small'}
                score={place[AVERAGE_OF[name]]}
              />
            </Row>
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
    </>
  );
}
