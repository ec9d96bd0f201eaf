import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FactCounts } from '../../components/facts/fact-counts';
import { FollowRow } from '../../components/following/follow-row';
import { PartFailure } from '../../components/loading/loaded';
import { PartScores } from '../../components/places/part-scores';
import { filters } from '../../data/filters';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { FoldToggle } from '../../ui/fold';
import { Row, Stack } from '../../ui/layout';
import { Bone } from '../../ui/states';
import { dotted } from '../../ui/text';
import { useIsWide } from '../../ui/theme';
import { SPACE } from '../../ui/tokens';
import { DistrictFigures, useDistrictSummary } from './district-figures';
import { TypicalRents } from './typical-rents';

const PROBLEMS_SHOWN = 3;
const FOLDED_HEIGHT = 96;

/** The chosen district in figures, for one type of place: the chosen one, or else homes. */
export const DistrictSummary = observer(function DistrictSummary() {
  const { t } = useTranslation();
  const wide = useIsWide();
  // Folded, so that the first results stay in view.
  const [open, setOpen] = useState(false);
  const { city = '', county, neighbourhood } = filters.district;
  const { query, summary } = useDistrictSummary(filters.district);
  if (query.isLoading) return <Bone width="100%" height={FOLDED_HEIGHT} />;
  if (!query.data) return <PartFailure title={t('place.noSummary')} query={query} />;
  if (!summary) return null;
  const { type, placeCount, reviewCount, problems, typicalRents } = summary;
  const counts = dotted(
    t('insights.district.places', { count: placeCount }),
    t('common.reviewCount', { count: reviewCount }),
    summary.early && t('insights.early'),
  );

  return (
    <Stack gap="none" style={{ paddingTop: SPACE.xs }}>
      <DistrictFigures
        summary={summary}
        roomy={wide}
        label={t(`insights.district.title.${type}`)}
        detail={counts}
      />
      <Row wrap spread style={{ rowGap: 0 }}>
        <FoldToggle label={t('search.details')} open={open} onChange={setOpen} />
        {county !== undefined && (
          <Button
            kind="plain"
            label={t('insights.district.ranking')}
            to={{ screen: 'Ranking', params: { city, county, type } }}
          />
        )}
      </Row>
      {open && (
        <Stack gap="l">
          <TypicalRents rents={typicalRents} />
          <PartScores averages={summary} />
          <FactCounts counts={problems.slice(0, PROBLEMS_SHOWN)} />
          {county !== undefined && neighbourhood !== undefined && (
            <ListCard tone="soft">
              <FollowRow sought={{ addressText: null, city, county, neighbourhood }} />
            </ListCard>
          )}
        </Stack>
      )}
    </Stack>
  );
});
