import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { factName, withShare } from '../../components/facts';
import { PartScores } from '../../components/part-scores';
import { filters } from '../../data/filters';
import { useApi } from '../../data/queries';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Row, Stack } from '../../ui/layout';
import { Tag } from '../../ui/notice';
import { ScoreBadge } from '../../ui/score';
import { Text } from '../../ui/text';
import { SPACE } from '../../ui/tokens';
import { Touch } from '../../ui/touch';
import { RentChart } from './rent-chart';

const PROBLEMS_SHOWN = 3;

/** The chosen district in figures, for one type of place: the chosen one, or else homes. */
export const DistrictSummary = observer(function DistrictSummary() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Folded at first, so that the first results stay in view.
  const [open, setOpen] = useState(false);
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
  const title = t(`insights.district.title.${type}`);
  const counts = `${t('insights.district.places', { count: placeCount })} · ${t('common.reviewCount', { count: reviewCount })}`;

  return (
    <Card style={{ paddingVertical: SPACE.m, marginBottom: SPACE.m }}>
      <Touch label={`${title}. ${counts}`} aria-expanded={open} onPress={() => setOpen(!open)}>
        <Row gap="m">
          <ScoreBadge score={summary.avgOverall} />
          <Stack fill gap="none">
            <Text variant="cardTitle">{title}</Text>
            <Text variant="detail" color="muted">
              {counts}
            </Text>
          </Stack>
          <Icon glyph={open ? ChevronUp : ChevronDown} />
        </Row>
      </Touch>
      {summary.early && <Tag tone="warning">{t('insights.early')}</Tag>}
      {open && (
        <>
          <PartScores averages={summary} />
          {problems.length > 0 && (
            <Stack gap="none">
              <Text variant="label">{t('insights.district.problems')}</Text>
              <Text variant="detail">
                {problems
                  .slice(0, PROBLEMS_SHOWN)
                  .map((problem) => withShare(factName(problem.fact), problem))
                  .join(' · ')}
              </Text>
            </Stack>
          )}
          <RentChart rents={summary.rents} />
          {county !== undefined && (
            <Button
              kind="secondary"
              label={t('insights.district.ranking')}
              onPress={() => navigation.navigate('Ranking', { city, county, type })}
            />
          )}
        </>
      )}
    </Card>
  );
});
