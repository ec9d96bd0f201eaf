import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { factName, tenantsText } from '../../components/facts/fact-texts';
import { PartScores } from '../../components/places/part-scores';
import { filters } from '../../data/filters';
import { useApi } from '../../data/queries';
import { Button } from '../../ui/button';
import { Section } from '../../ui/card';
import { Fold } from '../../ui/fold';
import { Row, Stack } from '../../ui/layout';
import { ScoreBadge } from '../../ui/score';
import { Text } from '../../ui/text';
import { SPACE } from '../../ui/tokens';
import { RentChart } from './rent-chart';

const PROBLEMS_SHOWN = 3;

/** The chosen district in figures, for one type of place: the chosen one, or else homes. */
export const DistrictSummary = observer(function DistrictSummary() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { city = '', county, neighbourhood } = filters.district;
  const { data } = useApi(
    'getDistrictSummary',
    { city, county, neighbourhood },
    { enabled: city !== '' },
  );
  const summary = data?.items.find(
    ({ type, reviewCount }) => reviewCount > 0 && type === (filters.type ?? type),
  );
  if (!summary) return null;
  const { type, placeCount, reviewCount, problems } = summary;
  const counts = [
    t('insights.district.places', { count: placeCount }),
    t('common.reviewCount', { count: reviewCount }),
    summary.early && t('insights.early'),
  ];

  // Folded, so that the first results stay in view.
  return (
    <Stack style={{ marginBottom: SPACE.m }}>
      <Fold
        badge={<ScoreBadge score={summary.avgOverall} />}
        title={t(`insights.district.title.${type}`)}
        summary={counts.filter(Boolean).join(' · ')}
        footer={
          county !== undefined && (
            <Button
              kind="secondary"
              label={t('insights.district.ranking')}
              onPress={() => navigation.navigate('Ranking', { city, county, type })}
            />
          )
        }
      >
        <PartScores averages={summary} />
        <RentChart rents={summary.rents} />
        {problems.length > 0 && (
          <Section title={t('insights.district.problems')}>
            {problems.slice(0, PROBLEMS_SHOWN).map((problem) => (
              <Row key={problem.fact} accessible wrap spread>
                <Text variant="detail">{factName(problem.fact)}</Text>
                <Text variant="detail" color="muted">
                  {tenantsText(problem)}
                </Text>
              </Row>
            ))}
          </Section>
        )}
      </Fold>
    </Stack>
  );
});
