import { useTranslation } from 'react-i18next';
import { commonDistrict, DISTRICT_LEVELS, type District } from '@rental/domain';
import { PartFailure } from '../../../components/loading/loaded';
import { filters } from '../../../data/filters';
import { Button } from '../../../ui/button';
import { SectionHeading } from '../../../ui/card';
import { Stack } from '../../../ui/layout';
import { Bone } from '../../../ui/states';
import { DistrictFigures, useDistrictSummary } from '../district-figures';

const HEIGHT = 92;

/** A district's summary or, for a neighbourhood without reviews, its county's. Call it in an observer. */
export function useWiderArea(district: Partial<District>) {
  const county = commonDistrict([{ ...district, neighbourhood: undefined }]);
  const own = useDistrictSummary(district);
  const widens = district.neighbourhood !== undefined && own.query.data && !own.summary;
  const wider = useDistrictSummary(widens ? county : {});
  return widens ? { district: county, ...wider } : { district, ...own };
}

export function WiderArea({ district, query, summary }: ReturnType<typeof useWiderArea>) {
  const { t } = useTranslation();
  if (query.isLoading) return <Bone width="100%" height={HEIGHT} />;
  if (!summary) return <PartFailure title={t('place.noSummary')} query={query} />;
  const level = DISTRICT_LEVELS.findLast((each) => district[each]) ?? 'city';
  return (
    <Stack gap="s">
      <SectionHeading title={t('search.rentingIn', { name: district[level] })}>
        <Button
          kind="plain"
          label={t('common.reviewCount', { count: summary.reviewCount })}
          onPress={() =>
            filters.set({ district, query: '', minRating: undefined, rooms: undefined })
          }
        />
      </SectionHeading>
      <DistrictFigures
        roomy
        summary={summary}
        label={t(`search.scoreOf.${level}`)}
        detail={summary.early ? t('insights.early') : undefined}
      />
    </Stack>
  );
}
